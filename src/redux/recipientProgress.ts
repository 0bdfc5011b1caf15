import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { isManagedReminder } from '../domain/reminders/sources';
import {
  listRecipientProgress,
  type RecipientProgress,
} from '../domain/teams/recipientProgress';
import type { Occurrence } from '../services/api/types';
import { selectOccurrencesByReminderId } from './occurrences';
import { selectRemindersBySourceId } from './reminders';

/** Takes the occurrences as separate arguments, so that the result changes only when one of them does. */
const listMemoizedProgress = weakMapMemoize((...occurrences: Occurrence[]) =>
  listRecipientProgress(occurrences),
);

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
);
