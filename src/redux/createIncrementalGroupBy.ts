import { groupBy, sortByNumber } from '../domain/collections';

function subtractItems<Item>(items: Item[], otherItems: Item[]): Item[] {
  const excludedItems = new Set(otherItems);
  return items.filter(item => !excludedItems.has(item));
}

/** Returns a function that groups and sorts chunked records, and rebuilds only the groups that changed since its last call. */
export function createIncrementalGroupBy<Item, Key>(
  getGroupKey: (item: Item) => Key,
  getSortKey: (item: Item) => number,
): (chunks: Item[][]) => Map<Key, Item[]> {
  let previousChunks: Item[][] = [];
  let previousGroups = new Map<Key, Item[]>();
  return chunks => {
    const oldItems = subtractItems(previousChunks, chunks).flat();
    const newItems = subtractItems(chunks, previousChunks).flat();
    const groups = new Map(previousGroups);
    groupBy(subtractItems(oldItems, newItems), getGroupKey).forEach(
      (removedItems, key) => {
        const remainingItems = subtractItems(
          groups.get(key) ?? [],
          removedItems,
        );
        if (remainingItems.length > 0) {
          groups.set(key, remainingItems);
        } else {
          groups.delete(key);
        }
      },
    );
    groupBy(subtractItems(newItems, oldItems), getGroupKey).forEach(
      (addedItems, key) => {
        groups.set(
          key,
          sortByNumber([...(groups.get(key) ?? []), ...addedItems], getSortKey),
        );
      },
    );
    previousChunks = chunks;
    previousGroups = groups;
    return groups;
  };
}
