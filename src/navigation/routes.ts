import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { GeoPoint } from '../domain/geo';
import type { LocationTask } from '../domain/locationTask';
import type { Schedule } from '../domain/schedule';
import type { Task } from '../domain/task';

/** A tab clears a parameter after acting on it, so that the same request works again. */
export type TabParams = {
  List: { focusQuickAdd?: boolean } | undefined;
  Map: { locationTaskId?: string; geoUri?: string } | undefined;
  Schedule: undefined;
  Settings: undefined;
};

/** An editor receives its entity as it was on opening, and saves only what differs from that. */
export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TaskEdit: { task: Task };
  LocationTaskEdit: { locationTask: LocationTask } | { point: GeoPoint; placeName?: string };
  ScheduleEdit: { schedule: Schedule } | undefined;
  Permissions: undefined;
  Diagnostics: undefined;
  Sound: undefined;
  Backup: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
