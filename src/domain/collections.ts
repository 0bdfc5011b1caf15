export type SortKey = number | string;

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Groups `items` in order of first appearance and puts each group's title before it. */
export function insertSectionTitles<Item>(
  items: Item[],
  getTitle: (item: Item) => string,
): (Item | string)[] {
  return [...groupBy(items, getTitle)].flatMap(([title, group]) => [
    title,
    ...group,
  ]);
}

/** Returns a copy in ascending order of `getKey`, which runs once per item. */
export function sortByNumber<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
): Item[] {
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}

/** Like `sortByNumber`, for keys that can also be strings, which it compares by code unit. */
export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => SortKey,
): Item[] {
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((first, second) =>
      first.key < second.key ? -1 : Number(first.key > second.key),
    )
    .map(({ item }) => item);
}

/** Inserts `item` into `sortedItems`, which is in ascending order of `getKey`, after the items with an equal key. */
export function insertSorted<Item>(
  sortedItems: Item[],
  item: Item,
  getKey: (item: Item) => SortKey,
): void {
  const key = getKey(item);
  let lowIndex = 0;
  let highIndex = sortedItems.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (getKey(sortedItems[middleIndex]!) <= key) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  sortedItems.splice(lowIndex, 0, item);
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

export function moveItem<Item>(
  items: readonly Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const result = [...items];
  result.splice(Math.max(0, toIndex), 0, ...result.splice(fromIndex, 1));
  return result;
}

/** Compares the items by identity. Unlike `shallowEqual`, it does not convert each index to a string. */
export function hasSameItems(
  first: readonly unknown[],
  second: readonly unknown[],
): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => item === second[index])
  );
}

/** Compares deeply. The order of an object's keys counts. */
export function hasSameJson(first: unknown, second: unknown): boolean {
  if (first === second || typeof first === 'string') {
    return first === second;
  }
  return JSON.stringify(first) === JSON.stringify(second);
}
