/** Reminders by the state of their occurrences. These selectors spare their callers a pass over every reminder's history. */
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { listRecentFailures } from '@/domain/reminders/recentFailures';
import {
  filterOccurrences,
  listReminderItems,
  type ReminderFilter,
} from '@/domain/reminders/reminderList';
import type { Reminder } from '@/services/api/types';
import { createIncrementalGroupBy } from '@/redux/cache/createIncrementalGroupBy';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { selectOccurrencesByReminderId } from './occurrences';
import { selectReminderChunks, type ReminderChunk } from './reminderChunks';
import { reminderSelectors } from './reminders';
import type { RootState } from '@/app/store';

const getNowArgument = (_state: RootState, now: number) => now;

const selectRemindersByStatus = createSingleEntrySelector(
  [reminderSelectors.selectChunks],
  createIncrementalGroupBy(
    (reminder: Reminder) => (reminder.next_due_at ? 'scheduled' : 'ended'),
    reminder => Date.parse(reminder.next_due_at ?? reminder.due_at),
  ),
);

/** Returns the reminders that have a `next_due_at`, soonest first. */
export function selectScheduledReminders(state: RootState): Reminder[] {
  return selectRemindersByStatus(state).get('scheduled') ?? [];
}

const filterChunk = weakMapMemoize(
  (
    { reminders, occurrencesByReminderId }: ReminderChunk,
    filter: ReminderFilter,
  ) =>
    reminders.filter(
      ({ id }) =>
        filterOccurrences(filter, occurrencesByReminderId.get(id)).length > 0,
    ),
);

/** Takes `(state, filter)` and returns the reminders with a stored occurrence that passes `filter`. */
export const selectRemindersWithOccurrence = createSelector(
  [selectReminderChunks, (_state: RootState, filter: ReminderFilter) => filter],
  (chunks, filter) => chunks.flatMap(chunk => filterChunk(chunk, filter)),
);

/** Takes `(state, now)` and returns the escalating items, latest first. */
export const selectSentItems = createSingleEntrySelector(
  [
    (state: RootState) => selectRemindersWithOccurrence(state, 'sent'),
    selectOccurrencesByReminderId,
    getNowArgument,
  ],
  (reminders, occurrences, now) =>
    listReminderItems(reminders, occurrences, 'sent', now),
);

/** Takes `(state, now)` and returns the escalating items, then the recent failures. */
export const selectUnconfirmedItems = createSingleEntrySelector(
  [
    selectSentItems,
    (state: RootState) => selectRemindersWithOccurrence(state, 'failed'),
    selectOccurrencesByReminderId,
    getNowArgument,
  ],
  (sentItems, failedReminders, occurrences, now) => [
    ...sentItems,
    ...listRecentFailures(failedReminders, occurrences, now),
  ],
);
