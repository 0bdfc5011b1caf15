import { Button } from '@/components';
import { Bubble } from '@/components/messages/Bubble';
import { canUndoReply, needsDecision } from '@/domain/messages/reviews';
import type { Reply } from '@/domain/messages/threads';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  reviewReply,
  selectHasEventMessageExpired,
  selectIsEventReply,
  selectReplyDelivery,
} from '@/redux/messages/reviews';
import { formatTime } from '@/text/dates';
import { describeReading, getReplyText } from '@/text/reminders/messages';
import { joinDetails } from '@/text/phrases';
import { ReplyQuestion } from './ReplyQuestion';

interface ReplyBubbleProps {
  reply: Reply;
  /** Only the latest unclear reply to a reminder asks whether it is done. */
  canAskQuestion: boolean;
}

export function ReplyBubble({ reply, canAskQuestion }: ReplyBubbleProps) {
  const dispatch = useAppDispatch();
  const delivery = useAppSelector(state => selectReplyDelivery(state, reply));
  const now = useNow();
  const hasExpired = useAppSelector(state =>
    selectHasEventMessageExpired(state, reply, now),
  );
  const hasQuestion =
    canAskQuestion && !hasExpired && needsDecision(reply, delivery);
  const isEvent = useAppSelector(state => selectIsEventReply(state, reply));
  return (
    <>
      <Bubble
        text={getReplyText(reply)}
        caption={joinDetails(
          formatTime(reply.received_at),
          describeReading(reply, isEvent),
          !reply.is_sender_verified && 'sender not verified',
        )}
        action={
          canUndoReply(reply, delivery) && (
            <Button
              variant="text"
              label="Undo"
              onPress={() => dispatch(reviewReply(reply.id, 'not_done'))}
            />
          )
        }
      />
      {reply.answer ? (
        <Bubble
          variant="automatic"
          text={reply.answer}
          caption="Belfry’s answer"
        />
      ) : null}
      {hasQuestion && (
        <ReplyQuestion
          reply={reply}
          isEvent={isEvent}
          hasNextStep={
            delivery?.status === 'active' && delivery.next_channel !== null
          }
        />
      )}
    </>
  );
}
