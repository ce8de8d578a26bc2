import uuid from 'react-native-uuid';
import { updateLocationTask } from '../db/repositories/locationTaskRepository';
import { getTopSortOrder } from '../db/repositories/sortOrderRepository';
import * as taskRepository from '../db/repositories/taskRepository';
import { joinTaskText } from '../domain/linkedTaskText';
import { SEARCH_RESULT_LIMIT, type Task, type TaskDraft } from '../domain/task';
import { sanitizeLine, sanitizeText } from '../domain/text';
import type { SqlDriver } from '../platform/sql/SqlDriver';
import { getTasksChange, type DataChange } from './appData';

export type NewTask = Pick<Task, 'title'> & Partial<TaskDraft & Pick<Task, 'done' | 'source'>>;

/** Puts the tasks at the top of the list, in the order given. */
export async function addTasks(
  sql: SqlDriver,
  newTasks: NewTask[],
  nowMs: number,
): Promise<DataChange> {
  const firstSortOrder = (await getTopSortOrder(sql)) - (newTasks.length - 1);
  const tasks = newTasks.map((newTask, index): Task => ({
    id: uuid.v4(),
    title: sanitizeLine(newTask.title),
    note: sanitizeText(newTask.note ?? ''),
    done: newTask.done ?? false,
    doneAt: newTask.done ? nowMs : null,
    dueDate: newTask.dueDate ?? null,
    reminderTime: newTask.reminderTime ?? null,
    reminderSnoozedUntil: null,
    sortOrder: firstSortOrder + index,
    source: newTask.source ?? 'manual',
    scheduleId: null,
    locationTaskId: newTask.locationTaskId ?? null,
    occurrenceDate: null,
    createdAt: nowMs,
    updatedAt: nowMs,
  }));
  await taskRepository.insertTasks(sql, tasks);
  return getTasksChange(tasks);
}

export async function editTask(
  sql: SqlDriver,
  taskId: string,
  changes: Partial<TaskDraft>,
  nowMs: number,
): Promise<DataChange> {
  const task = await taskRepository.getTask(sql, taskId);
  if (!task) {
    throw new Error(`No task has id ${taskId}`);
  }
  const text = {
    title: sanitizeLine(changes.title ?? task.title),
    note: sanitizeText(changes.note ?? task.note),
  };
  const isReminderChanged = 'dueDate' in changes || 'reminderTime' in changes;
  await taskRepository.updateTask(sql, taskId, {
    ...changes,
    ...text,
    reminderSnoozedUntil: isReminderChanged ? null : undefined,
    updatedAt: nowMs,
  });

  const isTextChanged = text.title !== task.title || text.note !== task.note;
  if (isTextChanged && task.source === 'location' && task.locationTaskId !== null) {
    await updateLocationTask(sql, task.locationTaskId, {
      details: joinTaskText(text),
      updatedAt: nowMs,
    });
  }
  return getTasksChange([task, { ...task, ...changes }]);
}

export async function setTasksDone(
  sql: SqlDriver,
  taskIds: string[],
  done: boolean,
  nowMs: number,
): Promise<DataChange> {
  for (const taskId of taskIds) {
    await taskRepository.updateTaskDone(sql, taskId, done, nowMs);
  }
  return getTasksChange(await taskRepository.listTasksByIds(sql, taskIds));
}

export async function searchTasks(sql: SqlDriver, query: string): Promise<Task[]> {
  const sanitizedQuery = sanitizeLine(query);
  return sanitizedQuery === ''
    ? []
    : taskRepository.searchTasks(sql, sanitizedQuery, SEARCH_RESULT_LIMIT);
}
