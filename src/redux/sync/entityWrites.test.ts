import { pageReceived } from '@/redux/cache/cacheSlice';
import { buildContact, buildReminder } from '@/testing/records';
import {
  buildSyncPage,
  createTestStore,
  rejectFirstMutation,
  listQueuedWrites,
} from '@/testing/store';
import {
  contactSelectors,
  createContact,
  deleteContact,
  updateContact,
} from '@/redux/contacts/contacts';
import { createReminder } from '@/redux/reminders/reminders';
import type { AppStore } from '@/app/store';
import type { Contact } from '@/services/api/types';
import { groupWrites, makeUndoable } from './writeQueue';

const dad = buildContact();
const mum = buildContact({ name: 'Mum' });
let store: AppStore;

const getWrites = () => listQueuedWrites(store);
const getContact = (id: string) =>
  contactSelectors.selectById(store.getState(), id);

beforeEach(() => {
  store = createTestStore({ contacts: [dad] });
});

test('an update sends only the changed fields', () => {
  store.dispatch(updateContact(dad.id, { name: 'Father', phone: dad.phone }));

  expect(getWrites()[0]?.request.body).toEqual({ name: 'Father' });
});

test('creating the same id twice queues one write', () => {
  store.dispatch(createContact(mum));
  store.dispatch(createContact(mum));

  expect(getWrites()).toHaveLength(1);
});

test('a queued update stays applied over a newer record from the server', () => {
  store.dispatch(updateContact(dad.id, { name: 'Father' }));

  store.dispatch(
    pageReceived(
      buildSyncPage({ contacts: [{ ...dad, email: 'dad@example.com' }] }),
    ),
  );

  expect(getContact(dad.id)).toMatchObject({
    name: 'Father',
    email: 'dad@example.com',
  });
});

test('a write to another entity keeps the identity of the record list', () => {
  const contacts = contactSelectors.selectAll(store.getState());

  store.dispatch(createReminder(buildReminder()));

  expect(contactSelectors.selectAll(store.getState())).toBe(contacts);
});

test('an edit corrects and retries a rejected create', () => {
  store.dispatch(createContact(mum));
  rejectFirstMutation(store);

  store.dispatch(updateContact(mum.id, { phone: '+447400654321' }));

  const request = {
    method: 'post',
    body: { name: 'Mum', phone: '+447400654321' },
  };
  expect(store.getState().cache.mutations).toMatchObject([
    { status: 'pending', writes: [{ request }] },
  ]);
});

test('an edit that corrects a rejected save has no Undo', () => {
  store.dispatch(updateContact(dad.id, { phone: '+447400100001' }));
  rejectFirstMutation(store, { errorCode: 'duplicate_contact' });

  const undo = store.dispatch(
    makeUndoable(updateContact(dad.id, { name: 'Father' })),
  );

  expect(undo).toBeUndefined();
});

test('one save corrects each write of a rejected mutation', () => {
  store = createTestStore({ contacts: [dad, mum] });
  const renameBoth = (name: string) =>
    store.dispatch(
      groupWrites(() =>
        [dad, mum].forEach(({ id }) =>
          store.dispatch(updateContact(id, { name })),
        ),
      ),
    );
  renameBoth('Invalid');
  rejectFirstMutation(store, { errorCode: 'duplicate_contact' });

  renameBoth('Valid');

  expect(getWrites().map(write => write.request.body)).toEqual([
    { name: 'Valid' },
    { name: 'Valid' },
  ]);
});

describe('with a second save behind a rejected one', () => {
  const listPhones = () =>
    getWrites().map(({ request }) => (request.body as Contact).phone);

  beforeEach(() => {
    store.dispatch(updateContact(dad.id, { phone: '+447400100001' }));
    store.dispatch(updateContact(dad.id, { phone: '+447400100002' }));
    rejectFirstMutation(store, { errorCode: 'duplicate_contact' });
  });

  test('a correction is also sent after the second save', () => {
    store.dispatch(updateContact(dad.id, { phone: '+447400100003' }));

    expect(listPhones().at(-1)).toBe('+447400100003');
  });

  test('a correction has no Undo, although it is also queued', () => {
    const undo = store.dispatch(
      makeUndoable(updateContact(dad.id, { name: 'Father' })),
    );

    expect(undo).toBeUndefined();
  });

  test('the retry has the value that the editor showed', () => {
    store.dispatch(updateContact(dad.id, { phone: '+447400100002' }));

    expect(listPhones()).not.toContain('+447400100001');
  });
});

test('a rejected save that starts with a deletion keeps its input', () => {
  store.dispatch(
    groupWrites(() => {
      store.dispatch(deleteContact(dad));
      store.dispatch(createContact(mum));
    }),
  );

  rejectFirstMutation(store);

  expect(getContact(mum.id)).toBeDefined();
});
