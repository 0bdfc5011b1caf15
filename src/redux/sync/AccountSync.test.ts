import type { AppStore } from '@/app/store';
import { contactSelectors, createContact } from '@/redux/contacts/contacts';
import { ApiError } from '@/services/api/ApiError';
import { FakeSyncServer } from '@/testing/FakeSyncServer';
import { MemoryStorage } from '@/testing/MemoryStorage';
import { buildContact } from '@/testing/records';
import { flushPromises, startAccountSync } from '@/testing/startAccountSync';
import { buildSyncPage } from '@/testing/store';
import type { AccountSync } from './AccountSync';

let storage: MemoryStorage;
let store: AppStore;
let accountSync: AccountSync;
let server: FakeSyncServer;

const listContacts = () => contactSelectors.selectAll(store.getState());
const spyOnRequests = () => jest.spyOn(server, 'handleRequest');

async function startProcess() {
  ({ store, accountSync } = await startAccountSync(server, storage));
}

async function queueContactOffline() {
  const requestSpy = spyOnRequests().mockRejectedValue(new ApiError(null));
  store.dispatch(createContact(buildContact()));
  await flushPromises();
  requestSpy.mockRestore();
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeSyncServer();
  storage = new MemoryStorage();
  await startProcess();
});

describe('after the server refuses the cursor', () => {
  beforeEach(async () => {
    server.records = { contacts: [buildContact({ name: 'Lost' })] };
    await accountSync.syncNow();
    server.records = { contacts: [buildContact({ name: 'Restored' })] };
    spyOnRequests().mockRejectedValueOnce(
      new ApiError(409, { code: 'invalid_cursor' }),
    );
  });

  test('a full pull replaces the records', async () => {
    await accountSync.syncNow();

    expect(listContacts()).toMatchObject([{ name: 'Restored' }]);
  });

  test('the records stay until the full pull has succeeded', async () => {
    spyOnRequests().mockRejectedValueOnce(new ApiError(null));

    await accountSync.syncNow();

    expect(listContacts()).toMatchObject([{ name: 'Lost' }]);
  });
});

test('the queue of an expired session is sent when the same account signs in again', async () => {
  await queueContactOffline();
  await accountSync.stop({ deletesCache: false });

  await startProcess();

  expect(server.appliedIds).toHaveLength(1);
});

test('another account neither shows nor sends the records of the previous one', async () => {
  await queueContactOffline();
  await accountSync.stop({ deletesCache: false });

  await accountSync.start('jonas');
  await flushPromises();

  expect(listContacts()).toEqual([]);
  expect(server.appliedIds).toEqual([]);
});

test('a response that arrives after sign-out is discarded', async () => {
  spyOnRequests().mockImplementationOnce(async () => {
    await accountSync.stop({ deletesCache: true });
    return buildSyncPage({ contacts: [buildContact()] });
  });

  await accountSync.syncNow();

  expect(listContacts()).toEqual([]);
});

test('sign-out deletes the stored cache', async () => {
  await queueContactOffline();

  await accountSync.stop({ deletesCache: true });

  expect(storage.entries.size).toBe(0);
});

test('a storage failure is reported', async () => {
  jest.spyOn(storage, 'writeEntries').mockRejectedValue(new Error('disk full'));

  await queueContactOffline();

  expect(store.getState().connection.hasStorageFailed).toBe(true);
});

describe('after the process is killed during a sync', () => {
  beforeEach(async () => {
    const contacts = Array.from({ length: 1000 }, () =>
      buildContact({ name: 'x'.repeat(4096) }),
    );
    spyOnRequests()
      .mockRejectedValue(new ApiError(null))
      .mockResolvedValueOnce(
        buildSyncPage({ contacts }, { cursor: 'epoch.1000', has_more: true }),
      );
    await accountSync.syncNow();
    for (let index = 0; index < 20; index++) {
      store.dispatch(createContact(buildContact()));
    }
    await flushPromises();
    await startProcess();
  });

  test('1,000 records of 4 KB and 20 queued writes are present', () => {
    expect(listContacts()).toHaveLength(1020);
  });

  test('the sync resumes from the stored cursor', async () => {
    spyOnRequests().mockRestore();
    const requestSpy = spyOnRequests();

    await accountSync.syncNow();

    expect(requestSpy.mock.calls[1]?.[0].query).toEqual({
      cursor: 'epoch.1000',
    });
  });
});
