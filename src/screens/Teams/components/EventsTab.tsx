import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useMemo } from 'react';
import { FloatingButton, RecordList } from '@/components';
import { EventDateRow } from '@/components/attendance/EventDateRow';
import { useBookEvent } from '@/components/attendance/useBookEvent';
import { GroupedRow } from '@/components/CardSegment';
import {
  getDateKey,
  listPastDates,
  listUpcomingDates,
} from '@/domain/teams/eventDates';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectEventsByAttendeeId } from '@/redux/teams/attendance';
import type { TeamTabProps } from './teamTab';

export function EventsTab({ team, header }: TeamTabProps) {
  const events = useAppSelector(selectEventsByAttendeeId).get(team.id);
  const now = useNow();
  const items = useMemo(() => {
    const pastDates = listPastDates(events ?? [], now);
    return [
      ...listUpcomingDates(events ?? [], now),
      ...(pastDates.length > 0 ? ['Past', ...pastDates] : []),
    ];
  }, [events, now]);
  const bookEvent = useBookEvent();
  return (
    <>
      <RecordList
        isGrouped
        header={header}
        items={items}
        getKey={getDateKey}
        renderItem={eventDate => (
          <GroupedRow>
            <EventDateRow eventDate={eventDate} now={now} />
          </GroupedRow>
        )}
        emptyState={{
          icon: CalendarPlus,
          title: 'No events planned',
          message:
            'A team event goes in your calendar and asks everyone if they can come.',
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
