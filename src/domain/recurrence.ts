// The server has the same rules; test-vectors/recurrence.json tests both.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { sortByNumber } from './collections';
import { joinRule, splitRule, type RuleParts } from './repeatRules';
import {
  combineDateAndTime,
  DAY_MS,
  fromWallClock,
  getLocalDate,
  HOUR_MS,
  toWallClock,
} from './time';
import {
  repeatsByMonthDay,
  skipPeriods,
  visitWallClockTimes,
} from './wallClockRepeats';

export interface Schedule {
  startAt: number;
  timeZone: string;
  repeatRule: string | null;
  /** The wall-clock times of each date. If there are none, the time is that of `startAt`. */
  timesOfDay?: TimeSlot[];
}

/** `slot` stays the same when `time` changes. */
export interface TimeSlot {
  slot: number;
  time: string;
}

/** Identifies an occurrence within its schedule, whatever its time and zone. */
export interface OccurrenceKey {
  local_date: string;
  slot: number;
}

export interface PlannedOccurrence {
  key: OccurrenceKey;
  scheduledAt: number;
}

export const MAX_OFFSET_CHANGE_MS = 2 * HOUR_MS;

const parseRule = weakMapMemoize(splitRule, { maxSize: 200 });

/** Returns the occurrences from `from` (inclusive) to `to` (exclusive). A repeat keeps its wall-clock time. */
export function listOccurrences(
  schedule: Schedule,
  from: number,
  to: number,
  maxCount = Infinity,
): number[] {
  return expandSchedule(schedule, from, to, maxCount).map(
    ({ scheduledAt }) => scheduledAt,
  );
}

/** Like `listOccurrences`, with the key of each occurrence. */
export function expandSchedule(
  schedule: Schedule,
  from: number,
  to: number,
  maxCount = Infinity,
): PlannedOccurrence[] {
  if (schedule.startAt >= to) {
    return [];
  }
  const start = toWallClock(schedule.startAt, schedule.timeZone);
  const parts = schedule.repeatRule ? parseRule(schedule.repeatRule) : {};
  const occurrences: PlannedOccurrence[] = [];
  let remainingCount = Number(parts.COUNT ?? Infinity);

  /** Returns whether a later wall-clock time can add more. */
  function addOccurrences(wallClock: number): boolean {
    // Converting a time needs Intl, which is slow on Hermes. No zone is a day from UTC.
    if (wallClock !== start && wallClock < from - 2 * DAY_MS) {
      remainingCount -= schedule.timesOfDay?.length || 1;
      return remainingCount > 0;
    }
    return expandWallClock(schedule, parts, wallClock).every(occurrence => {
      const { scheduledAt } = occurrence;
      // A wall-clock time in a daylight-saving gap maps to the same instant as the next hour.
      if (
        scheduledAt >= from &&
        scheduledAt < to &&
        scheduledAt !== occurrences.at(-1)?.scheduledAt
      ) {
        occurrences.push(occurrence);
      }
      remainingCount -= 1;
      return (
        scheduledAt < to && occurrences.length < maxCount && remainingCount > 0
      );
    });
  }

  if (schedule.repeatRule === null) {
    addOccurrences(start);
  } else {
    const elapsedMs = Math.max(
      0,
      from - schedule.startAt - MAX_OFFSET_CHANGE_MS,
    );
    const firstWallClock = skipPeriods(
      parts,
      start,
      parts.COUNT ? 0 : elapsedMs,
    );
    // A zone's offset and an earlier entry of `timesOfDay` each precede it by less than a day.
    if (firstWallClock < to + 2 * DAY_MS) {
      visitWallClockTimes(parts, start, firstWallClock, addOccurrences);
    }
  }
  return occurrences;
}

function expandWallClock(
  { startAt, timeZone, repeatRule, timesOfDay = [] }: Schedule,
  parts: RuleParts,
  wallClock: number,
): PlannedOccurrence[] {
  const date = getLocalDate(wallClock, 'UTC');
  if (timesOfDay.length === 0) {
    const slot =
      parts.FREQ === 'HOURLY'
        ? Math.floor(
            new Date(wallClock).getUTCHours() / Number(parts.INTERVAL ?? 1),
          )
        : 0;
    const scheduledAt = repeatRule
      ? fromWallClock(wallClock, timeZone)
      : startAt;
    return [{ key: { local_date: date, slot }, scheduledAt }];
  }
  const occurrences = timesOfDay.map(({ slot, time }) => ({
    key: { local_date: date, slot },
    scheduledAt: combineDateAndTime(date, time, timeZone),
  }));
  return sortByNumber(
    occurrences.filter(({ scheduledAt }) => scheduledAt >= startAt),
    ({ scheduledAt }) => scheduledAt,
  );
}

export function findOccurrenceFrom(
  schedule: Schedule,
  from: number,
): number | undefined {
  return listOccurrences(schedule, from, Infinity, 1)[0];
}

/** Returns a schedule that starts at the first occurrence from `from` and has the same later occurrences. */
export function moveStartToNextOccurrence(
  schedule: Schedule,
  from: number,
): Schedule {
  const startAt = findOccurrenceFrom(schedule, from);
  if (schedule.repeatRule === null || startAt === undefined) {
    return schedule;
  }
  const parts = splitRule(schedule.repeatRule);
  if (parts.COUNT) {
    parts.COUNT = String(listOccurrences(schedule, startAt, Infinity).length);
  }
  const getMonthDay = (instant: number) =>
    new Date(toWallClock(instant, schedule.timeZone)).getUTCDate();
  if (
    repeatsByMonthDay(parts) &&
    getMonthDay(startAt) !== getMonthDay(schedule.startAt)
  ) {
    parts.BYMONTHDAY ??= String(getMonthDay(schedule.startAt));
  }
  return { ...schedule, startAt, repeatRule: joinRule(parts) };
}
