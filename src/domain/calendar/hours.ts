import type { Schemas } from '@/services/api/types';
import { sortByNumber } from '../collections';
import { addDays, combineDateAndTime, getLocalDate, MINUTE_MS } from '../time';
import { intersectsInterval, type Interval } from './dateRanges';

/** A part of a day. Both bounds are inclusive. */
export type Hours = Schemas['Hours'];

export function isTimeInHours(time: string, hours: Hours | null): boolean {
  return !hours || (time >= hours.start_time && time <= hours.end_time);
}

export function getHoursInterval(date: string, hours: Hours): Interval {
  const lastMinuteAt = combineDateAndTime(date, hours.end_time);
  // "From 2 to 4" ends at 16:00, but a morning includes the minute 11:59.
  const includesLastMinute =
    hours.end_time.endsWith('9') || hours.end_time === hours.start_time;
  return {
    startAt: combineDateAndTime(date, hours.start_time),
    endAt: lastMinuteAt + (includesLastMinute ? MINUTE_MS : 0),
  };
}

/** Returns whether the part of `item` within `bounds` touches `hours` on any day. */
export function intersectsHours(
  item: Interval,
  hours: Hours | null,
  bounds = item,
): boolean {
  if (!hours) {
    return true;
  }
  const part = {
    startAt: Math.max(item.startAt, bounds.startAt),
    endAt: Math.min(item.endAt, bounds.endAt),
  };
  const firstDate = getLocalDate(part.startAt);
  // An interval that reaches a third day covers all of the second.
  return [firstDate, addDays(firstDate, 1)].some(date =>
    intersectsInterval(part, getHoursInterval(date, hours)),
  );
}

/** Returns the parts of `bounds` that no item of `busyItems` covers. */
export function listFreeIntervals(
  bounds: Interval,
  busyItems: Interval[],
): Interval[] {
  const intervals: Interval[] = [];
  let { startAt } = bounds;
  for (const item of sortByNumber(busyItems, busy => busy.startAt)) {
    intervals.push({ startAt, endAt: Math.min(item.startAt, bounds.endAt) });
    startAt = Math.max(startAt, item.endAt);
  }
  intervals.push({ startAt, endAt: bounds.endAt });
  return intervals.filter(interval => interval.endAt > interval.startAt);
}
