import type { AlertState, LocationTask } from '../locationTask';
import type { Occurrence, Schedule } from '../schedule';
import type { Settings } from '../settings';
import type { Task } from '../task';
import { FIELD_LABELS } from './fieldLabels';

export const BACKUP_APP_NAME = 'Waylist';
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** The alert state describes where one phone was, so a backup omits it. */
export type BackupLocationTask = Omit<LocationTask, keyof AlertState>;

export interface BackupItems {
  tasks: Task[];
  locationTasks: BackupLocationTask[];
  schedules: Schedule[];
  /** Generated occurrences only. The generator plans the pending ones again. */
  occurrences: Occurrence[];
}

export interface Backup extends BackupItems {
  createdAt: number;
  settings: Settings;
}

export interface ItemCounts {
  taskCount: number;
  locationTaskCount: number;
  scheduleCount: number;
}

/** Unlike that of other errors, its message is written for the user. */
export class BackupError extends Error {}

export function countItems({ tasks, locationTasks, schedules }: BackupItems): ItemCounts {
  return {
    taskCount: tasks.length,
    locationTaskCount: locationTasks.length,
    scheduleCount: schedules.length,
  };
}

export function hasItems({ taskCount, locationTaskCount, scheduleCount }: ItemCounts): boolean {
  return taskCount + locationTaskCount + scheduleCount > 0;
}

/** Writes only the format's fields, in a fixed order, so that equal data gives equal text. */
export function serializeBackup(backup: Backup): string {
  const document = { app: BACKUP_APP_NAME, version: BACKUP_VERSION, ...backup };
  return `${JSON.stringify(document, Object.keys(FIELD_LABELS), 2)}\n`;
}

/** The unique key of an occurrence and of its task. Null for a task that has no schedule. */
export function getOccurrenceKey({
  scheduleId,
  occurrenceDate,
}: Pick<Task, 'scheduleId' | 'occurrenceDate'>): string | null {
  return scheduleId === null || occurrenceDate === null ? null : `${occurrenceDate} ${scheduleId}`;
}
