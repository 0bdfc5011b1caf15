import type { RootState } from '@/app/store';
import { hasBookingConfirmation } from '@/domain/teams/attendance';
import { findNextDate } from '@/domain/teams/eventDates';
import { DAY_MS } from '@/domain/time';
import { eventSelectors } from '@/redux/events/events';
import { selectEventsByAttendeeId } from './attendance';
import { selectRowsBySeriesId } from './attendanceRows';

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
  const earliestStart = event.is_all_day ? now - DAY_MS : now;
  const rows = selectRowsBySeriesId(state).get(event.series_id) ?? [];
  return (
    rows.some(
      ({ told_start_at, is_cancelled }) =>
        told_start_at &&
        !is_cancelled &&
        Date.parse(told_start_at) > earliestStart,
    ) ||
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
