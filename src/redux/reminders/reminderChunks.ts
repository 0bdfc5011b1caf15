import type { Occurrence, Reminder } from '@/services/api/types';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { selectOccurrencesByReminderId } from './occurrences';
import { reminderSelectors } from './reminders';

export interface ReminderChunk {
  reminders: Reminder[];
  /** Only the entries of `reminders` are up to date. */
  occurrencesByReminderId: Map<string, Occurrence[]>;
}

const chunksByReminders = new WeakMap<Reminder[], ReminderChunk>();

function joinOccurrences(
  reminders: Reminder[],
  occurrencesByReminderId: Map<string, Occurrence[]>,
): ReminderChunk {
  const cachedChunk = chunksByReminders.get(reminders);
  if (
    cachedChunk &&
    reminders.every(
      ({ id }) =>
        cachedChunk.occurrencesByReminderId.get(id) ===
        occurrencesByReminderId.get(id),
    )
  ) {
    return cachedChunk;
  }
  const chunk = { reminders, occurrencesByReminderId };
  chunksByReminders.set(reminders, chunk);
  return chunk;
}

/** A chunk keeps its identity until one of its reminders or their occurrences changes, so results can be memoized per chunk. */
export const selectReminderChunks = createSingleEntrySelector(
  [reminderSelectors.selectChunks, selectOccurrencesByReminderId],
  (chunks, occurrences) =>
    chunks.map(reminders => joinOccurrences(reminders, occurrences)),
);
