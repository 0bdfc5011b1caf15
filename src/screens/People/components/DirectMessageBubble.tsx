import { Button, usePendingChip } from '@/components';
import { Bubble } from '@/components/messages/Bubble';
import type { DirectMessage } from '@/domain/messages/threads';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { editUnsentMessage } from '@/redux/messages/messages';
import { selectUnsentMutation } from '@/redux/sync/writeQueue';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import { formatTime } from '@/text/dates';
import { describeSend } from '@/text/reminders/messages';
import { joinDetails } from '@/text/phrases';

export function DirectMessageBubble({ message }: { message: DirectMessage }) {
  const dispatch = useAppDispatch();
  const mutation = useAppSelector(state =>
    selectUnsentMutation(state, message.id),
  );
  const pendingLabel = usePendingChip(message.id)?.label;
  const rejection =
    mutation?.status === 'rejected' &&
    `Not sent. ${mutation.errorCode === 'opted_out' ? 'They opted out.' : getErrorCodeMessage(mutation.errorCode ?? 'unknown')}`;
  const hasFailed =
    rejection || message.result === 'failed' || message.result === 'skipped';
  return (
    <Bubble
      variant={hasFailed ? 'failed' : 'outgoing'}
      text={message.text}
      caption={joinDetails(
        formatTime(message.created_at),
        rejection || pendingLabel || describeSend(message),
      )}
      action={
        hasFailed &&
        message.contact_id && (
          <Button
            variant="text"
            label="Edit and resend"
            onPress={() => dispatch(editUnsentMessage(message))}
          />
        )
      }
    />
  );
}
