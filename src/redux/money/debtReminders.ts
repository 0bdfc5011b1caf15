import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Space } from '@/domain/money/types';
import type { Reminder } from '@/services/api/types';
import {
  reminderSelectors,
  selectRemindersBySourceId,
} from '@/redux/reminders/reminders';
import type { RootState } from '@/app/store';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { selectDebts } from './spaceLedger';
import { memberSelectors, selectOwnMember } from './spaces';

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

const filterDebtReminders = (reminders: Reminder[]) =>
  reminders.filter(
    reminder => reminder.source_kind === 'debt' && reminder.next_due_at,
  );

const selectScheduledDebtReminders = createSingleEntrySelector(
  [reminderSelectors.selectCollection],
  reminders => reminders.deriveItems(filterDebtReminders).toArray(),
);

function selectOwesUser(state: RootState, memberId: string | null): boolean {
  const spaceId = memberSelectors.selectById(state, memberId)?.space_id;
  return (
    spaceId !== undefined &&
    selectDebts(state, spaceId).some(
      ({ debtorId, creditorId }) =>
        debtorId === memberId &&
        creditorId === selectOwnMember(state, spaceId)?.id,
    )
  );
}

/** Returns the ids of the debt reminders that send nothing, because nothing is owed. They resume with a new debt. */
export const selectIdleReminderIds = lruMemoize(
  (state: RootState) =>
    selectScheduledDebtReminders(state)
      .filter(reminder => !selectOwesUser(state, reminder.source_id))
      .map(reminder => reminder.id),
  { resultEqualityCheck: shallowEqual },
);
