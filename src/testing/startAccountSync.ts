import { AccountSync } from '@/redux/sync/AccountSync';
import { ApiClient } from '@/services/api/ApiClient';
import { disableWebSockets } from './disableWebSockets';
import type { FakeSyncServer } from './FakeSyncServer';
import { MemoryImageStore } from './MemoryImageStore';
import { MemoryStorage } from './MemoryStorage';
import { createTestStore } from './store';

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Syncs a new store with `server`, as a new process does. Needs fake timers. */
export async function startAccountSync(
  server: FakeSyncServer,
  storage = new MemoryStorage(),
) {
  jest.clearAllTimers();
  disableWebSockets();
  const api = new ApiClient(
    'http://localhost',
    new MemoryImageStore(),
    () => {},
  );
  jest
    .spyOn(api, 'sendRequest')
    .mockImplementation((...args) => server.handleRequest(...args));
  const store = createTestStore();
  const accountSync = new AccountSync(store, api, storage);
  await accountSync.start('maya');
  await flushPromises();
  return { store, accountSync };
}
