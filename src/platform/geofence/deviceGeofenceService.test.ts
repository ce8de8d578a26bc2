import { buildLocationTask } from '../../../test/factories';
import { createDeviceGeofenceService } from './deviceGeofenceService';

const TRANSITION = { id: 'transition-1', locationTaskId: 'shop', type: 'enter', occurredAt: 1000 };
const POSITION = { latitude: 51.48, longitude: 0, accuracyM: 20 };

test('registers the circle under the id of its location task', async () => {
  const registerRegion = jest.fn(async () => {});
  const locationTask = buildLocationTask({ id: 'shop', latitude: 1, longitude: 2, radiusM: 300 });

  await createDeviceGeofenceService({ registerRegion }).register(locationTask);

  expect(registerRegion).toHaveBeenCalledWith('shop', 1, 2, 300);
});

test('rejects with the cause of a refused registration', async () => {
  const registerRegion = () => Promise.reject(new Error('GEOFENCE_NOT_AVAILABLE'));

  const registration = createDeviceGeofenceService({ registerRegion }).register(
    buildLocationTask(),
  );

  await expect(registration).rejects.toThrow('GEOFENCE_NOT_AVAILABLE');
});

test.each([
  ['an empty queue', [], []],
  ['a transition without a position', [TRANSITION], [TRANSITION]],
  [
    'a position at longitude 0',
    [{ ...TRANSITION, ...POSITION }],
    [{ ...TRANSITION, position: POSITION }],
  ],
])('lists %s', async (_description, queue, expectedTransitions) => {
  const service = createDeviceGeofenceService({ listQueuedTransitions: async () => queue });

  expect(await service.listQueuedTransitions()).toEqual(expectedTransitions);
});

test('passes an emitted transition to the listener', () => {
  const onTransition = jest.fn();
  const listener = jest.fn(async () => {});
  createDeviceGeofenceService({ onTransition }).onTransition(listener);
  const [emitTransition] = onTransition.mock.lastCall;

  emitTransition({ ...TRANSITION, ...POSITION });

  expect(listener).toHaveBeenCalledWith({ ...TRANSITION, position: POSITION });
});
