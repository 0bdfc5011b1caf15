// Lists the occurrences of one event. Each is identified by its original start date in the event's zone.
import { MAX_OFFSET_CHANGE_MS } from '../recurrence';
import { getLocalDate, HOUR_MS } from '../time';
import { intersectsInterval, type Interval } from './dateRanges';
import { getEventInterval, type CalendarEvent } from './events';
import { getRepeatDates, getTimesOnDate, listRepeatDates } from './eventTimes';

/** An all-day occurrence covers its dates in the phone's zone, which can be this far from the series' zone. */
const MAX_ZONE_DIFFERENCE_MS = 26 * HOUR_MS;

export interface EventOccurrence extends Interval {
  date: string;
}

/** Returns the dates of `event` that are not excluded. Both bounds are inclusive. */
function listOccurrenceDates(
  event: CalendarEvent,
  firstDate: string,
  lastDate?: string,
  maxCount = Infinity,
): string[] {
  const excludedDates = new Set(event.excluded_dates);
  return listRepeatDates(
    getRepeatDates(event),
    firstDate,
    lastDate,
    maxCount + excludedDates.size,
  )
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
  return listOccurrenceDates(
    event,
    getLocalDate(from, event.time_zone),
    Number.isFinite(to) ? getLocalDate(to, event.time_zone) : undefined,
    maxCount + 1,
  )
    .map(date => ({
      date: event.original_date ?? date,
      startAt: Date.parse(getTimesOnDate(event, date).start_at),
    }))
    .filter(({ startAt }) => startAt >= from && startAt < to)
    .slice(0, maxCount);
}

/** Returns the occurrences that overlap `interval`. An event without a repeat rule has one at most. */
export function listEventOccurrences(
  event: CalendarEvent,
  interval: Interval,
): EventOccurrence[] {
  if (!event.repeat_rule) {
    const eventInterval = getEventInterval(event);
    const date = event.original_date ?? getRepeatDates(event).startDate;
    return intersectsInterval(eventInterval, interval)
      ? [{ ...eventInterval, date }]
      : [];
  }
  const marginMs = event.is_all_day
    ? MAX_ZONE_DIFFERENCE_MS
    : MAX_OFFSET_CHANGE_MS;
  const durationMs = Date.parse(event.end_at) - Date.parse(event.start_at);
  return listOccurrenceDates(
    event,
    getLocalDate(interval.startAt - durationMs - marginMs, event.time_zone),
    getLocalDate(interval.endAt + marginMs, event.time_zone),
  )
    .map(date => ({ ...getEventInterval(getTimesOnDate(event, date)), date }))
    .filter(occurrence => intersectsInterval(occurrence, interval));
}

/** Returns the date of the first occurrence on or after `fromDate` that is not excluded. */
export function findOccurrenceDate(
  event: CalendarEvent,
  fromDate = getRepeatDates(event).startDate,
): string | undefined {
  return listOccurrenceDates(event, fromDate, undefined, 1)[0];
}
