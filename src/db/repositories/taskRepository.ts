import type { Task } from '../../domain/task';
import { normalizeSearchText } from '../../domain/text';
import type { SqlDriver, SqlValue } from '../../platform/sql/SqlDriver';
import { insertRows, selectRowsByIds, updateRow } from '../statements';
import { SELECT_TASK, toTask, toTaskColumns, type TaskRow } from './taskRow';

const MAX_SEARCH_WORD_COUNT = 20;

async function selectTasks(
  sql: SqlDriver,
  clauses: string,
  parameters?: SqlValue[],
): Promise<Task[]> {
  return (await sql.execute<TaskRow>(`${SELECT_TASK} ${clauses}`, parameters)).map(toTask);
}

export async function getTask(sql: SqlDriver, taskId: string): Promise<Task | undefined> {
  const [task] = await selectTasks(sql, 'WHERE id = ?', [taskId]);
  return task;
}

export async function getLinkedTask(
  sql: SqlDriver,
  locationTaskId: string,
): Promise<Task | undefined> {
  const [task] = await selectTasks(sql, "WHERE location_task_id = ? AND source = 'location'", [
    locationTaskId,
  ]);
  return task;
}

export async function listTasksByIds(sql: SqlDriver, taskIds: string[]): Promise<Task[]> {
  return (await selectRowsByIds<TaskRow>(sql, SELECT_TASK, taskIds)).map(toTask);
}

export function listOpenTasks(sql: SqlDriver): Promise<Task[]> {
  return selectTasks(sql, 'WHERE done = 0 ORDER BY sort_order, id');
}

export function listOpenTasksAtLocation(sql: SqlDriver, locationTaskId: string): Promise<Task[]> {
  return selectTasks(sql, 'WHERE location_task_id = ? AND done = 0 ORDER BY sort_order, id', [
    locationTaskId,
  ]);
}

export function listDoneTasks(sql: SqlDriver, limit: number, offset = 0): Promise<Task[]> {
  return selectTasks(sql, 'WHERE done = 1 ORDER BY done_at DESC, id DESC LIMIT ? OFFSET ?', [
    limit,
    offset,
  ]);
}

export async function countDoneTasks(sql: SqlDriver): Promise<number> {
  const [{ taskCount }] = await sql.execute<{ taskCount: number }>(
    'SELECT count(*) AS taskCount FROM task WHERE done = 1',
  );
  return taskCount;
}

/**
 * Returns the tasks that hold every word of `query` in their title, note or place name: at most
 * `limit` open ones, then at most `limit` done ones. `instr` has no wildcards, unlike LIKE.
 */
export async function searchTasks(sql: SqlDriver, query: string, limit: number): Promise<Task[]> {
  const words = normalizeSearchText(query).trim().split(/\s+/, MAX_SEARCH_WORD_COUNT);
  const wordCondition = `(instr(task.search_text, ?) > 0 OR location_task_id IN (
    SELECT id FROM location_task WHERE instr(location_task.search_text, ?) > 0))`;
  const condition = words.map(() => wordCondition).join(' AND ');
  const parameters = [...words.flatMap(word => [word, word]), limit];
  return [
    ...(await selectTasks(
      sql,
      `WHERE done = 0 AND ${condition} ORDER BY sort_order, id LIMIT ?`,
      parameters,
    )),
    ...(await selectTasks(
      sql,
      `WHERE done = 1 AND ${condition} ORDER BY done_at DESC, id DESC LIMIT ?`,
      parameters,
    )),
  ];
}

export function insertTasks(sql: SqlDriver, tasks: Task[]): Promise<void> {
  return insertRows(sql, 'task', tasks.map(toTaskColumns));
}

export function updateTask(sql: SqlDriver, taskId: string, changes: Partial<Task>): Promise<void> {
  return updateRow(sql, 'task', taskId, toTaskColumns(changes));
}

/** Uses the same view as the widgets, whose triggers also stop or resume monitoring. */
export async function updateTaskDone(
  sql: SqlDriver,
  taskId: string,
  done: boolean,
  nowMs: number,
): Promise<void> {
  await sql.execute('INSERT INTO task_done_update (task_id, done, changed_at) VALUES (?, ?, ?)', [
    taskId,
    Number(done),
    nowMs,
  ]);
}

export async function deleteTask(sql: SqlDriver, taskId: string): Promise<void> {
  await sql.execute('DELETE FROM task WHERE id = ?', [taskId]);
}

export async function deleteDoneTasks(sql: SqlDriver): Promise<void> {
  await sql.execute('DELETE FROM task WHERE done = 1');
}

export async function deleteTasksOfSchedule(sql: SqlDriver, scheduleId: string): Promise<void> {
  await sql.execute('DELETE FROM task WHERE schedule_id = ?', [scheduleId]);
}
