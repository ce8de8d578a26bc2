import {
  buildLocationTask,
  buildNames,
  buildTasks,
  LINKED_TASK_ID,
  LOCATION_TASK_ID,
  NOW,
} from '../../../test/factories';
import {
  allowLoggedErrors,
  killProcess,
  readOpenTitles,
  startApp,
  startProcess,
} from '../../../test/fakeDevice';
import {
  advanceDeviceTime,
  deliverTransition,
  listRegionIds,
  openAppAt,
  readLocationTask,
  respondToNotification,
} from '../../../test/storeActions';
import { HOUR_MS, MINUTE_MS } from '../../domain/duration';
import { listNotificationActions } from '../../domain/notification';
import { deleteLocationTask, editLocationTask } from './locationTaskThunks';
import { addTask, setTaskDone } from './taskThunks';
import { readTransitionLog } from './transitionThunks';

const MONITORED = { locationTasks: [buildLocationTask()] };
const GROCERIES = buildTasks(buildNames('Item', 6), { locationTaskId: LOCATION_TASK_ID });

test('a transition for a deleted location task is acknowledged with no alert', async () => {
  const app = await startApp();

  await deliverTransition(app);

  expect(app.notifier.posted).toEqual([]);
  expect(app.geofenceService.queue).toEqual([]);
});

test('queued transitions are handled in queue order, not clock order', async () => {
  const app = await startApp(MONITORED);
  killProcess(app);
  await deliverTransition(app, { type: 'enter', occurredAt: NOW });
  await deliverTransition(app, { type: 'exit', occurredAt: NOW - HOUR_MS });

  await startProcess(app);

  expect(await readLocationTask(app)).toMatchObject({ insideState: 'outside' });
});

test('an alert that fails to post is posted by the next run', async () => {
  allowLoggedErrors();
  const app = await startApp(MONITORED);
  const displaySpy = jest
    .spyOn(app.notifier, 'display')
    .mockRejectedValue(new Error('Binder died'));
  await deliverTransition(app);
  displaySpy.mockRestore();

  await startProcess(app);

  expect(app.notifier.posted).toHaveLength(1);
});

test('an alert is removed when its task is completed in the app', async () => {
  const app = await startApp(MONITORED);
  await deliverTransition(app);

  await app.store.dispatch(setTaskDone(LINKED_TASK_ID, true));

  expect(app.notifier.displayed.size).toBe(0);
});

describe('Done, with no screen', () => {
  async function startAlertedProcess() {
    const app = await startProcess(await startApp(MONITORED));
    await deliverTransition(app);
    return app;
  }

  test('completes the linked task', async () => {
    const app = await startAlertedProcess();

    await respondToNotification(app, 'done');

    expect(await readOpenTitles(app)).toEqual([]);
  });

  test('unregisters the region', async () => {
    const app = await startAlertedProcess();

    await respondToNotification(app, 'done');

    expect(listRegionIds(app)).toEqual([]);
  });
});

describe('with several tasks attached to one location task', () => {
  test('an entry posts one notification with "All done"', async () => {
    const app = await startApp({ ...MONITORED, tasks: GROCERIES });

    await deliverTransition(app);

    const actions = app.notifier.posted.map(({ target }) => listNotificationActions(target));
    expect(actions).toMatchObject([[{ label: 'All done' }, { label: 'Snooze 1 h' }]]);
  });

  test('"All done" leaves a task that was attached after the alert', async () => {
    const app = await startApp({ ...MONITORED, tasks: GROCERIES });
    await deliverTransition(app);
    await app.store.dispatch(addTask({ title: 'Butter', locationTaskId: LOCATION_TASK_ID }));

    await respondToNotification(app, 'done');

    expect(await readOpenTitles(app)).toEqual(['Butter']);
  });
});

