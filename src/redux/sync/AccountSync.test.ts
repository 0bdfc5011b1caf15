import { contactSelectors, createContact } from '@/redux/contacts/contacts';
import type { AppStore } from '@/app/store';
import { MemoryImageStore } from '@/testing/MemoryImageStore';
import { MemoryStorage } from '@/testing/MemoryStorage';
import { buildContact } from '@/testing/records';
import { buildSyncPage, createTestStore } from '@/testing/store';
import { ApiClient } from '@/services/api/ApiClient';
import { ApiError } from '@/services/api/ApiError';
import { AccountSync } from './AccountSync';

jest.mock('@/services/realtime/openSocket', () => ({
  openSocket: () => ({ close() {} }),
}));

const api = new ApiClient('http://localhost', new MemoryImageStore(), () => {});
const sendRequest = jest.spyOn(api, 'sendRequest');
let storage: MemoryStorage;
let store: AppStore;
let accountSync: AccountSync;

const getWrites = () => store.getState().cache.writes;
const listContacts = () => contactSelectors.selectAll(store.getState());
const listMutationIds = () =>
  sendRequest.mock.calls.flatMap(([, mutationId]) => mutationId ?? []);
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startProcess(userId = 'maya') {
  jest.clearAllTimers();
  store = createTestStore();
  accountSync = new AccountSync(store, api, storage);
  await accountSync.start(userId);
  await flushPromises();
}

async function queueContactOffline() {
  sendRequest.mockRejectedValue(new ApiError(null));
  store.dispatch(createContact(buildContact()));
  await flushPromises();
  sendRequest.mockReset().mockResolvedValue(buildSyncPage());
}

beforeEach(async () => {
  jest.useFakeTimers();
  sendRequest.mockReset().mockResolvedValue(buildSyncPage());
  storage = new MemoryStorage();
  await startProcess();
});

test.each([null, 408, 429, 500, 503])(
  'status %s retries the write with the same mutation id',
  async status => {
    sendRequest.mockRejectedValueOnce(new ApiError(status));
    store.dispatch(createContact(buildContact()));
    const mutationId = getWrites()[0]?.id;

    await jest.advanceTimersByTimeAsync(1000);

    expect(listMutationIds()).toEqual([mutationId, mutationId]);
    expect(getWrites()).toEqual([]);
  },
);

test('another 4xx status marks the write as rejected, with its code', async () => {
  sendRequest.mockRejectedValueOnce(
    new ApiError(409, { code: 'duplicate_contact' }),
  );
  store.dispatch(createContact(buildContact()));

  await flushPromises();

  expect(getWrites()).toMatchObject([
    { status: 'rejected', errorCode: 'duplicate_contact' },
  ]);
});

test('the queue of an expired session is sent when the same account signs in again', async () => {
  await queueContactOffline();
  await accountSync.stop({ deletesCache: false });

  await startProcess();

  expect(listMutationIds()).toHaveLength(1);
});

test('another account neither shows nor sends the records of the previous one', async () => {
  await queueContactOffline();
  await accountSync.stop({ deletesCache: false });

  await accountSync.start('jonas');
  await flushPromises();

  expect(listContacts()).toEqual([]);
  expect(listMutationIds()).toEqual([]);
});

test('a response that arrives after sign-out is discarded', async () => {
  sendRequest.mockImplementationOnce(async () => {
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
    sendRequest
      .mockRejectedValue(new ApiError(null))
      .mockResolvedValueOnce(
        buildSyncPage({ contacts }, { cursor: 1000, has_more: true }),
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
    sendRequest
      .mockReset()
      .mockResolvedValue(buildSyncPage({}, { cursor: 1020 }));

    await accountSync.syncNow();

    expect(sendRequest.mock.calls[20]?.[0].query).toEqual({ cursor: 1000 });
  });
});
