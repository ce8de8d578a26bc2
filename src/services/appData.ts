import {
  listLocationTasks,
  listLocationTasksByIds,
} from '../db/repositories/locationTaskRepository';
import { listRegistrations } from '../db/repositories/registrationRepository';
import { listSchedules } from '../db/repositories/scheduleRepository';
import { getSettings } from '../db/repositories/settingsRepository';
import {
  countDoneTasks,
  listDoneTasks,
  listOpenTasks,
  listTasksByIds,
} from '../db/repositories/taskRepository';
import type { LocationTask } from '../domain/locationTask';
import type { GeofenceRegistration } from '../domain/monitoringStatus';
import type { ScheduleWithNextDate } from '../domain/schedule';
import type { Settings } from '../domain/settings';
import type { Task } from '../domain/task';
import type { UndoableChange } from '../domain/undo';
import type { SqlDriver } from '../platform/sql/SqlDriver';

export const DONE_PAGE_SIZE = 50;

/** What an operation wrote, so that the store reads only those rows again. */
export interface DataChange {
  taskIds?: string[];
  locationTaskIds?: string[];
  /** The store reads everything again. */
  isBulk?: boolean;
  /** Offered to the user in the undo bar. */
  undoableChange?: UndoableChange;
}

/** Everything that the store caches. */
export interface AppData {
  openTasks: Task[];
  doneTasks: Task[];
  doneCount: number;
  locationTasks: LocationTask[];
  registrations: GeofenceRegistration[];
  schedules: ScheduleWithNextDate[];
  settings: Settings;
}

/** The rows of a `DataChange`. An id in `taskIds` that has no row in `tasks` was deleted. */
export interface ChangedData extends Pick<AppData, 'doneCount' | 'locationTasks' | 'settings'> {
  taskIds: string[];
  tasks: Task[];
}

/** The change to `tasks`, and to their location tasks, whose monitoring a trigger may have set. */
export function getTasksChange(tasks: Task[]): DataChange {
  return {
    taskIds: tasks.map(task => task.id),
    locationTaskIds: tasks.flatMap(task => task.locationTaskId ?? []),
  };
}

export function mergeChanges(changes: DataChange[]): DataChange {
  return {
    taskIds: changes.flatMap(change => change.taskIds ?? []),
    locationTaskIds: changes.flatMap(change => change.locationTaskIds ?? []),
    isBulk: changes.some(change => change.isBulk),
  };
}

export async function readAppData(sql: SqlDriver, doneTaskLimit: number): Promise<AppData> {
  return {
    openTasks: await listOpenTasks(sql),
    doneTasks: await listDoneTasks(sql, doneTaskLimit),
    doneCount: await countDoneTasks(sql),
    locationTasks: await listLocationTasks(sql),
    registrations: await listRegistrations(sql),
    schedules: await listSchedules(sql),
    settings: await getSettings(sql),
  };
}

export async function readChangedData(
  sql: SqlDriver,
  { taskIds = [], locationTaskIds = [] }: DataChange,
): Promise<ChangedData> {
  return {
    taskIds,
    tasks: await listTasksByIds(sql, taskIds),
    doneCount: await countDoneTasks(sql),
    locationTasks: await listLocationTasksByIds(sql, locationTaskIds),
    settings: await getSettings(sql),
  };
}
