import type { RootState } from '@/app/store';
import { isDateInScope } from '@/domain/calendar/editScopes';
import { isInSeries, type CalendarEvent } from '@/domain/calendar/events';
import type {
  EditScope,
  OccurrenceReference,
} from '@/domain/calendar/seriesEdits';
import {
  getEarliestUpcomingStart,
  hasBookingConfirmation,
  listAnnouncedDates,
} from '@/domain/teams/announcements';
import type { Attendance } from '@/domain/teams/attendance';
import { findNextDate } from '@/domain/teams/eventDates';
import { eventSelectors, selectSeries } from '@/redux/events/eventSelectors';
import { selectEventsByAttendeeId } from './attendance';
import { selectRowsBySeriesId } from './attendanceRows';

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

/** True if the server sends attendees a notice when `occurrence` is moved or deleted with `scope`. */
export function selectIsScopeAnnounced(
  state: RootState,
  occurrence: OccurrenceReference,
  scope: EditScope,
  now: number,
): boolean {
  const { event } = occurrence;
  const series = selectSeries(state, event.series_id);
  const toldDates = selectExpectedRows(state, event, now).map(
    row => row.original_date,
  );
  return listAnnouncedDates(series, toldDates, now).some(date =>
    isDateInScope(date, occurrence, scope),
  );
}

/** Attendees are not told of a move into the past, so a move back to the time that they have sends no notice. */
export function selectIsReturnToToldTime(
  state: RootState,
  { event, date }: OccurrenceReference,
  move: { from: number; to: number },
  now: number,
): boolean {
  const rows = selectExpectedRows(state, event, now).filter(
    row => !isInSeries(event) || row.original_date === date,
  );
  return (
    move.from <= now &&
    rows.length > 0 &&
    rows.every(row => Date.parse(row.told_start_at!) === move.to)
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
