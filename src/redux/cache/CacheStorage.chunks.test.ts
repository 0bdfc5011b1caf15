import type { AppStore } from '@/app/store';
import { updateTask } from '@/redux/tasks/tasks';
import { MemoryStorage } from '@/testing/MemoryStorage';
import { buildTask } from '@/testing/planRecords';
import { buildSyncPage, createTestStore } from '@/testing/store';
import { pageReceived } from './cacheSlice';
import { CacheStorage } from './CacheStorage';
import { getChunkKey } from './tables';

const task = buildTask();
let storage: MemoryStorage;
let cacheStorage: CacheStorage;
let store: AppStore;

/** Saves the cache and returns the names of the documents that were written. */
async function saveCache() {
  storage.entries.clear();
  await cacheStorage.saveCache(store.getState().cache);
  return [...storage.entries.keys()].map(key => /:v\d+:(.*)#/.exec(key)?.[1]);
}

beforeEach(async () => {
  storage = new MemoryStorage();
  cacheStorage = new CacheStorage(storage, 'maya');
  store = createTestStore({
    tasks: [task, ...Array.from({ length: 200 }, () => buildTask())],
  });
  await saveCache();
});

test('a queued edit rewrites no chunk', async () => {
  store.dispatch(updateTask(task.id, { title: 'Glass' }));

  expect(await saveCache()).toEqual(['mutations']);
});

test("the server's version of an edit rewrites one chunk", async () => {
  store.dispatch(
    pageReceived(buildSyncPage({ tasks: [{ ...task, title: 'Glass' }] })),
  );

  expect(await saveCache()).toEqual([
    `tasks:${getChunkKey(task.id)}`,
    'metadata',
  ]);
});
