import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { Interval } from '@/domain/calendar/dateRanges';
import { isInSeries, type CalendarEvent } from '@/domain/calendar/events';
import { listEventOccurrences } from '@/domain/calendar/eventSeries';
import type { OccurrenceReference } from '@/domain/calendar/seriesEdits';
import { getAnswer, type Attendance } from '@/domain/teams/attendance';
import type { EventDate } from '@/domain/teams/eventDates';
import type { Team } from '@/domain/teams/teams';
import { toIsoInstant } from '@/domain/time';
import {
  getAttendeeId,
  selectAttendeeNamesById,
} from '@/redux/teams/attendance';
import { updateOccurrences } from '@/redux/events/eventOccurrences';
import { eventSelectors, updateEvent } from '@/redux/events/events';
import {
  listDateRows,
  selectRowsBySeriesId,
} from '@/redux/teams/attendanceRows';
import { teamSelectors } from '@/redux/teams/teams';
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

function hasClientDeclined(
  eventDate: EventDate,
  seriesRows: Attendance[] | undefined,
): boolean {
  return listDateRows(seriesRows, eventDate.date).some(
    row =>
      row.contact_id === eventDate.event.contact_id &&
      getAnswer(eventDate, row) === 'not_going',
  );
}

const listEventItems = weakMapMemoize(
  (
    event: CalendarEvent,
    query: CalendarQuery,
    attendeeName: string | undefined,
    rows: Attendance[] | undefined,
    team: Team | undefined,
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
        ? getAttendanceAppearance(
            { ...interval, event, date },
            listDateRows(rows, date),
            team,
          )
        : {
            icon: isInSeries(event) ? CalendarSync : CalendarClock,
            tone: 'blue',
          }),
      isAllDay: event.is_all_day,
      isBusy:
        !event.is_all_day &&
        !hasClientDeclined({ ...interval, event, date }, rows),
      open: navigation =>
        attendeeName
          ? navigation.navigate('EventAttendance', { eventId: event.id, date })
          : navigation.navigate('EventEditor', { eventId: event.id, date }),
      occurrence: { event, date },
      moveTo: slot => moveOccurrence({ event, date }, slot),
    })),
);

function listChunkItems(
  events: CalendarEvent[],
  query: CalendarQuery,
  attendeeNamesById: ReturnType<typeof selectAttendeeNamesById>,
  rowsBySeriesId: ReturnType<typeof selectRowsBySeriesId>,
  teams: Team[],
): CalendarItem[] {
  return events.flatMap(event =>
    listEventItems(
      event,
      query,
      attendeeNamesById.get(getAttendeeId(event)),
      rowsBySeriesId.get(event.series_id),
      teams.find(team => team.id === event.team_id),
    ),
  );
}

export const selectEventItems: CalendarSource = createSelector(
  [
    eventSelectors.selectCollection,
    selectQuery,
    selectAttendeeNamesById,
    selectRowsBySeriesId,
    teamSelectors.selectAll,
  ],
  (events, ...inputs) =>
    events.deriveItems(listChunkItems, ...inputs).toArray(),
);
