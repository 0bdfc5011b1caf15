import type { RootState } from '@/app/store';
import { isDateInScope } from '@/domain/calendar/editScopes';
import { isInSeries, type CalendarEvent } from '@/domain/calendar/events';
import type {
  EditScope,
  OccurrenceReference,
} from '@/domain/calendar/seriesEdits';
import { getSortDate } from '@/domain/calendar/seriesParts';
import {
  getEarliestUpcomingStart,
  hasBookingConfirmation,
  listAnnouncedDates,
} from '@/domain/teams/announcements';
import type { Attendance } from '@/domain/teams/attendance';
import { findNextDate } from '@/domain/teams/eventDates';
import {
  isReachableAt,
  listAllowedChannels,
  type NoticeReach,
} from '@/domain/teams/reachability';
import { eventSelectors, selectSeries } from '@/redux/events/eventSelectors';
import type { Schemas } from '@/services/api/types';
import { formatNames } from '@/text/phrases';
import {
  selectAttendeeContacts,
  selectEventsByAttendeeId,
  type AttendeeFields,
} from './attendance';
import {
  selectDateRows,
  selectRowsBySeriesId,
  selectRowsWithNoteOrDebt,
} from './attendanceRows';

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

/** True if the server sends attendees a notice when `occurrence` is changed or deleted with `scope`. */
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

/** A move to an upcoming time is also announced if the time that attendees were told has passed. */
export function selectIsMoveAnnounced(
  state: RootState,
  occurrence: OccurrenceReference,
  scope: EditScope,
  now: number,
): boolean {
  return (
    selectIsScopeAnnounced(state, occurrence, scope, now) ||
    selectDateRows(state, occurrence).some(
      row => row.told_start_at && !row.is_cancelled,
    )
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

/** True if deleting dates of the event's series can send a notice, or lose a note or an unpaid fee. */
export function selectNeedsDeletionQuestion(
  state: RootState,
  eventId: string,
  now: number,
): boolean {
  const seriesId =
    eventSelectors.selectById(state, eventId)?.series_id ?? eventId;
  return (
    selectIsEventAnnounced(state, eventId, now) ||
    selectRowsWithNoteOrDebt(state, seriesId).length > 0
  );
}

export function selectAnnouncedEvents(
  state: RootState,
  teamId: string,
  now: number,
): CalendarEvent[] {
  const events = selectEventsByAttendeeId(state).get(teamId) ?? [];
  return events.filter(event => selectIsEventAnnounced(state, event.id, now));
}

/** For an event without channels, the server uses earlier ones, which the device does not know. */
export function selectNoticeReach(
  state: RootState,
  events: AttendeeFields[],
  now: number,
  forecast: Schemas['SendForecast'] = { blocked_ids: [], shortfalls: [] },
): NoticeReach {
  const notices = events.flatMap(
    ({ reminder_channels: channels, ...attendee }) =>
      selectAttendeeContacts(state, attendee).map(contact => ({
        contact,
        channels,
      })),
  );
  const listUnsentNotices = (shortfalls: Schemas['QuotaShortfall'][]) =>
    notices.filter(({ contact, channels }) => {
      const allowedChannels = listAllowedChannels(contact, channels, {
        ...forecast,
        shortfalls,
      });
      return (
        channels.length > 0 && !isReachableAt(contact, allowedChannels, now)
      );
    });
  const unreachedNames = listUnsentNotices(
    forecast.shortfalls.filter(({ allowed_count }) => allowed_count === 0),
  ).map(({ contact }) => contact.name);
  return {
    reachesAnyone: unreachedNames.length < notices.length,
    unreachedNames: formatNames([...new Set(unreachedNames)]),
    exceedsDailyLimit:
      listUnsentNotices(forecast.shortfalls).length > unreachedNames.length,
  };
}

/** The parts of a series can have different attendees. */
export function selectScopeEvents(
  state: RootState,
  occurrence: OccurrenceReference,
  scope: EditScope,
): CalendarEvent[] {
  const events = selectSeries(state, occurrence.event.series_id).filter(event =>
    isDateInScope(getSortDate(event), occurrence, scope),
  );
  return [occurrence.event, ...events];
}
