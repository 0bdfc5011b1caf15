import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Occurrence, Reminder } from '@/services/api/types';
import { sortByNumber } from '../collections';
import type { PlannedOccurrence } from '../recurrence';
import { getDueTime } from '../reminders/occurrences';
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

/** Memoized, so that each view of the calendar does not parse the same 90 days of history. */
const listDueTimes = weakMapMemoize((occurrences: Occurrence[]) =>
  occurrences.map(getDueTime),
);

export function filterDueInInterval(
  occurrences: Occurrence[] | undefined,
  { startAt, endAt }: Interval,
): Occurrence[] {
  if (!occurrences) {
    return [];
  }
  const dueTimes = listDueTimes(occurrences);
  return occurrences.filter(
    (_, index) => dueTimes[index]! >= startAt && dueTimes[index]! < endAt,
  );
}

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
  const storedItems = filterDueInInterval(occurrences, interval).map(
    occurrence => createReminderItem(reminder, occurrence),
  );
  const plannedItems = listUpcomingOccurrences(reminder, interval)
    .filter(({ key }) => !findStoredOccurrence(occurrences, key))
    .map(planned => createPlannedItem(reminder, planned));
  return [...storedItems, ...plannedItems];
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
