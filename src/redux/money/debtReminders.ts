import type { Space } from '@/domain/money/types';
import type { Reminder } from '@/services/api/types';
import { selectRemindersBySourceId } from '@/redux/reminders/reminders';
import type { RootState } from '@/app/store';

/** The server adds the current amount to each message. */
export function getDebtReminderTitle(space: Space): string {
  return `Settle up in ${space.name}`;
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
