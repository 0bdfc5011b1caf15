import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Occurrence, Reminder } from '@/services/api/types';
import { sortByNumber } from '../collections';
import { findOccurrenceFrom, listOccurrences } from '../recurrence';
import {
  createReminderItem,
  type ReminderItem,
} from '../reminders/reminderList';
import { getReminderSchedule } from '../reminders/schedule';
import type { Interval } from './dateRanges';

const listStoredItems = weakMapMemoize(
  (reminder: Reminder, occurrences: Occurrence[] = []) =>
    occurrences.map(occurrence => createReminderItem(reminder, occurrence)),
);

/** Home and the calendar expand the same day, and an acknowledgement does not change the schedule. */
const listTimes = weakMapMemoize(
  (reminder: Reminder, from: number, to: number) =>
    listOccurrences(getReminderSchedule(reminder), from, to),
  { maxSize: 2000 },
);

/** Returns the stored and the planned occurrences that are due in `interval`. */
export function listReminderItemsInInterval(
  reminder: Reminder,
  interval: Interval,
  occurrences?: Occurrence[],
): ReminderItem[] {
  const storedItems = listStoredItems(reminder, occurrences);
  const plannedItems = listPlannedTimes(reminder, interval)
    .filter(time => !storedItems.some(item => item.scheduledAt === time))
    .map(time => ({ reminder, scheduledAt: time, dueAt: time }));
  return [...storedItems, ...plannedItems].filter(
    ({ dueAt }) => dueAt >= interval.startAt && dueAt < interval.endAt,
  );
}

/** Returns the first planned occurrence in `interval`, or else the latest stored one. */
export function findNextReminderItem(
  reminder: Reminder,
  interval: Interval,
  occurrences?: Occurrence[],
): ReminderItem | undefined {
  const from = getPlanningStart(reminder, interval);
  const firstTime =
    from < interval.endAt
      ? findOccurrenceFrom(getReminderSchedule(reminder), from)
      : undefined;
  const endAt = Math.min(interval.endAt, (firstTime ?? Infinity) + 1);
  return sortByNumber(
    listReminderItemsInInterval(reminder, { ...interval, endAt }, occurrences),
    item => item.dueAt,
  ).at(-1);
}

/** Returns Infinity for a reminder with no further occurrence. */
function getPlanningStart(
  { next_due_at }: Reminder,
  { startAt }: Interval,
): number {
  return next_due_at ? Math.max(startAt, Date.parse(next_due_at)) : Infinity;
}

function listPlannedTimes(reminder: Reminder, interval: Interval): number[] {
  const from = getPlanningStart(reminder, interval);
  return from < interval.endAt ? listTimes(reminder, from, interval.endAt) : [];
}
