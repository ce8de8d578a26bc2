import { buildLocationTask, buildSchedule, buildTasks, NOW } from '../../../test/factories';
import {
  allowLoggedErrors,
  createFakeDevice,
  startApp,
  startProcess,
} from '../../../test/fakeDevice';
import { deliverTransition, respondToNotification } from '../../../test/storeActions';
import { FakeWidget } from '../../../test/widget/FakeWidget';
import { readWidgetSql } from '../../../test/widget/nativeWidgets';
import { selectDatabaseFailure } from '../slices/appSlice';
import { selectOpenTasks } from '../slices/tasksSlice';
import { openApp, resumeApp } from './lifecycleThunks';
import { addTask } from './taskThunks';

const SEED_DATA = {
  locationTasks: [buildLocationTask()],
  schedules: [buildSchedule({ weekdays: [5] })],
};

test('tracks start, generation and transitions with only a duration', async () => {
  const app = await startApp(SEED_DATA);

  await deliverTransition(app);

  expect(app.analytics.events).toEqual([
    { event: 'schedule_generation', props: { durationMs: 0 } },
    { event: 'app_start', props: { durationMs: 0 } },
    { event: 'transition_handled', props: { durationMs: 0 } },
  ]);
});

test('tracks nothing when performance data is turned off', async () => {
  const app = await startApp({ ...SEED_DATA, settings: { analyticsEnabled: false } });

  await deliverTransition(app);

  expect(app.analytics.events).toEqual([]);
});

test('shows a push message as a local notification', async () => {
  const app = await startApp();

  await app.pushService.deliverMessage({ id: '1', title: 'Hello', body: 'A test message' });

  expect(app.notifier.posted).toMatchObject([{ title: 'Hello', body: 'A test message' }]);
});

test('opens the list on a full disk', async () => {
  allowLoggedErrors();
  const tasks = buildTasks(['Buy milk']);
  const app = await startProcess(await createFakeDevice({ tasks }));
  app.sqlDriver.setWritesFailing(true);

  await app.store.dispatch(openApp());

  expect(selectOpenTasks(app.store.getState())).toEqual(tasks);
});

test('requests no position while no location task is monitored', async () => {
  const app = await startApp();

  await app.backgroundTaskService.startTask('geofencesLost');

  expect(app.locationProvider.requestCount).toBe(0);
});

test('requests no position during background fetch', async () => {
  const app = await startApp(SEED_DATA);
  app.locationProvider.requestCount = 0;

  await app.backgroundTaskService.startTask('fetch');

  expect(app.locationProvider.requestCount).toBe(0);
});

test('refreshes the widget after a notification action', async () => {
  const app = await startProcess(await startApp(SEED_DATA));
  await deliverTransition(app);
  app.widgetBridge.refreshCount = 0;

  await respondToNotification(app, 'done');

  // Once for the commit, and once for the unregistered region.
  expect(app.widgetBridge.refreshCount).toBe(2);
});

test('does not refresh the widget from a widget task that changed nothing', async () => {
  const app = await startApp(SEED_DATA);
  app.widgetBridge.refreshCount = 0;

  await app.backgroundTaskService.startTask('widget');

  expect(app.widgetBridge.refreshCount).toBe(0);
});

test('keeps reporting a corruption that only breaks writes after a return to the foreground', async () => {
  allowLoggedErrors();
  const app = await startApp();
  app.sqlDriver.onStatement = statement => {
    if (statement.startsWith('INSERT')) {
      throw new Error('database disk image is malformed');
    }
  };
  await expect(app.store.dispatch(addTask({ title: 'Buy milk' }))).rejects.toThrow('malformed');

  await app.store.dispatch(resumeApp());

  expect(selectDatabaseFailure(app.store.getState())).toBe('corrupt');
});

test('shows a write by the widget while the app stays in the foreground', async () => {
  const app = await startApp({ tasks: buildTasks(['Buy milk']) });
  await new FakeWidget(readWidgetSql('Android'), app.sqlDriver).setTaskDone('Buy milk', true, NOW);

  await app.backgroundTaskService.startTask('widget');

  expect(selectOpenTasks(app.store.getState())).toEqual([]);
});
