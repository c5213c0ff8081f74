import type { RowName } from './rows';

/** The key of a row that has never been replaced. */
export function getBaseRowKey(rowName: RowName): string {
  return `daykeep/rows/${rowName}`;
}

/**
 * Bytes that cannot be read cannot be copied to quarantine either. They stay
 * under `rowKey`, and the row continues under this key.
 */
export function getSuccessorRowKey(rowKey: string): string {
  return `${rowKey}+`;
}

/** The key that holds the row now: the last successor of its base key. */
export function findRowKey(
  storedKeys: readonly string[],
  rowName: RowName,
): string {
  const baseKey = getBaseRowKey(rowName);
  return (
    storedKeys
      .filter((key) => key.startsWith(baseKey))
      .sort()
      .pop() ?? baseKey
  );
}

export function createQuarantineKey(rowName: RowName, instant: number): string {
  return `daykeep/quarantine/${rowName}/${instant}`;
}
