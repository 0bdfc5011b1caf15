import { showToast, type ToastProps } from '..';
import type { AppThunk } from '@/app/store';
import { isInSeries } from '@/domain/calendar/events';
import type {
  EditScope,
  OccurrenceReference,
} from '@/domain/calendar/seriesEdits';
import { useAppDispatch } from '@/hooks/useStore';
import { deleteOccurrences } from '@/redux/events/eventOccurrences';
import { selectIsScopeAnnounced } from '@/redux/teams/eventAnnouncements';

/** Deletes dates of an event. The toast offers Undo unless attendees get a notice, which `CancellationDialog` asks about. */
export function deleteEventDates(
  occurrence: OccurrenceReference,
  scope: EditScope,
): AppThunk<ToastProps> {
  return (dispatch, getState, { platform }) => {
    const now = platform.clock.now();
    const sendsCancellation = selectIsScopeAnnounced(
      getState(),
      occurrence,
      scope,
      now,
    );
    const undo = dispatch(deleteOccurrences(occurrence, scope));
    const hasSeveralDates = scope !== 'one' && isInSeries(occurrence.event);
    return sendsCancellation
      ? { message: 'Cancelled' }
      : { message: hasSeveralDates ? 'Events deleted' : 'Event deleted', undo };
  };
}

export function useDeleteEvent(): (
  occurrence: OccurrenceReference,
  scope: EditScope,
) => void {
  const dispatch = useAppDispatch();
  return (occurrence, scope) => {
    const { message, undo } = dispatch(deleteEventDates(occurrence, scope));
    showToast(message, undo);
  };
}
