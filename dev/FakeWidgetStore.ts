import type { WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';
import type { WidgetStore } from '@/services/WidgetStore';

export class FakeWidgetStore implements WidgetStore {
  snapshot: WidgetSnapshot | null = null;

  publish(snapshot: WidgetSnapshot): Promise<void> {
    this.snapshot = snapshot;
    return Promise.resolve();
  }
}
