import { isReverted, type Mutation } from '@/redux/sync/writes';
import { EMPTY_CACHE } from '../cacheSlice';
import {
  EDITORLESS_WRITES_MIGRATION,
  MULTI_RECORD_WRITES_MIGRATION,
} from './editorlessWrites';
import { migrateCache, type StorageMigration } from './migrateCache';

function migrateRejectedMutation(
  url: string,
  migration: StorageMigration,
): Mutation {
  const mutation: Mutation = {
    id: 'mutation',
    status: 'rejected',
    writes: [{ label: 'Label', request: { method: 'post', url }, changes: [] }],
  };
  const cache = { ...EMPTY_CACHE, mutations: [mutation] };
  return migrateCache(cache, migration).mutations[0]!;
}

test.each(['/events/1/change-occurrences', '/tasks/bulk-change'])(
  'a stored rejection of %s is reverted',
  url => {
    const mutation = migrateRejectedMutation(
      url,
      MULTI_RECORD_WRITES_MIGRATION,
    );

    expect(isReverted(mutation)).toBe(true);
  },
);

test.each([
  '/bills/1/payments',
  '/bills/1/reversals',
  '/bills/1/confirmations',
  '/events/1/delete-occurrences',
])('a stored rejection of the action %s is reverted', url => {
  const mutation = migrateRejectedMutation(url, EDITORLESS_WRITES_MIGRATION);

  expect(isReverted(mutation)).toBe(true);
});

test('a stored rejection of a new task keeps its input', () => {
  const mutation = migrateRejectedMutation(
    '/tasks',
    MULTI_RECORD_WRITES_MIGRATION,
  );

  expect(isReverted(mutation)).toBe(false);
});
