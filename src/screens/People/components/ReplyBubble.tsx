import { Button, Column, Row, Text } from '@/components';
import { Bubble } from '@/components/messages/Bubble';
import {
  canUndoReply,
  needsDecision,
  type ReplyDecision,
} from '@/domain/messages/reviews';
import type { Reply } from '@/domain/messages/threads';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { reviewReply, selectReplyDelivery } from '@/redux/messages/messages';
import { formatTime } from '@/text/dates';
import {
  describeReading,
  getMarkDoneLabel,
  getReplyText,
} from '@/text/messages';
import { joinDetails } from '@/text/phrases';
import { useStyles } from '../ThreadScreen.styles';

interface ReplyBubbleProps {
  reply: Reply;
  /** Only the latest unclear reply to a reminder asks whether it is done. */
  canAskQuestion: boolean;
}

export function ReplyBubble({ reply, canAskQuestion }: ReplyBubbleProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const delivery = useAppSelector(state => selectReplyDelivery(state, reply));
  const submitDecision = (decision: ReplyDecision) =>
    dispatch(reviewReply(reply.id, decision));
  return (
    <>
      <Bubble
        text={getReplyText(reply)}
        caption={joinDetails(
          formatTime(reply.received_at),
          describeReading(reply),
          !reply.is_sender_verified && 'sender not verified',
        )}
        action={
          canUndoReply(reply, delivery) && (
            <Button
              variant="text"
              label="Undo"
              onPress={() => submitDecision('not_done')}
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
      {canAskQuestion && needsDecision(reply, delivery) && (
        <Column style={styles.question}>
          <Text variant="button" color="warning">
            {reply.other_delivery_ids.length > 0
              ? 'Are all of these reminders done?'
              : 'Is this reminder done?'}
          </Text>
          <Row wraps gap={10}>
            <Button
              grows
              isCompact
              label={getMarkDoneLabel(reply)}
              onPress={() => submitDecision('done')}
            />
            <Button
              grows
              isCompact
              variant="secondary"
              label={
                delivery?.status === 'active' && delivery.next_channel
                  ? 'Keep trying'
                  : 'Not done'
              }
              onPress={() => submitDecision('not_done')}
              style={styles.questionButton}
            />
          </Row>
        </Column>
      )}
    </>
  );
}
