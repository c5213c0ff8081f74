import type { Services } from '@/services/Services';

import { startEntitlementListener } from './billing/entitlementListener';
import { startCalendarListener } from './calendar/calendarListener';
import { createAppStore } from './createAppStore';
import { refreshClock, startClockListener } from './listeners/clockListener';
import { startLinkListener } from './listeners/linkListener';
import type { Listener, StartListener } from './listeners/watchState';
import { startLockListener } from './lock/lockListener';
import { startPdfCacheListener } from './pdf/pdfCacheListener';
import { loadRecords, retryWrites } from './persistence/thunks';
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
   * Reads the clock, then resolves when the load, the listeners and the
   * writes are done. A headless task awaits this before the OS suspends it.
   */
  synchronize: () => Promise<void>;
  /** Retries a failed load, and resolves when the load has ended either way. */
  waitForLoad: () => Promise<void>;
}

const runtimes = new WeakMap<Services, Runtime>();

function waitUntilLoadSettles(store: AppStore): Promise<void> {
  return new Promise((resolve) => {
    function resolveIfSettled(): void {
      if (store.getState().storage.loadState.status !== 'loading') {
        unsubscribe();
        resolve();
      }
    }
    const unsubscribe = store.subscribe(resolveIfSettled);
    resolveIfSettled();
  });
}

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
  void store.dispatch(loadRecords());

  // A process can outlive a failed load by days, with no user to press Try again.
  function waitForLoad(): Promise<void> {
    if (store.getState().storage.loadState.status === 'unreadable') {
      void store.dispatch(loadRecords());
    }
    return waitUntilLoadSettles(store);
  }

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
      await waitForLoad();
      await Promise.all(listeners.map((listener) => listener.waitUntilIdle()));
      await store.dispatch(retryWrites());
    },
    waitForLoad,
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
