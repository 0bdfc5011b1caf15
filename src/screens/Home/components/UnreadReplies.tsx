import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Phone from 'lucide-react-native/icons/phone';
import X from 'lucide-react-native/icons/x';
import {
  Avatar,
  Banner,
  Button,
  Card,
  Column,
  IconButton,
  Row,
  Text,
} from '@/components';
import { Bubble } from '@/components/messages/Bubble';
import {
  useMarkReplyDone,
  useStartCall,
} from '@/components/messages/useReplyActions';
import { needsDecision } from '@/domain/messages/reviews';
import { isReply, type Thread } from '@/domain/messages/threads';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  markRepliesRead,
  selectUnreadThreads,
} from '@/redux/messages/messages';
import {
  selectIsEventReply,
  selectReplyDelivery,
  selectReplyOccurrence,
  selectReplyReminder,
  selectUnconfirmedTitles,
} from '@/redux/messages/reviews';
import type { Schemas } from '@/services/api/types';
import { formatDateAndTime } from '@/text/dates';
import {
  formatMarkDoneLabel,
  formatMessageAge,
  getReplyText,
  getThreadName,
} from '@/text/reminders/messages';
import { formatCount, joinDetails } from '@/text/phrases';
import { MAX_REPLY_CARD_COUNT } from '../reminderGroups';

const MAX_BUBBLE_COUNT = 3;
const MAX_LINE_COUNT = 5;
const ACTION_TEXTS: Partial<Record<Schemas['ReplyOutcome'], string>> = {
  declined: 'can’t come',
  opted_out: 'opted out',
};

export function UnreadReplies({ now }: { now: number }) {
  const navigation = useNavigation();
  const threads = useAppSelector(selectUnreadThreads);
  const hiddenCount = threads.length - MAX_REPLY_CARD_COUNT;
  return (
    <>
      {threads.slice(0, MAX_REPLY_CARD_COUNT).map(thread => (
        <UnreadThreadCard key={thread.id} thread={thread} now={now} />
      ))}
      {hiddenCount > 0 && (
        <Banner
          icon={MessagesSquare}
          title={`${formatCount(hiddenCount, 'more person', 'more people')} replied`}
          onPress={() => navigation.navigate('Messages')}
        />
      )}
    </>
  );
}

function UnreadThreadCard({ thread, now }: { thread: Thread; now: number }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const startCall = useStartCall();
  const markReplyDone = useMarkReplyDone();
  const replies = thread.messages.filter(isReply);
  const latestReply = replies.at(-1)!;
  const delivery = useAppSelector(state =>
    selectReplyDelivery(state, latestReply),
  );
  const unconfirmedCount = useAppSelector(
    state => selectUnconfirmedTitles(state, latestReply).length,
  );
  const reminder = useAppSelector(state =>
    selectReplyReminder(state, latestReply),
  );
  const occurrence = useAppSelector(state =>
    selectReplyOccurrence(state, latestReply),
  );
  const isEvent = useAppSelector(state =>
    selectIsEventReply(state, latestReply),
  );
  const canMarkDone = !isEvent && needsDecision(latestReply, delivery);
  const subject =
    canMarkDone && reminder && occurrence
      ? `${reminder.title} (${formatDateAndTime(Date.parse(occurrence.scheduled_at), now)})`
      : reminder?.title;
  const name = getThreadName(thread);
  const phoneNumber = thread.contact?.phone;
  const visibleReplies = replies.slice(-MAX_BUBBLE_COUNT);

  return (
    <Card outline="warning">
      <Row gap={8}>
        <Avatar name={name} size={36} />
        <Column flex={1} gap={0}>
          <Text variant="row" numberOfLines={2}>
            {name} {ACTION_TEXTS[latestReply.outcome] ?? 'replied'}
          </Text>
          <Text variant="caption" color="muted">
            {joinDetails(
              formatMessageAge(Date.parse(latestReply.received_at), now),
              replies.length > MAX_BUBBLE_COUNT && `${replies.length} messages`,
              subject,
            )}
          </Text>
        </Column>
        <IconButton
          icon={X}
          variant="plain"
          label="Mark as read"
          onPress={() => dispatch(markRepliesRead(visibleReplies))}
        />
      </Row>
      <Column gap={6}>
        {visibleReplies.map(reply => (
          <Bubble
            key={reply.id}
            text={getReplyText(reply)}
            numberOfLines={MAX_LINE_COUNT}
          />
        ))}
      </Column>
      <Row wraps gap={8}>
        {phoneNumber ? (
          <Button
            grows
            isCompact
            icon={Phone}
            label="Call"
            onPress={() => startCall(phoneNumber)}
          />
        ) : null}
        <Button
          grows
          isCompact
          variant={phoneNumber ? 'secondary' : 'primary'}
          label={latestReply.outcome === 'opted_out' ? 'Open' : 'Reply'}
          onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
        />
        {canMarkDone && (
          <Button
            grows
            isCompact
            variant="secondary"
            label={formatMarkDoneLabel(unconfirmedCount)}
            onPress={() => markReplyDone(latestReply)}
          />
        )}
      </Row>
    </Card>
  );
}
