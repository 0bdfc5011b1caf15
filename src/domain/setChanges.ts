/** An edit of a set field. Unlike a new list, it keeps what another device added or removed meanwhile. */
export interface SetChange<Item> {
  add?: Item[];
  remove?: Item[];
}

export function diffSets<Item>(
  previousItems: Item[],
  items: Item[],
): Required<SetChange<Item>> {
  return {
    add: items.filter(item => !previousItems.includes(item)),
    remove: previousItems.filter(item => !items.includes(item)),
  };
}

export function applySetChange<Item>(
  items: Item[],
  { add = [], remove = [] }: SetChange<Item>,
): Item[] {
  return [...new Set([...items, ...add])].filter(
    item => !remove.includes(item),
  );
}
