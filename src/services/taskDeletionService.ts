import {
  countMonitoredLocationTasks,
  getLocationTask,
  updateLocationTask,
} from '../db/repositories/locationTaskRepository';
import { getSchedule } from '../db/repositories/scheduleRepository';
import { freeSortOrder } from '../db/repositories/sortOrderRepository';
import * as taskRepository from '../db/repositories/taskRepository';
import { MAX_MONITORED_COUNT } from '../domain/locationTask';
import type { Task } from '../domain/task';
import type { SqlDriver } from '../platform/sql/SqlDriver';
import { getTasksChange, type DataChange } from './appData';

export async function deleteTasks(
  sql: SqlDriver,
  taskIds: string[],
): Promise<DataChange & { deletedTasks: Task[] }> {
  const deletedTasks = await taskRepository.listTasksByIds(sql, taskIds);
  for (const task of deletedTasks) {
    await taskRepository.deleteTask(sql, task.id);
  }
  return { ...getTasksChange(deletedTasks), deletedTasks };
}

/** Inserts deleted tasks again, and resumes the monitoring that their deletion stopped. */
export async function restoreTasks(sql: SqlDriver, tasks: Task[]): Promise<DataChange> {
  // freeSortOrder moves the tasks above, so the lowest task is restored first.
  for (const task of [...tasks].sort((left, right) => right.sortOrder - left.sortOrder)) {
    await freeSortOrder(sql, task.sortOrder);
    await taskRepository.insertTasks(sql, [await dropBrokenReferences(sql, task)]);
    if (!task.done && task.locationTaskId !== null) {
      await resumeMonitoring(sql, task.locationTaskId);
    }
  }
  return { isBulk: true };
}

export async function clearDoneTasks(sql: SqlDriver): Promise<DataChange> {
  await taskRepository.deleteDoneTasks(sql);
  return { isBulk: true };
}

/** Since the deletion, its schedule or location task may have gone, or got a new linked task. */
async function dropBrokenReferences(sql: SqlDriver, task: Task): Promise<Task> {
  const schedule = task.scheduleId === null ? undefined : await getSchedule(sql, task.scheduleId);
  const locationTask =
    task.locationTaskId === null ? undefined : await getLocationTask(sql, task.locationTaskId);
  const canBeLinked = locationTask && !(await taskRepository.getLinkedTask(sql, locationTask.id));
  return {
    ...task,
    scheduleId: schedule?.id ?? null,
    locationTaskId: locationTask?.id ?? null,
    source: task.source === 'location' && !canBeLinked ? 'manual' : task.source,
  };
}

async function resumeMonitoring(sql: SqlDriver, locationTaskId: string): Promise<void> {
  const locationTask = await getLocationTask(sql, locationTaskId);
  if (
    locationTask?.monitoringAutoStopped &&
    (await countMonitoredLocationTasks(sql)) < MAX_MONITORED_COUNT
  ) {
    await updateLocationTask(sql, locationTaskId, {
      monitoring: true,
      monitoringAutoStopped: false,
    });
  }
}
