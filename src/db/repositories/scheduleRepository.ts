import type { Schedule, ScheduleWithNextDate } from '../../domain/schedule';
import type { SqlDriver, SqlValue } from '../../platform/sql/SqlDriver';
import { insertRows, updateRow, type Columns } from '../statements';
import { toSearchText } from './taskRow';

type ScheduleRow = Omit<ScheduleWithNextDate, 'active' | 'notify' | 'weekdays'> & {
  active: number;
  notify: number;
  weekdays: string;
};

const NEXT_VISIBLE_FROM = `(SELECT min(visible_from) FROM occurrence
  WHERE schedule_id = schedule.id AND generated_at IS NULL)`;

async function selectSchedules(
  sql: SqlDriver,
  clauses: string,
  parameters?: SqlValue[],
): Promise<ScheduleWithNextDate[]> {
  const rows = await sql.execute<ScheduleRow>(
    `SELECT id, title, note, frequency, weekdays, day_of_month AS dayOfMonth, month, interval,
      start_date AS startDate, add_time AS addTime, active, notify,
      last_generated_date AS lastGeneratedDate, created_at AS createdAt,
      substr(${NEXT_VISIBLE_FROM}, 1, 10) AS nextDate
    FROM schedule ${clauses}`,
    parameters,
  );
  return rows.map(row => ({
    ...row,
    active: row.active === 1,
    notify: row.notify === 1,
    weekdays: Array.from(row.weekdays, Number),
  }));
}

function toScheduleColumns(schedule: Partial<Schedule>): Columns {
  return {
    id: schedule.id,
    title: schedule.title,
    note: schedule.note,
    frequency: schedule.frequency,
    weekdays: schedule.weekdays?.join(''),
    day_of_month: schedule.dayOfMonth,
    month: schedule.month,
    interval: schedule.interval,
    start_date: schedule.startDate,
    add_time: schedule.addTime,
    active: schedule.active,
    notify: schedule.notify,
    last_generated_date: schedule.lastGeneratedDate,
    search_text: toSearchText(schedule),
    created_at: schedule.createdAt,
  };
}

export async function getSchedule(
  sql: SqlDriver,
  scheduleId: string,
): Promise<Schedule | undefined> {
  const [schedule] = await selectSchedules(sql, 'WHERE id = ?', [scheduleId]);
  return schedule;
}

export function listSchedules(sql: SqlDriver): Promise<ScheduleWithNextDate[]> {
  return selectSchedules(sql, 'ORDER BY nextDate, add_time, search_text, id');
}

/** Active schedules that have a due occurrence, no pending one, or a cursor that is ahead of today. */
export function listSchedulesToPlan(sql: SqlDriver, localDateTime: string): Promise<Schedule[]> {
  return selectSchedules(
    sql,
    `WHERE active = 1 AND (coalesce(${NEXT_VISIBLE_FROM}, '') <= ? OR last_generated_date > ?)`,
    [localDateTime, localDateTime],
  );
}

export function insertSchedules(sql: SqlDriver, schedules: Schedule[]): Promise<void> {
  return insertRows(sql, 'schedule', schedules.map(toScheduleColumns));
}

export function updateSchedule(
  sql: SqlDriver,
  scheduleId: string,
  changes: Partial<Schedule>,
): Promise<void> {
  return updateRow(sql, 'schedule', scheduleId, toScheduleColumns(changes));
}

/** The schema deletes its occurrences and keeps its tasks. */
export async function deleteSchedule(sql: SqlDriver, scheduleId: string): Promise<void> {
  await sql.execute('DELETE FROM schedule WHERE id = ?', [scheduleId]);
}
