import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { deferBlockedReferences } from '@/redux/sync/deferredReferences';
import { discardMutation } from '@/redux/sync/dependencies';
import { retryWithoutMissingRecords } from '@/redux/sync/missingReferences';
import {
  discardRevertedMutations,
  findSupersededMutations,
  removeUndoneMutations,
} from '@/redux/sync/obsoleteMutations';
import { hasRestoredReminder } from '@/redux/sync/restoredReminders';
import { splitBlockedMutations } from '@/redux/sync/splitMutations';
import type { Mutation, Write } from '@/redux/sync/writes';
import type { Channel, EntityName, Schemas } from '@/services/api/types';
import {
  TableBuilder,
  type CachedRecord,
  type Table,
  type Tables,
} from './tables';

export const INITIAL_CURSOR = '0';

export interface CacheState {
  /** The server's version of every record. Selectors apply `mutations` on top of it. */
  tables: Tables;
  mutations: Mutation[];
  /** True from loading a corrupt queue until the user dismisses the notice. */
  hasLostWrites: boolean;
  /** Makes a second Undo of the same mutation harmless. It is not stored. */
  lastUndoneId?: string;
  /** By the id of the mutation that made them obsolete, whose Undo queues them again. They are not stored. */
  supersededMutations: Record<string, Mutation[]>;
  /** Null if a full pull must replace `tables`, which are shown until it has ended. */
  cursor: string | null;
  hasSynced: boolean;
  availableChannels: Channel[];
  /** The number that Belfry's texts come from. */
  smsNumber: string | null;
}

export const EMPTY_CACHE: CacheState = {
  tables: {},
  mutations: [],
  hasLostWrites: false,
  supersededMutations: {},
  cursor: INITIAL_CURSOR,
  hasSynced: false,
  availableChannels: ['push'],
  smsNumber: null,
};

export type MutationUpdate = Pick<Mutation, 'id'> & Partial<Mutation>;

type WriteAction = PayloadAction<{ id: string; write: Write }>;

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

/** Empties the chunks instead of removing them, so that the stored ones are overwritten. */
export function emptyTables(tables: Tables): Tables {
  return Object.fromEntries(
    Object.entries(tables).map(([entity, table]) => [
      entity,
      Object.fromEntries(Object.keys(table).map(chunkKey => [chunkKey, {}])),
    ]),
  );
}

function applyPages(
  state: CacheState,
  baseTables: Tables,
  pages: Schemas['SyncPage'][],
): void {
  const tables = { ...baseTables };
  for (const [entity, changes] of pages.flatMap(page =>
    Object.entries(page.changes),
  )) {
    const builder = new TableBuilder(tables[entity as EntityName]);
    changes.records.forEach(record => storeRecord(builder, record));
    changes.deleted_ids.forEach(id => builder.setRecord(id, undefined));
    tables[entity as EntityName] = freezeTable(builder.table);
    state.tables = tables;
  }
  const lastPage = pages.at(-1)!;
  state.cursor = lastPage.cursor;
  // A new array would make every pull rebuild the notification plan.
  if (!shallowEqual(state.availableChannels, lastPage.available_channels)) {
    state.availableChannels = lastPage.available_channels;
  }
  state.smsNumber = lastPage.sms_number;
  let mutations = getMutations(state);
  if (mutations.some(mutation => hasRestoredReminder(mutation, pages))) {
    mutations = mutations.map(mutation =>
      hasRestoredReminder(mutation, pages)
        ? { ...mutation, status: 'pending' }
        : mutation,
    );
    state.mutations = mutations;
  }
  if (!lastPage.has_more) {
    state.hasSynced = true;
    if (mutations.some(({ status }) => status === 'sent')) {
      state.mutations = mutations.filter(({ status }) => status !== 'sent');
    }
  }
}

/** Returns plain objects, because the functions of `dependencies.ts` are memoized by identity. */
function getMutations(state: CacheState): Mutation[] {
  return original(state)!.mutations;
}

/** Leaves out the blocked mutations that later ones have made obsolete, and splits the partly blocked ones. */
function setMutations(state: CacheState, queue: Mutation[]): void {
  const mutations = removeUndoneMutations(queue);
  const successorIds = findSupersededMutations(mutations);
  for (const mutation of mutations.filter(({ id }) => successorIds.has(id))) {
    (state.supersededMutations[successorIds.get(mutation.id)!] ??= []).push(
      mutation,
    );
  }
  state.mutations = splitBlockedMutations(
    mutations.filter(({ id }) => !successorIds.has(id)),
  );
}

function releaseMutation(mutation: Mutation): Mutation {
  return mutation.status === 'held'
    ? { ...mutation, status: 'pending' }
    : mutation;
}

