import { check, checkLocationAccuracy, PERMISSIONS, request } from 'react-native-permissions';
import { iosLocationPermission } from './iosLocationPermission';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

function setAuthorization(whenInUse, always, accuracy) {
  const getStatus = async name => (name === PERMISSIONS.IOS.LOCATION_ALWAYS ? always : whenInUse);
  check.mockImplementation(getStatus);
  request.mockImplementation(getStatus);
  if (whenInUse === 'granted') {
    checkLocationAccuracy.mockResolvedValue(accuracy);
  } else {
    checkLocationAccuracy.mockRejectedValue(new Error('Location permission has been blocked'));
  }
}

test.each([
  ['granted', 'granted', 'full', 'always', true],
  ['granted', 'denied', 'full', 'whileInUse', true],
  ['granted', 'granted', 'reduced', 'always', false],
  ['blocked', 'blocked', undefined, 'none', false],
])(
  'maps When In Use %s, Always %s and accuracy %s to %s access',
  async (whenInUse, always, accuracy, locationAccess, preciseLocation) => {
    setAuthorization(whenInUse, always, accuracy);

    expect(await iosLocationPermission.getGrant()).toEqual({ locationAccess, preciseLocation });
  },
);

test.each([
  ['granted', 'full', 'granted'],
  ['granted', 'reduced', 'blocked'],
  ['blocked', undefined, 'blocked'],
])('reports a prompt that ends %s with accuracy %s as %s', async (status, accuracy, expected) => {
  setAuthorization(status, 'denied', accuracy);

  expect(await iosLocationPermission.requestForeground()).toBe(expected);
});

test('reports a declined upgrade to Always', async () => {
  setAuthorization('granted', 'blocked', 'full');

  expect(await iosLocationPermission.requestBackground()).toBe('blocked');
});
