import { weakMapMemoize } from '@reduxjs/toolkit';

type Computation<Item, Arguments extends unknown[], Result> = (
  items: Item[],
  ...args: Arguments
) => Result;

const memoizeComputation = weakMapMemoize(weakMapMemoize);

/**
 * Records in no particular order. Results are memoized per chunk, so an edit recomputes a fraction of them.
 * A computation and its arguments are compared by identity: pass a module-level function, not a closure.
 */
export class RecordCollection<Item> {
  constructor(readonly chunks: Item[][]) {}

  /** Returns the results of `compute` for disjoint subsets of the items, which the caller combines. */
  computeSubtotals<Arguments extends unknown[], Result>(
    compute: Computation<Item, Arguments, Result>,
    ...args: Arguments
  ): Result[] {
    const computeMemoized = memoizeComputation(compute);
    return this.chunks.map(chunk => computeMemoized(chunk, ...args));
  }

  /** Filters or maps the items. `compute` receives disjoint subsets of them. */
  deriveItems<Arguments extends unknown[], Result>(
    compute: Computation<Item, Arguments, Result[]>,
    ...args: Arguments
  ): RecordCollection<Result> {
    return new RecordCollection(this.computeSubtotals(compute, ...args));
  }

  toArray(): Item[] {
    return ([] as Item[]).concat(...this.chunks);
  }
}

export type JoinedRecord<Parent, Child> = [Parent, Child[] | undefined];

/** Returns a function that pairs each parent with its children, and keeps the chunks in which neither changed. */
export function createIncrementalJoin<Parent extends { id: string }, Child>() {
  const joinedChunks = new WeakMap<Parent[], JoinedRecord<Parent, Child>[]>();

  function joinChunk(chunk: Parent[], childrenById: Map<string, Child[]>) {
    const isCurrent = joinedChunks
      .get(chunk)
      ?.every(([{ id }, children]) => children === childrenById.get(id));
    if (!isCurrent) {
      joinedChunks.set(
        chunk,
        chunk.map(parent => [parent, childrenById.get(parent.id)]),
      );
    }
    return joinedChunks.get(chunk)!;
  }

  return (
    parents: RecordCollection<Parent>,
    childrenById: Map<string, Child[]>,
  ) =>
    new RecordCollection(
      parents.chunks.map(chunk => joinChunk(chunk, childrenById)),
    );
}

/** Returns a function that replaces the items that have a replacement, and keeps the chunks in which nothing changed. */
export function createIncrementalReplacement<Item extends { id: string }>() {
  const replacedChunks = new WeakMap<Item[], Item[]>();

  return (
    items: RecordCollection<Item>,
    replacementsById: Map<string, Item>,
  ) => {
    const replaceItem = (item: Item) => replacementsById.get(item.id) ?? item;
    return new RecordCollection(
      items.chunks.map(chunk => {
        const previous = replacedChunks.get(chunk) ?? chunk;
        const isCurrent = chunk.every(
          (item, index) => replaceItem(item) === previous[index],
        );
        replacedChunks.set(
          chunk,
          isCurrent ? previous : chunk.map(replaceItem),
        );
        return replacedChunks.get(chunk)!;
      }),
    );
  };
}
