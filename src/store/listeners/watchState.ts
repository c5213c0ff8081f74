import { shallowEqual } from 'react-redux';

import type { Services } from '@/services/Services';

import type { AppStore, RootState } from '../types';

export interface Listener {
  stop: () => void;
  /** Resolves when no run is in progress or queued. */
  waitUntilIdle: () => Promise<void>;
}

export type StartListener = (store: AppStore, services: Services) => Listener;

interface StateWatcher extends Listener {
  /** Queues a run although the inputs have not changed. */
  requestRun: () => void;
}

/**
 * Calls `runTask` now and whenever an input changes, one run at a time. Changes
 * during a run cause one more run. A run that rejects is retried on the next
 * clock tick or return to the foreground.
 */
export function watchState(
  store: AppStore,
  selectInputs: (state: RootState) => readonly unknown[],
  runTask: () => Promise<void>,
): StateWatcher {
  const selectRetryInputs = (): unknown[] => {
    const { clock, session } = store.getState();
    return [clock, session.foregroundCount];
  };
  let inputs = selectInputs(store.getState());
  let retryInputsAtFailure: unknown[] | null = null;
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let isStopped = false;

  function requestRun(): void {
    if (isRunQueued) {
      return;
    }
    isRunQueued = true;
    lastRun = lastRun
      .then(() => {
        isRunQueued = false;
        retryInputsAtFailure = null;
        return isStopped ? undefined : runTask();
      })
      .catch(() => {
        retryInputsAtFailure = selectRetryInputs();
      });
  }

  const unsubscribe = store.subscribe(() => {
    const previousInputs = inputs;
    inputs = selectInputs(store.getState());
    const isRetryDue =
      retryInputsAtFailure !== null &&
      !shallowEqual(retryInputsAtFailure, selectRetryInputs());
    if (isRetryDue || !shallowEqual(previousInputs, inputs)) {
      requestRun();
    }
  });
  requestRun();

  return {
    requestRun,
    stop: () => {
      isStopped = true;
      unsubscribe();
    },
    waitUntilIdle: async () => {
      let awaitedRun;
      while (awaitedRun !== lastRun) {
        awaitedRun = lastRun;
        await awaitedRun;
      }
    },
  };
}
