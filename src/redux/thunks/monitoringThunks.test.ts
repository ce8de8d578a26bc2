import {
  buildLocationTask,
  buildLocationTasks,
  INSIDE_POSITION,
  LINKED_TASK_ID,
  LOCATION_TASK_ID,
  NOW,
  OUTSIDE_POSITION,
  POST_OFFICE_POINT,
} from '../../../test/factories';
import { readOpenTitles, startApp, startProcess, waitUntilIdle } from '../../../test/fakeDevice';
import {
  advanceDeviceTime,
  deliverTransition,
  listRegionIds,
  readLocationTask,
} from '../../../test/storeActions';
import { FakeWidget } from '../../../test/widget/FakeWidget';
import { readWidgetSql } from '../../../test/widget/nativeWidgets';
import { HOUR_MS } from '../../domain/duration';
import { createLocationTaskDraft } from '../../domain/locationTask';
import { selectAlertFailure } from '../monitoringSelectors';
import { openApp } from './lifecycleThunks';
import { addLocationTask, editLocationTask } from './locationTaskThunks';
import { addTask, setTaskDone } from './taskThunks';

const DRAFT = createLocationTaskDraft(POST_OFFICE_POINT, 'Post Office');
const MONITORED = { locationTasks: [buildLocationTask()] };

async function changeConditions(app, changes) {
  app.permissionService.setConditions(changes);
  await app.store.dispatch(openApp());
}

describe('a refused save keeps the location task with monitoring off', () => {
  test.each([
    ['background-location-denied', { conditions: { locationAccess: 'whileInUse' } }],
    ['location-approximate', { conditions: { preciseLocation: false } }],
    ['notifications-denied', { conditions: { notificationsAllowed: false } }],
    ['geofencing-unavailable', { conditions: { geofencingAvailable: false } }],
    ['limit-reached', { locationTasks: buildLocationTasks(20) }],
  ])('for %s', async (expectedRefusal, options) => {
    const app = await startApp(options);

    const { locationTaskId, refused } = await app.store.dispatch(addLocationTask(DRAFT));

    expect(refused.refusal).toBe(expectedRefusal);
    expect(await readLocationTask(app, locationTaskId)).toMatchObject({ monitoring: false });
  });

  test('for registration-failed', async () => {
    const app = await startApp();
    app.geofenceService.registrationError = new Error('GEOFENCE_NOT_AVAILABLE');

    const { locationTaskId, refused } = await app.store.dispatch(addLocationTask(DRAFT));

    expect(refused.refusal).toBe('registration-failed');
    expect(await readLocationTask(app, locationTaskId)).toMatchObject({ monitoring: false });
  });
});

test('a registration that the system never answers counts as refused', async () => {
  const app = await startApp();
  jest.spyOn(app.geofenceService, 'register').mockReturnValue(new Promise(() => {}));

  const result = app.store.dispatch(addLocationTask(DRAFT));
  await waitUntilIdle();
  await advanceDeviceTime(app, 12_000);

  expect((await result).refused.refusal).toBe('registration-failed');
});

describe('after a permission refused the switch', () => {
  async function startRefusedApp() {
    const app = await startApp({
      locationTasks: [buildLocationTask({ monitoring: false })],
      conditions: { locationAccess: 'whileInUse' },
    });
    await app.store.dispatch(editLocationTask(LOCATION_TASK_ID, { monitoring: true }));
    return app;
  }

  test('granting it in the system settings turns monitoring on', async () => {
    const app = await startRefusedApp();

    await changeConditions(app, { locationAccess: 'always' });

    expect(listRegionIds(app)).toEqual([LOCATION_TASK_ID]);
  });

  test('granting it does not reopen a task that the widget has completed', async () => {
    const app = await startRefusedApp();
    const widget = new FakeWidget(readWidgetSql('Android'), app.sqlDriver);
    await widget.setTaskDone(LINKED_TASK_ID, true, NOW);

    await changeConditions(app, { locationAccess: 'always' });

    expect(await readOpenTitles(app)).toEqual([]);
  });

  test('granting it leaves monitoring off if the task is done by then', async () => {
    const app = await startRefusedApp();
    await app.store.dispatch(setTaskDone(LINKED_TASK_ID, true));

    await changeConditions(app, { locationAccess: 'always' });

    expect(listRegionIds(app)).toEqual([]);
  });
});

