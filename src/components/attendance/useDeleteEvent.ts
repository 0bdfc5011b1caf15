import { showToast } from '..';
import { isInSeries } from '@/domain/calendar/events';
import type {
  EditScope,
  OccurrenceReference,
} from '@/domain/calendar/seriesEdits';
import { useServices } from '@/hooks/useServices';
import { deleteOccurrences } from '@/redux/events/eventOccurrences';
import { selectSendsCancellation } from '@/redux/teams/eventAnnouncements';

/** Returns a function that deletes dates of an event. It offers Undo unless attendees get a notice, which `CancellationDialog` asks about. */
export function useDeleteEvent(): (
  occurrence: OccurrenceReference,
  scope: EditScope,
) => void {
  const { platform, store } = useServices();
  return (occurrence, scope) => {
    const sendsCancellation = selectSendsCancellation(
      store.getState(),
      occurrence,
      scope,
      platform.clock.now(),
    );
    const undo = store.dispatch(deleteOccurrences(occurrence, scope));
    if (sendsCancellation) {
      showToast('Cancelled. They’ll be told.');
    } else {
      showToast(
        scope !== 'one' && isInSeries(occurrence.event)
          ? 'Events deleted'
          : 'Event deleted',
        undo,
      );
    }
  };
}
