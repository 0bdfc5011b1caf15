import type { Occurrence, Reminder } from '@/services/api/types';
import { sortByNumber } from '../collections';
import { DAY_MS } from '../time';
import {
  createReminderItem,
  filterOccurrences,
  type ReminderItem,
} from './reminderList';
import { isManagedReminder } from './sources';

/**
 * Returns each reminder's latest unanswered or missed occurrence of the last 24 hours, latest first.
 * Managed reminders are omitted, because an attendee may have confirmed another one of the same event.
 */
export function listRecentFailures(
  reminders: Reminder[],
  occurrencesByReminderId: Map<string, Occurrence[]>,
  now: number,
): ReminderItem[] {
  const items = reminders.flatMap(reminder => {
    const [occurrence] = filterOccurrences(
      'failed',
      occurrencesByReminderId.get(reminder.id),
    );
    return occurrence && !isManagedReminder(reminder)
      ? createReminderItem(reminder, occurrence)
      : [];
  });
  return sortByNumber(
    items.filter(item => now - item.dueAt < DAY_MS),
    item => -item.dueAt,
  );
}