describe.each([
  ['background-location-denied', { locationAccess: 'whileInUse' }, { locationAccess: 'always' }],
  ['location-approximate', { preciseLocation: false }, { preciseLocation: true }],
  ['location-services-off', { locationServicesEnabled: false }, { locationServicesEnabled: true }],
])('when %s begins later', (expectedFailure, failingConditions, restoredConditions) => {
  test('the switch keeps its value', async () => {
    const app = await startApp(MONITORED);

    await changeConditions(app, failingConditions);

    expect(await readLocationTask(app)).toMatchObject({ monitoring: true });
  });

  test('the cause is reported', async () => {
    const app = await startApp(MONITORED);

    await changeConditions(app, failingConditions);

    expect(selectAlertFailure(app.store.getState())).toBe(expectedFailure);
  });

  test('the next entry after the recovery alerts, though the exit was missed', async () => {
    const app = await startApp({ locationTasks: [buildLocationTask({ insideState: 'inside' })] });
    await changeConditions(app, failingConditions);
    await changeConditions(app, restoredConditions);

    await deliverTransition(app);

    expect(listRegionIds(app)).toEqual([LOCATION_TASK_ID]);
    expect(app.notifier.posted).toHaveLength(1);
  });
});

describe('insideState', () => {
  test.each([
    ['inside', INSIDE_POSITION],
    ['outside', OUTSIDE_POSITION],
    ['unknown', undefined],
  ])('starts as %s from the position, with no alert', async (insideState, position) => {
    const app = await startApp({ position });

    const { locationTaskId } = await app.store.dispatch(addLocationTask(DRAFT));
    await waitUntilIdle();

    expect(await readLocationTask(app, locationTaskId)).toMatchObject({
      insideState,
      lastAlertAt: null,
    });
  });

  test('becomes inside, with no alert, when the circle is moved over the user', async () => {
    const app = await startApp({ ...MONITORED, position: OUTSIDE_POSITION });

    await app.store.dispatch(
      editLocationTask(LOCATION_TASK_ID, { latitude: OUTSIDE_POSITION.latitude }),
    );
    await waitUntilIdle();

    expect(await readLocationTask(app)).toMatchObject({ insideState: 'inside', lastAlertAt: null });
  });
});

describe('a position at app start', () => {
  test('counts as the entry that the system missed', async () => {
    const app = await startApp({ ...MONITORED, position: INSIDE_POSITION });

    expect(app.notifier.posted).toMatchObject([{ title: 'Post Office' }]);
  });

  test('counts as the exit that the system missed', async () => {
    const app = await startApp({
      locationTasks: [buildLocationTask({ insideState: 'inside' })],
      position: OUTSIDE_POSITION,
    });

    expect(await readLocationTask(app)).toMatchObject({ insideState: 'outside' });
  });

  test('changes nothing if it is too inaccurate', async () => {
    const app = await startApp({ ...MONITORED, position: { ...INSIDE_POSITION, accuracyM: 500 } });

    expect(await readLocationTask(app)).toMatchObject({ insideState: 'outside' });
  });
});

describe('registration', () => {
  test('is not repeated by an unrelated commit', async () => {
    const app = await startApp(MONITORED);
    const registerSpy = jest.spyOn(app.geofenceService, 'register');

    await app.store.dispatch(addTask({ title: 'Buy milk' }));

    expect(registerSpy).not.toHaveBeenCalled();
  });

  test('is rebuilt at app start', async () => {
    const app = await startProcess(await startApp(MONITORED));
    app.geofenceService.regions.clear();

    await app.store.dispatch(openApp());

    expect(listRegionIds(app)).toEqual([LOCATION_TASK_ID]);
  });

  test('is rebuilt after a device restart, with no screen', async () => {
    const app = await startProcess(await startApp(MONITORED));
    app.geofenceService.regions.clear();

    await app.backgroundTaskService.startTask('geofencesLost');

    expect(listRegionIds(app)).toEqual([LOCATION_TASK_ID]);
  });

  test('is renewed by background fetch once a day', async () => {
    const app = await startApp(MONITORED);
    app.geofenceService.regions.clear();
    await advanceDeviceTime(app, 25 * HOUR_MS);

    await app.backgroundTaskService.startTask('fetch');

    expect(listRegionIds(app)).toEqual([LOCATION_TASK_ID]);
  });

  test('is retried by background fetch after a temporary failure', async () => {
    const app = await startApp(MONITORED);
    app.geofenceService.regions.clear();
    app.geofenceService.registrationError = new Error('GEOFENCE_NOT_AVAILABLE');
    await app.backgroundTaskService.startTask('geofencesLost');
    app.geofenceService.registrationError = null;

    await app.backgroundTaskService.startTask('fetch');

    expect(listRegionIds(app)).toEqual([LOCATION_TASK_ID]);
  });
});
