import type { Space } from '../domain/money/types';
import type { Debt } from '../domain/spaces/debts';
import type { Reminder } from '../services/api/types';
import { formatMoney } from '../text/money';
import {
  deleteReminder,
  selectRemindersBySourceId,
  updateReminder,
} from './reminders';
import { selectOwnMember } from './spaces';
import type { AppThunk, RootState } from './store';

export function getDebtReminderTitle(amount: number, space: Space): string {
  return `Pay back ${formatMoney(amount, space.currency)} for ${space.name}`;
}

/** Returns the user's reminder to the member `debtorId`, if it has a time left to be sent. */
export function selectDebtReminder(
  state: RootState,
  debtorId: string,
): Reminder | undefined {
  return selectRemindersBySourceId(state)
    .get(debtorId)
    ?.find(reminder => reminder.next_due_at);
}

/** Deletes the reminder of a debt that is repaid in full, and otherwise puts the remainder in its default title. */
export function applyRepaymentToReminder(
  space: Space,
  debt: Debt,
  repaidAmount: number,
): AppThunk {
  return (dispatch, getState) => {
    const reminder = selectDebtReminder(getState(), debt.debtorId);
    if (
      !reminder ||
      debt.creditorId !== selectOwnMember(getState(), space.id)?.id
    ) {
      return;
    }
    if (repaidAmount >= debt.amount) {
      dispatch(deleteReminder(reminder));
    } else if (reminder.title === getDebtReminderTitle(debt.amount, space)) {
      const title = getDebtReminderTitle(debt.amount - repaidAmount, space);
      dispatch(updateReminder(reminder.id, { title }));
    }
  };
}
