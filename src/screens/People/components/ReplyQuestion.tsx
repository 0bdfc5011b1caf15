import { shallowEqual } from 'react-redux';
import { Button, Column, Row, Text } from '@/components';
import type { Reply } from '@/domain/messages/threads';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  reviewReply,
  selectReplyOccurrence,
  selectUnconfirmedTitles,
} from '@/redux/messages/reviews';
import { formatDateAndTime } from '@/text/dates';
import { formatList, joinDetails } from '@/text/phrases';
import { formatMarkDoneLabel } from '@/text/reminders/messages';
import { useStyles } from '../ThreadScreen.styles';

interface ReplyQuestionProps {
  reply: Reply;
  isEvent: boolean;
  hasNextStep: boolean;
}

/** Asks the owner what an unclear reply means. */
export function ReplyQuestion({
  reply,
  isEvent,
  hasNextStep,
}: ReplyQuestionProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const now = useNow();
  const titles = useAppSelector(
    state => selectUnconfirmedTitles(state, reply),
    shallowEqual,
  );
  const occurrence = useAppSelector(state =>
    selectReplyOccurrence(state, reply),
  );
  const dueText =
    occurrence && formatDateAndTime(Date.parse(occurrence.scheduled_at), now);
  const texts = isEvent
    ? {
        question: 'Does this mean they’re coming?',
        subject: formatList(titles),
        confirmation: 'Count as yes',
        refusal: 'Don’t count it',
      }
    : {
        question:
          titles.length > 1
            ? 'Are all of these reminders done?'
            : 'Is this reminder done?',
        subject: joinDetails(formatList(titles), dueText),
        confirmation: formatMarkDoneLabel(titles.length),
        refusal: 'Not done',
      };
  return (
    <Column style={styles.question}>
      <Column gap={2}>
        <Text variant="button" color="warning">
          {texts.question}
        </Text>
        <Text>{texts.subject}</Text>
      </Column>
      <Row wraps gap={10}>
        <Button
          grows
          isCompact
          label={texts.confirmation}
          onPress={() => dispatch(reviewReply(reply.id, 'done'))}
        />
        <Button
          grows
          isCompact
          variant="secondary"
          label={hasNextStep ? 'Keep trying' : texts.refusal}
          onPress={() => dispatch(reviewReply(reply.id, 'not_done'))}
          style={styles.questionButton}
        />
      </Row>
    </Column>
  );
}
