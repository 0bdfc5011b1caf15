import type { AppStore } from '@/app/store';
import { createId } from '@/domain/ids';
import { EMPTY_CONTENT } from '@/domain/notes/content';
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
import { holdEdit, replaceNoteContent } from '@/redux/notes/noteEdits';
import { createNote } from '@/redux/notes/notes';
import { ApiError } from '@/services/api/ApiError';
import { FakeSyncServer } from '@/testing/FakeSyncServer';
import { buildCategory, buildExpenseCreate } from '@/testing/money';
import { flushPromises, startAccountSync } from '@/testing/startAccountSync';
import { TEST_NOW } from '@/testing/store';
import type { AccountSync } from './AccountSync';
import { buildNote } from '@/testing/records';
import { deferBlockedReferences } from './deferredReferences';
import { queueWrite } from './writeQueue';

let store: AppStore;
let server: FakeSyncServer;
let accountSync: AccountSync;

const getMutations = () => store.getState().cache.mutations;
const getLastRequest = () =>
  server.batches.at(-1)?.mutations.at(-1)?.requests[0];

async function queueRejectedUpload(imageId: string) {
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
}

async function retryUpload() {
  server.errorsByText.clear();
  store.dispatch(
    mutationsUpdated([{ id: getMutations()[0]!.id, status: 'pending' }]),
  );
  await flushPromises();
}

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

  beforeEach(async () => {
    await queueRejectedUpload(imageId);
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

describe('a note with two rejected photos', () => {
  const noteId = createId();
  const imageIds = [createId(), createId()];
  const content = { ...EMPTY_CONTENT, body: 'Bread', image_ids: imageIds };
  const edit = { base: content, content: { ...content, body: 'Rolls' } };

  beforeEach(async () => {
    await Promise.all(imageIds.map(queueRejectedUpload));
    store.dispatch(createNote(noteId, { id: 'maya', name: 'Maya' }, content));
    await flushPromises();
  });

  test('is sent without them', () => {
    expect(getLastRequest()?.body).toMatchObject({
      body: 'Bread',
      image_ids: [],
    });
  });

  test('has later typing sent', async () => {
    store.dispatch(holdEdit(createId(), noteId, edit));
    store.dispatch(heldMutationsReleased());
    await flushPromises();

    expect(getLastRequest()?.body).toMatchObject(edit);
  });

  test('keeps its held edit last in the queue', () => {
    store.dispatch(holdEdit(createId(), noteId, edit));

    expect(deferBlockedReferences(getMutations()).at(-1)?.status).toBe('held');
  });

  test('gets only the one whose retry succeeds', async () => {
    await retryUpload();

    expect(getLastRequest()?.body).toEqual({
      base: EMPTY_CONTENT,
      content: { ...EMPTY_CONTENT, image_ids: [imageIds[0]] },
      keeps_in_trash: true,
    });
  });

  test('still waits for the other one after a retry', async () => {
    const deferral = getMutations().at(-1);

    await retryUpload();

    expect(getMutations().at(-1)).toEqual(deferral);
  });

  test('does not get one that the user removed', async () => {
    store.dispatch(
      replaceNoteContent(buildNote({ id: noteId, ...content }), {
        image_ids: [],
      }),
    );
    await flushPromises();

    await retryUpload();

    expect(getLastRequest()?.body).toMatchObject({
      content: { image_ids: [] },
    });
  });
});
