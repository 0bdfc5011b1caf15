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

/** Each list of ids in `Fields` can also be a change of that list. */
export type WithSetChanges<Fields> = {
  [Name in keyof Fields]: Name extends `${string}_ids`
    ? Fields[Name] | SetChange<string>
    : Fields[Name];
};

type SetValue = string[] | SetChange<string>;

function appendSetChange(
  earlier: SetValue,
  change: SetChange<string>,
): SetValue {
  return Array.isArray(earlier)
    ? applySetChange(earlier, change)
    : {
        add: applySetChange(earlier.add ?? [], change),
        remove: applySetChange(earlier.remove ?? [], {
          add: change.remove,
          remove: change.add,
        }),
      };
}

/** Returns `fields` with each set change applied to the list, or appended to the change, that `earlierFields` has. */
export function resolveSetChanges(
  earlierFields: object,
  fields: object,
): object {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => {
      const earlier: SetValue | undefined = earlierFields[name as keyof object];
      const isSetChange = name.endsWith('_ids') && !Array.isArray(value);
      return [
        name,
        isSetChange && earlier ? appendSetChange(earlier, value) : value,
      ];
    }),
  );
}
