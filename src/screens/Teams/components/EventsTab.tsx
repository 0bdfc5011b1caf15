import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { FloatingButton } from '@/components';
import { AttendedEventList } from '@/components/attendance/AttendedEventList';
import { useBookEvent } from '@/components/attendance/useBookEvent';
import { useAppSelector } from '@/hooks/useStore';
import { selectEventsByAttendeeId } from '@/redux/teams/attendance';
import type { TeamTabProps } from './teamTab';

export function EventsTab({ team, header }: TeamTabProps) {
  const events = useAppSelector(selectEventsByAttendeeId).get(team.id) ?? [];
  const bookEvent = useBookEvent();
  return (
    <>
      <AttendedEventList
        header={header}
        events={events}
        emptyState={{
          icon: CalendarPlus,
          title: 'No events yet',
          message:
            'A team event goes in your calendar and alerts everyone beforehand.',
        }}
      />
      <FloatingButton
        icon={CalendarPlus}
        label="New team event"
        onPress={() => bookEvent({ team_id: team.id })}
      />
    </>
  );
}
