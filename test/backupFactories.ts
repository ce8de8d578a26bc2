import { serializeBackup, type Backup } from '../src/domain/backup/backup';
import { getSnapshotFileName } from '../src/domain/backup/snapshot';
import type { Occurrence } from '../src/domain/schedule';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import type { Task } from '../src/domain/task';
import type { PickedFile } from '../src/platform/files/FileDialogs';
import { buildSchedule, buildTask, NOW } from './factories';
import type { FakeDevice } from './fakeDevice';

export function buildBackup(overrides: Partial<Backup> = {}): Backup {
  return {
    createdAt: NOW,
    settings: DEFAULT_SETTINGS,
    tasks: [],
    locationTasks: [],
    schedules: [],
    occurrences: [],
    ...overrides,
  };
}

/** Builds a generated occurrence of the default schedule. */
export function buildOccurrence(taskId: string, occurrenceDate: string): Occurrence {
  return {
    scheduleId: buildSchedule().id,
    occurrenceDate,
    taskId,
    visibleFrom: `${occurrenceDate} 00:00`,
    visibleUntil: '2027-12-25 00:00',
    generatedAt: NOW,
  };
}

/** Builds a task that the default schedule generated. */
export function buildGeneratedTask(id: string, occurrenceDate: string): Task {
  const { id: scheduleId, title } = buildSchedule();
  return buildTask({ id, title, source: 'schedule', scheduleId, occurrenceDate });
}

export function buildPickedFile(backup: Backup): PickedFile {
  const text = serializeBackup(backup);
  return { name: 'backup.json', sizeBytes: text.length, readText: async () => text };
}

/** Stores `backup` as the latest snapshot, and returns its file name. */
export function addSnapshot({ snapshotDirectory }: FakeDevice, backup: Backup): string {
  const fileName = getSnapshotFileName(snapshotDirectory.files.size + 1, backup);
  snapshotDirectory.files.set(fileName, serializeBackup(backup));
  return fileName;
}
