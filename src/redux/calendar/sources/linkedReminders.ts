import { groupBy, sortByNumber } from '@/domain/collections';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import { findSourceOccurrence } from '@/domain/reminders/reminderSource';
import { getLocalDate } from '@/domain/time';
import type { CalendarItem } from '../calendarItem';

/** A task is on the calendar itself on its due date, so that day's reminders are not items. */
export function isOnTaskDueDate({ reminder, dueAt }: ReminderItem): boolean {
  return (
    reminder.source?.kind === 'task' &&
    findSourceOccurrence(reminder.source, getLocalDate(dueAt)) !== undefined
  );
}

/** Leaves one item per task or habit and day: its first open reminder. */
export function mergeLinkedItems(
  reminderItems: CalendarItem[],
): CalendarItem[] {
  const groups = groupBy(
    sortByNumber(
      reminderItems.filter(item => item.source),
      item => item.startAt,
    ),
    item => `${item.source?.id}:${getLocalDate(item.startAt)}`,
  );
  return [
    ...reminderItems.filter(item => !item.source),
    ...[...groups.values()].map(
      items => items.find(item => !item.isDone) ?? items[0]!,
    ),
  ];
}
