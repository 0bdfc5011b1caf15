import { shallowEqual } from 'react-redux';
import { Button, Column, Row, Text } from '@/components';
import { Bubble } from '@/components/messages/Bubble';
import {
  canUndoReply,
  needsDecision,
  type ReplyDecision,
} from '@/domain/messages/reviews';
import type { Reply } from '@/domain/messages/threads';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  reviewReply,
  selectReplyDelivery,
  selectUnconfirmedTitles,
} from '@/redux/messages/reviews';
import { formatTime } from '@/text/dates';
import {
  describeReading,
  formatMarkDoneLabel,
  getReplyText,
} from '@/text/reminders/messages';
import { formatList, joinDetails } from '@/text/phrases';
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
  const hasQuestion = canAskQuestion && needsDecision(reply, delivery);
  const titles = useAppSelector(
    state => (hasQuestion ? selectUnconfirmedTitles(state, reply) : []),
    shallowEqual,
  );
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
      {hasQuestion && (
        <Column style={styles.question}>
          <Column gap={2}>
            <Text variant="button" color="warning">
              {titles.length > 1
                ? 'Are all of these reminders done?'
                : 'Is this reminder done?'}
            </Text>
            <Text>{formatList(titles)}</Text>
          </Column>
          <Row wraps gap={10}>
            <Button
              grows
              isCompact
              label={formatMarkDoneLabel(titles.length)}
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
