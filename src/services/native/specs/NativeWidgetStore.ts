import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores `snapshotJson`, a serialized WidgetSnapshot, and redraws the widgets. */
  publish: (snapshotJson: string) => Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WidgetStore');
