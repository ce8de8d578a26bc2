import { getLocationTaskNotificationId } from '../src/domain/notification';
import type { Schedule, ScheduleWithNextDate } from '../src/domain/schedule';
import type { Task } from '../src/domain/task';
import { buildSchedule, buildTask, LOCATION_TASK_ID } from './factories';
import { readStoredData, type DeviceOptions, type TestApp } from './fakeDevice';
import { openTab, performAction, pressButton, renderApp, typeText } from './renderApp';

export const US_REGION_OPTIONS: DeviceOptions = {
  deviceInfo: { getRegionalFormat: () => ({ uses24HourClock: false, firstWeekday: 0 }) },
};

const EDITED_TASK_ID = 'edited-task';

/** Starts the app with one task at the top of the list, and opens it. */
export async function openTaskEditor(
  overrides: Partial<Task> = {},
  options: DeviceOptions = {},
): Promise<TestApp> {
  const task = buildTask({ ...overrides, id: EDITED_TASK_ID, sortOrder: -1000 });
  const app = await renderApp({ ...options, tasks: [task] });
  await pressButton(new RegExp(`^${task.title}`));
  return app;
}

export async function readEditedTask(app: TestApp): Promise<Task | undefined> {
  const { openTasks, doneTasks } = await readStoredData(app);
  return [...openTasks, ...doneTasks].find(task => task.id === EDITED_TASK_ID);
}

/** Starts the app with one schedule, and opens it. */
export async function openScheduleEditor(
  overrides: Partial<Schedule> = {},
  options: DeviceOptions = {},
): Promise<TestApp> {
  const schedule = buildSchedule(overrides);
  const app = await renderApp({ ...options, schedules: [schedule] });
  await openTab('Schedule');
  await pressButton(new RegExp(`^${schedule.title}`));
  return app;
}

export async function openNewScheduleEditor(
  title: string,
  options?: DeviceOptions,
): Promise<TestApp> {
  const app = await renderApp(options);
  await openTab('Schedule');
  await pressButton('Add a recurring task');
  await typeText('Title', title);
  return app;
}

export async function readEditedSchedule(app: TestApp): Promise<ScheduleWithNextDate | undefined> {
  return (await readStoredData(app)).schedules[0];
}

/** Presses an alert of the default location task, which leads to the Map tab. */
export function pressLocationAlert(app: TestApp): Promise<void> {
  return performAction(() =>
    app.notifier.emitter.emit({
      actionId: 'open',
      notificationId: getLocationTaskNotificationId(LOCATION_TASK_ID),
      target: { type: 'locationTask', locationTaskId: LOCATION_TASK_ID, taskIds: [] },
    }),
  );
}
