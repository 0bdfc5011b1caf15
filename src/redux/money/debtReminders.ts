import type { Space } from '@/domain/money/types';
import type { Reminder } from '@/services/api/types';
import { formatMoney } from '@/text/money';
import { selectRemindersBySourceId } from '@/redux/reminders/reminders';
import type { RootState } from '@/app/store';

/** The server recognizes this title and keeps its amount current. */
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
