// The times of one event and the dates of its repeat.
import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  listOccurrences,
  moveStartToNextOccurrence,
  type Schedule,
} from '../recurrence';
import { getUntilDate, joinRule, splitRule } from '../repeatRules';
import {
  addDays,
  DAY_MS,
  fromWallClock,
  getLocalDate,
  toIsoInstant,
  toWallClock,
} from '../time';
import { countDaysBetween } from './dateRanges';
import type { CalendarEvent } from './events';

export const TIME_FIELDS = [
  'start_at',
  'end_at',
  'is_all_day',
  'time_zone',
] as const;

export type EventInstants = Pick<CalendarEvent, (typeof TIME_FIELDS)[number]>;

/** `local_start` and `local_end` are the intended wall-clock times, even if daylight saving skips them. */
export type WallClockTimes = EventInstants &
  Pick<CalendarEvent, 'local_start' | 'local_end'>;

/** The dates of `rule` from `startDate` on. Without a rule, `startDate` is the only one. */
export interface RepeatDates {
  startDate: string;
  rule: string | null;
}

function formatWallClock(wallClock: number): string {
  return toIsoInstant(wallClock).slice(0, -1);
}

export function getStartDate(
  event: Pick<CalendarEvent, 'start_at' | 'time_zone'>,
): string {
  return getLocalDate(Date.parse(event.start_at), event.time_zone);
}

export function deriveWallClockTimes(event: EventInstants): WallClockTimes {
  const { start_at, end_at, is_all_day, time_zone } = event;
  const endAt = Date.parse(end_at);
  const [localStart, localEnd] = is_all_day
    ? [
        Date.parse(getStartDate(event)),
        Date.parse(getLocalDate(endAt - 1, time_zone)) + DAY_MS,
      ]
    : [
        toWallClock(Date.parse(start_at), time_zone),
        toWallClock(endAt, time_zone),
      ];
  return {
    start_at,
    end_at,
    is_all_day,
    time_zone,
    local_start: formatWallClock(localStart),
    local_end: formatWallClock(localEnd),
  };
}

/** An unchanged instant keeps its wall-clock time. */
export function applyTimeChanges(
  times: WallClockTimes,
  changes: Partial<EventInstants>,
): WallClockTimes {
  const changed = deriveWallClockTimes({ ...times, ...changes });
  const getSource = (name: 'start_at' | 'end_at') =>
    changed[name] === times[name] &&
    changed.is_all_day === times.is_all_day &&
    changed.time_zone === times.time_zone
      ? times
      : changed;
  return {
    ...changed,
    local_start: getSource('start_at').local_start,
    local_end: getSource('end_at').local_end,
  };
}

/** Returns the same wall-clock times with their start on `date`. */
export function getTimesOnDate(
  times: WallClockTimes,
  date: string,
): WallClockTimes {
  const { start_at, end_at, is_all_day, time_zone, local_start, local_end } =
    times;
  const shiftMs = countDaysBetween(local_start.slice(0, 10), date) * DAY_MS;
  if (shiftMs === 0) {
    return { start_at, end_at, is_all_day, time_zone, local_start, local_end };
  }
  const localStart = Date.parse(`${local_start}Z`) + shiftMs;
  const localEnd = Date.parse(`${local_end}Z`) + shiftMs;
  const startAt = fromWallClock(localStart, time_zone);
  const endAt = fromWallClock(localEnd, time_zone);
  return {
    start_at: toIsoInstant(startAt),
    // A daylight-saving gap can move the start past the end.
    end_at: toIsoInstant(
      endAt > startAt
        ? endAt
        : startAt + Date.parse(end_at) - Date.parse(start_at),
    ),
    is_all_day,
    time_zone,
    local_start: formatWallClock(localStart),
    local_end: formatWallClock(localEnd),
  };
}

export const getRepeatDates = weakMapMemoize(
  (event: CalendarEvent): RepeatDates => ({
    startDate: event.local_start.slice(0, 10),
    rule: event.repeat_rule,
  }),
);

function toSchedule({ startDate, rule }: RepeatDates): Schedule {
  return { startAt: Date.parse(startDate), timeZone: 'UTC', repeatRule: rule };
}

/** Both bounds are inclusive. Without `lastDate`, the rule or `maxCount` must be finite. */
export function listRepeatDates(
  dates: RepeatDates,
  firstDate: string,
  lastDate?: string,
  maxCount = Infinity,
): string[] {
  return listOccurrences(
    toSchedule(dates),
    Date.parse(firstDate),
    lastDate ? Date.parse(lastDate) + DAY_MS : Infinity,
    maxCount,
  ).map(instant => getLocalDate(instant, 'UTC'));
}

export function findRepeatDate(
  dates: RepeatDates,
  firstDate = dates.startDate,
): string | undefined {
  return listRepeatDates(dates, firstDate, undefined, 1)[0];
}

const collectAllDates = weakMapMemoize(
  (dates: RepeatDates) => new Set(listRepeatDates(dates, dates.startDate)),
);

export function includesDate(dates: RepeatDates, date: string): boolean {
  // A rule with COUNT expands from its start, and an edit tests every excluded date.
  return dates.rule?.includes('COUNT')
    ? collectAllDates(dates).has(date)
    : listRepeatDates(dates, date, date).length > 0;
}

export function continuesAfter(dates: RepeatDates, date: string): boolean {
  return findRepeatDate(dates, addDays(date, 1)) !== undefined;
}

/** Returns the date after which the rule has no dates, unless it never ends. */
export function findEndDate(dates: RepeatDates): string | undefined {
  const parts = splitRule(dates.rule ?? '');
  return parts.COUNT
    ? listRepeatDates(dates, dates.startDate).at(-1)
    : getUntilDate(parts);
}

/** Returns the rule that has the same remaining dates when it starts on `date`. */
export function getRuleFrom(dates: RepeatDates, date: string): string | null {
  return moveStartToNextOccurrence(toSchedule(dates), Date.parse(date))
    .repeatRule;
}

/** Returns `rule` with `end` as its last date or its number of dates. */
export function setRuleEnd(
  rule: string | null,
  end?: string | number,
): string | null {
  return (
    rule &&
    joinRule({
      ...splitRule(rule),
      COUNT: typeof end === 'number' ? String(end) : undefined,
      UNTIL: typeof end === 'string' ? end.replaceAll('-', '') : undefined,
    })
  );
}
