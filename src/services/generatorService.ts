import uuid from 'react-native-uuid';
import * as occurrenceRepository from '../db/repositories/occurrenceRepository';
import { listSchedulesToPlan, updateSchedule } from '../db/repositories/scheduleRepository';
import { getLocalDateTime } from '../domain/localTime';
import type { Schedule } from '../domain/schedule';
import { planOccurrences } from '../domain/scheduleGenerator';
import type { SqlDriver } from '../platform/sql/SqlDriver';
import type { DataChange } from './appData';

/** Adds a task for each occurrence that is due, and stores each schedule's upcoming ones. */
export async function generateDueTasks(sql: SqlDriver, nowMs: number): Promise<DataChange> {
  const localDateTime = getLocalDateTime(nowMs);
  const schedules = await listSchedulesToPlan(sql, localDateTime);
  if (schedules.length === 0) {
    return {};
  }
  for (const schedule of schedules) {
    await storePlan(sql, schedule, localDateTime);
  }
  for (const taskId of await occurrenceRepository.listDueTaskIds(sql, localDateTime)) {
    await occurrenceRepository.markOccurrenceGenerated(sql, taskId, nowMs);
  }
  return { isBulk: true };
}

/** Stored occurrences are kept, because widgets and notifications already hold their task ids. */
async function storePlan(sql: SqlDriver, schedule: Schedule, localDateTime: string): Promise<void> {
  const scheduleId = schedule.id;
  const { occurrences, lastGeneratedDate } = planOccurrences(schedule, localDateTime);
  const firstDate = occurrences[0].occurrenceDate;
  const lastDate = occurrences[occurrences.length - 1].occurrenceDate;

  await occurrenceRepository.deletePendingOccurrencesOutside(sql, scheduleId, firstDate, lastDate);
  const storedDates = await occurrenceRepository.listOccurrenceDates(sql, scheduleId, firstDate);
  await occurrenceRepository.insertOccurrences(
    sql,
    occurrences
      .filter(({ occurrenceDate }) => !storedDates.includes(occurrenceDate))
      .map(occurrence => ({ ...occurrence, scheduleId, taskId: uuid.v4(), generatedAt: null })),
  );
  await updateSchedule(sql, scheduleId, { lastGeneratedDate });
}
