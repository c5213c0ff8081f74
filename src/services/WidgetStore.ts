import type { WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';

/** The storage that the app shares with its widgets. */
export interface WidgetStore {
  /** Replaces the stored snapshot and redraws every widget. */
  publish: (snapshot: WidgetSnapshot) => Promise<void>;
}
