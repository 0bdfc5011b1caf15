// The server has the same rules; test-vectors/recurrence.json tests both.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { RRule } from 'rrule';
import { sortByNumber } from './collections';
import {
  joinRule,
  LAST_MONTH_DAY,
  splitRule,
  type RuleParts,
} from './repeatRules';
import {
  combineDateAndTime,
  DAY_MS,
  fromWallClock,
  getLocalDate,
  HOUR_MS,
  toWallClock,
} from './time';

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

const FIXED_PERIODS_MS: Record<string, number> = {
  HOURLY: HOUR_MS,
  DAILY: DAY_MS,
  WEEKLY: 7 * DAY_MS,
};
export const MAX_OFFSET_CHANGE_MS = 2 * HOUR_MS;

const parseRule = weakMapMemoize(RRule.parseString);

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
  const { COUNT, ...parts } = schedule.repeatRule
    ? splitRule(schedule.repeatRule)
    : ({} as RuleParts);
  const occurrences: PlannedOccurrence[] = [];
  let remainingCount = Number(COUNT ?? Infinity);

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
    const firstWallClock = skipPeriods(parts, start, COUNT ? 0 : elapsedMs);
    // A zone's offset and an earlier entry of `timesOfDay` each precede it by less than a day.
    if (firstWallClock < to + 2 * DAY_MS) {
      visitWallClockTimes(
        parts,
        new Date(start),
        firstWallClock,
        addOccurrences,
      );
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

function getMonthInterval({ FREQ, INTERVAL }: RuleParts): number {
  return Number(INTERVAL ?? 1) * (FREQ === 'YEARLY' ? 12 : 1);
}

/** Moves the wall-clock time `start` past the periods that end within `elapsedMs`, so that expansion costs the same for an old rule. */
function skipPeriods(
  parts: RuleParts,
  start: number,
  elapsedMs: number,
): number {
  const unitMs = FIXED_PERIODS_MS[parts.FREQ ?? ''];
  if (unitMs) {
    const periodMs = unitMs * Number(parts.INTERVAL ?? 1);
    return start + periodMs * Math.floor(elapsedMs / periodMs);
  }
  const year = new Date(start).getUTCFullYear();
  const getMonthIndex = (date: Date) =>
    12 * (date.getUTCFullYear() - year) + date.getUTCMonth();
  const firstIndex = parts.BYMONTH
    ? Number(parts.BYMONTH) - 1
    : getMonthIndex(new Date(start));
  const interval = getMonthInterval(parts);
  const periodCount = Math.ceil(
    (getMonthIndex(new Date(start + elapsedMs)) - firstIndex) / interval,
  );
  const monthStart = Date.UTC(year, firstIndex + periodCount * interval);
  return Math.max(
    start,
    monthStart + start - Math.floor(start / DAY_MS) * DAY_MS,
  );
}

/**
 * Calls `visit` with each time of the rule from `firstWallClock` on, until it returns false.
 * Unlike RFC 5545, UNTIL includes its whole day, and a day that a month lacks becomes its last day.
 */
function visitWallClockTimes(
  parts: RuleParts,
  start: Date,
  firstWallClock: number,
  visit: (wallClock: number) => boolean,
): void {
  const standardParts = {
    ...parts,
    UNTIL: parts.UNTIL && `${parts.UNTIL}T235959Z`,
  };
  // RRule tests every day of a period, so a year is expanded as its one month.
  if (parts.FREQ === 'YEARLY') {
    standardParts.FREQ = 'MONTHLY';
    standardParts.INTERVAL = String(getMonthInterval(parts));
  }
  let maxMonthDay = Infinity;
  if (repeatsByMonthDay(parts)) {
    const days = parts.BYMONTHDAY?.split(',').map(Number) ?? [
      start.getUTCDate(),
    ];
    standardParts.BYMONTHDAY = [...days, LAST_MONTH_DAY].join();
    maxMonthDay = days.includes(LAST_MONTH_DAY) ? Infinity : Math.max(...days);
  }
  new RRule(
    {
      ...parseRule(joinRule(standardParts)),
      dtstart: new Date(firstWallClock),
    },
    true,
  ).all(
    wallClock =>
      wallClock.getUTCDate() > maxMonthDay || visit(wallClock.getTime()),
  );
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

function repeatsByMonthDay(parts: RuleParts): boolean {
  return !FIXED_PERIODS_MS[parts.FREQ ?? ''] && !parts.BYDAY;
}
