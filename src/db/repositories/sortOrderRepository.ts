import type { Task } from '../../domain/task';
import type { SqlDriver } from '../../platform/sql/SqlDriver';

/** One less than the lowest sort order. */
export async function getTopSortOrder(sql: SqlDriver): Promise<number> {
  const [{ sortOrder }] = await sql.execute<{ sortOrder: number }>(
    'SELECT sort_order AS sortOrder FROM top_sort_order',
  );
  return sortOrder;
}

/**
 * The sort order of the open task that follows `taskId`, not counting `ignoredTaskId`. It compares
 * inside SQLite, because Android would bind a fractional parameter as rounded text.
 */
export async function getNextSortOrder(
  sql: SqlDriver,
  taskId: string,
  ignoredTaskId: string,
): Promise<number | undefined> {
  const [row] = await sql.execute<{ sortOrder: number }>(
    `SELECT sort_order AS sortOrder FROM task
    WHERE done = 0 AND id <> ? AND (sort_order, id) > (SELECT sort_order, id FROM task WHERE id = ?)
    ORDER BY sort_order, id LIMIT 1`,
    [ignoredTaskId, taskId],
  );
  return row?.sortOrder;
}

/** Widens the gap after `task` by 1. Done tasks move too, so that they reopen in their old order. */
export async function widenGapAfter(sql: SqlDriver, task: Task): Promise<void> {
  await sql.execute('UPDATE task SET sort_order = sort_order + 1 WHERE (sort_order, id) > (?, ?)', [
    task.sortOrder,
    task.id,
  ]);
}

/** If another task has taken `sortOrder`, moves it and every task above it up by 1. */
export async function freeSortOrder(sql: SqlDriver, sortOrder: number): Promise<void> {
  await sql.execute(
    `UPDATE task SET sort_order = sort_order - 1
    WHERE EXISTS (SELECT 1 FROM task WHERE done IN (0, 1) AND sort_order = ?)
      AND done IN (0, 1) AND sort_order <= ?`,
    [sortOrder, sortOrder],
  );
}
