import type { KeyValueStorage } from '@/services/KeyValueStorage';

/** The part of `Map` that holds the rows. */
export interface BackingStore {
  delete: (key: string) => unknown;
  get: (key: string) => string | undefined;
  keys: () => Iterable<string>;
  set: (key: string, value: string) => unknown;
}

export class FakeStorage implements KeyValueStorage {
  failsReads = false;
  failsWrites = false;
  /** Reads wait for this promise. */
  readDelay: Promise<unknown> = Promise.resolve();
  /** Reads of these keys reject, as an oversized Android row does. */
  readonly unreadableKeys = new Set<string>();
  writeCount = 0;

  constructor(readonly items: BackingStore = new Map<string, string>()) {}

  getAllKeys = (): Promise<string[]> => Promise.resolve([...this.items.keys()]);

  getItem = async (key: string): Promise<string | null> => {
    await this.readDelay;
    if (this.failsReads || this.unreadableKeys.has(key)) {
      throw new Error(`Read of key ${key} failed.`);
    }
    return this.items.get(key) ?? null;
  };

  removeItem = (key: string): Promise<void> =>
    this.write(key, () => this.items.delete(key));

  setItem = (key: string, value: string): Promise<void> =>
    this.write(key, () => this.items.set(key, value));

  private async write(key: string, applyChange: () => unknown): Promise<void> {
    await Promise.resolve();
    if (this.failsWrites) {
      throw new Error(`Write of key ${key} failed: the disk is full.`);
    }
    this.writeCount += 1;
    applyChange();
  }
}
