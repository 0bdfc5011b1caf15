import { createId } from '../domain/ids';
import type { Space, SpaceMember } from '../domain/money/types';
import { buildReminder } from '../testing/records';
import { createTestStore } from '../testing/store';
import { applyRepaymentToReminder, selectDebtReminder } from './debtReminders';
import { sessionSlice } from './session';

const DEFAULT_TITLE = 'Pay back €30.00 for Flat 4B';
const space = { id: createId(), name: 'Flat 4B', currency: 'EUR' } as Space;
const ownMember = {
  id: createId(),
  space_id: space.id,
  user_id: 'maya',
} as SpaceMember;
const debtorId = createId();

function getTitleAfterRepayment(
  amount: number,
  { title = DEFAULT_TITLE, creditorId = ownMember.id } = {},
) {
  const store = createTestStore({
    space_members: [ownMember],
    reminders: [
      buildReminder({ title, source_kind: 'debt', source_id: debtorId }),
    ],
  });
  store.dispatch(sessionSlice.actions.userChanged('maya'));
  store.dispatch(
    applyRepaymentToReminder(
      space,
      { debtorId, creditorId, amount: 3000 },
      amount,
    ),
  );
  return selectDebtReminder(store.getState(), debtorId)?.title;
}

jest.useFakeTimers();

test('a full repayment deletes the reminder', () => {
  expect(getTitleAfterRepayment(3000)).toBeUndefined();
});

test('a partial repayment puts the remainder in the title', () => {
  expect(getTitleAfterRepayment(1250)).toBe('Pay back €17.50 for Flat 4B');
});

test('a title that the user wrote is kept', () => {
  expect(getTitleAfterRepayment(1250, { title: 'Rent' })).toBe('Rent');
});

test('a repayment to someone else changes nothing', () => {
  expect(getTitleAfterRepayment(3000, { creditorId: createId() })).toBe(
    DEFAULT_TITLE,
  );
});
