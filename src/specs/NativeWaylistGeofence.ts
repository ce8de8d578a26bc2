import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeTransition = {
  id: string;
  locationTaskId: string;
  /** `enter` or `exit`. */
  type: string;
  /** Epoch milliseconds. */
  occurredAt: number;
  /** The three position fields are either all present or all absent. */
  latitude?: number;
  longitude?: number;
  accuracyM?: number;
};

export interface Spec extends TurboModule {
  // `register` is a C++ keyword, which codegen cannot use as a method name.
  registerRegion(
    regionId: string,
    latitude: number,
    longitude: number,
    radiusM: number,
  ): Promise<void>;
  unregisterRegion(regionId: string): Promise<void>;
  unregisterAllRegions(): Promise<void>;
  listQueuedTransitions(): Promise<NativeTransition[]>;
  acknowledgeTransition(transitionId: string): Promise<void>;
  /** Emitted on iOS. Android starts the headless task instead. */
  readonly onTransition: CodegenTypes.EventEmitter<NativeTransition>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WaylistGeofence');
