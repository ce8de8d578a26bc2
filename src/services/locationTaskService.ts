import * as locationTaskRepository from '../db/repositories/locationTaskRepository';
import { getLinkedTask, updateTask } from '../db/repositories/taskRepository';
import { getDeferredAlertMs } from '../domain/alertWindow';
import { getLinkedTaskText } from '../domain/linkedTaskText';
import {
  INITIAL_ALERT_STATE,
  type LocationTask,
  type LocationTaskDraft,
} from '../domain/locationTask';
import { sanitizeLine, sanitizeText } from '../domain/text';
import type { SqlDriver } from '../platform/sql/SqlDriver';
import type { DataChange } from './appData';
import { addTasks } from './taskService';

/** Adds the location task and its linked task. Only `startMonitoring` turns the switch on. */
export async function addLocationTask(
  sql: SqlDriver,
  locationTaskId: string,
  draft: LocationTaskDraft,
  nowMs: number,
): Promise<DataChange> {
  const text = { placeName: sanitizeLine(draft.placeName), details: sanitizeText(draft.details) };
  await locationTaskRepository.insertLocationTasks(sql, [
    {
      ...draft,
      ...text,
      ...INITIAL_ALERT_STATE,
      id: locationTaskId,
      monitoring: false,
      monitoringAutoStopped: false,
      createdAt: nowMs,
      updatedAt: nowMs,
    },
  ]);
  return addTasks(sql, [{ ...getLinkedTaskText(text), source: 'location', locationTaskId }], nowMs);
}

/** Applies `changes`, except that only `startMonitoring` turns the switch on. */
export async function editLocationTask(
  sql: SqlDriver,
  locationTaskId: string,
  { monitoring, ...changes }: Partial<LocationTaskDraft>,
  nowMs: number,
): Promise<DataChange> {
  const edited = { ...(await requireLocationTask(sql, locationTaskId)), ...changes };
  const text = { placeName: sanitizeLine(edited.placeName), details: sanitizeText(edited.details) };
  await locationTaskRepository.updateLocationTask(sql, locationTaskId, {
    ...changes,
    ...text,
    ...(monitoring === false && { monitoring: false, monitoringAutoStopped: false }),
    deferredAlertAt: getDeferredAlertAfterEdit(edited, nowMs),
    updatedAt: nowMs,
  });

  const linkedTask = await getLinkedTask(sql, locationTaskId);
  if (linkedTask) {
    await updateTask(sql, linkedTask.id, { ...getLinkedTaskText(text), updatedAt: nowMs });
  }
  return { locationTaskIds: [locationTaskId], taskIds: linkedTask ? [linkedTask.id] : [] };
}

export async function deleteLocationTask(
  sql: SqlDriver,
  locationTaskId: string,
): Promise<DataChange> {
  await locationTaskRepository.deleteLocationTask(sql, locationTaskId);
  return { isBulk: true };
}

export async function requireLocationTask(
  sql: SqlDriver,
  locationTaskId: string,
): Promise<LocationTask> {
  const locationTask = await locationTaskRepository.getLocationTask(sql, locationTaskId);
  if (!locationTask) {
    throw new Error(`No location task has id ${locationTaskId}`);
  }
  return locationTask;
}

/** An alert that waits for the window to open follows the edited window. */
function getDeferredAlertAfterEdit(edited: LocationTask, nowMs: number): number | null {
  const { deferredAlertAt, snoozedUntil } = edited;
  const isWaitingForWindow =
    deferredAlertAt !== null && deferredAlertAt > nowMs && deferredAlertAt !== snoozedUntil;
  if (!isWaitingForWindow) {
    return deferredAlertAt;
  }
  const alertMs = getDeferredAlertMs(edited, nowMs);
  return alertMs > nowMs ? alertMs : null;
}
