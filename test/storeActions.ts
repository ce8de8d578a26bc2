import type { GeofenceTransition } from '../src/domain/geofenceTransition';
import { getInstantMs } from '../src/domain/localTime';
import type { LocationTask } from '../src/domain/locationTask';
import type { NotificationResponse } from '../src/platform/notifications/Notifier';
import { openApp } from '../src/redux/thunks/lifecycleThunks';
import { buildTransition, LOCATION_TASK_ID } from './factories';
import { readStoredData, setDeviceTime, type FakeDevice, type TestApp } from './fakeDevice';

// Steps for tests that have no screen. Tests that render use those of renderApp.tsx.

/** The default is an entry, now, into the default location task. */
export function deliverTransition(
  device: FakeDevice,
  overrides: Partial<GeofenceTransition> = {},
): Promise<void> {
  return device.geofenceService.emitTransition(
    buildTransition({ occurredAt: device.clock.getNowMs(), ...overrides }),
  );
}

export function advanceDeviceTime(device: FakeDevice, durationMs: number): Promise<void> {
  return setDeviceTime(device, device.clock.getNowMs() + durationMs);
}

export async function openAppAt(app: TestApp, date: string, time = '10:00'): Promise<void> {
  await setDeviceTime(app, getInstantMs(date, time));
  await app.store.dispatch(openApp());
}

/** Responds to the notification that was posted last. */
export function respondToNotification(
  { notifier }: FakeDevice,
  actionId: NotificationResponse['actionId'],
): Promise<void> {
  const { posted } = notifier;
  return notifier.pressAction(posted[posted.length - 1], actionId);
}

export async function readLocationTask(
  device: FakeDevice,
  locationTaskId = LOCATION_TASK_ID,
): Promise<LocationTask | undefined> {
  return (await readStoredData(device)).locationTasks.find(({ id }) => id === locationTaskId);
}

export function listRegionIds(device: FakeDevice): string[] {
  return [...device.geofenceService.regions.keys()].sort();
}
