import { getModel, getVersion } from 'react-native-device-info';
import { createDeviceInfo } from './createDeviceInfo';

jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);

test('reports the app version and the device model', () => {
  getVersion.mockReturnValue('1.2.0');
  getModel.mockReturnValue('iPhone 17');

  expect(createDeviceInfo({})).toMatchObject({ appVersion: '1.2.0', deviceModel: 'iPhone 17' });
});

test('follows a change of the regional format', () => {
  const systemModule = { uses24HourClock: () => false, getFirstWeekday: () => 1 };
  const deviceInfo = createDeviceInfo(systemModule);

  systemModule.uses24HourClock = () => true;

  expect(deviceInfo.getRegionalFormat()).toEqual({ uses24HourClock: true, firstWeekday: 1 });
});
