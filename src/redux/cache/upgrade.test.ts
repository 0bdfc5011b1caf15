import { Services } from '@/app/services';
import { createDateRange } from '@/domain/calendar/dateRanges';
import { listEventOccurrences } from '@/domain/calendar/eventSeries';
import { toIsoInstant } from '@/domain/time';
import { contactSelectors } from '@/redux/contacts/contacts';
import { eventSelectors } from '@/redux/events/events';
import { expenseSelectors } from '@/redux/money/expenses';
import { noteSelectors } from '@/redux/notes/notes';
import { occurrenceSelectors } from '@/redux/reminders/occurrences';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { isReverted } from '@/redux/sync/writes';
import { taskSelectors } from '@/redux/tasks/tasks';
import { disableWebSockets } from '@/testing/disableWebSockets';
import { createTestPlatform } from '@/testing/platform';
import { createReleasedStorage, RELEASED_USER_ID } from '@/testing/released';
import { selectRejectedMutations } from '@/testing/store';

/** Starts the app without a connection and returns its state. */
async function startApp(storage = createReleasedStorage()) {
  const services = new Services(
    createTestPlatform({
      credentialStore: {
        readCredentials: async () => ({
          userId: RELEASED_USER_ID,
          token: 'token',
        }),
      },
      storage,
    }),
  );
  await services.ready;
  await services.accountSync.syncNow();
  return services.store.getState();
}

beforeEach(() => {
  jest.useFakeTimers();
  disableWebSockets();
});

test('the preferences are kept', async () => {
  expect((await startApp()).preferences).toMatchObject({
    colorScheme: 'dark',
    textScale: 1.15,
    taskOrder: 'dueDate',
  });
});

test('synced and queued contacts are shown', async () => {
  const contacts = contactSelectors.selectAll(await startApp());

  expect(contacts.map(contact => contact.name).sort()).toEqual([
    'Alto',
    'Aunt',
    'Bass',
    'Client',
    'Dad',
    'Mum',
    'Neighbour',
    'Tenor',
  ]);
});

test('reminders are shown with their queued edits and deletions', async () => {
  const reminders = reminderSelectors
    .selectAll(await startApp())
    .filter(reminder => !reminder.source_id);

  expect(reminders.map(reminder => reminder.title).sort()).toEqual([
    'Bins out',
    'Eye drops',
    'Parcel',
    'Pharmacy',
    'Physio',
    'Spare key',
    'Tablets',
    'Walk',
  ]);
});

test('a cached occurrence of an eight-hourly reminder gets its key', async () => {
  expect(occurrenceSelectors.selectAll(await startApp())).toContainEqual(
    expect.objectContaining({
      scheduled_at: '2027-01-07T22:20:00Z',
      local_date: '2027-01-07',
      slot: 2,
      expires_at: '2027-01-08T06:20:00Z',
    }),
  );
});

test('a queued snooze names its occurrence by key', async () => {
  const snooze = (await startApp()).cache.mutations
    .flatMap(({ writes }) => writes)
    .find(({ request }) => request.url.endsWith('/snooze'));

  expect(snooze?.request.body).toEqual({
    local_date: '2027-01-08',
    slot: 0,
    until: expect.any(String),
  });
});

test('a queued completion shows the successor of its task', async () => {
  const tasks = taskSelectors.selectAll(await startApp());

  expect(
    tasks.filter(task => task.title === 'Water plants' && !task.done_at),
  ).toMatchObject([{ due_date: '2027-01-12' }]);
});

test('a split series is shown with its queued move and deletion', async () => {
  const range = createDateRange('2027-01-09', '2027-01-15');

  const starts = eventSelectors
    .selectAll(await startApp())
    .filter(event => event.title === 'Language class')
    .flatMap(event => listEventOccurrences(event, range))
    .map(({ startAt }) => toIsoInstant(startAt).slice(8, 16));

  expect(starts.sort()).toEqual([
    '09T16:00',
    '11T14:00',
    '12T18:00',
    '13T07:00',
    '15T18:00',
  ]);
});

test('expenses are shown with their queued amounts', async () => {
  const expenses = expenseSelectors.selectAll(await startApp());

  expect(
    expenses.map(({ note, amount }) => `${note} ${amount}`).sort(),
  ).toEqual([
    'Electricity 6420',
    'Groceries 6600',
    'Internet 3500',
    'Lamp 2400',
    'Seeds 1500',
    'Soap 900',
    'Taxi 1800',
  ]);
});

test('a note keeps its unsent text', async () => {
  const [note] = noteSelectors.selectAll(await startApp());

  expect(note?.body).toBe(
    'Book the plumber\nReturn the drill\nCafé at 11 ☕\nBuy stamps',
  );
});

test('a note has no colour and keeps its items in place', async () => {
  expect(noteSelectors.selectAll(await startApp())).toMatchObject([
    { color: null, sorts_done_items_last: false },
  ]);
});

test('rejected writes keep their reasons', async () => {
  const rejections = selectRejectedMutations(await startApp());

  expect(rejections.map(({ errorCode }) => errorCode)).toEqual([
    'expense_conflict',
    'not_found',
    'invalid_phone',
  ]);
});

test('a queued bill payment is reverted if the server rejects it', async () => {
  const payment = (await startApp()).cache.mutations.find(({ writes }) =>
    writes[0]!.request.url.endsWith('/payments'),
  );

  expect(isReverted({ ...payment!, status: 'rejected' })).toBe(true);
});

test('the second start has the same records and queue', async () => {
  const storage = createReleasedStorage();
  const { cache } = await startApp(storage);

  expect((await startApp(storage)).cache).toEqual(cache);
});
