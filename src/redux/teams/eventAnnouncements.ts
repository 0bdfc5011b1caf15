import type { RootState } from '@/app/store';
import { isDateInScope } from '@/domain/calendar/editScopes';
import type { CalendarEvent } from '@/domain/calendar/events';
import { listEventStarts } from '@/domain/calendar/eventSeries';
import type {
  EditScope,
  OccurrenceReference,
} from '@/domain/calendar/seriesEdits';
import { sortByNumber } from '@/domain/collections';
import {
  hasBookingConfirmation,
  type Attendance,
} from '@/domain/teams/attendance';
import { findNextDate } from '@/domain/teams/eventDates';
import { DAY_MS } from '@/domain/time';
import { eventSelectors, selectSeries } from '@/redux/events/eventSelectors';
import { selectEventsByAttendeeId } from './attendance';
import { selectRowsBySeriesId } from './attendanceRows';

/** The server's limit on the dates in one booking confirmation. */
const MAX_ANNOUNCED_DATE_COUNT = 12;

function getEarliestUpcomingStart(event: CalendarEvent, now: number): number {
  return event.is_all_day ? now - DAY_MS : now;
}

/** Returns the rows of the event's series whose contact was told an upcoming time. */
function selectExpectedRows(
  state: RootState,
  event: CalendarEvent,
  now: number,
): Attendance[] {
  const rows = selectRowsBySeriesId(state).get(event.series_id) ?? [];
  return rows.filter(
    ({ told_start_at, is_cancelled }) =>
      told_start_at &&
      !is_cancelled &&
      Date.parse(told_start_at) > getEarliestUpcomingStart(event, now),
  );
}

/** Returns the upcoming dates that attendees were told, including by a confirmation sent since the last sync. */
function selectAnnouncedDates(
  state: RootState,
  event: CalendarEvent,
  now: number,
): string[] {
  const toldDates = selectExpectedRows(state, event, now).map(
    row => row.original_date,
  );
  const starts = selectSeries(state, event.series_id)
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
  return sortByNumber(starts, ({ startAt }) => startAt)
    .slice(0, MAX_ANNOUNCED_DATE_COUNT)
    .map(({ date }) => date)
    .concat(toldDates);
}

/** True if the server sends attendees a notice when `occurrence` is moved or deleted with `scope`. */
export function selectIsScopeAnnounced(
  state: RootState,
  occurrence: OccurrenceReference,
  scope: EditScope,
  now: number,
): boolean {
  return selectAnnouncedDates(state, occurrence.event, now).some(date =>
    isDateInScope(date, occurrence, scope),
  );
}

/** True if attendees expect a date of the event's series. The server tells them of a change or a deletion. */
export function selectIsEventAnnounced(
  state: RootState,
  eventId: string,
  now: number,
): boolean {
  const event = eventSelectors.selectById(state, eventId);
  if (!event) {
    return false;
  }
  return (
    selectExpectedRows(state, event, now).length > 0 ||
    // The confirmation may have gone out since the last sync.
    (hasBookingConfirmation(event) && findNextDate([event], now) !== undefined)
  );
}

export function selectHasAnnouncedEvent(
  state: RootState,
  teamId: string,
  now: number,
): boolean {
  const events = selectEventsByAttendeeId(state).get(teamId) ?? [];
  return events.some(event => selectIsEventAnnounced(state, event.id, now));
}
