import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Channel, EntityName, Schemas } from '@/services/api/types';
import {
  TableBuilder,
  type CachedRecord,
  type Table,
  type Tables,
} from './tables';
import {
  removeObsoleteRejections,
  removeWrite,
  type Write,
} from '@/redux/sync/writes';

export interface CacheState {
  /** The server's version of every record. Selectors apply `writes` on top of it. */
  tables: Tables;
  writes: Write[];
  /** True from loading a corrupt queue until the user dismisses the notice. */
  hasLostWrites: boolean;
  cursor: number;
  hasSynced: boolean;
  availableChannels: Channel[];
}

export const EMPTY_CACHE: CacheState = {
  tables: {},
  writes: [],
  hasLostWrites: false,
  cursor: 0,
  hasSynced: false,
  availableChannels: ['push'],
};

function getVersionNumber(
  record: (CachedRecord & { version?: unknown }) | undefined,
): number {
  return typeof record?.version === 'number' ? record.version : 0;
}

/** Keeps a higher version number, which a WebSocket can deliver while a pull is in flight. */
function storeRecord(builder: TableBuilder, record: CachedRecord): void {
  if (
    getVersionNumber(record) >= getVersionNumber(builder.getRecord(record.id))
  ) {
    builder.setRecord(record.id, record);
  }
}

/** Immer skips a frozen object, and otherwise traverses every record to freeze it. */
function freezeTable(table: Table): Table {
  return Object.freeze(table);
}

function releaseHeldWrite(state: CacheState): void {
  const heldWrites = state.writes.filter(write => write.status === 'held');
  for (const heldWrite of heldWrites) {
    heldWrite.status = 'pending';
    state.writes = removeObsoleteRejections(state.writes, heldWrite);
  }
}

export const cacheSlice = createSlice({
  name: 'cache',
  initialState: EMPTY_CACHE,
  reducers: {
    cacheReplaced(_state, { payload: cache }: PayloadAction<CacheState>) {
      Object.values(cache.tables).forEach(freezeTable);
      return cache;
    },
    cursorInvalidated(state) {
      // Emptied instead of removed, so that the stored chunks are overwritten.
      for (const table of Object.values(state.tables)) {
        Object.keys(table).forEach(chunkKey => (table[chunkKey] = {}));
      }
      state.cursor = 0;
      state.hasSynced = false;
    },
    pageReceived(state, { payload: page }: PayloadAction<Schemas['SyncPage']>) {
      const tables = original(state.tables);
      for (const [entity, changes] of Object.entries(page.changes)) {
        const builder = new TableBuilder(tables?.[entity as EntityName]);
        changes.records.forEach(record => storeRecord(builder, record));
        changes.deleted_ids.forEach(id => builder.setRecord(id, undefined));
        state.tables[entity as EntityName] = freezeTable(builder.table);
      }
      state.cursor = page.cursor;
      state.availableChannels = page.available_channels;
      if (!page.has_more) {
        state.hasSynced = true;
        state.writes = state.writes.filter(write => write.status !== 'sent');
      }
    },
    recordReceived(
      state,
      { payload }: PayloadAction<{ entity: EntityName; record: CachedRecord }>,
    ) {
      const builder = new TableBuilder(
        original(state.tables)?.[payload.entity],
      );
      storeRecord(builder, payload.record);
      state.tables[payload.entity] = freezeTable(builder.table);
    },
    writeQueued(state, action: PayloadAction<Write>) {
      releaseHeldWrite(state);
      state.writes.push(action.payload);
    },
    writeUpdated(
      state,
      action: PayloadAction<Pick<Write, 'id'> & Partial<Write>>,
    ) {
      state.writes = state.writes.map(write =>
        write.id === action.payload.id
          ? { ...write, ...action.payload }
          : write,
      );
    },
    lostWritesDismissed(state) {
      state.hasLostWrites = false;
    },
    writeDiscarded(state, action: PayloadAction<string>) {
      state.writes = removeWrite(state.writes, action.payload);
    },
    heldWriteReleased: releaseHeldWrite,
  },
});

export const {
  cacheReplaced,
  cursorInvalidated,
  heldWriteReleased,
  lostWritesDismissed,
  pageReceived,
  recordReceived,
  writeDiscarded,
  writeQueued,
  writeUpdated,
} = cacheSlice.actions;
