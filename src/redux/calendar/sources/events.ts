import { weakMapMemoize } from '@reduxjs/toolkit';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { isInSeries, type CalendarEvent } from '@/domain/calendar/events';
import { listEventOccurrences } from '@/domain/calendar/eventSeries';
import { getAnswer, type Attendance } from '@/domain/teams/attendance';
import type { EventDate } from '@/domain/teams/eventDates';
import type { Team } from '@/domain/teams/teams';
import { createMultiEntrySelector } from '@/redux/cache/createMultiEntrySelector';
import {
  getAttendeeId,
  selectAttendeeNamesById,
} from '@/redux/teams/attendance';
import { eventSelectors } from '@/redux/events/events';
import {
  listDateRows,
  selectRowsBySeriesId,
} from '@/redux/teams/attendanceRows';
import { teamSelectors } from '@/redux/teams/teams';
import { joinDetails } from '@/text/phrases';
import { getAttendanceAppearance } from '@/theme/appearance/attendanceAppearance';
import {
  selectQuery,
  type CalendarItem,
  type CalendarQuery,
  type CalendarSource,
} from '../calendarItem';

function hasClientDeclined(
  eventDate: EventDate,
  seriesRows: Attendance[] | undefined,
): boolean {
  return listDateRows(seriesRows, eventDate).some(
    row =>
      row.contact_id === eventDate.event.contact_id &&
      getAnswer(eventDate, row) === 'not_going',
  );
}

/** `event` is the last argument, because the cache allocates a map for each distinct value of the others. */
const listEventItems = weakMapMemoize(
  (
    query: CalendarQuery,
    attendeeName: string | undefined,
    rows: Attendance[] | undefined,
    team: Team | undefined,
    event: CalendarEvent,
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
            listDateRows(rows, { event, date }),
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
      isMovable: true,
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
      query,
      attendeeNamesById.get(getAttendeeId(event)),
      rowsBySeriesId.get(event.series_id),
      teams.find(team => team.id === event.team_id),
      event,
    ),
  );
}

export const selectEventItems: CalendarSource = createMultiEntrySelector(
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
