import { shallowEqual } from 'react-redux';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import type { WriteError } from '../slices/storage';
import type { StoredRow } from './readRows';
import { encodeRow, isRowTooLarge } from './rowFormat';
import type { RowName } from './rows';

interface WriterCallbacks {
  onErrorChanged: (error: WriteError | null) => void;
  /** The state of `row.name` must return to `row.data`. */
  onRowRefused: (row: StoredRow) => void;
}

/**
 * Tracks what has reached the storage. redux-persist does not: its `flush()`
 * resolves after a failed write, and it never retries one.
 */
export class RowWriter {
  /** The latest data of each row that was loaded or accepted for writing. */
  private readonly acceptedRows = new Map<RowName, StoredRow>();
  /** A name stays until its row is accepted again or the user dismisses it. */
  private readonly refusedRowNames = new Set<RowName>();
  private readonly unrestoredRowNames = new Set<RowName>();
  private readonly unwrittenTextByKey = new Map<string, string>();
  private hasWriteFailed = false;
  private isWriteQueued = false;
  private lastWrite = Promise.resolve(true);
  private reportedError: WriteError | null = null;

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

  /**
   * Unchanged data is skipped, so that a launch writes nothing. This can run
   * inside a reducer, so it calls no callback.
   */
  stageRow(name: RowName, data: object): void {
    const row = this.getRow(name);
    if (shallowEqual(row.data, data)) {
      return;
    }
    const text = encodeRow(data);
    if (isRowTooLarge(text)) {
      this.refusedRowNames.add(name);
      this.unrestoredRowNames.add(name);
    } else {
      this.refusedRowNames.delete(name);
      this.acceptedRows.set(name, { ...row, data });
      this.unwrittenTextByKey.set(row.key, text);
    }
    this.enqueueWrite();
  }

  /** Resolves to whether every staged row is stored. Retries failed writes. */
  async flush(): Promise<boolean> {
    // Restoring before any await keeps the next save from including refused data.
    const isAccepted = this.unrestoredRowNames.size === 0;
    this.restoreRefusedRows();
    if (this.unwrittenTextByKey.size === 0) {
      return isAccepted;
    }
    this.enqueueWrite();
    return (await this.lastWrite) && isAccepted;
  }

  dismissRefusals(): void {
    this.refusedRowNames.clear();
    this.reportError();
  }

  private reportError(): void {
    const writeError = this.hasWriteFailed ? 'writeFailed' : null;
    const error = this.refusedRowNames.size > 0 ? 'rowTooLarge' : writeError;
    if (error !== this.reportedError) {
      this.reportedError = error;
      this.callbacks.onErrorChanged(error);
    }
  }

  private restoreRefusedRows(): void {
    for (const name of this.unrestoredRowNames) {
      this.unrestoredRowNames.delete(name);
      this.callbacks.onRowRefused(this.getRow(name));
    }
    this.reportError();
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

  private async writeStagedRows(): Promise<boolean> {
    this.restoreRefusedRows();
    let isStored = true;
    for (const [key, text] of this.unwrittenTextByKey) {
      try {
        await this.storage.setItem(key, text);
        if (this.unwrittenTextByKey.get(key) === text) {
          this.unwrittenTextByKey.delete(key);
        }
      } catch {
        isStored = false;
      }
    }
    this.hasWriteFailed = !isStored;
    this.reportError();
    return isStored;
  }
}
