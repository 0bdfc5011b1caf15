import { createContact } from '@/redux/contacts/contacts';
import { MemoryStorage } from '@/testing/MemoryStorage';
import { buildContact, buildReminder } from '@/testing/records';
import { createTestStore } from '@/testing/store';
import { CacheStorage } from './CacheStorage';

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
  expect(await loadCache()).toMatchObject({ cursor: 1, hasSynced: true });
});

test('a corrupt write keeps the cursor', async () => {
  corruptText('Ana');

  expect(await loadCache()).toMatchObject({ cursor: 1, hasSynced: true });
});

test('a corrupt chunk resets the cursor', async () => {
  corruptText('Tablets');

  expect(await loadCache()).toMatchObject({ cursor: 0, hasSynced: false });
});

test.each([
  ['chunk', 'Tablets', ['Ana', 'Sam']],
  ['cursor', 'cursor', ['Ana', 'Sam']],
  ['write', 'Ana', ['Sam']],
])(
  'the readable writes survive a corrupt %s',
  async (_name, text, expectedLabels) => {
    corruptText(text);

    const { writes } = await loadCache();

    expect(writes.map(write => write.label)).toEqual(expectedLabels);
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
  storage.entries.set('cache:maya:v1:metadata#0', '\0\0\0');

  expect((await loadCache()).hasLostWrites).toBe(true);
});

test('hasLostWrites stays set after the corrupt write is overwritten', async () => {
  corruptText('Ana');
  const cacheStorage = new CacheStorage(storage, 'maya');

  await cacheStorage.saveCache({
    ...(await cacheStorage.loadCache()),
    cursor: 2,
  });

  expect((await loadCache()).hasLostWrites).toBe(true);
});

test('the next save overwrites a corrupt chunk', async () => {
  corruptText('Tablets');
  const cacheStorage = new CacheStorage(storage, 'maya');

  await cacheStorage.saveCache({
    ...(await cacheStorage.loadCache()),
    cursor: 2,
  });

  expect((await loadCache()).cursor).toBe(2);
});
