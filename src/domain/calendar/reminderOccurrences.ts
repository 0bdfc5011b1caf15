import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Occurrence, Reminder } from '@/services/api/types';
import type { PlannedOccurrence } from '../recurrence';
import { getDueTime } from '../reminders/occurrences';
import {
  createPlannedItem,
  createReminderItem,
  type ReminderItem,
} from '../reminders/reminderList';
import {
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

function listUpcomingOccurrences(
  reminder: Reminder,
  interval: Interval,
): PlannedOccurrence[] {
  const from = reminder.next_due_at
    ? Math.max(interval.startAt, Date.parse(reminder.next_due_at))
    : Infinity;
  return from < interval.endAt
    ? listOccurrencesInRange(reminder, from, interval.endAt)
    : [];
}
