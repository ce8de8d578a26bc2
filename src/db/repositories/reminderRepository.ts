import { getElapsedLocalDateTime } from '../../domain/localTime';
import type { Reminder } from '../../domain/notificationContent';
import type { SqlDriver } from '../../platform/sql/SqlDriver';

const SELECT_TASK_REMINDER = `SELECT id AS taskId, title, note, due_date AS dueDate,
  reminder_time AS reminderTime, reminder_snoozed_until AS snoozedUntil
  FROM task WHERE done = 0 AND reminder_time IS NOT NULL`;

// CROSS JOIN fixes the join order, so the occurrences of silent schedules are never read.
const SELECT_OCCURRENCE_REMINDER = `SELECT task_id AS taskId, title, note, occurrence_date AS dueDate,
  add_time AS reminderTime, NULL AS snoozedUntil
  FROM schedule CROSS JOIN occurrence ON schedule_id = schedule.id
  WHERE notify = 1 AND generated_at IS NULL`;

export async function getReminder(sql: SqlDriver, taskId: string): Promise<Reminder | undefined> {
  const [reminder] = await sql.execute<Reminder>(
    `${SELECT_TASK_REMINDER} AND id = ? UNION ALL ${SELECT_OCCURRENCE_REMINDER} AND task_id = ?`,
    [taskId, taskId],
  );
  return reminder;
}

/** Returns, in no order, a set of future reminders that includes the nearest `limit`. */
export async function listUpcomingReminders(
  sql: SqlDriver,
  nowMs: number,
  limit: number,
): Promise<Reminder[]> {
  const elapsedDateTime = getElapsedLocalDateTime(nowMs);
  const taskReminders = await sql.execute<Reminder>(
    `${SELECT_TASK_REMINDER} AND reminder_snoozed_until IS NULL AND (due_date, reminder_time) > (?, ?)
    ORDER BY due_date, reminder_time LIMIT ?`,
    [...elapsedDateTime.split(' '), limit],
  );
  const snoozedReminders = await sql.execute<Reminder>(
    `${SELECT_TASK_REMINDER} AND reminder_snoozed_until > ? ORDER BY reminder_snoozed_until LIMIT ?`,
    [nowMs, limit],
  );
  const occurrenceReminders = await sql.execute<Reminder>(
    `${SELECT_OCCURRENCE_REMINDER} AND visible_from > ? ORDER BY visible_from LIMIT ?`,
    [elapsedDateTime, limit],
  );
  return [...taskReminders, ...snoozedReminders, ...occurrenceReminders];
}
