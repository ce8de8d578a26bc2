import type { Occurrence } from '../../domain/schedule';
import type { SqlDriver } from '../../platform/sql/SqlDriver';
import { insertRows } from '../statements';

/** The dates from `firstDate` on that have an occurrence, pending or generated. */
export async function listOccurrenceDates(
  sql: SqlDriver,
  scheduleId: string,
  firstDate: string,
): Promise<string[]> {
  const rows = await sql.execute<{ occurrenceDate: string }>(
    `SELECT occurrence_date AS occurrenceDate FROM occurrence
    WHERE schedule_id = ? AND occurrence_date >= ?`,
    [scheduleId, firstDate],
  );
  return rows.map(row => row.occurrenceDate);
}

/** The task ids of the pending occurrences that are due, in reverse of the widgets' order. */
export async function listDueTaskIds(sql: SqlDriver, localDateTime: string): Promise<string[]> {
  const rows = await sql.execute<{ taskId: string }>(
    `SELECT task_id AS taskId FROM occurrence WHERE generated_at IS NULL AND visible_from <= ?
    ORDER BY visible_from, task_id DESC`,
    [localDateTime],
  );
  return rows.map(row => row.taskId);
}

export function insertOccurrences(sql: SqlDriver, occurrences: Occurrence[]): Promise<void> {
  return insertRows(
    sql,
    'occurrence',
    occurrences.map(occurrence => ({
      schedule_id: occurrence.scheduleId,
      occurrence_date: occurrence.occurrenceDate,
      task_id: occurrence.taskId,
      visible_from: occurrence.visibleFrom,
      visible_until: occurrence.visibleUntil,
      generated_at: occurrence.generatedAt,
    })),
  );
}

/** A trigger inserts the occurrence's task at the top of the list. */
export async function markOccurrenceGenerated(
  sql: SqlDriver,
  taskId: string,
  nowMs: number,
): Promise<void> {
  await sql.execute('UPDATE occurrence SET generated_at = ? WHERE task_id = ?', [nowMs, taskId]);
}

export async function deletePendingOccurrences(sql: SqlDriver, scheduleId: string): Promise<void> {
  await sql.execute('DELETE FROM occurrence WHERE schedule_id = ? AND generated_at IS NULL', [
    scheduleId,
  ]);
}

export async function deletePendingOccurrencesOutside(
  sql: SqlDriver,
  scheduleId: string,
  firstDate: string,
  lastDate: string,
): Promise<void> {
  await sql.execute(
    `DELETE FROM occurrence
    WHERE schedule_id = ? AND generated_at IS NULL AND occurrence_date NOT BETWEEN ? AND ?`,
    [scheduleId, firstDate, lastDate],
  );
}
