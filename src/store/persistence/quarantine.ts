import { EMPTY_PROFILE } from '@/domain/records/profile';
import type { LocalDateTime } from '@/domain/time/localDateTime';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { encodeRow } from './rowFormat';
import { createQuarantineKey, findRowKey, getSuccessorRowKey } from './rowKeys';
import { ROW_NAMES, ROW_SLICES, type RowName } from './rows';

interface QuarantineTime {
  instant: number;
  now: LocalDateTime;
}

async function quarantineRow(
  storage: KeyValueStorage,
  rowName: RowName,
  { instant, now }: QuarantineTime,
): Promise<void> {
  const storedKeys = await storage.getAllKeys();
  const key = findRowKey(storedKeys, rowName);
  if (!storedKeys.includes(key)) {
    return;
  }
  // A profile without createdAt would open first-run setup over the records.
  const emptyRow = encodeRow(
    rowName === 'profile'
      ? { ...EMPTY_PROFILE, createdAt: now }
      : ROW_SLICES[rowName].getInitialState(),
  );
  const text = await storage.getItem(key).catch(() => null);
  if (text === null) {
    await storage.setItem(getSuccessorRowKey(key), emptyRow);
    return;
  }
  await storage.setItem(createQuarantineKey(rowName, instant), text);
  await storage.setItem(key, emptyRow);
}

/** Keeps the bytes of `rowNames` and starts each row again as empty. */
export async function quarantineRows(
  storage: KeyValueStorage,
  rowNames: readonly RowName[],
  time: QuarantineTime,
): Promise<void> {
  // Links go first: links without their events would delete calendar items.
  const affectedRowNames = new Set<RowName>(
    rowNames.includes('events') ? ['calendarLinks', ...rowNames] : rowNames,
  );
  for (const rowName of affectedRowNames) {
    await quarantineRow(storage, rowName, time);
  }
}

/** Removes every key that is not a current row. */
export async function deleteQuarantine(
  storage: KeyValueStorage,
): Promise<void> {
  const storedKeys = await storage.getAllKeys();
  const rowKeys = ROW_NAMES.map((name) => findRowKey(storedKeys, name));
  for (const key of storedKeys) {
    if (!rowKeys.includes(key)) {
      await storage.removeItem(key);
    }
  }
}
