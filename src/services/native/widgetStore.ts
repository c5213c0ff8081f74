import type { WidgetStore } from '../WidgetStore';
import NativeWidgetStore from './specs/NativeWidgetStore';

export function createNativeWidgetStore(): WidgetStore {
  return {
    publish: (snapshot) => NativeWidgetStore.publish(JSON.stringify(snapshot)),
  };
}
