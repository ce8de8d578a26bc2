import { serializeBackup } from '../../src/domain/backup/backup';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/duration';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { recoverDatabase } from '../../src/redux/thunks/recoveryThunks';
import { checkPosition } from '../../src/redux/thunks/syncThunks';
import { addTask, setTaskDone } from '../../src/redux/thunks/taskThunks';
import { readTransitionLog } from '../../src/redux/thunks/transitionThunks';
import { buildBackup } from '../backupFactories';
import {
  buildLinkedTask,
  buildLocationTask,
  buildTasks,
  LINKED_TASK_ID,
  LOCATION_TASK_ID,
  NOW,
  TODAY,
} from '../factories';
import {
  allowLoggedErrors,
  createFakeDevice,
  readOpenTitles,
  startApp,
  startProcess,
  waitUntilIdle,
} from '../fakeDevice';
import {
  advanceDeviceTime,
  deliverTransition,
  listRegionIds,
  respondToNotification,
} from '../storeActions';

const MONITORED = { locationTasks: [buildLocationTask()] };
const NATIVE_ERROR = new Error('Binder died');

beforeEach(allowLoggedErrors);

describe('an entry on a full disk', () => {
  async function enterOnFullDisk(options = MONITORED) {
    const app = await startApp(options);
    app.sqlDriver.setWritesFailing(true);
    await deliverTransition(app);
    return app;
  }

  test('alerts', async () => {
    const app = await enterOnFullDisk();

    expect(app.notifier.posted).toMatchObject([{ title: 'Post Office' }]);
  });

  test('is silent within the cooldown', async () => {
    const app = await enterOnFullDisk({
      locationTasks: [buildLocationTask({ lastAlertAt: NOW - MINUTE_MS })],
    });

    expect(app.notifier.posted).toEqual([]);
  });

  test('is logged once the disk has room', async () => {
    const app = await enterOnFullDisk();
    app.sqlDriver.setWritesFailing(false);

    await app.backgroundTaskService.startTask('transition');

    expect(await app.store.dispatch(readTransitionLog())).toMatchObject([{ outcome: 'alerted' }]);
  });

  test('does not repeat its dismissed alert once the disk has room', async () => {
    const app = await enterOnFullDisk();
    app.notifier.displayed.clear();
    app.sqlDriver.setWritesFailing(false);

    await app.backgroundTaskService.startTask('transition');

    expect(app.notifier.posted).toHaveLength(1);
  });

  test('does not repeat its dismissed alert in each later process', async () => {
    const app = await enterOnFullDisk();
    app.notifier.displayed.clear();
    await advanceDeviceTime(app, HOUR_MS);

    await startProcess(app);

    expect(app.notifier.posted).toHaveLength(1);
  });
});

test.each([
  ['done', 'Couldn’t tick that off'],
  ['snooze', 'Couldn’t snooze that reminder'],
])('the action %s on a full disk posts "%s"', async (actionId, expectedTitle) => {
  const app = await startApp(MONITORED);
  await deliverTransition(app);
  app.sqlDriver.setWritesFailing(true);

  await respondToNotification(app, actionId);

  expect(await app.notifier.listDisplayed()).toMatchObject([{ title: expectedTitle }]);
});

test('an entry alerts although the permission query rejects', async () => {
  const app = await startApp(MONITORED);
  jest.spyOn(app.permissionService, 'getConditions').mockRejectedValue(NATIVE_ERROR);

  await deliverTransition(app);

  expect(app.notifier.posted).toMatchObject([{ title: 'Post Office' }]);
});

test('background fetch registers the regions that a failed run after a restart left out', async () => {
  const app = await startApp(MONITORED);
  app.geofenceService.regions.clear();
  jest.spyOn(app.permissionService, 'getConditions').mockRejectedValueOnce(NATIVE_ERROR);
  await app.backgroundTaskService.startTask('geofencesLost');

  await app.backgroundTaskService.startTask('fetch');

  expect(listRegionIds(app)).toEqual([LOCATION_TASK_ID]);
});

test('a region whose removal went unconfirmed is registered when its task is reopened', async () => {
  const app = await startApp(MONITORED);
  jest.spyOn(app.geofenceService, 'unregister').mockRejectedValue(NATIVE_ERROR);
  await app.store.dispatch(setTaskDone(LINKED_TASK_ID, true));
  app.geofenceService.regions.clear();

  await app.store.dispatch(setTaskDone(LINKED_TASK_ID, false));

  expect(listRegionIds(app)).toEqual([LOCATION_TASK_ID]);
});

test('an alert that cannot be posted does not keep a reminder from being scheduled', async () => {
  const app = await startApp(MONITORED);
  jest.spyOn(app.notifier, 'display').mockRejectedValue(NATIVE_ERROR);
  await deliverTransition(app);

  await app.store.dispatch(addTask({ title: 'Dentist', dueDate: TODAY, reminderTime: '14:00' }));

  expect(await app.notifier.listScheduled()).toMatchObject([{ title: 'Dentist' }]);
});

test('a position request that rejects counts as no position', async () => {
  const app = await startApp(MONITORED);
  jest.spyOn(app.locationProvider, 'getCurrentPosition').mockRejectedValue(NATIVE_ERROR);

  expect(await app.store.dispatch(checkPosition())).toBeNull();
});

test('a recovery finishes although unregisterAll never settles', async () => {
  const app = await startApp();
  jest.spyOn(app.geofenceService, 'unregisterAll').mockReturnValue(new Promise(() => {}));

  app.store.dispatch(recoverDatabase(buildBackup({ tasks: buildTasks(['Buy milk']) })));
  await waitUntilIdle();
  await advanceDeviceTime(app, MINUTE_MS);

  expect(await readOpenTitles(app)).toEqual(['Buy milk']);
});

test('an entry with a corrupt database asks the user to open the app', async () => {
  const app = await startApp(MONITORED);
  app.sqlDriver.replaceFile(new Uint8Array(4096).fill(7));

  await deliverTransition(app);

  expect(app.notifier.posted).toMatchObject([{ title: 'You may have a reminder here' }]);
});

describe('an entry while a recovery is unfinished', () => {
  async function enterDuringRecovery() {
    const device = await createFakeDevice();
    const backup = buildBackup({
      ...MONITORED,
      tasks: [buildLinkedTask()],
      settings: { ...DEFAULT_SETTINGS, analyticsEnabled: false },
    });
    await device.snapshotDirectory.writeTextFile('recovery.json', serializeBackup(backup));
    await deliverTransition(await startProcess(device));
    return device;
  }

  test('alerts', async () => {
    const { notifier } = await enterDuringRecovery();

    expect(notifier.posted).toMatchObject([{ title: 'Post Office' }]);
  });

  test('tracks nothing for a user who opted out', async () => {
    const { analytics } = await enterDuringRecovery();

    expect(analytics.events).toEqual([]);
  });
});
