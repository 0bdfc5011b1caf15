import { useNavigation } from '@react-navigation/native';
import { SyncedRow, Text } from '..';
import type { EventDate } from '@/domain/teams/eventDates';
import { useAppSelector } from '@/hooks/useStore';
import {
  getAttendeeId,
  selectAttendeeNamesById,
} from '@/redux/teams/attendance';
import { selectDateRows } from '@/redux/teams/attendanceRows';
import { teamSelectors } from '@/redux/teams/teams';
import { describeDateStart, quoteComment } from '@/text/teams/attendance';
import { formatTime } from '@/text/dates';
import { joinDetails, joinWithCommas } from '@/text/phrases';
import { getAttendanceAppearance } from '@/theme/appearance/attendanceAppearance';

interface EventDateRowProps {
  eventDate: EventDate;
  now: number;
  /** Leads with the time and the client, for a list that has a section per day. */
  isInAgenda?: boolean;
}

export function EventDateRow({
  eventDate,
  now,
  isInAgenda,
}: EventDateRowProps) {
  const { event, date, startAt } = eventDate;
  const navigation = useNavigation();
  const rows = useAppSelector(state => selectDateRows(state, eventDate));
  const team = useAppSelector(state =>
    teamSelectors.selectById(state, event.team_id),
  );
  const attendeeName = useAppSelector(selectAttendeeNamesById).get(
    getAttendeeId(event),
  );
  const chip = getAttendanceAppearance(eventDate, rows, team).getChip(now);
  // As a chip, a team's counts would push the date onto a second line.
  const answerCounts = team && chip?.label;
  const params = { eventId: event.id, date };
  const startText = describeDateStart(eventDate, now);
  const content = isInAgenda
    ? {
        title: attendeeName ?? event.title,
        subtitle:
          quoteComment(rows.find(row => row.contact_id === event.contact_id)) ??
          event.title,
        leading: (
          <Text isTabular variant="button" color="accent">
            {event.is_all_day ? 'All day' : formatTime(startAt)}
          </Text>
        ),
        label: `${attendeeName}, ${event.title}, ${startText}`,
      }
    : {
        title: startText,
        subtitle: joinDetails(event.title, answerCounts),
        label: joinWithCommas(event.title, startText, answerCounts),
      };
  return (
    <SyncedRow
      {...content}
      recordId={event.id}
      chip={team ? undefined : chip}
      onPress={() => navigation.navigate('EventAttendance', params)}
      onEdit={() => navigation.navigate('EventEditor', params)}
    />
  );
}