describe('after Snooze', () => {
  async function startSnoozedApp() {
    const app = await startApp(MONITORED);
    await deliverTransition(app);
    await respondToNotification(app, 'snooze');
    return app;
  }

  test('a user who stays is alerted again after an hour, with the app closed', async () => {
    const app = await startSnoozedApp();
    killProcess(app);

    await advanceDeviceTime(app, HOUR_MS);

    expect(app.notifier.posted).toMatchObject([{ fireAt: NOW }, { fireAt: NOW + HOUR_MS }]);
  });

  test.each([
    ['leaving', app => deliverTransition(app, { type: 'exit' })],
    ['Done', app => respondToNotification(app, 'done')],
    ['completing the task', app => app.store.dispatch(setTaskDone(LINKED_TASK_ID, true))],
    ['deleting the location task', app => app.store.dispatch(deleteLocationTask(LOCATION_TASK_ID))],
  ])('%s cancels the second alert', async (_description, runAction) => {
    const app = await startSnoozedApp();

    await runAction(app);
    await advanceDeviceTime(app, HOUR_MS);

    expect(app.notifier.posted).toHaveLength(1);
  });
});

test('Snooze schedules nothing if the user has already left', async () => {
  const app = await startApp(MONITORED);
  await deliverTransition(app);
  await deliverTransition(app, { type: 'exit' });

  await respondToNotification(app, 'snooze');

  expect(app.notifier.scheduled.size).toBe(0);
});

describe('a user who arrives before the alert window', () => {
  const locationTasks = [buildLocationTask({ activeStartTime: '10:10', activeEndTime: '17:00' })];

  test('is alerted when it opens, with the app closed', async () => {
    const app = await startApp({ locationTasks });
    await deliverTransition(app);
    killProcess(app);

    await advanceDeviceTime(app, 10 * MINUTE_MS);

    expect(app.notifier.posted).toMatchObject([{ fireAt: NOW + 10 * MINUTE_MS }]);
  });

  test('is alerted at the new time if the window is edited', async () => {
    const app = await startApp({ locationTasks });
    await deliverTransition(app);

    await app.store.dispatch(editLocationTask(LOCATION_TASK_ID, { activeStartTime: '11:00' }));

    expect(await app.notifier.listScheduled()).toMatchObject([{ fireAt: NOW + HOUR_MS }]);
  });
});

describe('the transition log', () => {
  test('holds each outcome, latest first, with no coordinates', async () => {
    const app = await startApp(MONITORED);
    await deliverTransition(app, { position: { latitude: 51.5, longitude: -0.12, accuracyM: 5 } });
    await deliverTransition(app, { type: 'exit' });
    await deliverTransition(app);

    const entry = {
      id: expect.any(String),
      locationTaskId: LOCATION_TASK_ID,
      occurredAt: NOW,
      relatedAt: null,
    };
    expect(await app.store.dispatch(readTransitionLog())).toEqual([
      { ...entry, type: 'enter', outcome: 'cooldown', relatedAt: NOW },
      { ...entry, type: 'exit', outcome: 'opposite-direction' },
      { ...entry, type: 'enter', outcome: 'alerted' },
    ]);
  });

  test('does not claim an alert while notifications are off', async () => {
    const app = await startApp({ ...MONITORED, conditions: { notificationsAllowed: false } });

    await deliverTransition(app);

    expect(await app.store.dispatch(readTransitionLog())).toMatchObject([
      { outcome: 'notifications-off' },
    ]);
  });

  test('keeps the latest 200 entries', async () => {
    const app = await startApp(MONITORED);

    for (let index = 1; index <= 201; index++) {
      await deliverTransition(app, { occurredAt: NOW + index });
    }

    const entries = await app.store.dispatch(readTransitionLog());
    expect(entries).toHaveLength(200);
    expect(entries.at(-1).occurredAt).toBe(NOW + 2);
  });

  test('drops an entry after 14 days', async () => {
    const app = await startApp(MONITORED);
    await deliverTransition(app);

    await openAppAt(app, '2027-01-22', '10:01');

    expect(await app.store.dispatch(readTransitionLog())).toEqual([]);
  });

  test('drops the entries of a deleted location task', async () => {
    const app = await startApp(MONITORED);
    await deliverTransition(app);

    await app.store.dispatch(deleteLocationTask(LOCATION_TASK_ID));

    expect(await app.store.dispatch(readTransitionLog())).toEqual([]);
  });
});
