import { registerNotificationHandler } from '@/store/reminders/notificationHandler';
import { getRuntime } from '@/store/runtime';

import type { FakeServices } from '../../dev/createFakeServices';
import { createTestServices, type TestDevice } from '../createTestServices';

const NEVER = new Promise<never>(() => undefined);

/** The stand-ins use no timers, so this runs every promise that can settle. */
export function waitUntilSettled() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Once `signal` is aborted, a method call has no effect and never settles. */
function bindToProcess<Service extends object>(
  service: Service,
  signal: AbortSignal,
): Service {
  return new Proxy(service, {
    get: (target, name) =>
      signal.aborted && typeof target[name] === 'function'
        ? () => NEVER
        : target[name],
  });
}

/** The stand-ins of one phone, and the app process that runs on them. */
export class Device {
  readonly services: FakeServices;
  /** Writes to a key that ends with this text reject. Null rejects none. */
  failingKeySuffix: string | null = null;
  private heldWrites: (() => void)[] | null = null;
  private process = new AbortController();
  private processServices: FakeServices;

  constructor(contents?: TestDevice) {
    this.services = createTestServices(contents);
    this.launch();
  }

  get runtime() {
    return getRuntime(this.processServices);
  }

  get state() {
    return this.runtime.store.getState();
  }

  get isLoaded() {
    return this.state.storage.loadState.status === 'loaded';
  }

  get areWritesHeld() {
    return this.heldWrites !== null;
  }

  dispatch = (action) => this.runtime.store.dispatch(action);

  /** Each later write waits for `completeHeldWrite` or `releaseWrites`. */
  holdWrites() {
    this.heldWrites ??= [];
  }

  completeHeldWrite() {
    this.heldWrites?.shift()?.();
  }

  releaseWrites() {
    this.heldWrites?.forEach((completeWrite) => completeWrite());
    this.heldWrites = null;
  }

  /** Held writes are discarded, and their promises never settle. */
  kill() {
    this.runtime.stop();
    this.process.abort();
    this.heldWrites = null;
  }

  restart() {
    this.kill();
    this.process = new AbortController();
    this.launch();
  }

  private launch() {
    const { notifier, secureStorage, storage } = this.services;
    const { signal } = this.process;
    this.processServices = {
      ...this.services,
      notifier: bindToProcess(notifier, signal),
      secureStorage: bindToProcess(secureStorage, signal),
      storage: bindToProcess({ ...storage, setItem: this.setItem }, signal),
    };
    registerNotificationHandler(this.processServices);
    getRuntime(this.processServices);
  }

  private setItem = async (key: string, text: string) => {
    const { failingKeySuffix, heldWrites } = this;
    if (heldWrites !== null) {
      await new Promise<void>((resolve) => heldWrites.push(resolve));
    }
    if (failingKeySuffix !== null && key.endsWith(failingKeySuffix)) {
      throw new Error(`Write of key ${key} failed.`);
    }
    await this.services.storage.setItem(key, text);
  };
}

/** Resolves once the records have loaded and the listeners are idle. */
export async function startDevice(contents?: TestDevice) {
  const device = new Device(contents);
  await waitUntilSettled();
  return device;
}
