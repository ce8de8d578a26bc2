import {
  getNextSortOrder,
  getTopSortOrder,
  widenGapAfter,
} from '../db/repositories/sortOrderRepository';
import { getTask, updateTask } from '../db/repositories/taskRepository';
import type { SqlDriver } from '../platform/sql/SqlDriver';
import type { DataChange } from './appData';

/** Reached after about 20 moves into one gap, and far above the precision of a double. */
const MIN_SORT_ORDER_GAP = 2 ** -20;

/** Moves an open task directly below `previousTaskId`, or to the top if that is null. */
export async function moveTask(
  sql: SqlDriver,
  taskId: string,
  previousTaskId: string | null,
): Promise<DataChange> {
  const previousTask = previousTaskId === null ? undefined : await getTask(sql, previousTaskId);
  if (!previousTask) {
    await updateTask(sql, taskId, { sortOrder: await getTopSortOrder(sql) });
    return { taskIds: [taskId] };
  }

  const lowerBound = previousTask.sortOrder;
  const upperBound = (await getNextSortOrder(sql, previousTask.id, taskId)) ?? lowerBound + 2;
  if (upperBound - lowerBound < MIN_SORT_ORDER_GAP) {
    await widenGapAfter(sql, previousTask);
    await updateTask(sql, taskId, { sortOrder: lowerBound + 0.5 });
    return { isBulk: true };
  }
  await updateTask(sql, taskId, { sortOrder: (lowerBound + upperBound) / 2 });
  return { taskIds: [taskId] };
}
