/** Reminders by the state of their occurrences. These selectors spare their callers a pass over every reminder's history. */
import { listRecentFailures } from '@/domain/reminders/recentFailures';
import {
  filterOccurrences,
  listReminderItems,
  type ReminderFilter,
} from '@/domain/reminders/reminderList';
import { createMultiEntrySelector } from '@/redux/cache/createMultiEntrySelector';
import type { Occurrence, Reminder } from '@/services/api/types';
import { createIncrementalGroupBy } from '@/redux/cache/createIncrementalGroupBy';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { createIncrementalJoin } from '@/redux/cache/RecordCollection';
import { selectOccurrencesByReminderId } from './occurrences';
import { reminderSelectors } from './reminders';
import type { RootState } from '@/app/store';

const getNowArgument = (_state: RootState, now: number) => now;

const selectRemindersByStatus = createSingleEntrySelector(
  [reminderSelectors.selectCollection],
  createIncrementalGroupBy(
    (reminder: Reminder) => (reminder.next_due_at ? 'scheduled' : 'ended'),
    reminder => Date.parse(reminder.next_due_at ?? reminder.due_at),
  ),
);

/** Returns the reminders that have a `next_due_at`, soonest first. */
export function selectScheduledReminders(state: RootState): Reminder[] {
  return selectRemindersByStatus(state).get('scheduled') ?? [];
}

export type ReminderHistory = [Reminder, Occurrence[] | undefined];

/** Pairs each reminder with its stored occurrences. */
export const selectReminderHistories = createSingleEntrySelector(
  [reminderSelectors.selectCollection, selectOccurrencesByReminderId],
  createIncrementalJoin((...history: ReminderHistory) => history),
);

function filterReminders(
  histories: ReminderHistory[],
  filter: ReminderFilter,
): Reminder[] {
  return histories
    .filter(
      ([, occurrences]) => filterOccurrences(filter, occurrences).length > 0,
    )
    .map(([reminder]) => reminder);
}

/** Takes `(state, filter)` and returns the reminders with a stored occurrence that passes `filter`. */
export const selectRemindersWithOccurrence = createMultiEntrySelector(
  [
    selectReminderHistories,
    (_state: RootState, filter: ReminderFilter) => filter,
  ],
  (histories, filter) =>
    histories.deriveItems(filterReminders, filter).toArray(),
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
