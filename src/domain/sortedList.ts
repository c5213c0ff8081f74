/**
 * Binary search for the first item that satisfies `predicate`, which must be
 * false for a prefix of `items` and true for the rest. Returns `items.length`
 * when no item does.
 */
export function findPartitionIndex<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(items[middle] as Item)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Adds or replaces items by id, keeping `items` in ascending sort key order. */
export function upsertSorted<Item extends { id: string }>(
  items: readonly Item[],
  changedItems: readonly Item[],
  getSortKey: (item: Item) => string,
): Item[] {
  const changedIds = new Set(changedItems.map((item) => item.id));
  const result = items.filter((item) => !changedIds.has(item.id));
  for (const changedItem of changedItems) {
    const sortKey = getSortKey(changedItem);
    const index = findPartitionIndex(
      result,
      (item) => getSortKey(item) > sortKey,
    );
    result.splice(index, 0, changedItem);
  }
  return result;
}
