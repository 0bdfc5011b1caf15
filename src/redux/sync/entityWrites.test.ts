import {
  pageReceived,
  writeDiscarded,
  writeUpdated,
} from '@/redux/cache/cacheSlice';
import { findNextWrite } from './writes';
import { buildContact, buildReminder } from '@/testing/records';
import { buildSyncPage, createTestStore } from '@/testing/store';
import {
  contactSelectors,
  createContact,
  deleteContact,
  updateContact,
} from '@/redux/contacts/contacts';
import { createReminder } from '@/redux/reminders/reminders';
import type { AppStore } from '@/app/store';
import { UNDO_TIMEOUT_MS } from './writeQueue';

const dad = buildContact();
const mum = buildContact({ name: 'Mum' });
let store: AppStore;

const getWrites = () => store.getState().cache.writes;
const getContact = (id: string) =>
  contactSelectors.selectById(store.getState(), id);
const rejectFirstWrite = () =>
  store.dispatch(writeUpdated({ id: getWrites()[0]!.id, status: 'rejected' }));

beforeEach(() => {
  jest.useFakeTimers();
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

test('undo restores a deleted record', () => {
  const undo = store.dispatch(deleteContact(dad));

  undo();

  expect(getContact(dad.id)).toBe(dad);
});

test('a deletion is sent only after the undo timeout', () => {
  store.dispatch(deleteContact(dad));
  expect(findNextWrite(getWrites())).toBeUndefined();

  jest.advanceTimersByTime(UNDO_TIMEOUT_MS);

  expect(findNextWrite(getWrites())?.request.method).toBe('delete');
});

describe('after a rejected create', () => {
  beforeEach(() => {
    store.dispatch(createContact(mum));
    store.dispatch(createReminder(buildReminder({ recipient_ids: [mum.id] })));
    rejectFirstWrite();
  });

  test('only the writes that depend on it are held', () => {
    store.dispatch(updateContact(dad.id, { name: 'Father' }));

    expect(findNextWrite(getWrites())?.label).toBe('Father');
  });

  test('an edit corrects and retries it', () => {
    store.dispatch(updateContact(mum.id, { phone: '+447400654321' }));

    expect(findNextWrite(getWrites())?.request).toMatchObject({
      method: 'post',
      body: { name: 'Mum', phone: '+447400654321' },
    });
  });

  test('discarding it discards the writes that need its record', () => {
    store.dispatch(writeDiscarded(getWrites()[0]!.id));

    expect(getWrites()).toEqual([]);
  });
});

test('a deletion replaces a rejected update of its record', () => {
  store.dispatch(updateContact(dad.id, { name: 'Father' }));
  rejectFirstWrite();

  store.dispatch(deleteContact(dad));
  jest.advanceTimersByTime(UNDO_TIMEOUT_MS);

  expect(getWrites().map(write => write.request.method)).toEqual(['delete']);
});
