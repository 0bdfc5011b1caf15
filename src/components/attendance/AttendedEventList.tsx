import type { ReactNode } from 'react';
import { RecordList, type EmptyStateProps } from '..';
import type { CalendarEvent } from '@/domain/calendar/events';
import { splitUpcomingEvents } from '@/domain/teams/attendedEvents';
import { useNow } from '@/hooks/useNow';
import { AttendedEventCard } from './AttendedEventCard';

interface AttendedEventListProps {
  /** Earliest first. */
  events: CalendarEvent[];
  showsAttendee?: boolean;
  header: ReactNode;
  emptyState: EmptyStateProps;
}

export function AttendedEventList({
  events,
  showsAttendee,
  ...list
}: AttendedEventListProps) {
  const now = useNow();
  const { upcomingEvents, pastEvents } = splitUpcomingEvents(events, now);
  return (
    <RecordList
      {...list}
      items={
        pastEvents.length > 0
          ? [...upcomingEvents, 'Past', ...pastEvents]
          : upcomingEvents
      }
      getKey={event => event.id}
      renderItem={event => (
        <AttendedEventCard
          event={event}
          now={now}
          showsAttendee={showsAttendee}
        />
      )}
    />
  );
}
