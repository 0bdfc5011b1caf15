// When the server writes to attendees. Both sides run test-vectors/event-announcements.json.
import { MORNING_TIME } from '../calendar/defaultTimes';
import type { CalendarEvent } from '../calendar/events';
import { listEventStarts } from '../calendar/eventSeries';
import { getStartDate } from '../calendar/eventTimes';
import { sortByNumber } from '../collections';
import {
  combineDateAndTime,
  DAY_MS,
  fromWallClock,
  MINUTE_MS,
  toWallClock,
} from '../time';
import { getDateTimes, type EventDate } from './eventDates';

const MAX_ANNOUNCED_DATE_COUNT = 12;

type ConfirmationFields = Pick<
  CalendarEvent,
  'team_id' | 'contact_id' | 'repeat_rule' | 'reminder_lead_minutes'
> &
  Partial<Pick<CalendarEvent, 'original_date'>>;

/** A lead of a day or more is counted on the wall clock, across daylight saving. */
export function subtractLead(
  startAt: number,
  leadMinutes: number,
  timeZone?: string,
): number {
  const leadMs = leadMinutes * MINUTE_MS;
  return leadMs >= DAY_MS
    ? fromWallClock(toWallClock(startAt, timeZone) - leadMs, timeZone)
    : startAt - leadMs;
}

export function listReminderTimes(eventDate: EventDate): number[] {
  const { is_all_day, time_zone, reminder_lead_minutes } = eventDate.event;
  const startAt = is_all_day
    ? combineDateAndTime(
        getStartDate(getDateTimes(eventDate)),
        MORNING_TIME,
        time_zone,
      )
    : eventDate.startAt;
  return reminder_lead_minutes.map(minutes =>
    subtractLead(startAt, minutes, time_zone),
  );
}

export function hasReminderPassed(eventDate: EventDate, now: number): boolean {
  return listReminderTimes(eventDate).some(time => time <= now);
}

/** A single team event is announced only by its reminders. */
export function hasBookingConfirmation(event: ConfirmationFields): boolean {
  const isInSeries = Boolean(event.repeat_rule ?? event.original_date);
  return (
    event.reminder_lead_minutes.length > 0 &&
    Boolean(event.contact_id ?? (event.team_id && isInSeries))
  );
}

/** An all-day date is upcoming until its day ends. */
export function getEarliestUpcomingStart(
  event: CalendarEvent,
  now: number,
): number {
  return event.is_all_day ? now - DAY_MS : now;
}

/** Returns the upcoming `toldDates`, and the dates of a booking confirmation that is due. */
export function listAnnouncedDates(
  series: CalendarEvent[],
  toldDates: string[],
  now: number,
): string[] {
  const starts = series
    .filter(hasBookingConfirmation)
    .flatMap(part =>
      listEventStarts(
        part,
        getEarliestUpcomingStart(part, now),
        Infinity,
        MAX_ANNOUNCED_DATE_COUNT + 1,
      ),
    );
  // A long series gets its next confirmation only after its last told date.
  if (toldDates.length > 0 && starts.length > MAX_ANNOUNCED_DATE_COUNT) {
    return toldDates;
  }
  const confirmedDates = sortByNumber(starts, ({ startAt }) => startAt)
    .slice(0, MAX_ANNOUNCED_DATE_COUNT)
    .map(({ date }) => date);
  return [...new Set([...toldDates, ...confirmedDates])];
}
