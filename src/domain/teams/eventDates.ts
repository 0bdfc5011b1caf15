// The single dates of team events and appointments.
import type { Interval } from '../calendar/dateRanges';
import {
  getEventInterval,
  isInSeries,
  type CalendarEvent,
} from '../calendar/events';
import {
  findOccurrenceDate,
  listEventOccurrences,
  listEventStarts,
  type EventOccurrence,
} from '../calendar/eventSeries';
import { getStartDate, getTimesOnDate } from '../calendar/eventTimes';
import { sortByNumber } from '../collections';
import { DAY_MS } from '../time';

/** How far lists expand a repeat in each direction. */
const LISTED_PERIOD_MS = 91 * DAY_MS;
const MAX_REPEAT_GAP_MS = 370 * DAY_MS;

export interface EventDate extends EventOccurrence {
  event: CalendarEvent;
}

export function getDateKey({ event, date }: EventDate): string {
  return `${event.series_id}:${date}`;
}

export function getDateTimes({
  event,
  date,
}: Pick<EventDate, 'event' | 'date'>) {
  return event.repeat_rule ? getTimesOnDate(event, date) : event;
}

function createEventDate(event: CalendarEvent, date: string): EventDate {
  return { ...getEventInterval(getDateTimes({ event, date })), event, date };
}

/** Returns the dates that overlap the interval of their event, earliest first. */
function listEventDates(
  events: CalendarEvent[],
  getInterval: (event: CalendarEvent) => Interval,
): EventDate[] {
  return sortByNumber(
    events.flatMap(event =>
      listEventOccurrences(event, getInterval(event)).map(occurrence => ({
        ...occurrence,
        event,
      })),
    ),
    ({ startAt }) => startAt,
  );
}

export function listDatesInInterval(
  events: CalendarEvent[],
  interval: Interval,
): EventDate[] {
  return listEventDates(events, () => interval);
}

/** Returns the dates that end after `from`, earliest first, with at least the next one of each event. */
export function listUpcomingDates(
  events: CalendarEvent[],
  from: number,
): EventDate[] {
  return listEventDates(events, event => {
    const periodEnd =
      Math.max(from, Date.parse(event.start_at)) + LISTED_PERIOD_MS;
    const nextDate = event.repeat_rule
      ? findNextDate([event], from)
      : undefined;
    return { startAt: from, endAt: Math.max(periodEnd, nextDate?.endAt ?? 0) };
  });
}

/** Returns the dates that start in the `periodMs` before `until`, latest first. */
export function listEarlierDates(
  events: CalendarEvent[],
  until: number,
  periodMs = MAX_REPEAT_GAP_MS,
): EventDate[] {
  return listEventDates(events, () => ({
    startAt: until - periodMs,
    endAt: until,
  })).reverse();
}

export function listPastDates(
  events: CalendarEvent[],
  now: number,
  periodMs = LISTED_PERIOD_MS,
): EventDate[] {
  return listEarlierDates(events, now, periodMs).filter(
    ({ endAt }) => endAt <= now,
  );
}

/** Returns the first date that starts after `instant`. */
export function findNextDate(
  events: CalendarEvent[],
  instant: number,
): EventDate | undefined {
  // An all-day date starts at another instant in the phone's zone than in its own.
  const candidates = events.flatMap(event =>
    listEventStarts(event, instant - DAY_MS, Infinity, 3).map(({ date }) =>
      createEventDate(event, date),
    ),
  );
  return sortByNumber(candidates, ({ startAt }) => startAt).find(
    ({ startAt }) => startAt > instant,
  );
}

/** A single event matches any `date`, because its own date changes when it is moved. */
export function findSeriesDate(
  series: readonly CalendarEvent[],
  date: string,
): EventDate | undefined {
  const singleEvent = series.find(event => !isInSeries(event));
  if (singleEvent) {
    return createEventDate(singleEvent, getStartDate(singleEvent));
  }
  const event = series.find(
    candidate =>
      date === (candidate.original_date ?? findOccurrenceDate(candidate, date)),
  );
  return event && createEventDate(event, date);
}

/** Returns the date that is in progress, or else the next, or else the last. */
export function findCurrentDate(
  series: CalendarEvent[],
  now: number,
): EventDate | undefined {
  const [latest] = listEarlierDates(series, now);
  return latest && latest.endAt > now
    ? latest
    : (findNextDate(series, now) ?? latest ?? findNextDate(series, DAY_MS));
}

export function isAnswerable(
  { event, startAt, endAt }: EventDate,
  now: number,
): boolean {
  return (event.is_all_day ? endAt : startAt) > now;
}
