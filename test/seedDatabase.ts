import { insertLocationTasks } from '../src/db/repositories/locationTaskRepository';
import { insertSchedules } from '../src/db/repositories/scheduleRepository';
import { updateSettings } from '../src/db/repositories/settingsRepository';
import { insertTasks } from '../src/db/repositories/taskRepository';
import { getLinkedTaskText } from '../src/domain/linkedTaskText';
import type { LocationTask } from '../src/domain/locationTask';
import type { Schedule } from '../src/domain/schedule';
import type { Settings } from '../src/domain/settings';
import type { Task } from '../src/domain/task';
import type { SqlDriver } from '../src/platform/sql/SqlDriver';
import { buildLinkedTask } from './factories';

export interface SeedData {
  tasks?: Task[];
  /** One that has no task in `tasks` gets an open linked task, with id `linked:<its id>`. */
  locationTasks?: LocationTask[];
  schedules?: Schedule[];
  settings?: Partial<Settings>;
}

export async function seedDatabase(
  sql: SqlDriver,
  { tasks = [], locationTasks = [], schedules = [], settings = {} }: SeedData,
): Promise<void> {
  const usedLocationTaskIds = new Set(tasks.map(task => task.locationTaskId));
  const linkedTasks = locationTasks
    .filter(({ id }) => !usedLocationTaskIds.has(id))
    .map((locationTask, index) =>
      buildLinkedTask({
        ...getLinkedTaskText(locationTask),
        id: `linked:${locationTask.id}`,
        locationTaskId: locationTask.id,
        sortOrder: index - locationTasks.length,
      }),
    );
  await insertLocationTasks(sql, locationTasks);
  await insertSchedules(sql, schedules);
  await insertTasks(sql, [...linkedTasks, ...tasks]);
  await updateSettings(sql, settings);
}
