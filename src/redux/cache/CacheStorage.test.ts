import { createContact } from '@/redux/contacts/contacts';
import { MemoryStorage } from '@/testing/MemoryStorage';
import { buildContact, buildReminder } from '@/testing/records';
import { createTestStore } from '@/testing/store';
import { getMutationLabel, listChanges } from '@/redux/sync/writes';
import { CacheStorage } from './CacheStorage';
import { STORAGE_MIGRATIONS } from './migrations';
import type { StorageMigration } from './migrations/migrateCache';

let storage: MemoryStorage;

/** Makes invalid the JSON string that contains `text`. */
function corruptText(text: string) {
  for (const [key, value] of storage.entries) {
    storage.entries.set(key, value.replace(text, '"'));
  }
}

function loadCache() {
  return new CacheStorage(storage, 'maya').loadCache();
}

beforeEach(async () => {
  const store = createTestStore({
    reminders: [buildReminder({ title: 'Tablets' })],
  });
  for (const name of ['Ana', 'Sam']) {
    store.dispatch(createContact(buildContact({ name })));
  }
  storage = new MemoryStorage();
  await new CacheStorage(storage, 'maya').saveCache(store.getState().cache);
});

test('an intact cache keeps its cursor', async () => {
  expect(await loadCache()).toMatchObject({
    cursor: 'epoch.1',
    hasSynced: true,
  });
});

test('a corrupt write keeps the cursor', async () => {
  corruptText('Ana');

  expect(await loadCache()).toMatchObject({
    cursor: 'epoch.1',
    hasSynced: true,
  });
});

test('a corrupt chunk resets the cursor', async () => {
  corruptText('Tablets');

  expect(await loadCache()).toMatchObject({ cursor: '0', hasSynced: false });
});

test.each([
  ['chunk', 'Tablets', ['Ana', 'Sam']],
  ['cursor', 'cursor', ['Ana', 'Sam']],
  ['write', 'Ana', ['Sam']],
])(
  'the readable writes survive a corrupt %s',
  async (_name, text, expectedLabels) => {
    corruptText(text);

    const { mutations } = await loadCache();

    expect(mutations.map(getMutationLabel)).toEqual(expectedLabels);
  },
);

test.each([
  ['write', 'Ana', true],
  ['chunk', 'Tablets', false],
])(
  'a corrupt %s (%s) sets hasLostWrites to %s',
  async (_name, text, expected) => {
    corruptText(text);

    expect((await loadCache()).hasLostWrites).toBe(expected);
  },
);

test('a queue that is unreadable as a whole sets hasLostWrites', async () => {
  for (const [key] of await storage.readEntries('queue:')) {
    storage.entries.set(key, '\0\0\0');
  }

  expect((await loadCache()).hasLostWrites).toBe(true);
});

test('hasLostWrites stays set after the corrupt write is overwritten', async () => {
  corruptText('Ana');
  const cacheStorage = new CacheStorage(storage, 'maya');

  await cacheStorage.saveCache({
    ...(await cacheStorage.loadCache()),
    cursor: 'epoch.2',
  });

  expect((await loadCache()).hasLostWrites).toBe(true);
});

test('the next save overwrites a corrupt chunk', async () => {
  corruptText('Tablets');
  const cacheStorage = new CacheStorage(storage, 'maya');

  await cacheStorage.saveCache({
    ...(await cacheStorage.loadCache()),
    cursor: 'epoch.2',
  });

  expect((await loadCache()).cursor).toBe('epoch.2');
});

test('the queue outlives the deletion of the records', async () => {
  const cacheStorage = new CacheStorage(storage, 'maya');
  await cacheStorage.loadCache();

  await cacheStorage.deleteCache({ keepsQueue: true });

  const { tables, mutations } = await loadCache();
  expect([tables, mutations.map(getMutationLabel)]).toEqual([
    {},
    ['Ana', 'Sam'],
  ]);
});

describe('with a new storage migration', () => {
  const migration: StorageMigration = {
    migrateRecord: (_entity, record) => ({ ...record, is_migrated: true }),
    migrateWrite: (write, records) => [
      { ...write, label: `${write.label} ${records.list('contacts').length}` },
    ],
  };
  const openStorage = () =>
    new CacheStorage(storage, 'maya', [...STORAGE_MIGRATIONS, migration]);

  async function upgradeStorage() {
    const cacheStorage = openStorage();
    await cacheStorage.saveCache(await cacheStorage.loadCache());
  }

  test('each write is migrated once, and sees the writes before it', async () => {
    await upgradeStorage();

    expect(
      (await openStorage().loadCache()).mutations.map(getMutationLabel),
    ).toEqual(['Ana 0', 'Sam 1']);
  });

  test('cached records and queued ones are migrated', async () => {
    const { tables, mutations } = await openStorage().loadCache();

    expect(
      Object.values(tables.reminders!).flatMap(Object.values),
    ).toMatchObject([{ is_migrated: true }]);
    expect(listChanges(mutations[0]!)).toMatchObject([
      { record: { is_migrated: true } },
    ]);
  });

  test('the earlier version is deleted', async () => {
    const earlierKeys = [...storage.entries.keys()];

    await upgradeStorage();

    expect(earlierKeys.filter(key => storage.entries.has(key))).toEqual([]);
  });

  test('an upgrade on a full disk loses nothing', async () => {
    jest
      .spyOn(storage, 'writeEntries')
      .mockRejectedValue(new Error('disk full'));

    await expect(upgradeStorage()).rejects.toThrow();

    expect((await openStorage().loadCache()).mutations).toHaveLength(2);
  });
});
