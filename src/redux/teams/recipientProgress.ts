import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { isManagedReminder } from '@/domain/reminders/sources';
import {
  listRecipientProgress,
  type RecipientProgress,
} from '@/domain/teams/recipientProgress';
import {
  summarizeRecipients,
  type DeliverySummary,
} from '@/domain/teams/teams';
import type { RootState } from '@/app/store';
import type { Occurrence } from '@/services/api/types';
import { selectOccurrencesByReminderId } from '@/redux/reminders/occurrences';
import { selectRemindersBySourceId } from '@/redux/reminders/reminders';

/** Takes the occurrences as separate arguments, so that the result changes only when one of them does. */
const listMemoizedProgress = weakMapMemoize((...occurrences: Occurrence[]) =>
  listRecipientProgress(occurrences),
);

function hasSameEntries(
  first: Map<string, unknown>,
  second: Map<string, unknown>,
): boolean {
  return (
    first.size === second.size &&
    [...first].every(([key, value]) => second.get(key) === value)
  );
}

/** Maps the id of each alert or event for which something has been sent to its recipients. */
export const selectProgressBySourceId = createSelector(
  [selectRemindersBySourceId, selectOccurrencesByReminderId],
  (remindersBySourceId, occurrencesByReminderId) => {
    const progressBySourceId = new Map<string, RecipientProgress[]>();
    for (const [sourceId, reminders] of remindersBySourceId) {
      const occurrences = reminders
        .filter(isManagedReminder)
        .flatMap(reminder => occurrencesByReminderId.get(reminder.id) ?? []);
      if (sourceId && occurrences.length > 0) {
        progressBySourceId.set(sourceId, listMemoizedProgress(...occurrences));
      }
    }
    return progressBySourceId;
  },
  // Most changes concern other reminders, and must not recompute every event of the calendar.
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: hasSameEntries },
  },
);

const summarizeMemoized = weakMapMemoize(summarizeRecipients);

export function selectAlertOccurrence(
  state: RootState,
  alertId: string,
): Occurrence | undefined {
  return selectOccurrencesByReminderId(state).get(alertId)?.[0];
}

/** Returns undefined until the server has started to send the alert. */
export function selectAlertSummary(
  state: RootState,
  alertId: string,
): DeliverySummary | undefined {
  const recipients = selectProgressBySourceId(state).get(alertId);
  return (
    selectAlertOccurrence(state, alertId)?.delivery_summary ??
    (recipients && summarizeMemoized(recipients))
  );
}
