import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Occurrence, Reminder } from '@/services/api/types';
import {
  findOccurrenceFrom,
  listOccurrences,
  type Schedule,
} from '../recurrence';
import { HOUR_MS, toIsoInstant } from '../time';

/** The server logs an occurrence as missed instead of sending it later than this. */
const MAX_LATENESS_MS = 2 * HOUR_MS;

type ScheduleFields = Pick<Reminder, 'due_at' | 'time_zone' | 'repeat_rule'>;

export function getReminderSchedule(reminder: ScheduleFields): Schedule {
  return {
    startAt: Date.parse(reminder.due_at),
    timeZone: reminder.time_zone,
    repeatRule: reminder.repeat_rule,
  };
}

/** Predicts the `next_due_at` of a reminder that the server has not received yet. */
export function findFirstDueTime(
  reminder: ScheduleFields,
  now: number,
): string | null {
  if (reminder.repeat_rule === null) {
    return reminder.due_at;
  }
  const dueTime = findOccurrenceFrom(getReminderSchedule(reminder), now);
  return dueTime === undefined ? null : toIsoInstant(dueTime);
}

/** The entries are released with the record, which the server replaces whenever the reminder is sent. */
const listTimesFrom = weakMapMemoize(
  (reminder: Reminder, from: number, maxCount: number) =>
    listOccurrences(getReminderSchedule(reminder), from, Infinity, maxCount),
);

function findTimeFrom(reminder: Reminder, from: number): number | undefined {
  return listTimesFrom(reminder, from, 1)[0];
}

/** Expands the schedule in memoized pages of doubling size, because each expansion has a high fixed cost. */
export function* generateTimesAfter(
  reminder: Reminder,
  time: number,
): Generator<number, undefined> {
  let lastTime: number | undefined = time;
  for (let pageSize = 2; lastTime !== undefined; pageSize *= 2) {
    const times: number[] = listTimesFrom(reminder, lastTime + 1, pageSize);
    yield* times;
    lastTime = times[pageSize - 1];
  }
}

/** Returns the first time that has not been sent, snoozed, skipped or acknowledged. Offline, it can be in the past. */
export function findNextTime(
  reminder: Reminder,
  occurrences: Occurrence[],
  now: number,
): number | undefined {
  if (reminder.next_due_at === null) {
    return undefined;
  }
  let time: number | undefined = Date.parse(reminder.next_due_at);
  const earliestTime =
    reminder.repeat_rule === null ? time : now - MAX_LATENESS_MS;
  if (time < earliestTime) {
    // A whole hour, so that the memoized result stays valid while `now` advances.
    time = findTimeFrom(reminder, earliestTime - (earliestTime % HOUR_MS));
  }
  while (
    time !== undefined &&
    (time < earliestTime || hasOccurrenceAt(occurrences, time))
  ) {
    time = findTimeFrom(reminder, time + 1);
  }
  return time;
}

/** `occurrences` must be sorted newest first, so that the search ends before the history. */
export function hasOccurrenceAt(
  occurrences: Occurrence[],
  time: number,
): boolean {
  for (const occurrence of occurrences) {
    const scheduledAt = Date.parse(occurrence.scheduled_at);
    if (scheduledAt <= time) {
      return scheduledAt === time;
    }
  }
  return false;
}
