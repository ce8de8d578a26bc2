export interface RegionalFormat {
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export type MapAvailability = 'available' | 'no-api-key' | 'no-play-services';

export interface DeviceInfo {
  platform: 'android' | 'ios';
  appVersion: string;
  deviceModel: string;
  getRegionalFormat(): RegionalFormat;
  /** Android crashes if a map is mounted without an API key. */
  getMapAvailability(): MapAvailability;
}
