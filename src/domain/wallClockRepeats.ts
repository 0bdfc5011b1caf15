// Expands a repeat rule in wall-clock time. `recurrence.ts` applies its COUNT and its time zone.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { RRule } from 'rrule';
import {
  getUntilDate,
  joinRule,
  LAST_MONTH_DAY,
  WEEKDAY_CODES,
  type RuleParts,
} from './repeatRules';
import { DAY_MS, getLocalDate, getWeekdayIndex, HOUR_MS } from './time';

const FIXED_PERIODS_MS: Record<string, number> = {
  HOURLY: HOUR_MS,
  DAILY: DAY_MS,
  WEEKLY: 7 * DAY_MS,
};
const MAX_DATE = '9999-12-31';

const parseOptions = weakMapMemoize(RRule.parseString, { maxSize: 200 });

/** Returns undefined for a monthly or yearly rule. */
function getFixedPeriodMs({
  FREQ = '',
  INTERVAL,
}: RuleParts): number | undefined {
  const unitMs = FIXED_PERIODS_MS[FREQ];
  return unitMs && unitMs * Number(INTERVAL ?? 1);
}

export function repeatsByMonthDay(parts: RuleParts): boolean {
  return !getFixedPeriodMs(parts) && !parts.BYDAY;
}

function getMonthInterval({ FREQ, INTERVAL }: RuleParts): number {
  return Number(INTERVAL ?? 1) * (FREQ === 'YEARLY' ? 12 : 1);
}

/** Moves the wall-clock time `start` past the periods that end within `elapsedMs`, so that expansion costs the same for an old rule. */
export function skipPeriods(
  parts: RuleParts,
  start: number,
  elapsedMs: number,
): number {
  const periodMs = getFixedPeriodMs(parts);
  if (periodMs) {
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
export function visitWallClockTimes(
  parts: RuleParts,
  start: number,
  firstWallClock: number,
  visit: (wallClock: number) => boolean,
): void {
  const periodMs = getFixedPeriodMs(parts);
  if (periodMs) {
    visitFixedPeriods(parts, periodMs, firstWallClock, visit);
  } else {
    visitMonths(parts, start, firstWallClock, visit);
  }
}

/** RRule is not used here, because it allocates an array of a year's days for each period. */
function visitFixedPeriods(
  parts: RuleParts,
  periodMs: number,
  firstWallClock: number,
  visit: (wallClock: number) => boolean,
): void {
  const end = Date.parse(getUntilDate(parts) ?? MAX_DATE) + DAY_MS;
  const offsetsMs = parts.BYDAY
    ? listWeekdayOffsetsMs(parts.BYDAY, firstWallClock)
    : [0];
  for (let base = firstWallClock; ; base += periodMs) {
    for (const offsetMs of offsetsMs) {
      const wallClock = base + offsetMs;
      const continues =
        wallClock < end && (wallClock < firstWallClock || visit(wallClock));
      if (!continues) {
        return;
      }
    }
  }
}

/** Returns the distance from `wallClock` to each of `weekdayCodes` in its week, in ascending order. */
function listWeekdayOffsetsMs(
  weekdayCodes: string,
  wallClock: number,
): number[] {
  const weekdayIndex = getWeekdayIndex(getLocalDate(wallClock, 'UTC'));
  return [...new Set(weekdayCodes.split(','))]
    .map(code => (WEEKDAY_CODES.indexOf(code) - weekdayIndex) * DAY_MS)
    .sort((first, second) => first - second);
}

function visitMonths(
  parts: RuleParts,
  start: number,
  firstWallClock: number,
  visit: (wallClock: number) => boolean,
): void {
  // RRule tests every day of a period, so a year is expanded as its one month.
  const standardParts = {
    ...parts,
    FREQ: 'MONTHLY',
    INTERVAL: String(getMonthInterval(parts)),
    COUNT: undefined,
    UNTIL: parts.UNTIL && `${parts.UNTIL}T235959Z`,
  };
  let maxMonthDay = Infinity;
  if (repeatsByMonthDay(parts)) {
    const days = parts.BYMONTHDAY?.split(',').map(Number) ?? [
      new Date(start).getUTCDate(),
    ];
    standardParts.BYMONTHDAY = [...days, LAST_MONTH_DAY].join();
    maxMonthDay = days.includes(LAST_MONTH_DAY) ? Infinity : Math.max(...days);
  }
  new RRule(
    {
      ...parseOptions(joinRule(standardParts)),
      dtstart: new Date(firstWallClock),
    },
    true,
  ).all(
    wallClock =>
      wallClock.getUTCDate() > maxMonthDay || visit(wallClock.getTime()),
  );
}
