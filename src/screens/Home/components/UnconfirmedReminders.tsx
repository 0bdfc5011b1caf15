import { useState } from 'react';
import { Banner } from '@/components';
import { ReminderCard } from '@/components/reminders/ReminderCard';
import { SnoozeSheet } from '@/components/reminders/SnoozeSheet';
import { findReplyDelivery, needsDecision } from '@/domain/messages/reviews';
import { isReply } from '@/domain/messages/threads';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import { useAppSelector } from '@/hooks/useStore';
import { selectUnreadThreads } from '@/redux/messages/messages';
import { selectUnconfirmedItems } from '@/redux/reminders/reminderLists';
import { MAX_REPLY_CARD_COUNT } from './UnreadReplies';

const INITIAL_CARD_COUNT = 2;
const PAGE_SIZE = 10;

export function UnconfirmedReminders({ now }: { now: number }) {
  const threads = useAppSelector(selectUnreadThreads);
  const replies = threads
    .slice(0, MAX_REPLY_CARD_COUNT)
    .map(thread => thread.latestMessage)
    .filter(isReply);
  // The card of an unread reply stands in for a reminder that has no other recipient.
  const hasReplyCard = ({ occurrence }: ReminderItem) =>
    occurrence?.deliveries.length === 1 &&
    replies.some(reply =>
      needsDecision(reply, findReplyDelivery(reply, occurrence)),
    );
  const items = useAppSelector(state =>
    selectUnconfirmedItems(state, now),
  ).filter(item => !hasReplyCard(item));
  const [snoozedItem, setSnoozedItem] = useState<ReminderItem | null>(null);
  const [visibleCount, setVisibleCount] = useState(INITIAL_CARD_COUNT);
  return (
    <>
      {items.slice(0, visibleCount).map(item => (
        <ReminderCard
          key={item.occurrence?.id}
          item={item}
          now={now}
          onSnooze={setSnoozedItem}
        />
      ))}
      {items.length > visibleCount && (
        <Banner
          title={`${items.length - visibleCount} more not confirmed`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {snoozedItem && (
        <SnoozeSheet item={snoozedItem} onClose={() => setSnoozedItem(null)} />
      )}
    </>
  );
}
