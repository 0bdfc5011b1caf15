import { showToast } from '@/components';
import { formatAddress } from '@/domain/addresses';
import type { Reply } from '@/domain/messages/threads';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { reviewReply } from '@/redux/messages/reviews';

export function useMarkReplyDone(): (reply: Reply) => void {
  const dispatch = useAppDispatch();
  return ({ id }) => {
    dispatch(reviewReply(id, 'done'));
    showToast('Marked done', () => dispatch(reviewReply(id, 'not_done')));
  };
}

export function useStartCall(): (phoneNumber: string) => void {
  const { links } = useServices().platform;
  return phoneNumber => {
    links
      .openUrl(`tel:${phoneNumber}`)
      .catch(() =>
        showToast(`This device can’t call ${formatAddress(phoneNumber)}.`),
      );
  };
}