export const cacheSlice = createSlice({
  name: 'cache',
  initialState: EMPTY_CACHE,
  reducers: {
    cacheReplaced(_state, { payload: cache }: PayloadAction<CacheState>) {
      Object.values(cache.tables).forEach(freezeTable);
      return cache;
    },
    /** Replaces every record with a copy, because the results that are memoized by record contain local dates. */
    phoneTimeZoneChanged(state) {
      const cache: CacheState = JSON.parse(JSON.stringify(original(state)));
      Object.values(cache.tables).forEach(freezeTable);
      return cache;
    },
    cursorInvalidated(state) {
      state.cursor = null;
    },
    pageReceived(state, { payload: page }: PayloadAction<Schemas['SyncPage']>) {
      applyPages(state, original(state)!.tables, [page]);
    },
    fullPullReceived(
      state,
      { payload: pages }: PayloadAction<Schemas['SyncPage'][]>,
    ) {
      const tables = emptyTables(original(state)!.tables);
      state.tables = tables;
      applyPages(state, tables, pages);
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
    /** Adds `write` to the mutation `id`, which `mutationMiddleware` chooses. */
    writeQueued(state, { payload: { id, write } }: WriteAction) {
      const mutations = discardRevertedMutations(
        getMutations(state),
        write,
      ).map(releaseMutation);
      const mutation: Mutation = mutations.find(other => other.id === id) ?? {
        id,
        status: 'pending',
        writes: [],
      };
      setMutations(state, [
        ...mutations.filter(other => other !== mutation),
        { ...mutation, writes: [...mutation.writes, write] },
      ]);
    },
    /** Makes `write` the only write of the held mutation `id`. Any other mutation that is queued releases it. */
    writeHeld(state, { payload: { id, write } }: WriteAction) {
      state.mutations = [
        ...getMutations(state)
          .filter(other => other.id !== id)
          .map(releaseMutation),
        { id, status: 'held', writes: [write] },
      ];
    },
    heldMutationsReleased(state) {
      const mutations = getMutations(state);
      if (mutations.some(({ status }) => status === 'held')) {
        state.mutations = mutations.map(releaseMutation);
      }
    },
    mutationsUpdated(state, action: PayloadAction<MutationUpdate[]>) {
      const updates = new Map(
        action.payload.map(update => [update.id, update]),
      );
      setMutations(
        state,
        getMutations(state).map(mutation =>
          updates.has(mutation.id)
            ? { ...mutation, ...updates.get(mutation.id) }
            : mutation,
        ),
      );
    },
    blockedReferencesDeferred(state) {
      const mutations = deferBlockedReferences(getMutations(state));
      if (!shallowEqual(mutations, getMutations(state))) {
        state.mutations = mutations;
      }
    },
    missingRecordsOmitted(state) {
      const { tables, mutations: queue } = original(state)!;
      const mutations = retryWithoutMissingRecords(tables, queue);
      if (!shallowEqual(mutations, queue)) {
        setMutations(state, mutations);
      }
    },
    /** Also removes the mutations that need its records, and clears optional references to them. */
    mutationDiscarded(state, { payload: id }: PayloadAction<string>) {
      state.mutations = discardMutation(getMutations(state), id);
    },
    mutationRemoved(state, { payload: id }: PayloadAction<string>) {
      state.mutations = getMutations(state).filter(other => other.id !== id);
    },
    mutationUndone(
      state,
      { payload: undo }: PayloadAction<Mutation & { undoneId: string }>,
    ) {
      if (state.lastUndoneId === undo.undoneId) {
        return;
      }
      const mutations = getMutations(state)
        .filter(({ parentId }) => parentId !== undo.undoneId)
        .map(releaseMutation);
      const last = mutations.at(-1);
      const isUnsent = last?.id === undo.undoneId && last?.status === 'pending';
      state.lastUndoneId = undo.undoneId;
      setMutations(state, [
        ...(isUnsent ? mutations.slice(0, -1) : [...mutations, undo]),
        ...(original(state)!.supersededMutations[undo.undoneId] ?? []),
      ]);
    },
    lostWritesDismissed(state) {
      state.hasLostWrites = false;
    },
  },
});

export const {
  blockedReferencesDeferred,
  cacheReplaced,
  cursorInvalidated,
  fullPullReceived,
  heldMutationsReleased,
  lostWritesDismissed,
  missingRecordsOmitted,
  mutationDiscarded,
  mutationRemoved,
  mutationsUpdated,
  mutationUndone,
  pageReceived,
  phoneTimeZoneChanged,
  recordReceived,
  writeHeld,
  writeQueued,
} = cacheSlice.actions;
