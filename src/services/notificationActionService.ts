import { getLocationTask, updateLocationTask } from '../db/repositories/locationTaskRepository';
import { updateTask } from '../db/repositories/taskRepository';
import { SNOOZE_MS, STATE_AFTER_TRANSITION } from '../domain/geofenceTransition';
import type { NotificationActionId, NotificationTarget } from '../domain/notification';
import type { SqlDriver } from '../platform/sql/SqlDriver';
import { mergeChanges, type DataChange } from './appData';
import { generateDueTasks } from './generatorService';
import { setTasksDone } from './taskService';

export async function applyNotificationAction(
  sql: SqlDriver,
  actionId: NotificationActionId,
  target: NotificationTarget,
  nowMs: number,
): Promise<DataChange> {
  switch (target.type) {
    case 'locationTask':
      return actionId === 'done'
        ? setTasksDone(sql, target.taskIds, true, nowMs)
        : snoozeLocationTask(sql, target.locationTaskId, nowMs);
    case 'task':
      // A schedule's notification can be posted before its task is generated.
      return mergeChanges([
        await generateDueTasks(sql, nowMs),
        actionId === 'done'
          ? await setTasksDone(sql, [target.taskId], true, nowMs)
          : await snoozeReminder(sql, target.taskId, nowMs),
      ]);
    case 'none':
      return {};
  }
}

async function snoozeReminder(sql: SqlDriver, taskId: string, nowMs: number): Promise<DataChange> {
  await updateTask(sql, taskId, { reminderSnoozedUntil: nowMs + SNOOZE_MS });
  return { taskIds: [taskId] };
}

async function snoozeLocationTask(
  sql: SqlDriver,
  locationTaskId: string,
  nowMs: number,
): Promise<DataChange> {
  const locationTask = await getLocationTask(sql, locationTaskId);
  if (!locationTask?.monitoring) {
    return {};
  }
  const { insideState, alertOn } = locationTask;
  const snoozedUntil = nowMs + SNOOZE_MS;
  const hasMovedOn = insideState !== 'unknown' && insideState !== STATE_AFTER_TRANSITION[alertOn];
  await updateLocationTask(sql, locationTaskId, {
    snoozedUntil,
    deferredAlertAt: hasMovedOn ? null : snoozedUntil,
  });
  return { locationTaskIds: [locationTaskId] };
}
