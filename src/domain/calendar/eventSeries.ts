// A series is an event with a repeat rule. An occurrence is identified by its start date in the series' zone.
import {
  listOccurrences,
  MAX_OFFSET_CHANGE_MS,
  moveStartToNextOccurrence,
  type Schedule,
} from '../recurrence';
import {
  DAY_MS,
  fromWallClock,
  getLocalDate,
  HOUR_MS,
  toIsoInstant,
  toWallClock,
} from '../time';
import {
  countDaysBetween,
  getDayStart,
  intersectsInterval,
  type Interval,
} from './dateRanges';
import { getEventInterval, type CalendarEvent } from './events';

/** An all-day occurrence covers its dates in the phone's zone, which can be this far from the series' zone. */
const MAX_ZONE_DIFFERENCE_MS = 26 * HOUR_MS;

export type EventTimes = Pick<
  CalendarEvent,
  'start_at' | 'end_at' | 'is_all_day' | 'time_zone' | 'repeat_rule'
>;

export interface EventOccurrence extends Interval {
  date: string;
}

export function getEventSchedule(event: EventTimes): Schedule {
  return {
    startAt: Date.parse(event.start_at),
    timeZone: event.time_zone,
    repeatRule: event.repeat_rule,
  };
}

export function getStartDate(
  event: Pick<EventTimes, 'start_at' | 'time_zone'>,
): string {
  return getLocalDate(Date.parse(event.start_at), event.time_zone);
}

export function getEventDurationMs(event: EventTimes): number {
  return Date.parse(event.end_at) - Date.parse(event.start_at);
}

/** Returns the start and end of `event` when it starts on `date`, at the same wall-clock times. */
export function getTimesOnDate(event: EventTimes, date: string) {
  const shiftMs = countDaysBetween(getStartDate(event), date) * DAY_MS;
  const shiftInstant = (instant: string) =>
    fromWallClock(
      toWallClock(Date.parse(instant), event.time_zone) + shiftMs,
      event.time_zone,
    );
  const startAt = shiftInstant(event.start_at);
  const endAt = shiftInstant(event.end_at);
  return {
    start_at: toIsoInstant(startAt),
    // A daylight-saving gap can move the start past the end.
    end_at: toIsoInstant(
      endAt > startAt ? endAt : startAt + getEventDurationMs(event),
    ),
  };
}

/** Returns the dates of the occurrences that start in `interval` and are not excluded. */
function listOccurrenceDates(
  series: CalendarEvent,
  { startAt, endAt }: Interval,
  maxCount: number,
): string[] {
  const excludedDates = new Set(series.excluded_dates);
  return listOccurrences(
    getEventSchedule(series),
    startAt,
    endAt,
    maxCount + excludedDates.size,
  )
    .map(instant => getLocalDate(instant, series.time_zone))
    .filter(date => !excludedDates.has(date))
    .slice(0, maxCount);
}

/** Returns the occurrences that start from `from` (inclusive) to `to` (exclusive) in the event's zone. */
export function listEventStarts(
  event: CalendarEvent,
  from: number,
  to: number,
  maxCount = Infinity,
): Pick<EventOccurrence, 'date' | 'startAt'>[] {
  return listOccurrenceDates(event, { startAt: from, endAt: to }, maxCount).map(
    date => ({
      date,
      startAt: Date.parse(getTimesOnDate(event, date).start_at),
    }),
  );
}

/** Returns the occurrences that overlap `interval`. An event without a repeat rule has one at most. */
export function listEventOccurrences(
  event: CalendarEvent,
  interval: Interval,
): EventOccurrence[] {
  if (!event.repeat_rule) {
    const eventInterval = getEventInterval(event);
    return intersectsInterval(eventInterval, interval)
      ? [{ ...eventInterval, date: getStartDate(event) }]
      : [];
  }
  const marginMs = event.is_all_day
    ? MAX_ZONE_DIFFERENCE_MS
    : MAX_OFFSET_CHANGE_MS;
  const startInterval = {
    startAt: interval.startAt - getEventDurationMs(event) - marginMs,
    endAt: interval.endAt + marginMs,
  };
  return listOccurrenceDates(event, startInterval, Infinity)
    .map(date => ({
      ...getEventInterval({ ...event, ...getTimesOnDate(event, date) }),
      date,
    }))
    .filter(occurrence => intersectsInterval(occurrence, interval));
}

/** Returns the date of the first occurrence on or after `fromDate` that is not excluded. */
export function findOccurrenceDate(
  series: CalendarEvent,
  fromDate = getStartDate(series),
): string | undefined {
  const startAt = getDayStart(fromDate, series.time_zone);
  return listOccurrenceDates(series, { startAt, endAt: Infinity }, 1)[0];
}

/** Returns `event` without the occurrences before the one on `date`. */
export function getSeriesFrom(
  event: CalendarEvent,
  date: string,
): CalendarEvent {
  if (!event.repeat_rule) {
    return event;
  }
  const { repeatRule } = moveStartToNextOccurrence(
    getEventSchedule(event),
    getDayStart(date, event.time_zone),
  );
  return {
    ...event,
    ...getTimesOnDate(event, date),
    repeat_rule: repeatRule,
    excluded_dates: event.excluded_dates.filter(excluded => excluded > date),
  };
}
