import { shallowEqual } from 'react-redux';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import type { WriteError } from '../slices/storage';
import type { StoredRow } from './readRows';
import { encodeRow, isRowTooLarge } from './rowFormat';
import type { RowName } from './rows';

interface WriterCallbacks {
  /** The state of `row.name` must return to `row.data`. */
  onRowRefused: (row: StoredRow) => void;
  onWriteSettled: (error: WriteError | null) => void;
}

/**
 * Tracks what has reached the storage. redux-persist does not: its `flush()`
 * resolves after a failed write, and it never retries one.
 */
export class RowWriter {
  /** The latest data of each row that was loaded or accepted for writing. */
  private readonly acceptedRows = new Map<RowName, StoredRow>();
  private readonly refusedRowNames = new Set<RowName>();
  private readonly unwrittenTextByKey = new Map<string, string>();
  private isWriteQueued = false;
  private lastWrite: Promise<WriteError | null> = Promise.resolve(null);

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly callbacks: WriterCallbacks,
  ) {}

  setLoadedRows(rows: readonly StoredRow[]): void {
    for (const row of rows) {
      this.acceptedRows.set(row.name, row);
    }
  }

  getRow(name: RowName): StoredRow {
    const row = this.acceptedRows.get(name);
    if (row === undefined) {
      throw new Error(`Row ${name} was used before it was loaded.`);
    }
    return row;
  }

  /** Unchanged data is skipped, so that a launch writes nothing. */
  stageRow(name: RowName, data: object): void {
    const row = this.getRow(name);
    if (shallowEqual(row.data, data)) {
      return;
    }
    const text = encodeRow(data);
    if (isRowTooLarge(text)) {
      this.refusedRowNames.add(name);
    } else {
      this.acceptedRows.set(name, { ...row, data });
      this.unwrittenTextByKey.set(row.key, text);
    }
    this.enqueueWrite();
  }

  /** Resolves to null once every staged row is stored. Retries failed writes. */
  flush(): Promise<WriteError | null> {
    if (this.refusedRowNames.size === 0 && this.unwrittenTextByKey.size === 0) {
      return Promise.resolve(null);
    }
    this.enqueueWrite();
    return this.lastWrite;
  }

  private enqueueWrite(): void {
    if (this.isWriteQueued) {
      return;
    }
    this.isWriteQueued = true;
    this.lastWrite = this.lastWrite.then(() => {
      this.isWriteQueued = false;
      return this.writeStagedRows();
    });
  }

  private async writeStagedRows(): Promise<WriteError | null> {
    let error: WriteError | null = null;
    for (const name of this.refusedRowNames) {
      this.refusedRowNames.delete(name);
      this.callbacks.onRowRefused(this.getRow(name));
      error = 'rowTooLarge';
    }
    for (const [key, text] of this.unwrittenTextByKey) {
      try {
        await this.storage.setItem(key, text);
        if (this.unwrittenTextByKey.get(key) === text) {
          this.unwrittenTextByKey.delete(key);
        }
      } catch {
        error ??= 'writeFailed';
      }
    }
    this.callbacks.onWriteSettled(error);
    return error;
  }
}
