import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  refreshWidgets(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WaylistWidget');
