import { shouldLock } from '@/domain/lock/lockTimeout';

import { watchState, type StartListener } from '../listeners/watchState';
import { saveChanges } from '../persistence/thunks';
import { selectIsFirstRun } from '../selectors';
import { setBackgroundedAt, setLockStatus } from '../slices/lock';
import { updateSettings } from '../slices/settings';
import { readTimestamp, unlockApp } from './thunks';

export const startLockListener: StartListener = (store, services) => {
  const { clock, lifecycle, privacyScreen, secureStorage } = services;
  /** Null until the keychain has been read. */
  let isOnInKeychain: boolean | null = null;
  let isPromptDue = true;

  function promptIfDue(): void {
    const isLocked = store.getState().lock.status === 'locked';
    if (isPromptDue && isLocked && lifecycle.getState() === 'active') {
      isPromptDue = false;
      void store.dispatch(unlockApp());
    }
  }

  function handleBackground(): void {
    const { backgroundedAt, openPromptCount } = store.getState().lock;
    // A prompt on return from Android's passcode screen would loop after Cancel.
    isPromptDue = openPromptCount === 0;
    store.dispatch(setBackgroundedAt(backgroundedAt ?? readTimestamp(clock)));
  }

  function handleActive(): void {
    const { lock, settings } = store.getState();
    if (
      settings.appLockOn &&
      lock.status === 'unlocked' &&
      lock.backgroundedAt !== null &&
      shouldLock(lock.backgroundedAt, readTimestamp(clock))
    ) {
      store.dispatch(setLockStatus('locked'));
    }
    store.dispatch(setBackgroundedAt(null));
    promptIfDue();
  }

  /** Either copy of the setting locks, except a keychain item that outlived its records. */
  async function restoreLock(): Promise<void> {
    const item = await secureStorage.getItem('appLockOn').catch(() => null);
    isOnInKeychain = item !== null;
    if (isOnInKeychain && !selectIsFirstRun(store.getState())) {
      void store.dispatch(saveChanges(updateSettings({ appLockOn: true })));
    }
    const { appLockOn } = store.getState().settings;
    store.dispatch(setLockStatus(appLockOn ? 'locked' : 'unlocked'));
    promptIfDue();
  }

  async function applySetting(): Promise<void> {
    if (isOnInKeychain === null) {
      await restoreLock();
    }
    const { appLockOn } = store.getState().settings;
    privacyScreen.setEnabled(appLockOn);
    if (appLockOn !== isOnInKeychain) {
      await (appLockOn
        ? secureStorage.setItem('appLockOn', 'true')
        : secureStorage.removeItem('appLockOn'));
      isOnInKeychain = appLockOn;
    }
  }

  const unsubscribeFromLifecycle = lifecycle.subscribe((state) => {
    if (state === 'background') {
      handleBackground();
    } else if (state === 'active') {
      handleActive();
    }
  });
  const watcher = watchState(
    store,
    (state) => [state.settings.appLockOn],
    applySetting,
  );
  return {
    stop: () => {
      unsubscribeFromLifecycle();
      watcher.stop();
    },
    waitUntilIdle: watcher.waitUntilIdle,
  };
};
