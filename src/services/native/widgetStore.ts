import type { WidgetStore } from '../WidgetStore';

export function createNativeWidgetStore(): WidgetStore {
  return {};
}
