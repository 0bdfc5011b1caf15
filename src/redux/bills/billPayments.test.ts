import { createId } from '@/domain/ids';
import type { Space, SpaceMember } from '@/domain/money/types';
import { buildBill } from '@/testing/money';
import { buildOccurrenceTarget, buildReminder } from '@/testing/records';
import {
  createTestStore,
  listQueuedWrites,
  rejectFirstMutation,
} from '@/testing/store';
import { markBillUnpaid, payBill } from './billPayments';
import { selectDueBills, selectOwnDueBills, updateBill } from './bills';
import { listWritesWithoutRefusedDates } from './refusedDates';
import { expenseSelectors } from '@/redux/money/expenses';
import { confirmOccurrence } from '@/redux/reminders/reminderConfirmation';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { listSendableMutations } from '@/redux/sync/dependencies';
import { sessionSlice } from '@/redux/account/session';
import type { AppStore } from '@/app/store';

const space = { id: createId(), kind: 'shared', currency: 'EUR' } as Space;
const members = [
  { name: 'Maya', user_id: 'maya', is_active: true },
  { name: 'Jonas', user_id: null, is_active: true },
  { name: 'Priya', user_id: null, is_active: false },
].map(
  fields => ({ id: createId(), space_id: space.id, ...fields }) as SpaceMember,
);
const bill = buildBill({ space_id: space.id, category_id: createId() });
const reminder = buildReminder({
  due_at: '2027-01-10T09:00:00Z',
  lead: { days: 0, time: '09:00' },
  source_kind: 'bill',
  source_id: bill.id,
});
const dueBill = { bill, dueDate: '2027-01-10' };
let store: AppStore;

const markPaid = () =>
  store.dispatch(
    payBill(dueBill, { space, amount: 7001, rate: '1', date: '2027-01-08' }),
  );
const confirmReminder = (scheduledAt: string) =>
  store.dispatch(
    confirmOccurrence(buildOccurrenceTarget(reminder, scheduledAt)),
  );
const listExpenses = () => expenseSelectors.selectAll(store.getState());
const getNextReminderTime = () =>
  reminderSelectors.selectById(store.getState(), reminder.id)?.next_due_at;
const getDueDate = () => selectDueBills(store.getState())[0]?.dueDate;

beforeEach(() => {
  jest.useFakeTimers();
  store = createTestStore({
    spaces: [space],
    space_members: members,
    bills: [bill],
    reminders: [reminder],
  });
  store.dispatch(sessionSlice.actions.userChanged('maya'));
});

test('the paid amount is split among the active members', () => {
  markPaid();

  expect(listExpenses()[0]?.shares.map(share => share.amount)).toEqual([
    3501, 3500,
  ]);
});

test('a deleted category is left out of the expense', () => {
  markPaid();

  expect(listExpenses()[0]?.category_id).toBeNull();
});

test('a second tap queues nothing', () => {
  markPaid();
  const { mutations } = store.getState().cache;

  markPaid();

  expect(store.getState().cache.mutations).toBe(mutations);
});

test('paying early stops the reminder of that due date', () => {
  markPaid();

  expect(getNextReminderTime()).toBe('2027-02-10T09:00:00Z');
});

test('undo restores the due date and its reminder, and removes the expense', () => {
  const undoPayment = markPaid();

  undoPayment();

  expect([getDueDate(), getNextReminderTime(), listExpenses()]).toEqual([
    '2027-01-10',
    reminder.next_due_at,
    [],
  ]);
});

test('a rejected payment leaves the date due', () => {
  markPaid();

  rejectFirstMutation(store);

  expect([getDueDate(), listExpenses()]).toEqual(['2027-01-10', []]);
});

test('paying again replaces a rejected payment', () => {
  markPaid();
  rejectFirstMutation(store);

  markPaid();

  expect(store.getState().cache.mutations).toMatchObject([
    { status: 'pending' },
  ]);
});

test('a skip moves to the next due date without an expense', () => {
  store.dispatch(payBill(dueBill, null));

  expect([getDueDate(), listExpenses()]).toEqual(['2027-02-10', []]);
});

test('confirming the reminder pays its due date with the bill’s amount', () => {
  confirmReminder(reminder.due_at);

  expect(getDueDate()).toBe('2027-02-10');
  expect(listExpenses()).toMatchObject([{ amount: 6420 }]);
});

test('confirming the reminder of a paid due date keeps the paid amount', () => {
  markPaid();

  confirmReminder(reminder.due_at);

  expect(getDueDate()).toBe('2027-02-10');
  expect(listExpenses()).toMatchObject([{ amount: 7001 }]);
});

