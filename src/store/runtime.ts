import type { Services } from '@/services/Services';

import { startEntitlementListener } from './billing/entitlementListener';
import { startCalendarListener } from './calendar/calendarListener';
import { createAppStore } from './createAppStore';
import { refreshClock, startClockListener } from './listeners/clockListener';
import { startLinkListener } from './listeners/linkListener';
import type { Listener, StartListener } from './listeners/watchState';
import { startLockListener } from './lock/lockListener';
import { startPdfCacheListener } from './pdf/pdfCacheListener';
import { loadRecords, saveChanges } from './persistence/thunks';
import { startReminderListener } from './reminders/reminderListener';
import type { AppStore } from './types';
import { startWidgetListener } from './widgets/widgetListener';

/** These derive the outside world from records, so they wait for the records. */
const RECORD_LISTENERS: readonly StartListener[] = [
  startLockListener,
  startEntitlementListener,
  startReminderListener,
  startCalendarListener,
  startWidgetListener,
  startPdfCacheListener,
];

export interface Runtime {
  stop: () => void;
  store: AppStore;
  /**
   * Reads the clock, then resolves when the first load, the listeners and the
   * writes are done. A headless task awaits this before the OS suspends it.
   */
  synchronize: () => Promise<void>;
}

const runtimes = new WeakMap<Services, Runtime>();

function startRuntime(services: Services): Runtime {
  const store = createAppStore(services);
  const stopClockListener = startClockListener(store, services);
  const stopLinkListener = startLinkListener(store, services);

  let listeners: Listener[] = [];
  const stopWaitingForRecords = store.subscribe(() => {
    if (store.getState().storage.loadState.status === 'loaded') {
      stopWaitingForRecords();
      listeners = RECORD_LISTENERS.map((start) => start(store, services));
    }
  });
  const firstLoad = store.dispatch(loadRecords());

  return {
    stop: () => {
      runtimes.delete(services);
      stopClockListener();
      stopLinkListener();
      stopWaitingForRecords();
      for (const listener of listeners) {
        listener.stop();
      }
    },
    store,
    synchronize: async () => {
      store.dispatch(refreshClock());
      await firstLoad;
      await Promise.all(listeners.map((listener) => listener.waitUntilIdle()));
      await store.dispatch(saveChanges());
    },
  };
}

/**
 * Starts the store and its listeners on the first call. The screens and the
 * headless tasks share it, since two stores would overwrite each other's rows.
 */
export function getRuntime(services: Services): Runtime {
  const runtime = runtimes.get(services) ?? startRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}
