import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { decodeRow, NewerVersionError } from './rowFormat';
import { findRowKey } from './rowKeys';
import { ROW_NAMES, ROW_SLICES, type RowName } from './rows';

export interface StoredRow {
  data: object;
  key: string;
  name: RowName;
}

export type ReadResult =
  | { rowNames: RowName[]; status: 'unreadable' }
  | { rows: StoredRow[]; status: 'loaded' }
  | { status: 'newerVersion' };

type RowResult =
  | { name: RowName; status: 'corrupt' | 'newerVersion' | 'rejected' }
  | (StoredRow & { status: 'absent' | 'decoded' });

function createAbsentRow(name: RowName, key: string): RowResult {
  return {
    data: ROW_SLICES[name].getInitialState(),
    key,
    name,
    status: 'absent',
  };
}

async function readRow(
  storage: KeyValueStorage,
  storedKeys: readonly string[],
  name: RowName,
): Promise<RowResult> {
  const key = findRowKey(storedKeys, name);
  if (!storedKeys.includes(key)) {
    return createAbsentRow(name, key);
  }
  const text = await storage.getItem(key).catch(() => undefined);
  if (text === undefined) {
    return { name, status: 'rejected' };
  }
  try {
    // AsyncStorage reads an empty row as null. It is corrupt, not absent.
    return { data: decodeRow(name, text ?? ''), key, name, status: 'decoded' };
  } catch (error) {
    const isNewer = error instanceof NewerVersionError;
    if (!isNewer && name === 'scheduledNotifications') {
      // The reminder listener rebuilds this row, so it must not block the records.
      return createAbsentRow(name, key);
    }
    return { name, status: isNewer ? 'newerVersion' : 'corrupt' };
  }
}

/** Reads every row and writes nothing. One bad row fails the whole read. */
export async function readRows(storage: KeyValueStorage): Promise<ReadResult> {
  const storedKeys = await storage.getAllKeys().catch(() => null);
  if (storedKeys === null) {
    return { rowNames: [], status: 'unreadable' };
  }
  const results = await Promise.all(
    ROW_NAMES.map((name) => readRow(storage, storedKeys, name)),
  );
  if (results.some(({ status }) => status === 'newerVersion')) {
    return { status: 'newerVersion' };
  }
  const rows = results.filter((result) => 'data' in result);
  if (rows.length === results.length) {
    return { rows, status: 'loaded' };
  }
  const isStorageDown = results.every(
    ({ status }) => status === 'absent' || status === 'rejected',
  );
  const failures = isStorageDown
    ? []
    : results.filter((result) => !('data' in result));
  return { rowNames: failures.map(({ name }) => name), status: 'unreadable' };
}
