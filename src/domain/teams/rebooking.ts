import type { CalendarEvent } from '../calendar/events';
import { getStartDate, getTimesOnDate } from '../calendar/eventTimes';
import { addDays, getLocalDate } from '../time';
import {
  findNextDate,
  getDateTimes,
  listPastDates,
  listUpcomingDates,
} from './eventDates';

/**
 * Returns a copy of a client's last appointment, on its weekday and at its time in the next free week. A repeat that
 * outlasts the listed dates has no such week, so its copy is tomorrow.
 */
export function buildRebooking(appointments: CalendarEvent[], now: number) {
  const last =
    listUpcomingDates(appointments, now).at(-1) ??
    listPastDates(appointments, now, now)[0];
  if (!last) {
    return undefined;
  }
  const {
    title,
    location,
    is_all_day,
    time_zone,
    fee,
    reminder_lead_minutes,
    reminder_channels,
  } = last.event;
  let date = findNextDate(appointments, last.startAt)
    ? addDays(getLocalDate(now, time_zone), 1)
    : addDays(getStartDate(getDateTimes(last)), 7);
  while (Date.parse(getTimesOnDate(last.event, date).start_at) <= now) {
    date = addDays(date, 7);
  }
  const { start_at, end_at } = getTimesOnDate(last.event, date);
  return {
    title,
    location,
    start_at,
    end_at,
    is_all_day,
    time_zone,
    fee,
    reminder_lead_minutes,
    reminder_channels,
  };
}
