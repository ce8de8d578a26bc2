import Geolocation from '@react-native-community/geolocation';
import { NOW } from '../../../test/factories';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { flushPromises } from '../../../test/headless/nativeModules/runtime';
import { MINUTE_MS } from '../../domain/duration';
import { createDeviceLocationProvider, FIX_TIMEOUT_MS } from './deviceLocationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const POINT = { latitude: 51.5, longitude: -0.12 };

let clock;

beforeEach(() => {
  jest.resetAllMocks();
  clock = new FakeClock(NOW);
});

function getPosition(grantOverrides = {}) {
  const grant = { locationAccess: 'whileInUse', preciseLocation: true, ...grantOverrides };
  return createDeviceLocationProvider({ getGrant: async () => grant }, clock).getCurrentPosition();
}

/** A provider without a fix reports an error. */
function setFixes({ network, gps }) {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError, options) => {
    const fix = options.enableHighAccuracy ? gps : network;
    if (fix) {
      onSuccess({
        coords: { ...POINT, accuracy: fix.accuracy },
        timestamp: NOW - (fix.ageMs ?? 0),
      });
    } else {
      onError({ code: 2, message: 'No location provider available.' });
    }
  });
}

test('returns an accurate network fix without starting GPS', async () => {
  setFixes({ network: { accuracy: 30 } });

  expect(await getPosition()).toEqual({ ...POINT, accuracyM: 30, measuredAt: NOW });
  expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(1);
});

test.each([
  ['the network fix is inaccurate', { network: { accuracy: 900 }, gps: { accuracy: 8 } }, 8],
  ['there is no network fix', { gps: { accuracy: 8 } }, 8],
  ['GPS fails', { network: { accuracy: 90 } }, 90],
  ['GPS is less accurate', { network: { accuracy: 90 }, gps: { accuracy: 200 } }, 90],
])('returns the better fix when %s', async (_description, fixes, accuracyM) => {
  setFixes(fixes);

  expect(await getPosition()).toMatchObject({ accuracyM });
});

test('discards a cached precise fix', async () => {
  setFixes({ network: { accuracy: 5, ageMs: 5 * MINUTE_MS }, gps: { accuracy: 20 } });

  expect(await getPosition()).toMatchObject({ accuracyM: 20, measuredAt: NOW });
});

test('accepts an approximate fix that is some minutes old', async () => {
  setFixes({ network: { accuracy: 2000, ageMs: 5 * MINUTE_MS } });

  expect(await getPosition({ preciseLocation: false })).toMatchObject({ accuracyM: 2000 });
});

test('returns null when every provider fails', async () => {
  setFixes({});

  expect(await getPosition()).toBeNull();
});

test('returns null when the library never answers', async () => {
  const position = getPosition({ preciseLocation: false });
  await flushPromises();

  clock.advanceBy(FIX_TIMEOUT_MS);

  expect(await position).toBeNull();
});

test('requests nothing without permission', async () => {
  expect(await getPosition({ locationAccess: 'none' })).toBeNull();
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test("turns off the library's permission prompts", async () => {
  await getPosition({ locationAccess: 'none' });

  expect(Geolocation.setRNConfiguration.mock.calls).toMatchObject([
    [{ skipPermissionRequests: true }],
  ]);
});
