import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { hasSameItems } from '@/domain/collections';
import type { EntityName, EntityRecord } from '@/services/api/types';
import { getChunkKey, type Chunk, type Table } from './tables';
import {
  isReverted,
  listChanges,
  type Mutation,
  type RecordChange,
} from '@/redux/sync/writes';
import { applyChange } from './recordChanges';
import { RecordCollection } from './RecordCollection';
import type { RootState } from '@/app/store';

export interface EntitySelectors<Entity extends EntityName> {
  entity: Entity;
  /** Returns the records in no particular order. An unchanged record keeps its identity. */
  selectAll(state: RootState): EntityRecord<Entity>[];
  /** Returns the records in a form whose derived results are updated incrementally. */
  selectCollection(state: RootState): RecordCollection<EntityRecord<Entity>>;
  /** Returns the server's version, without the queued writes. */
  selectServerRecord(
    state: RootState,
    id: string,
  ): EntityRecord<Entity> | undefined;
  selectById(
    state: RootState,
    id: string | null | undefined,
  ): EntityRecord<Entity> | undefined;
}

/** Memoized, so that a new write does not replace the chunks of the writes queued before it. */
const applyChangeToChunk = weakMapMemoize(
  (change: RecordChange, chunk: Chunk | undefined): Chunk => {
    const changedChunk = { ...chunk };
    const record = applyChange(change, changedChunk[change.id]);
    if (record) {
      changedChunk[change.id] = record;
    } else {
      delete changedChunk[change.id];
    }
    return changedChunk;
  },
);

const listQueuedChanges = weakMapMemoize((mutations: Mutation[]) =>
  mutations.filter(mutation => !isReverted(mutation)).flatMap(listChanges),
);

const listChunkRecords = weakMapMemoize((chunk: Chunk) => Object.values(chunk));

function applyChangesToTable(
  table: Table | undefined,
  changes: RecordChange[],
): Table {
  const changedTable = { ...table };
  for (const change of changes) {
    const key = getChunkKey(change.id);
    changedTable[key] = applyChangeToChunk(change, changedTable[key]);
  }
  return changedTable;
}

/** Creates selectors for the server's records with the queued writes applied. Call it once per entity. */
export function createEntitySelectors<Entity extends EntityName>(
  entity: Entity,
  selectMutations = (state: RootState) => state.cache.mutations,
): EntitySelectors<Entity> {
  // `createSelector` would compare the state again at each of these steps, which run for many entities after every action.
  const listEntityChanges = lruMemoize(
    (mutations: Mutation[]) =>
      listQueuedChanges(mutations).filter(change => change.entity === entity),
    { resultEqualityCheck: hasSameItems },
  );
  const getTable = lruMemoize(applyChangesToTable);
  const selectTable = lruMemoize((state: RootState) =>
    getTable(
      state.cache.tables[entity],
      listEntityChanges(selectMutations(state)),
    ),
  );
  const getCollection = lruMemoize(
    (table: Table) =>
      new RecordCollection(
        Object.values(table).map(
          chunk => listChunkRecords(chunk) as EntityRecord<Entity>[],
        ),
      ),
  );
  const listRecords = lruMemoize((table: Table) =>
    getCollection(table).toArray(),
  );
  return {
    entity,
    selectAll: state => listRecords(selectTable(state)),
    selectCollection: state => getCollection(selectTable(state)),
    selectServerRecord: (state, id) =>
      state.cache.tables[entity]?.[getChunkKey(id)]?.[id] as
        EntityRecord<Entity> | undefined,
    selectById: (state, id) =>
      id
        ? (selectTable(state)[getChunkKey(id)]?.[id] as
            EntityRecord<Entity> | undefined)
        : undefined,
  };
}
