import { showToast } from '..';
import type { CalendarEvent } from '@/domain/calendar/events';
import { useServices } from '@/hooks/useServices';
import { deleteEvent } from '@/redux/events/events';
import { selectIsEventAnnounced } from '@/redux/teams/eventAnnouncements';

/** Returns a function that deletes an event, says whether its attendees get a notice, and offers Undo. */
export function useDeleteEvent(): (event: CalendarEvent) => void {
  const { platform, store } = useServices();
  return event => {
    const isAnnounced = selectIsEventAnnounced(
      store.getState(),
      event.id,
      platform.clock.now(),
    );
    showToast(
      isAnnounced ? 'Cancelled. They’ll be told.' : 'Event deleted',
      store.dispatch(deleteEvent(event)),
    );
  };
}
