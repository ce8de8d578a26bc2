import type { Backup } from '../../domain/backup/backup';
import type { Occurrence } from '../../domain/schedule';
import type { SqlDriver } from '../../platform/sql/SqlDriver';
import { listLocationTasks } from './locationTaskRepository';
import { listSchedules } from './scheduleRepository';
import { getSettings } from './settingsRepository';
import { listDoneTasks, listOpenTasks } from './taskRepository';

/** SQLite reads a negative LIMIT as none. */
const NO_LIMIT = -1;

const SELECT_OCCURRENCE = `SELECT schedule_id AS scheduleId, occurrence_date AS occurrenceDate,
  task_id AS taskId, visible_from AS visibleFrom, visible_until AS visibleUntil,
  generated_at AS generatedAt
  FROM occurrence`;

/** Run it in a transaction, because a widget can write between two of its statements. */
export async function readBackup(sql: SqlDriver, nowMs: number): Promise<Backup> {
  return {
    createdAt: nowMs,
    settings: await getSettings(sql),
    tasks: [...(await listOpenTasks(sql)), ...(await listDoneTasks(sql, NO_LIMIT))],
    locationTasks: await listLocationTasks(sql),
    schedules: await listSchedules(sql),
    occurrences: await sql.execute<Occurrence>(
      `${SELECT_OCCURRENCE} WHERE generated_at IS NOT NULL ORDER BY schedule_id, occurrence_date`,
    ),
  };
}

export function listPendingOccurrences(sql: SqlDriver): Promise<Occurrence[]> {
  return sql.execute<Occurrence>(`${SELECT_OCCURRENCE} WHERE generated_at IS NULL`);
}

export async function hasStoredItems(sql: SqlDriver): Promise<boolean> {
  const rows = await sql.execute(
    `SELECT id FROM task UNION ALL SELECT id FROM location_task UNION ALL SELECT id FROM schedule
    LIMIT 1`,
  );
  return rows.length > 0;
}
