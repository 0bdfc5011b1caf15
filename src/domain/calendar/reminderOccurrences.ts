import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Occurrence, Reminder } from '@/services/api/types';
import { sortByNumber } from '../collections';
import type { PlannedOccurrence } from '../recurrence';
import {
  createPlannedItem,
  createReminderItem,
  type ReminderItem,
} from '../reminders/reminderList';
import {
  findPlannedOccurrenceFrom,
  findStoredOccurrence,
  listPlannedOccurrences,
} from '../reminders/schedule';
import type { Interval } from './dateRanges';

const listStoredItems = weakMapMemoize(
  (reminder: Reminder, occurrences: Occurrence[] = []) =>
    occurrences.map(occurrence => createReminderItem(reminder, occurrence)),
);

/** Home and the calendar expand the same day, and an acknowledgement does not change the schedule. */
const listOccurrencesInRange = weakMapMemoize(
  (reminder: Reminder, from: number, to: number) =>
    listPlannedOccurrences(reminder, from, to),
  { maxSize: 2000 },
);

/** Returns the stored and the planned occurrences that are due in `interval`. */
export function listReminderItemsInInterval(
  reminder: Reminder,
  interval: Interval,
  occurrences?: Occurrence[],
): ReminderItem[] {
  const storedItems = listStoredItems(reminder, occurrences);
  const plannedItems = listUpcomingOccurrences(reminder, interval)
    .filter(({ key }) => !findStoredOccurrence(occurrences, key))
    .map(planned => createPlannedItem(reminder, planned));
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
      ? findPlannedOccurrenceFrom(reminder, from)?.scheduledAt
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

function listUpcomingOccurrences(
  reminder: Reminder,
  interval: Interval,
): PlannedOccurrence[] {
  const from = getPlanningStart(reminder, interval);
  return from < interval.endAt
    ? listOccurrencesInRange(reminder, from, interval.endAt)
    : [];
}
