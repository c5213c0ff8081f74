import { watchState, type StartListener } from '../listeners/watchState';
import { loadKeychainEntitlement, recheckEntitlement } from './entitlement';

/** Rechecks on launch, foreground, reconnect and each change that the store reports. */
export const startEntitlementListener: StartListener = (
  store,
  { billing, networkMonitor },
) => {
  const keychainLoad = store.dispatch(loadKeychainEntitlement());
  const watcher = watchState(
    store,
    (state) => [state.session.foregroundCount],
    async () => {
      await keychainLoad;
      // Not awaited: a slow store must not block a headless task or a later recheck.
      void store.dispatch(recheckEntitlement());
    },
  );
  const unsubscribeFromBilling = billing.subscribe(watcher.requestRun);
  const unsubscribeFromNetwork = networkMonitor.subscribeToReconnect(
    watcher.requestRun,
  );
  return {
    stop: () => {
      watcher.stop();
      unsubscribeFromBilling();
      unsubscribeFromNetwork();
    },
    waitUntilIdle: watcher.waitUntilIdle,
  };
};
