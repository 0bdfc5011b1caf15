import { act, screen } from '@testing-library/react-native';
import { markBillUnpaid } from '@/redux/bills/billPayments';
import { createContact, deleteContact } from '@/redux/contacts/contacts';
import { createReminder } from '@/redux/reminders/reminders';
import {
  finishTransitions,
  launchApp,
  pressControl,
} from '@/testing/launchApp';
import { buildBill } from '@/testing/money';
import { buildContact, buildReminder } from '@/testing/records';
import { rejectFirstMutation } from '@/testing/store';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linear-gradient', () => ({ LinearGradient: 'LinearGradient' }));

const tom = buildContact({ name: 'Tom' });
let app: Awaited<ReturnType<typeof launchApp>>;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchApp();
});

afterEach(finishTransitions);

test('discarding a contact first names the reminder that would lose its backup', async () => {
  const reminder = buildReminder({
    title: 'Eye drops',
    backups: [{ contact_id: tom.id, channels: ['sms'] }],
  });
  await act(async () => {
    app.store.dispatch(createContact(tom));
    app.store.dispatch(createReminder(reminder));
    rejectFirstMutation(app.store);
  });
  await pressControl('1 change wasn’t saved');

  await pressControl('Discard');

  expect(
    screen.getByText('“Tom” will be left out of:\n• Eye drops'),
  ).toBeOnTheScreen();
});

test('a failing deletion can be withdrawn', async () => {
  await app.receiveRecords({ contacts: [tom] });
  await act(async () => {
    app.store.dispatch(deleteContact(tom));
    rejectFirstMutation(app.store, { status: 'failed' });
  });
  await pressControl('1 change isn’t saved yet');

  await pressControl('Don’t delete');

  expect(app.store.getState().cache.mutations).toEqual([]);
});

test('a rejected payment reversal is not described as a deletion', async () => {
  const bill = buildBill({ paid_through: '2027-01-10' });
  await app.receiveRecords({ bills: [bill] });
  await act(async () => {
    app.store.dispatch(markBillUnpaid({ bill, dueDate: '2027-01-10' }));
    rejectFirstMutation(app.store, {
      errorCode: 'expense_conflict',
      errorField: 'known_versions',
    });
  });

  await pressControl('1 change wasn’t saved');

  expect(screen.getByText(/^Not saved\. Someone changed/)).toBeOnTheScreen();
});
