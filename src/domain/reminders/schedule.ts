import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Occurrence, Reminder } from '@/services/api/types';
import {
  expandSchedule,
  type OccurrenceKey,
  type PlannedOccurrence,
  type Schedule,
} from '../recurrence';
import {
  combineDateAndTime,
  DAY_MS,
  floorToMinute,
  HOUR_MS,
  toIsoInstant,
} from '../time';
import {
  expandLeadSchedule,
  findLeadOccurrence,
  type LeadSchedule,
} from './leads';

/** The server logs an occurrence as missed instead of sending it later than this. */
export const MAX_LATENESS_MS = 2 * HOUR_MS;

export type ScheduleFields = Pick<
  Reminder,
  'due_at' | 'time_zone' | 'repeat_rule' | 'times_of_day'
> &
  Partial<Pick<Reminder, 'lead' | 'source'>>;

export function getReminderSchedule(reminder: ScheduleFields): Schedule {
  return {
    startAt: Date.parse(reminder.due_at),
    timeZone: reminder.time_zone,
    repeatRule: reminder.repeat_rule,
    timesOfDay: reminder.times_of_day,
  };
}

function getLeadSchedule({
  lead,
  source,
  due_at,
  time_zone,
}: ScheduleFields): LeadSchedule | undefined {
  return lead && source
    ? { lead, source, startAt: Date.parse(due_at), timeZone: time_zone }
    : undefined;
}

/** Returns the occurrences that are due from `from` (inclusive) to `to` (exclusive). */
export function listPlannedOccurrences(
  reminder: ScheduleFields,
  from: number,
  to: number,
  maxCount = Infinity,
): PlannedOccurrence[] {
  if (reminder.lead) {
    const schedule = getLeadSchedule(reminder);
    return schedule ? expandLeadSchedule(schedule, from, to, maxCount) : [];
  }
  return expandSchedule(getReminderSchedule(reminder), from, to, maxCount);
}

export function findPlannedOccurrence(
  reminder: ScheduleFields,
  key: OccurrenceKey,
): PlannedOccurrence | undefined {
  if (reminder.lead) {
    const schedule = getLeadSchedule(reminder);
    return schedule && findLeadOccurrence(schedule, key);
  }
  const from = combineDateAndTime(key.local_date, '00:00', reminder.time_zone);
  return listPlannedOccurrences(reminder, from, from + 2 * DAY_MS).find(
    occurrence => isSameKey(occurrence.key, key),
  );
}

export function isSameKey(
  first: OccurrenceKey,
  second: OccurrenceKey,
): boolean {
  return first.local_date === second.local_date && first.slot === second.slot;
}

export function findStoredOccurrence(
  occurrences: Occurrence[] | undefined,
  key: OccurrenceKey,
): Occurrence | undefined {
  return occurrences?.find(occurrence => isSameKey(occurrence, key));
}

/** Memoized, because every notification plan asks about the same keys in the same 90 days of history. */
const isStored = weakMapMemoize(
  (occurrences: Occurrence[], key: OccurrenceKey) =>
    findStoredOccurrence(occurrences, key) !== undefined,
);

/** Returns whether the occurrence `key` is stored, or falls on a day that the reminder's habit has completed. */
export function isHandled(
  { source }: Reminder,
  occurrences: Occurrence[],
  key: OccurrenceKey,
): boolean {
  return (
    (occurrences.length > 0 && isStored(occurrences, key)) ||
    (source?.kind === 'habit' && source.isCompleted(key.local_date))
  );
}

/** The entries are released with the record, which the server replaces whenever the reminder is sent. */
const listOccurrencesFrom = weakMapMemoize(
  (reminder: ScheduleFields, from: number, maxCount: number) =>
    listPlannedOccurrences(reminder, from, Infinity, maxCount),
);

export function findPlannedOccurrenceFrom(
  reminder: ScheduleFields,
  from: number,
): PlannedOccurrence | undefined {
  return listOccurrencesFrom(reminder, from, 1)[0];
}

/** Returns the first due time at or after `from`, in the format of a record. */
export function findDueTimeFrom(
  reminder: ScheduleFields,
  from: number,
): string | null {
  const occurrence = findPlannedOccurrenceFrom(reminder, from);
  return occurrence ? toIsoInstant(occurrence.scheduledAt) : null;
}

/** Predicts the `next_due_at` of a reminder that the server has not received yet. */
export function findFirstDueTime(
  reminder: ScheduleFields,
  now: number,
): string | null {
  return findDueTimeFrom(
    reminder,
    reminder.repeat_rule === null ? 0 : floorToMinute(now),
  );
}

/** Expands the schedule in memoized pages of doubling size, because each expansion has a high fixed cost. */
export function* generateOccurrencesAfter(
  reminder: Reminder,
  time: number,
): Generator<PlannedOccurrence, undefined> {
  let lastTime: number | undefined = time;
  for (let pageSize = 2; lastTime !== undefined; pageSize *= 2) {
    const page: PlannedOccurrence[] = listOccurrencesFrom(
      reminder,
      lastTime + 1,
      pageSize,
    );
    yield* page;
    lastTime = page[pageSize - 1]?.scheduledAt;
  }
}

/** Returns the first occurrence that has not been sent, snoozed, skipped or acknowledged. Offline, it can be in the past. */
export function findNextOccurrence(
  reminder: Reminder,
  occurrences: Occurrence[],
  now: number,
): PlannedOccurrence | undefined {
  if (reminder.next_due_at === null) {
    return undefined;
  }
  const earliestTime =
    reminder.repeat_rule || reminder.lead ? now - MAX_LATENESS_MS : 0;
  // A whole hour, so that the memoized result stays valid while `now` advances.
  const from = Math.max(
    Date.parse(reminder.next_due_at),
    earliestTime - (earliestTime % HOUR_MS),
  );
  let next = findPlannedOccurrenceFrom(reminder, from);
  while (
    next &&
    (next.scheduledAt < earliestTime ||
      isHandled(reminder, occurrences, next.key))
  ) {
    next = findPlannedOccurrenceFrom(reminder, next.scheduledAt + 1);
  }
  return next;
}
