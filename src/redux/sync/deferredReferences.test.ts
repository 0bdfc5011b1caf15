import type { AppStore } from '@/app/store';
import { createId } from '@/domain/ids';
import {
  heldMutationsReleased,
  mutationDiscarded,
  mutationsUpdated,
  writeHeld,
} from '@/redux/cache/cacheSlice';
import { createCategory } from '@/redux/money/categories';
import {
  buildExpense,
  createExpense,
  deleteExpense,
  saveExpense,
} from '@/redux/money/expenses';
import { ApiError } from '@/services/api/ApiError';
import { FakeSyncServer } from '@/testing/FakeSyncServer';
import { buildCategory, buildExpenseCreate } from '@/testing/money';
import { flushPromises, startAccountSync } from '@/testing/startAccountSync';
import { TEST_NOW } from '@/testing/store';
import type { AccountSync } from './AccountSync';
import { queueWrite } from './writeQueue';

let store: AppStore;
let server: FakeSyncServer;
let accountSync: AccountSync;

const getMutations = () => store.getState().cache.mutations;
const getLastRequest = () =>
  server.batches.at(-1)?.mutations.at(-1)?.requests[0];

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeSyncServer();
  ({ store, accountSync } = await startAccountSync(server));
});

test('an expense is sent without its rejected category', async () => {
  const category = buildCategory();
  server.errorsByText.set('/categories', new ApiError(409));

  store.dispatch(createCategory(category));
  store.dispatch(
    createExpense(buildExpenseCreate(500, { category_id: category.id })),
  );
  await flushPromises();

  expect(getLastRequest()?.body).toMatchObject({
    amount: 500,
    category_id: null,
  });
});

describe('an expense with a rejected receipt', () => {
  const imageId = createId();
  const body = buildExpenseCreate(500, { receipt_image_id: imageId });
  const expense = buildExpense(body, TEST_NOW);

  async function retryUpload() {
    server.errorsByText.clear();
    store.dispatch(
      mutationsUpdated([{ id: getMutations()[0]!.id, status: 'pending' }]),
    );
    await flushPromises();
  }

  beforeEach(async () => {
    server.errorsByText.set('/images', new ApiError(409));
    store.dispatch(
      queueWrite({
        label: 'Photo',
        request: { method: 'put', url: `/images/${imageId}`, imageKey: 'key' },
        changes: [],
        createdIds: [imageId],
      }),
    );
    await flushPromises();
    store.dispatch(createExpense(body));
    await flushPromises();
  });

  test('is sent without it', () => {
    expect(getLastRequest()?.body).toEqual({ ...body, receipt_image_id: null });
  });

  test('gets it after a successful retry', async () => {
    await retryUpload();

    expect(getLastRequest()).toMatchObject({
      url: `/expenses/${expense.id}`,
      body: { receipt_image_id: imageId },
    });
  });

  test('has a later edit sent', async () => {
    store.dispatch(saveExpense({ ...body, note: 'Brunch' }, expense));
    await flushPromises();

    expect(getLastRequest()?.body).toEqual({ note: 'Brunch' });
  });

  test('does not keep a held note edit from being sent', async () => {
    const request = { method: 'post', url: '/notes/1/edits' } as const;
    const write = { label: 'Ideas', request, changes: [] };
    store.dispatch(writeHeld({ id: createId(), write }));
    await accountSync.syncNow();

    store.dispatch(heldMutationsReleased());
    await flushPromises();

    expect(getLastRequest()).toMatchObject(request);
  });

  test('does not get it after the user removed it', async () => {
    store.dispatch(saveExpense({ ...body, receipt_image_id: null }, expense));
    await flushPromises();

    await retryUpload();

    expect(getLastRequest()?.body).toEqual({ receipt_image_id: null });
  });

  test('does not get it after its deletion', async () => {
    store.dispatch(deleteExpense(expense));
    await flushPromises();

    await retryUpload();

    expect(getLastRequest()?.method).toBe('delete');
  });

  test('leaves nothing queued after the receipt is discarded', () => {
    store.dispatch(mutationDiscarded(getMutations()[0]!.id));

    expect(getMutations()).toEqual([]);
  });
});
