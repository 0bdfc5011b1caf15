import { showToast } from '@/components';
import type { EventDate } from '@/domain/teams/eventDates';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { sendQueuedWrites } from '@/redux/sync/sendQueuedWrites';

/** Messages one attendee now, or everyone without an answer if `contactId` is null. */
export function useAnswerRequest(
  { event, date }: EventDate,
  contactId: string | null,
  onSent?: () => void,
) {
  const { api } = useServices();
  const dispatch = useAppDispatch();
  return useRequest(async () => {
    await dispatch(sendQueuedWrites());
    await api.call('post', '/events/{event_id}/request-answers', {
      path: { event_id: event.series_id },
      body: {
        original_date: date,
        day_offset: event.day_offset,
        contact_id: contactId,
      },
    });
    onSent?.();
    showToast('Sending it now');
  });
}
