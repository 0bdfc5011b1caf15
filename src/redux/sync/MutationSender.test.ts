import type { AppStore } from '@/app/store';
import { createId } from '@/domain/ids';
import {
  contactSelectors,
  createContact,
  deleteContact,
  updateContact,
} from '@/redux/contacts/contacts';
import { createExpense } from '@/redux/money/expenses';
import { ApiError } from '@/services/api/ApiError';
import { FakeSyncServer } from '@/testing/FakeSyncServer';
import { buildExpenseCreate } from '@/testing/money';
import { buildContact } from '@/testing/records';
import { flushPromises, startAccountSync } from '@/testing/startAccountSync';
import { MAX_REQUEST_COUNT } from './batches';
import { queueWrite } from './writeQueue';
import { getMutationLabel } from './writes';

let store: AppStore;
let server: FakeSyncServer;

const getMutations = () => store.getState().cache.mutations;
const listContacts = () => contactSelectors.selectAll(store.getState());

function queueContacts(...names: string[]) {
  names.forEach(name => store.dispatch(createContact(buildContact({ name }))));
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeSyncServer();
  ({ store } = await startAccountSync(server));
});

test.each([null, 408, 429, 500, 503])(
  'status %s retries the write with the same mutation id',
  async status => {
    jest
      .spyOn(server, 'handleRequest')
      .mockRejectedValueOnce(new ApiError(status));
    store.dispatch(createContact(buildContact()));
    const mutationId = getMutations()[0]?.id;

    await jest.advanceTimersByTimeAsync(1000);

    expect(server.appliedIds).toEqual([mutationId]);
    expect(getMutations()).toEqual([]);
  },
);

test('another 4xx status marks the write as rejected, with its code', async () => {
  server.errorsByText.set(
    'Dad',
    new ApiError(409, { code: 'duplicate_contact' }),
  );
  store.dispatch(createContact(buildContact()));

  await flushPromises();

  expect(getMutations()).toMatchObject([
    { status: 'rejected', errorCode: 'duplicate_contact' },
  ]);
});

test('200 mutations are sent in one request', async () => {
  queueContacts(...Array<string>(200).fill('Ana'));

  await flushPromises();

  expect(server.batches.map(batch => batch.mutations.length)).toEqual([200]);
});

test.each([
  ['requests', Array<string>(MAX_REQUEST_COUNT + 1).fill('Ana')],
  ['bytes', Array<string>(2).fill('🔔'.repeat(150_000))],
])(
  'a queue with too many %s for one batch is sent in parts',
  async (_limit, names) => {
    queueContacts(...names);

    await flushPromises();

    expect(server.batches.map(batch => batch.part)).toMatchObject([
      { index: 0, is_last: false },
      { index: 1, is_last: true, queue_id: server.batches[0]?.part?.queue_id },
    ]);
  },
);

describe.each([false, true])(
  'with a mutation that keeps getting status 500 (failsWholeBatch=%s)',
  failsWholeBatch => {
    const ana = buildContact({ name: 'Ana' });

    beforeEach(async () => {
      server.failsWholeBatch = failsWholeBatch;
      server.errorsByText.set('Ana', new ApiError(500));
      server.records = { contacts: [buildContact({ name: 'Pulled' })] };
      store.dispatch(createContact(ana));
      store.dispatch(updateContact(ana.id, { name: 'Renamed' }));
      queueContacts('Sam');
      await flushPromises();
    });

    test('only its dependants wait', () => {
      expect(getMutations().map(getMutationLabel)).toEqual(['Ana', 'Renamed']);
    });

    test('the pull goes on', () => {
      expect(listContacts().map(contact => contact.name)).toContain('Pulled');
      expect(store.getState().connection.hasSyncFailed).toBe(false);
    });

    test('it is retried until it succeeds', async () => {
      server.errorsByText.clear();

      await jest.advanceTimersByTimeAsync(30_000);

      expect(server.appliedIds).toHaveLength(3);
    });
  },
);

test('a record commits together with its deletion although another mutation fails their batch', async () => {
  const dad = buildContact();
  server.failsWholeBatch = true;
  server.errorsByText.set('Ana', new ApiError(500));
  store.dispatch(createContact(dad));
  queueContacts('Ana');
  store.dispatch(deleteContact(dad));
  const [creation, , deletion] = getMutations();

  await flushPromises();

  expect(
    server.batches.map(batch => batch.mutations.map(({ id }) => id)),
  ).toContainEqual([creation?.id, deletion?.id]);
});

test('an expense whose category was deleted is saved without a category', async () => {
  const categoryId = createId();
  server.errorsByText.set(
    categoryId,
    new ApiError(404, { code: 'not_found', field: 'category_id' }),
  );
  store.dispatch(
    createExpense(buildExpenseCreate(1000, { category_id: categoryId })),
  );

  await flushPromises();

  expect(getMutations()).toEqual([]);
  expect(server.batches.at(-1)?.mutations[0]?.requests).toMatchObject([
    { body: { category_id: null } },
  ]);
});

test('only the records with a photo wait for its upload', async () => {
  const imageId = createId();
  const request = {
    method: 'put' as const,
    url: `/images/${imageId}`,
    imageKey: imageId,
  };
  store.dispatch(
    queueWrite({ label: 'Photo', request, changes: [], createdIds: [imageId] }),
  );
  store.dispatch(
    createExpense(buildExpenseCreate(1000, { receipt_image_id: imageId })),
  );
  queueContacts('Ana');
  const [upload, expense, contact] = getMutations().map(({ id }) => id);

  await flushPromises();

  expect(server.appliedIds).toEqual([contact, upload, expense]);
});
