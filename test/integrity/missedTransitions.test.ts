import { HOUR_MS } from '../../src/domain/duration';
import { openApp } from '../../src/redux/thunks/lifecycleThunks';
import { buildLocationTask, INSIDE_POSITION, NOW, OUTSIDE_POSITION } from '../factories';
import { startApp } from '../fakeDevice';
import { advanceDeviceTime, deliverTransition } from '../storeActions';

async function setLocationServicesEnabled(app, locationServicesEnabled) {
  app.permissionService.setConditions({ locationServicesEnabled });
  await app.store.dispatch(openApp());
}

describe.each([
  ['enter', 'inside', INSIDE_POSITION],
  ['exit', 'outside', OUTSIDE_POSITION],
])('with alertOn %s', (alertOn, insideState, position) => {
  const locationTasks = [buildLocationTask({ alertOn, insideState, lastTransitionAt: NOW })];

  test('the transition alerts if its opposite was missed while location was off', async () => {
    const app = await startApp({ locationTasks });
    await setLocationServicesEnabled(app, false);
    await setLocationServicesEnabled(app, true);

    await deliverTransition(app, { type: alertOn });

    expect(app.notifier.posted).toHaveLength(1);
  });

  test('the transition alerts if its opposite was missed while the device was off', async () => {
    const app = await startApp({ locationTasks });
    await app.backgroundTaskService.startTask('geofencesLost');

    await deliverTransition(app, { type: alertOn });

    expect(app.notifier.posted).toHaveLength(1);
  });

  test('the transition stays a duplicate if a position confirms the state after a restart', async () => {
    const app = await startApp({ locationTasks, position });
    await app.backgroundTaskService.startTask('geofencesLost');

    await deliverTransition(app, { type: alertOn });

    expect(app.notifier.posted).toEqual([]);
  });

  test('the transition alerts from an unknown state although a position came first', async () => {
    const app = await startApp({
      locationTasks: [buildLocationTask({ alertOn, insideState: 'unknown' })],
    });
    app.locationProvider.position = position;
    await app.store.dispatch(openApp());

    await deliverTransition(app, { type: alertOn });

    expect(app.notifier.posted).toHaveLength(1);
  });
});

test('a position outside cancels the deferred alert of a user who left while location was off', async () => {
  const app = await startApp({
    locationTasks: [buildLocationTask({ activeStartTime: '11:00', activeEndTime: '17:00' })],
  });
  await deliverTransition(app);
  await setLocationServicesEnabled(app, false);
  app.locationProvider.position = OUTSIDE_POSITION;

  await setLocationServicesEnabled(app, true);
  await advanceDeviceTime(app, HOUR_MS);

  expect(app.notifier.posted).toEqual([]);
});
