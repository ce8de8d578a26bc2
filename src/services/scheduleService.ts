import { deletePendingOccurrences } from '../db/repositories/occurrenceRepository';
import * as scheduleRepository from '../db/repositories/scheduleRepository';
import { deleteTasksOfSchedule } from '../db/repositories/taskRepository';
import { getLocalDate } from '../domain/localTime';
import type { ScheduleDraft } from '../domain/schedule';
import { getCursorAfterEdit } from '../domain/scheduleGenerator';
import { sanitizeLine, sanitizeText } from '../domain/text';
import type { SqlDriver } from '../platform/sql/SqlDriver';
import type { DataChange } from './appData';
import { generateDueTasks } from './generatorService';

export async function addSchedule(
  sql: SqlDriver,
  scheduleId: string,
  draft: ScheduleDraft,
  nowMs: number,
): Promise<DataChange> {
  await scheduleRepository.insertSchedules(sql, [
    {
      ...draft,
      id: scheduleId,
      title: sanitizeLine(draft.title),
      note: sanitizeText(draft.note),
      lastGeneratedDate: null,
      createdAt: nowMs,
    },
  ]);
  await generateDueTasks(sql, nowMs);
  return { isBulk: true };
}

/** The edited schedule applies from today. What was due before the edit is generated first. */
export async function editSchedule(
  sql: SqlDriver,
  scheduleId: string,
  changes: Partial<ScheduleDraft>,
  nowMs: number,
): Promise<DataChange> {
  await generateDueTasks(sql, nowMs);
  const schedule = await scheduleRepository.getSchedule(sql, scheduleId);
  if (!schedule) {
    throw new Error(`No schedule has id ${scheduleId}`);
  }
  await scheduleRepository.updateSchedule(sql, scheduleId, {
    ...changes,
    title: sanitizeLine(changes.title ?? schedule.title),
    note: sanitizeText(changes.note ?? schedule.note),
    lastGeneratedDate: getCursorAfterEdit(schedule.lastGeneratedDate, getLocalDate(nowMs)),
  });
  await deletePendingOccurrences(sql, scheduleId);
  await generateDueTasks(sql, nowMs);
  return { isBulk: true };
}

export async function deleteSchedule(sql: SqlDriver, scheduleId: string): Promise<DataChange> {
  await scheduleRepository.deleteSchedule(sql, scheduleId);
  return { isBulk: true };
}

/** Reverses `addSchedule`, including a task that it generated for today. */
export async function revertAddedSchedule(sql: SqlDriver, scheduleId: string): Promise<DataChange> {
  await deleteTasksOfSchedule(sql, scheduleId);
  return deleteSchedule(sql, scheduleId);
}
