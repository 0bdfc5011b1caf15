import type { Bill } from '@/domain/bills';
import { createId } from '@/domain/ids';
import type { Space, SpaceMember } from '@/domain/money/types';
import { buildOccurrenceTarget, buildReminder } from '@/testing/records';
import { createTestStore } from '@/testing/store';
import { acknowledgePaidDueDates, payBill } from './billPayments';
import { selectDueBills } from './bills';
import { expenseSelectors } from '@/redux/money/expenses';
import { occurrenceSelectors } from '@/redux/reminders/occurrences';
import { confirmOccurrence } from '@/redux/reminders/reminderConfirmation';
import { updateReminder } from '@/redux/reminders/reminders';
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
const bill: Bill = {
  id: createId(),
  name: 'Electricity',
  amount: 6420,
  currency: 'EUR',
  space_id: space.id,
  category_id: createId(),
  first_due_date: '2027-01-10',
  repeat_rule: 'FREQ=MONTHLY',
  paid_through: null,
  reminder_lead_days: 1,
};
const reminder = buildReminder({
  due_at: '2027-01-09T09:00:00Z',
  repeat_rule: 'FREQ=MONTHLY',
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
const listOccurrences = () => occurrenceSelectors.selectAll(store.getState());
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

  expect(listOccurrences()).toMatchObject([
    { scheduled_at: reminder.due_at, status: 'acknowledged' },
  ]);
});

test('a moved reminder is stopped again for a due date that was paid early', () => {
  const movedTime = '2027-01-09T18:00:00Z';
  markPaid();
  store.dispatch(updateReminder(reminder.id, { due_at: movedTime }));

  store.dispatch(acknowledgePaidDueDates(bill.id));

  expect(listOccurrences()).toContainEqual(
    expect.objectContaining({
      scheduled_at: movedTime,
      status: 'acknowledged',
    }),
  );
});

test('undo restores the due date and its reminder, and removes the expense', () => {
  const undoPayment = markPaid();

  undoPayment();

  expect([getDueDate(), listOccurrences(), listExpenses()]).toEqual([
    '2027-01-10',
    [],
    [],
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
