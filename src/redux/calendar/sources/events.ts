import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { Interval } from '@/domain/calendar/dateRanges';
import { isInSeries, type CalendarEvent } from '@/domain/calendar/events';
import { listEventOccurrences } from '@/domain/calendar/eventSeries';
import type { OccurrenceReference } from '@/domain/calendar/seriesEdits';
import type { RecipientProgress } from '@/domain/teams/recipientProgress';
import { toIsoInstant } from '@/domain/time';
import {
  getAttendeeId,
  selectAttendeeNamesById,
} from '@/redux/teams/attendance';
import { updateOccurrences } from '@/redux/events/eventOccurrences';
import { eventSelectors, updateEvent } from '@/redux/events/events';
import { selectProgressBySourceId } from '@/redux/teams/recipientProgress';
import type { AppThunk } from '@/app/store';
import { makeUndoable, type UndoWrite } from '@/redux/sync/writeQueue';
import { joinDetails } from '@/text/phrases';
import { getAttendanceAppearance } from '@/theme/appearance/attendanceAppearance';
import {
  selectQuery,
  type CalendarItem,
  type CalendarQuery,
  type CalendarSource,
} from '../calendarItem';

/** Moves one occurrence and leaves the rest of its series in place. */
function moveOccurrence(
  occurrence: OccurrenceReference,
  slot: Interval,
): AppThunk<UndoWrite | void> {
  const times = {
    start_at: toIsoInstant(slot.startAt),
    end_at: toIsoInstant(slot.endAt),
  };
  return isInSeries(occurrence.event)
    ? makeUndoable(updateOccurrences(occurrence, 'one', times))
    : updateEvent(occurrence.event.id, times);
}

const listEventItems = weakMapMemoize(
  (
    event: CalendarEvent,
    query: CalendarQuery,
    attendeeName: string | undefined,
    recipients: RecipientProgress[] | undefined,
  ): CalendarItem[] =>
    listEventOccurrences(event, query).map(({ date, ...interval }) => ({
      ...interval,
      kind: 'event',
      recordId: event.id,
      title: event.title,
      caption: joinDetails(
        event.is_all_day && 'All day',
        attendeeName,
        event.location,
        isInSeries(event) && 'Repeats',
      ),
      ...(attendeeName
        ? getAttendanceAppearance(event, recipients)
        : {
            icon: isInSeries(event) ? CalendarSync : CalendarClock,
            tone: 'blue',
          }),
      isAllDay: event.is_all_day,
      isBusy: !event.is_all_day,
      open: navigation =>
        attendeeName
          ? navigation.navigate('EventAttendance', { eventId: event.id })
          : navigation.navigate('EventEditor', { eventId: event.id, date }),
      moveTo: slot => moveOccurrence({ event, date }, slot),
    })),
);

export const selectEventItems: CalendarSource = createSelector(
  [
    eventSelectors.selectAll,
    selectQuery,
    selectAttendeeNamesById,
    selectProgressBySourceId,
  ],
  (events, query, attendeeNamesById, progressByEventId) =>
    events.flatMap(event =>
      listEventItems(
        event,
        query,
        attendeeNamesById.get(getAttendeeId(event)),
        progressByEventId.get(event.id),
      ),
    ),
);
