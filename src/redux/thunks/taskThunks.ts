import { getTask, listDoneTasks } from '../../db/repositories/taskRepository';
import type { Task, TaskDraft } from '../../domain/task';
import { DONE_PAGE_SIZE } from '../../services/appData';
import * as taskDeletionService from '../../services/taskDeletionService';
import * as taskOrderService from '../../services/taskOrderService';
import * as taskService from '../../services/taskService';
import type { RefusedMonitoring } from '../slices/locationTasksSlice';
import { donePageLoaded, selectDoneTasks } from '../slices/tasksSlice';
import type { AppThunk } from '../store';
import { commitWithMonitoring } from './monitoringThunks';
import { commitChange } from './syncThunks';

/** A task that is attached to a location task turns its monitoring on. */
export function addTask(newTask: taskService.NewTask): AppThunk<RefusedMonitoring | null> {
  return commitWithMonitoring(newTask.locationTaskId ?? null, (sql, nowMs) =>
    taskService.addTasks(sql, [newTask], nowMs),
  );
}

/** Attaches the open tasks to `locationTaskId`, and turns its monitoring on if there are any. */
export function addTasksWithUndo(
  newTasks: taskService.NewTask[],
  locationTaskId: string | null = null,
): AppThunk<RefusedMonitoring | null> {
  const tasks = newTasks.map(task => (task.done ? task : { ...task, locationTaskId }));
  const hasOpenTask = tasks.some(task => !task.done);
  return commitWithMonitoring(hasOpenTask ? locationTaskId : null, async (sql, nowMs) => {
    const { taskIds = [] } = await taskService.addTasks(sql, tasks, nowMs);
    return { taskIds, undoableChange: { type: 'addedTasks', taskIds } };
  });
}

/** `changes` holds only the edited fields. Attaching an open task turns monitoring on. */
export function editTask(
  taskId: string,
  changes: Partial<TaskDraft>,
): AppThunk<RefusedMonitoring | null> {
  return async (dispatch, _getState, { database }) => {
    const task = await database.read(sql => getTask(sql, taskId));
    const attachedId = task?.done ? null : (changes.locationTaskId ?? null);
    return dispatch(
      commitWithMonitoring(attachedId, (sql, nowMs) =>
        taskService.editTask(sql, taskId, changes, nowMs),
      ),
    );
  };
}

export function setTaskDone(taskId: string, done: boolean): AppThunk<unknown> {
  return commitChange((sql, nowMs) => taskService.setTasksDone(sql, [taskId], done, nowMs));
}

/** Moves an open task directly below `previousTaskId`, or to the top if that is null. */
export function moveTask(taskId: string, previousTaskId: string | null): AppThunk<unknown> {
  return commitChange(sql => taskOrderService.moveTask(sql, taskId, previousTaskId));
}

export function deleteTask(taskId: string): AppThunk<unknown> {
  return commitChange(async sql => {
    const { deletedTasks: tasks, ...change } = await taskDeletionService.deleteTasks(sql, [taskId]);
    return {
      ...change,
      undoableChange: tasks.length > 0 ? { type: 'deletedTasks', tasks } : undefined,
    };
  });
}

export function clearDoneTasks(): AppThunk<unknown> {
  return commitChange(taskDeletionService.clearDoneTasks);
}

/** Expands the Done group, or appends its next page. */
export function loadDonePage(): AppThunk {
  return async (dispatch, getState, { database }) => {
    const page = await database.read(sql =>
      listDoneTasks(sql, DONE_PAGE_SIZE, selectDoneTasks(getState()).length),
    );
    dispatch(donePageLoaded(page));
  };
}

export function searchTasks(query: string): AppThunk<Task[]> {
  return (_dispatch, _getState, { database }) =>
    database.read(sql => taskService.searchTasks(sql, query));
}
