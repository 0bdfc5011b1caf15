import type { Occurrence, Reminder } from '../../services/api/types';
import { listOccurrences } from '../recurrence';
import {
  createReminderItem,
  type ReminderItem,
} from '../reminders/reminderList';
import { getReminderSchedule } from '../reminders/schedule';
import type { Interval } from './dateRanges';

/** Returns the stored and the planned occurrences that are due in `interval`. */
export function listReminderItemsInInterval(
  reminder: Reminder,
  interval: Interval,
  occurrences: Occurrence[] = [],
): ReminderItem[] {
  const storedItems = occurrences.map(occurrence =>
    createReminderItem(reminder, occurrence),
  );
  const plannedItems = listPlannedTimes(reminder, interval)
    .filter(time => !storedItems.some(item => item.scheduledAt === time))
    .map(time => ({ reminder, scheduledAt: time, dueAt: time }));
  return [...storedItems, ...plannedItems].filter(
    ({ dueAt }) => dueAt >= interval.startAt && dueAt < interval.endAt,
  );
}

function listPlannedTimes(
  reminder: Reminder,
  { startAt, endAt }: Interval,
): number[] {
  const nextDueAt = reminder.next_due_at
    ? Date.parse(reminder.next_due_at)
    : Infinity;
  const from = Math.max(startAt, nextDueAt);
  return from < endAt
    ? listOccurrences(getReminderSchedule(reminder), from, endAt)
    : [];
}
