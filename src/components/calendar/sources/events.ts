import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { getOverlapMs } from '../../../domain/calendar/conflicts';
import {
  getEventInterval,
  type CalendarEvent,
} from '../../../domain/calendar/events';
import type { RecipientProgress } from '../../../domain/teams/recipientProgress';
import { toIsoInstant } from '../../../domain/time';
import {
  getAttendeeId,
  selectAttendeeNamesById,
} from '../../../redux/attendance';
import { eventSelectors, updateEvent } from '../../../redux/events';
import { selectProgressBySourceId } from '../../../redux/recipientProgress';
import { joinDetails } from '../../../text/phrases';
import { getAttendanceAppearance } from '../../attendance/attendanceAppearance';
import {
  selectQuery,
  type CalendarItem,
  type CalendarQuery,
  type CalendarSource,
} from '../calendarItem';

const createEventItem = weakMapMemoize(
  (
    event: CalendarEvent,
    query: CalendarQuery,
    attendeeName: string | undefined,
    recipients: RecipientProgress[] | undefined,
  ): CalendarItem | null => {
    const interval = getEventInterval(event);
    if (getOverlapMs(interval, query) === 0) {
      return null;
    }
    return {
      ...interval,
      kind: 'event',
      recordId: event.id,
      title: event.title,
      caption: joinDetails(
        event.is_all_day && 'All day',
        attendeeName,
        event.location,
      ),
      ...(attendeeName
        ? getAttendanceAppearance(event, recipients)
        : { icon: CalendarClock, tone: 'blue' }),
      isAllDay: event.is_all_day,
      isBusy: !event.is_all_day,
      open: navigation =>
        navigation.navigate(attendeeName ? 'EventAttendance' : 'EventEditor', {
          eventId: event.id,
        }),
      moveTo: slot =>
        updateEvent(event.id, {
          start_at: toIsoInstant(slot.startAt),
          end_at: toIsoInstant(slot.endAt),
        }),
    };
  },
);

export const selectEventItems: CalendarSource = createSelector(
  [
    eventSelectors.selectAll,
    selectQuery,
    selectAttendeeNamesById,
    selectProgressBySourceId,
  ],
  (events, query, attendeeNamesById, progressByEventId) =>
    events.flatMap(
      event =>
        createEventItem(
          event,
          query,
          attendeeNamesById.get(getAttendeeId(event)),
          progressByEventId.get(event.id),
        ) ?? [],
    ),
);
