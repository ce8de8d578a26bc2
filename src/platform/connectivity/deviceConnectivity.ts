import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from './Connectivity';

export function createDeviceConnectivity(): Connectivity {
  // By default, NetInfo polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onChange(listener) {
      // `isConnected` is null while the state is unknown.
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    },
  };
}
