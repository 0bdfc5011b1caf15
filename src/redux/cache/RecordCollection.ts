import { weakMapMemoize } from '@reduxjs/toolkit';

type Computation<Item, Arguments extends unknown[], Result> = (
  items: Item[],
  ...args: Arguments
) => Result;

/** Takes a computation and its arguments, and returns their results by chunk. */
const getResultsByChunk = weakMapMemoize<
  (...keys: unknown[]) => WeakMap<object, unknown>
>(() => new WeakMap());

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
    const resultsByChunk = getResultsByChunk(compute, ...args);
    return this.chunks.map(chunk => {
      let result = resultsByChunk.get(chunk);
      if (result === undefined && !resultsByChunk.has(chunk)) {
        result = compute(chunk, ...args);
        resultsByChunk.set(chunk, result);
      }
      return result as Result;
    });
  }

  /** Filters or maps the items. `compute` receives disjoint subsets of them. */
  deriveItems<Arguments extends unknown[], Result>(
    compute: Computation<Item, Arguments, Result[]>,
    ...args: Arguments
  ): RecordCollection<Result> {
    return new RecordCollection(this.computeSubtotals(compute, ...args));
  }

  isEmpty(): boolean {
    return this.chunks.every(chunk => chunk.length === 0);
  }

  toArray(): Item[] {
    return ([] as Item[]).concat(...this.chunks);
  }
}

function hasSameValues<Value>(
  ids: string[],
  values: (Value | undefined)[],
  valuesById: Map<string, Value>,
): boolean {
  for (let index = 0; index < ids.length; index++) {
    if (values[index] !== valuesById.get(ids[index]!)) {
      return false;
    }
  }
  return true;
}

/** Returns a function that combines each item with its entry in a map, and keeps the chunks in which neither changed. */
export function createIncrementalJoin<
  Item extends { id: string },
  Value,
  Result,
>(combine: (item: Item, value: Value | undefined) => Result) {
  const joinedChunks = new WeakMap<
    Item[],
    { ids: string[]; values: (Value | undefined)[]; results: Result[] }
  >();
  let previousChunks: Item[][] = [];
  let previousValuesById: Map<string, Value> | undefined;

  function joinChunk(chunk: Item[], valuesById: Map<string, Value>) {
    const previous = joinedChunks.get(chunk);
    const isCurrent =
      (valuesById === previousValuesById && previousChunks.includes(chunk)) ||
      (previous && hasSameValues(previous.ids, previous.values, valuesById));
    if (previous && isCurrent) {
      return previous.results;
    }
    const ids = chunk.map(item => item.id);
    const values = ids.map(id => valuesById.get(id));
    const results = chunk.map((item, index) => combine(item, values[index]));
    joinedChunks.set(chunk, { ids, values, results });
    return results;
  }

  return (
    { chunks }: RecordCollection<Item>,
    valuesById: Map<string, Value>,
  ) => {
    const results = chunks.map(chunk => joinChunk(chunk, valuesById));
    previousChunks = chunks;
    previousValuesById = valuesById;
    return new RecordCollection(results);
  };
}
