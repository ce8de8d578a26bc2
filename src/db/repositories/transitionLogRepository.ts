import {
  MAX_LOG_AGE_MS,
  MAX_LOG_ENTRY_COUNT,
  type TransitionLogEntry,
} from '../../domain/transitionLog';
import type { SqlDriver } from '../../platform/sql/SqlDriver';

export async function hasLogEntry(sql: SqlDriver, transitionId: string): Promise<boolean> {
  const rows = await sql.execute('SELECT id FROM transition_log WHERE id = ?', [transitionId]);
  return rows.length > 0;
}

/** Most recently handled first. */
export function listLogEntries(sql: SqlDriver): Promise<TransitionLogEntry[]> {
  return sql.execute<TransitionLogEntry>(
    `SELECT id, location_task_id AS locationTaskId, type, occurred_at AS occurredAt, outcome,
      related_at AS relatedAt
    FROM transition_log ORDER BY rowid DESC`,
  );
}

export async function insertLogEntry(sql: SqlDriver, entry: TransitionLogEntry): Promise<void> {
  await sql.execute(
    `INSERT INTO transition_log (id, location_task_id, type, occurred_at, outcome, related_at)
    VALUES (?, ?, ?, ?, ?, ?)`,
    [entry.id, entry.locationTaskId, entry.type, entry.occurredAt, entry.outcome, entry.relatedAt],
  );
}

export async function pruneLogEntries(sql: SqlDriver, nowMs: number): Promise<void> {
  await sql.execute(
    `DELETE FROM transition_log WHERE occurred_at < ?
    OR rowid NOT IN (SELECT rowid FROM transition_log ORDER BY rowid DESC LIMIT ?)`,
    [nowMs - MAX_LOG_AGE_MS, MAX_LOG_ENTRY_COUNT],
  );
}

export async function deleteLogEntries(sql: SqlDriver): Promise<void> {
  await sql.execute('DELETE FROM transition_log');
}
