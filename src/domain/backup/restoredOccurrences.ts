import type { Occurrence, Schedule } from '../schedule';
import type { Task } from '../task';
import { getOccurrenceKey, type BackupItems } from './backup';

/** The generated occurrences to record, so that the generator adds none of them again. */
export function listMissingOccurrences(
  backup: BackupItems,
  stored: BackupItems,
  addedSchedules: Schedule[],
): Occurrence[] {
  const keys = new Set(stored.occurrences.map(getOccurrenceKey));
  const taskIds = new Set(stored.occurrences.map(occurrence => occurrence.taskId));
  const candidates = [
    ...backup.occurrences,
    ...listOrphanedOccurrences(stored.tasks, addedSchedules),
  ];

  const occurrences: Occurrence[] = [];
  for (const occurrence of candidates) {
    const key = getOccurrenceKey(occurrence);
    if (!keys.has(key) && !taskIds.has(occurrence.taskId)) {
      keys.add(key);
      taskIds.add(occurrence.taskId);
      occurrences.push(occurrence);
    }
  }
  return occurrences;
}

/**
 * The occurrences that a schedule generated between the backup and its deletion. The deletion
 * removed their records and their tasks' `scheduleId`, so only the title still connects them.
 */
function listOrphanedOccurrences(storedTasks: Task[], addedSchedules: Schedule[]): Occurrence[] {
  const schedulesByTitle = new Map(addedSchedules.map(schedule => [schedule.title, schedule]));
  return storedTasks.flatMap(({ id, title, scheduleId, occurrenceDate, createdAt }) => {
    const schedule = schedulesByTitle.get(title);
    if (!schedule || scheduleId !== null || occurrenceDate === null) {
      return [];
    }
    const dueDateTime = `${occurrenceDate} ${schedule.addTime}`;
    return {
      scheduleId: schedule.id,
      occurrenceDate,
      taskId: id,
      visibleFrom: dueDateTime,
      visibleUntil: dueDateTime,
      generatedAt: createdAt,
    };
  });
}

/** The schedules with a pending occurrence whose date or task id is taken by an added item. */
export function listScheduleIdsToReplan(pending: Occurrence[], added: BackupItems): string[] {
  const keys = new Set([...added.tasks, ...added.occurrences].map(getOccurrenceKey));
  const taskIds = new Set([
    ...added.tasks.map(task => task.id),
    ...added.occurrences.map(occurrence => occurrence.taskId),
  ]);
  const conflicts = pending.filter(
    occurrence => keys.has(getOccurrenceKey(occurrence)) || taskIds.has(occurrence.taskId),
  );
  return [...new Set(conflicts.map(occurrence => occurrence.scheduleId))];
}
