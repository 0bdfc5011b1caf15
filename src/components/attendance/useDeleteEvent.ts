import { showToast } from '..';
import type { CalendarEvent } from '@/domain/calendar/events';
import { useServices } from '@/hooks/useServices';
import { deleteEvent } from '@/redux/events/events';
import { selectIsEventAnnounced } from '@/redux/teams/eventAnnouncements';

/** Returns a function that deletes an event. It offers Undo unless attendees get a notice, which `CancellationDialog` asks about. */
export function useDeleteEvent(): (event: CalendarEvent) => void {
  const { platform, store } = useServices();
  return event => {
    const isAnnounced = selectIsEventAnnounced(
      store.getState(),
      event.id,
      platform.clock.now(),
    );
    const undo = store.dispatch(deleteEvent(event));
    if (isAnnounced) {
      showToast('Cancelled. They’ll be told.');
    } else {
      showToast('Event deleted', undo);
    }
  };
}
