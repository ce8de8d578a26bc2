import {
  countMonitoredLocationTasks,
  updateLocationTask,
} from '../db/repositories/locationTaskRepository';
import { getSettings } from '../db/repositories/settingsRepository';
import { getLinkedTask, listOpenTasksAtLocation } from '../db/repositories/taskRepository';
import type { AlertConditions } from '../domain/alertConditions';
import { getLinkedTaskText } from '../domain/linkedTaskText';
import type { LocationTask } from '../domain/locationTask';
import { getMonitoringRefusal, type MonitoringRefusal } from '../domain/monitoringStatus';
import type { SqlDriver } from '../platform/sql/SqlDriver';
import type { DataChange } from './appData';
import { requireLocationTask } from './locationTaskService';
import type { ServiceContext } from './ServiceContext';
import { addTasks, setTasksDone } from './taskService';

export interface MonitoringAttempt extends DataChange {
  /** False if monitoring was already on, or was refused. */
  isStarted: boolean;
  refusal: MonitoringRefusal | null;
}

export async function readConditions({
  database,
  permissionService,
}: ServiceContext): Promise<AlertConditions> {
  return permissionService.getConditions(await database.read(getSettings));
}

/** Turns the switch on, if the permissions and the limit allow it. */
export async function startMonitoring(
  sql: SqlDriver,
  locationTaskId: string,
  conditions: AlertConditions,
  nowMs: number,
): Promise<MonitoringAttempt> {
  const locationTask = await requireLocationTask(sql, locationTaskId);
  if (locationTask.monitoring) {
    return { isStarted: false, refusal: null };
  }
  const refusal = getMonitoringRefusal(conditions, await countMonitoredLocationTasks(sql));
  if (refusal) {
    return { isStarted: false, refusal };
  }
  await updateLocationTask(sql, locationTaskId, {
    monitoring: true,
    monitoringAutoStopped: false,
    updatedAt: nowMs,
  });
  const { taskIds } = await ensureOpenTask(sql, locationTask, nowMs);
  return { isStarted: true, refusal: null, taskIds, locationTaskIds: [locationTaskId] };
}

/** If the location task has no open task, reopens its linked task or creates it again. */
async function ensureOpenTask(
  sql: SqlDriver,
  locationTask: LocationTask,
  nowMs: number,
): Promise<DataChange> {
  const locationTaskId = locationTask.id;
  if ((await listOpenTasksAtLocation(sql, locationTaskId)).length > 0) {
    return {};
  }
  const linkedTask = await getLinkedTask(sql, locationTaskId);
  if (linkedTask) {
    return setTasksDone(sql, [linkedTask.id], false, nowMs);
  }
  return addTasks(
    sql,
    [{ ...getLinkedTaskText(locationTask), source: 'location', locationTaskId }],
    nowMs,
  );
}
