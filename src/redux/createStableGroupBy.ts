import { groupBy } from '../domain/collections';

/** Returns a `groupBy` that reuses the previous call's array for each group whose items are the same. */
export function createStableGroupBy<Item, Key>(
  getKey: (item: Item) => Key,
): (items: Item[]) => Map<Key, Item[]> {
  let previousGroups = new Map<Key, Item[]>();
  return items => {
    const groups = groupBy(items, getKey);
    groups.forEach((group, key) => {
      const previousGroup = previousGroups.get(key);
      if (
        previousGroup?.length === group.length &&
        group.every((item, index) => item === previousGroup[index])
      ) {
        groups.set(key, previousGroup);
      }
    });
    previousGroups = groups;
    return groups;
  };
}
