import { check, checkMultiple, request, requestMultiple } from 'react-native-permissions';
import { androidLocationPermission } from './androidLocationPermission';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';

test.each([
  ['granted', 'granted', 'granted', 'always', true],
  ['granted', 'granted', 'denied', 'whileInUse', true],
  ['granted', 'granted', 'unavailable', 'always', true],
  ['denied', 'granted', 'denied', 'whileInUse', false],
  ['denied', 'denied', 'unavailable', 'none', false],
])(
  'maps fine %s, coarse %s and background %s to %s access',
  async (fine, coarse, background, locationAccess, preciseLocation) => {
    checkMultiple.mockResolvedValue({ [FINE]: fine, [COARSE]: coarse, [BACKGROUND]: background });

    expect(await androidLocationPermission.getGrant()).toEqual({ locationAccess, preciseLocation });
  },
);

test('requests fine and coarse location together', async () => {
  await androidLocationPermission.requestForeground();

  expect(requestMultiple).toHaveBeenLastCalledWith([FINE, COARSE]);
});

test('counts approximate location as a denial', async () => {
  requestMultiple.mockResolvedValue({ [FINE]: 'denied', [COARSE]: 'granted' });

  expect(await androidLocationPermission.requestForeground()).toBe('denied');
});

test('returns the result of the background request', async () => {
  request.mockResolvedValue('blocked');

  expect(await androidLocationPermission.requestBackground()).toBe('blocked');
});

test.each(['granted', 'denied'])(
  'reports background location as %s like fine location below Android 10',
  async fineStatus => {
    request.mockResolvedValue('unavailable');
    check.mockResolvedValue(fineStatus);

    expect(await androidLocationPermission.requestBackground()).toBe(fineStatus);
  },
);
