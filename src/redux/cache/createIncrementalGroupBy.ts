import {
  groupBy,
  insertSorted,
  sortByKey,
  type SortKey,
} from '@/domain/collections';
import { RecordCollection } from './RecordCollection';

/** Above this, as in a sync page, one pass over all items is faster than a search per item. */
const MAX_SEARCH_COUNT = 4;

function subtractItems<Item>(items: Item[], otherItems: Item[]): Item[] {
  if (otherItems.length > MAX_SEARCH_COUNT) {
    const excludedItems = new Set(otherItems);
    return items.filter(item => !excludedItems.has(item));
  }
  const remainingItems = items.slice();
  for (const item of otherItems) {
    const index = remainingItems.indexOf(item);
    if (index !== -1) {
      remainingItems.splice(index, 1);
    }
  }
  return remainingItems;
}

function mergeItems<Item>(
  sortedItems: Item[],
  addedItems: Item[],
  getSortKey: (item: Item) => SortKey,
): Item[] {
  if (addedItems.length > MAX_SEARCH_COUNT) {
    return sortByKey([...sortedItems, ...addedItems], getSortKey);
  }
  const items = [...sortedItems];
  addedItems.forEach(item => insertSorted(items, item, getSortKey));
  return items;
}

/** Returns a function that groups and sorts records, and rebuilds only the groups that changed since its last call. */
export function createIncrementalGroupBy<Item, Key>(
  getGroupKey: (item: Item) => Key,
  getSortKey: (item: Item) => SortKey,
): (collection: RecordCollection<Item>) => Map<Key, Item[]> {
  let previousChunks: Item[][] = [];
  let previousGroups = new Map<Key, Item[]>();
  return ({ chunks }) => {
    const oldChunks = subtractItems(previousChunks, chunks);
    const oldItems = new RecordCollection(oldChunks).toArray();
    const newItems = new RecordCollection(
      subtractItems(chunks, previousChunks),
    ).toArray();
    const removedItems = subtractItems(oldItems, newItems);
    // After `phoneTimeZoneChanged`, `getGroupKey` no longer returns the group that a removed item is in.
    const isEveryItemRemoved =
      oldChunks.length === previousChunks.length &&
      removedItems.length === oldItems.length;
    const removedItemsByKey = groupBy(removedItems, getGroupKey);
    const addedItemsByKey = groupBy(
      subtractItems(newItems, oldItems),
      getGroupKey,
    );
    previousChunks = chunks;
    if (removedItemsByKey.size + addedItemsByKey.size === 0) {
      return previousGroups;
    }
    const groups = new Map(isEveryItemRemoved ? [] : previousGroups);
    removedItemsByKey.forEach((groupItems, key) => {
      const remainingItems = subtractItems(groups.get(key) ?? [], groupItems);
      if (remainingItems.length > 0) {
        groups.set(key, remainingItems);
      } else {
        groups.delete(key);
      }
    });
    addedItemsByKey.forEach((addedItems, key) => {
      groups.set(
        key,
        mergeItems(groups.get(key) ?? [], addedItems, getSortKey),
      );
    });
    previousGroups = groups;
    return groups;
  };
}
