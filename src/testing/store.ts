import {
  createStore,
  type AppStore,
  type RootState,
  type ThunkServices,
} from '@/app/store';
import type { EntityName, EntityRecord, Schemas } from '@/services/api/types';
import { mutationsUpdated, pageReceived } from '@/redux/cache/cacheSlice';
import type { Mutation, Write } from '@/redux/sync/writes';

/** A Friday morning in London, the time zone of the Jest run. */
export const TEST_NOW = Date.parse('2027-01-08T09:00:00Z');

export type RecordsByEntity = {
  [Entity in EntityName]?: EntityRecord<Entity>[];
};

export function buildSyncPage(
  recordsByEntity: RecordsByEntity = {},
  fields: Partial<Schemas['SyncPage']> = {},
): Schemas['SyncPage'] {
  const changes = Object.fromEntries(
    Object.entries(recordsByEntity).map(([entity, records]) => [
      entity,
      { records, deleted_ids: [] },
    ]),
  );
  return {
    changes,
    cursor: 'epoch.1',
    has_more: false,
    available_channels: ['push', 'sms', 'whatsapp', 'email', 'voice'],
    sms_number: null,
    ...fields,
  };
}

/** Creates a store that has synced `recordsByEntity`. Its writes stay in the queue. */
export function createTestStore(
  recordsByEntity: RecordsByEntity = {},
  now = TEST_NOW,
): AppStore {
  const store = createStore({
    platform: {
      clock: { now: () => now },
      device: { getTimeZone: () => 'Europe/London' },
    },
  } as ThunkServices);
  store.dispatch(pageReceived(buildSyncPage(recordsByEntity)));
  return store;
}

export function listQueuedWrites(store: Pick<AppStore, 'getState'>): Write[] {
  return store.getState().cache.mutations.flatMap(mutation => mutation.writes);
}

export function selectRejectedMutations(state: RootState): Mutation[] {
  return state.cache.mutations.filter(({ status }) => status === 'rejected');
}

export function rejectFirstMutation(
  store: AppStore,
  fields: Partial<Mutation> = {},
): string {
  const { id } = store.getState().cache.mutations[0]!;
  store.dispatch(mutationsUpdated([{ id, status: 'rejected', ...fields }]));
  return id;
}
