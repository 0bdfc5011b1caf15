// The server has the same rules; test-vectors/recurrence.json tests both.
import { RRule } from 'rrule';
import {
  DAY_MS,
  fromWallClock,
  getWeekdayIndex,
  HOUR_MS,
  toWallClock,
} from './time';

export interface Schedule {
  startAt: number;
  timeZone: string;
  repeatRule: string | null;
}

export type RuleParts = Partial<
  Record<
    | 'FREQ'
    | 'INTERVAL'
    | 'BYDAY'
    | 'BYMONTH'
    | 'BYMONTHDAY'
    | 'BYSETPOS'
    | 'COUNT'
    | 'UNTIL',
    string
  >
>;

export const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

const FIXED_PERIODS_MS: Record<string, number> = {
  HOURLY: HOUR_MS,
  DAILY: DAY_MS,
  WEEKLY: 7 * DAY_MS,
};
const SHORTEST_MONTH_LENGTH = 28;
export const MAX_OFFSET_CHANGE_MS = 2 * HOUR_MS;

export function splitRule(rule: string): RuleParts {
  return Object.fromEntries(rule.split(';').map(part => part.split('=')));
}

export function joinRule(parts: RuleParts): string {
  return Object.entries(parts)
    .filter(([, value]) => value)
    .map(part => part.join('='))
    .join(';');
}

export function getUntilDate(parts: RuleParts): string | undefined {
  return parts.UNTIL?.replace(/(\d{4})(\d\d)(\d\d)/, '$1-$2-$3');
}

/** Returns the BYDAY value of a monthly rule for `date`, such as `2FR`. A fifth weekday counts as the last. */
export function getMonthWeekdayCode(date: string): string {
  const weekNumber = Math.ceil(Number(date.slice(-2)) / 7);
  return `${weekNumber > 4 ? -1 : weekNumber}${WEEKDAY_CODES[getWeekdayIndex(date)]}`;
}

/** Makes a rule that names one day per period name that of `date`. A list of weekdays is kept. */
export function moveRuleToDate(rule: string, date: string): string {
  const parts = splitRule(rule);
  const [, month, day] = date.split('-').map(Number);
  if (parts.BYDAY && !parts.BYDAY.includes(',')) {
    parts.BYDAY =
      parts.FREQ === 'WEEKLY'
        ? WEEKDAY_CODES[getWeekdayIndex(date)]
        : getMonthWeekdayCode(date);
  }
  parts.BYMONTH &&= String(month);
  parts.BYMONTHDAY &&= String(day);
  return joinRule(parts);
}

/** Returns the occurrences from `from` (inclusive) to `to` (exclusive). A repeat keeps its wall-clock time. */
export function listOccurrences(
  schedule: Schedule,
  from: number,
  to: number,
  maxCount = Infinity,
): number[] {
  if (schedule.repeatRule === null || schedule.startAt >= to) {
    return schedule.startAt >= from && schedule.startAt < to
      ? [schedule.startAt]
      : [];
  }
  const parts = splitRule(schedule.repeatRule);
  const skippedMs = getSkippableDurationMs(
    parts,
    from - schedule.startAt - MAX_OFFSET_CHANGE_MS,
  );
  const dtstart = new Date(
    toWallClock(schedule.startAt, schedule.timeZone) + skippedMs,
  );
  if (
    parts.FREQ === 'YEARLY' &&
    !mayIncludeMonth(from, to, getRuleMonth(parts, dtstart))
  ) {
    // RRule tests every day of every year since the start, which this avoids for most ranges.
    return [];
  }
  const occurrences: number[] = [];
  new RRule(
    { ...RRule.parseString(buildStandardRule(parts, dtstart)), dtstart },
    true,
  ).all(wallClock => {
    // Converting a time needs Intl, which is slow on Hermes. No zone is a day from UTC.
    if (wallClock.getTime() < from - DAY_MS) {
      return true;
    }
    const instant = fromWallClock(wallClock.getTime(), schedule.timeZone);
    // A wall-clock time in a daylight-saving gap maps to the same instant as the next hour.
    if (instant >= from && instant < to && instant !== occurrences.at(-1)) {
      occurrences.push(instant);
    }
    return instant < to && occurrences.length < maxCount;
  });
  return occurrences;
}

export function findOccurrenceFrom(
  schedule: Schedule,
  from: number,
): number | undefined {
  return listOccurrences(schedule, from, Infinity, 1)[0];
}

/** Returns the whole periods in `elapsedMs`, so that expansion costs the same for an old rule. */
function getSkippableDurationMs(parts: RuleParts, elapsedMs: number): number {
  const unitMs = FIXED_PERIODS_MS[parts.FREQ ?? ''];
  if (parts.COUNT || !unitMs) {
    return 0;
  }
  const periodMs = unitMs * Number(parts.INTERVAL ?? 1);
  return periodMs * Math.max(0, Math.floor(elapsedMs / periodMs));
}

/** Returns the month of a yearly rule, from 1 to 12. */
function getRuleMonth(parts: RuleParts, start: Date): number {
  return Number(parts.BYMONTH ?? start.getUTCMonth() + 1);
}

/** Returns false only if no instant between `from` and `to` is in `month`, in any zone. */
function mayIncludeMonth(from: number, to: number, month: number): boolean {
  const earliest = new Date(from - DAY_MS);
  const hasPassed = month < earliest.getUTCMonth() + 1;
  const year = earliest.getUTCFullYear() + Number(hasPassed);
  return Date.UTC(year, month - 1) < to + DAY_MS;
}

/** Makes UNTIL include its whole day, and moves the 29th to 31st to a shorter month's last day. */
function buildStandardRule(parts: RuleParts, start: Date): string {
  const standardParts = {
    ...parts,
    UNTIL: parts.UNTIL && `${parts.UNTIL}T235959Z`,
  };
  if (parts.FREQ === 'YEARLY') {
    standardParts.BYMONTH = String(getRuleMonth(parts, start));
  }
  const monthDay = Number(parts.BYMONTHDAY ?? start.getUTCDate());
  if (repeatsByMonthDay(parts) && monthDay > SHORTEST_MONTH_LENGTH) {
    standardParts.BYMONTHDAY = [28, 29, 30, 31]
      .filter(day => day <= monthDay)
      .join();
    standardParts.BYSETPOS = '-1';
  }
  return joinRule(standardParts);
}

/** Whether `updated` starts at the start or an occurrence of `previous`, by instant or wall-clock time. */
export function keepsTime(previous: Schedule, updated: Schedule): boolean {
  const sameWallClock = fromWallClock(
    toWallClock(updated.startAt, updated.timeZone),
    previous.timeZone,
  );
  return [updated.startAt, sameWallClock].some(
    instant =>
      instant === previous.startAt ||
      findOccurrenceFrom(previous, instant) === instant,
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
