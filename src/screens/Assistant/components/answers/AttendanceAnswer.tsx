import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { Avatar, ListRow, Text } from '@/components';
import { EventDateRow } from '@/components/attendance/EventDateRow';
import { createDateRange } from '@/domain/calendar/dateRanges';
import { intersectsHours } from '@/domain/calendar/hours';
import { sortByNumber } from '@/domain/collections';
import { countAnswers, getAnswer } from '@/domain/teams/attendance';
import {
  findNextDate,
  getDateKey,
  listDatesInInterval,
  type EventDate,
} from '@/domain/teams/eventDates';
import { getLocalDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import {
  selectAttendeeNamesById,
  selectEventsByAttendeeId,
} from '@/redux/teams/attendance';
import {
  selectDateAttendees,
  selectDateRows,
} from '@/redux/teams/attendanceRows';
import { teamSelectors } from '@/redux/teams/teams';
import {
  ANSWER_LABELS,
  describeDateStart,
  quoteComment,
} from '@/text/teams/attendance';
import { describeFilter } from '@/text/money/periods';
import { formatCount, formatNames, joinWords } from '@/text/phrases';
import { filterByQuery } from '@/text/search';
import { ANSWER_TONES } from '@/theme/appearance/attendanceAppearance';
import { AnswerList, type AnswerProps } from './AnswerList';

const MAX_DETAILED_DATE_COUNT = 2;

export function AttendanceAnswer({ query, now }: AnswerProps<'attendance'>) {
  const {
    period,
    hours,
    attendee_ids: namedIds,
    search_text: searchText,
  } = query;
  const eventsByAttendeeId = useAppSelector(selectEventsByAttendeeId);
  const namesById = useAppSelector(selectAttendeeNamesById);
  const teams = useAppSelector(teamSelectors.selectAll);
  const eventDates = useMemo(() => {
    const teamIds = teams
      .filter(team => team.member_ids.some(id => namedIds.includes(id)))
      .map(team => team.id);
    const attendeeIds =
      namedIds.length > 0
        ? new Set([...namedIds, ...teamIds])
        : eventsByAttendeeId.keys();
    const events = filterByQuery(
      [...attendeeIds].flatMap(id => eventsByAttendeeId.get(id) ?? []),
      searchText ?? '',
      event => event.title,
    );
    if (!period) {
      const datesInProgress = listDatesInInterval(events, {
        startAt: now,
        endAt: now + 1,
      });
      return datesInProgress.concat(findNextDate(events, now) ?? []);
    }
    const range = createDateRange(period.first_day, period.last_day);
    return listDatesInInterval(events, range).filter(date =>
      intersectsHours(date, hours, range),
    );
  }, [eventsByAttendeeId, teams, namedIds, searchText, period, hours, now]);

  const names = namedIds.flatMap(id => namesById.get(id) ?? []);
  const filterText = joinWords(
    `booked with ${formatNames(names) || 'a team or a client'}`,
    !period && 'coming up',
    describeFilter(query, getLocalDate(now)),
  );
  if (eventDates.length === 0) {
    return <Text>I found no appointment or team event {filterText}.</Text>;
  }
  return period && eventDates.length > MAX_DETAILED_DATE_COUNT ? (
    <AnswerList
      summary={`You have ${formatCount(eventDates.length, 'event')} ${filterText}.`}
      items={eventDates}
      renderItem={date => (
        <EventDateRow
          key={getDateKey(date)}
          eventDate={date}
          now={now}
          isInAgenda={period?.first_day === period?.last_day}
        />
      )}
    />
  ) : (
    eventDates.map(date => (
      <DateAnswers
        key={getDateKey(date)}
        eventDate={date}
        namedIds={namedIds}
        now={now}
      />
    ))
  );
}

interface DateAnswersProps {
  eventDate: EventDate;
  /** These contacts are listed first. */
  namedIds: string[];
  now: number;
}

function DateAnswers({ eventDate, namedIds, now }: DateAnswersProps) {
  const { event, date } = eventDate;
  const navigation = useNavigation();
  const contacts = useAppSelector(
    state => selectDateAttendees(state, eventDate, now),
    shallowEqual,
  );
  const rows = useAppSelector(state => selectDateRows(state, eventDate));
  const counts = countAnswers(
    eventDate,
    contacts.map(({ id }) => id),
    rows,
  );
  const attendees = contacts.map(contact => {
    const row = rows.find(({ contact_id }) => contact_id === contact.id);
    return { contact, row, answer: getAnswer(eventDate, row) };
  });
  return (
    <AnswerList
      summary={`${event.title} (${describeDateStart(eventDate, now)}): ${counts.going} going, ${counts.not_going} not going and ${counts.none} without an answer.`}
      items={sortByNumber(attendees, ({ contact, answer }) =>
        namedIds.includes(contact.id)
          ? -1
          : Object.keys(ANSWER_LABELS).indexOf(answer),
      )}
      renderItem={({ contact, row, answer }) => (
        <ListRow
          key={contact.id}
          title={contact.name}
          subtitle={quoteComment(row)}
          leading={<Avatar name={contact.name} />}
          chip={{ label: ANSWER_LABELS[answer], tone: ANSWER_TONES[answer] }}
          onPress={() =>
            navigation.navigate('EventAttendance', { eventId: event.id, date })
          }
        />
      )}
    />
  );
}
