import NetInfo from '@react-native-community/netinfo';
import { createDeviceConnectivity } from './deviceConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('turns the reachability probe off', () => {
  createDeviceConnectivity();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createDeviceConnectivity().onChange(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  // Without the probe, iOS always reports the internet as unreachable.
  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});