test('confirming a later reminder leaves an overdue date unpaid', () => {
  confirmReminder('2027-02-09T09:00:00Z');

  expect([getDueDate(), listExpenses()]).toEqual(['2027-01-10', []]);
});

test('a date that was marked unpaid can be paid with another amount', () => {
  store.dispatch(
    payBill(dueBill, { space, amount: 31000, rate: '1', date: '2027-01-08' }),
  );
  store.dispatch(markBillUnpaid(dueBill));

  markPaid();

  expect(listExpenses()).toMatchObject([{ amount: 7001 }]);
});

test('a date that is paid again gets an expense with a new version', () => {
  markPaid();
  const firstVersion = listExpenses()[0]!.version;
  store.dispatch(markBillUnpaid(dueBill));

  markPaid();

  expect(listExpenses()[0]!.version).not.toBe(firstVersion);
});

test('a confirmation records the bill’s payer, not the user', () => {
  store.dispatch(updateBill(bill.id, { payer_member_id: members[1]!.id }));

  confirmReminder(reminder.due_at);

  expect(listExpenses()[0]?.payments).toMatchObject([
    { member_id: members[1]!.id },
  ]);
});

test('a confirmation records nothing for a payer who has left', () => {
  store.dispatch(updateBill(bill.id, { payer_member_id: members[2]!.id }));

  confirmReminder(reminder.due_at);

  expect([getDueDate(), listExpenses()]).toEqual(['2027-01-10', []]);
});

test('new dates name the latest payment that the device knows', () => {
  markPaid();

  store.dispatch(updateBill(bill.id, { first_due_date: '2027-02-12' }));

  expect(listQueuedWrites(store).at(-1)?.request.body).toEqual({
    first_due_date: '2027-02-12',
    known_paid_through: '2027-01-10',
  });
});

test('each of several queued date changes names the known payment', () => {
  store.dispatch(updateBill(bill.id, { first_due_date: '2027-01-12' }));

  store.dispatch(updateBill(bill.id, { first_due_date: '2027-01-13' }));

  expect(listQueuedWrites(store).at(-1)?.request.body).toEqual({
    first_due_date: '2027-01-13',
    known_paid_through: null,
  });
});

test.each([
  [{ amount: 1700 }, { currency: bill.currency }],
  [{ currency: 'USD' }, { amount: bill.amount }],
  [
    { shares: [{ member_id: members[0]!.id, weight: 1 }] },
    { split_mode: 'equal' },
  ],
])('an edit of %j is sent with %j', (changes, expectedFields) => {
  store.dispatch(updateBill(bill.id, changes));

  expect(listQueuedWrites(store).at(-1)?.request.body).toEqual({
    ...changes,
    ...expectedFields,
  });
});

test('a save with refused dates keeps its other edits', () => {
  store.dispatch(
    updateBill(bill.id, { name: 'Gas', first_due_date: '2027-02-12' }),
  );
  const [mutation] = store.getState().cache.mutations;

  const writes = listWritesWithoutRefusedDates({
    ...mutation!,
    errorCode: 'bill_dates_outdated',
  });

  expect(writes.map(write => write.request.body)).toEqual([{ name: 'Gas' }]);
});

test('a rejected amount is not what the user has to pay', () => {
  store.dispatch(updateBill(bill.id, { amount: 9900 }));

  rejectFirstMutation(store);

  expect(selectOwnDueBills(store.getState())[0]?.bill.amount).toBe(6420);
});

test.each([
  ['Maya', 1],
  ['Jonas', 0],
])('with %s as the payer, Maya has %i to pay', (name, expectedCount) => {
  const payer = members.find(member => member.name === name)!;

  store.dispatch(updateBill(bill.id, { payer_member_id: payer.id }));

  expect(selectOwnDueBills(store.getState())).toHaveLength(expectedCount);
});

test('a payment does not wait for a rejected edit of its bill', () => {
  store.dispatch(updateBill(bill.id, { name: 'Fibre' }));
  rejectFirstMutation(store);

  markPaid();

  expect(listSendableMutations(store.getState().cache.mutations)).toMatchObject(
    [{ writes: [{ request: { url: `/bills/${bill.id}/payments` } }] }],
  );
});

test('a confirmation pays the saved amount, not a rejected one', () => {
  store.dispatch(updateBill(bill.id, { amount: 9900 }));
  rejectFirstMutation(store);

  confirmReminder('2027-01-10T09:00:00Z');

  expect(listExpenses()).toMatchObject([{ amount: bill.amount }]);
});
