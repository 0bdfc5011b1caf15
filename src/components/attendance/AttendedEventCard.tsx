import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { IconTile, RowCard, SyncedRow } from '..';
import type { CalendarEvent } from '@/domain/calendar/events';
import { useAppSelector } from '@/hooks/useStore';
import {
  getAttendeeId,
  selectAttendeeNamesById,
} from '@/redux/teams/attendance';
import { selectProgressBySourceId } from '@/redux/teams/recipientProgress';
import { describeEventStart } from '@/text/teams';
import { getAttendanceAppearance } from '@/theme/appearance/attendanceAppearance';

interface AttendedEventCardProps {
  event: CalendarEvent;
  now: number;
  /** Makes the team's or the client's name the title, for a list of several attendees' events. */
  showsAttendee?: boolean;
}

export const AttendedEventCard = memo(function AttendedEventCard({
  event,
  now,
  showsAttendee,
}: AttendedEventCardProps) {
  const navigation = useNavigation();
  const recipients = useAppSelector(state =>
    selectProgressBySourceId(state).get(event.id),
  );
  const attendeeName = useAppSelector(
    state =>
      showsAttendee && selectAttendeeNamesById(state).get(getAttendeeId(event)),
  );
  const { chip, ...tile } = getAttendanceAppearance(event, recipients);
  const startText = describeEventStart(event, now);
  return (
    <RowCard>
      <SyncedRow
        recordId={event.id}
        title={attendeeName || event.title}
        subtitle={attendeeName ? `${event.title}\n${startText}` : startText}
        leading={<IconTile {...tile} />}
        chip={chip}
        onPress={() =>
          navigation.navigate('EventAttendance', { eventId: event.id })
        }
        onEdit={() => navigation.navigate('EventEditor', { eventId: event.id })}
      />
    </RowCard>
  );
});
