import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeMonitoringSupport = {
  locationServicesEnabled: boolean;
  geofencingAvailable: boolean;
  /** Battery restriction on Android; Background App Refresh turned off on iOS. */
  backgroundRestricted: boolean;
};

export interface Spec extends TurboModule {
  getMonitoringSupport(): Promise<NativeMonitoringSupport>;
  /** Returns `available`, `no-api-key` or `no-play-services`. */
  getMapAvailability(): string;
  /** Returns the build setting, or an empty string if it is not set. */
  getAnalyticsEndpoint(): string;
  uses24HourClock(): boolean;
  /** 0 is Sunday. */
  getFirstWeekday(): number;
  /** iOS: begins a UIKit background task. `taskKey` is unique among the running ones. */
  beginBackgroundTask(taskKey: string): void;
  endBackgroundTask(taskKey: string): void;
  /** iOS: returns and clears the URL that the scene connected with, which `Linking` omits. */
  consumeSceneUrl(): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WaylistSystem');
