import { Platform } from 'react-native';
import { getModel, getVersion } from 'react-native-device-info';
import type { Spec as SystemModule } from '../../specs/NativeWaylistSystem';
import type { DeviceInfo, MapAvailability } from './DeviceInfo';

export function createDeviceInfo(
  systemModule: Pick<SystemModule, 'uses24HourClock' | 'getFirstWeekday' | 'getMapAvailability'>,
): DeviceInfo {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: getVersion(),
    deviceModel: getModel(),
    getRegionalFormat: () => ({
      uses24HourClock: systemModule.uses24HourClock(),
      firstWeekday: systemModule.getFirstWeekday(),
    }),
    getMapAvailability: () => systemModule.getMapAvailability() as MapAvailability,
  };
}
