import { groupBy } from '@/domain/collections';
import { findReplyDelivery, needsDecision } from '@/domain/messages/reviews';
import { isReply, type Reply } from '@/domain/messages/threads';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import { floorToMinute } from '@/domain/time';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { selectUnreadThreads } from '@/redux/messages/messages';
import { selectUnconfirmedItems } from '@/redux/reminders/reminderLists';
import { compareText } from '@/text/search';

export const MAX_REPLY_CARD_COUNT = 2;
/** Further reminder cards are collapsed. */
export const INITIAL_CARD_COUNT = 2;

/** The card of an unread reply replaces that of a reminder with no other recipient. */
function hasReplyCard({ occurrence }: ReminderItem, replies: Reply[]): boolean {
  return (
    occurrence?.deliveries.length === 1 &&
    replies.some(reply =>
      needsDecision(reply, findReplyDelivery(reply, occurrence)),
    )
  );
}

/** Reminders for the same contacts and time share a key while one status line is true of all of them. */
function getGroupKey({
  reminder,
  occurrence,
  scheduledAt,
}: ReminderItem): string {
  if (reminder.source_id || reminder.recipient_ids.length === 0) {
    return `${reminder.id}:${scheduledAt}`;
  }
  const nextSteps = occurrence?.deliveries.map(
    ({ contact_id, next_channel, due_at }) =>
      `${contact_id}:${next_channel}:${due_at && floorToMinute(Date.parse(due_at))}`,
  );
  return JSON.stringify([
    scheduledAt,
    occurrence?.status,
    [...reminder.recipient_ids].sort(),
    nextSteps?.sort(),
  ]);
}

/** Takes `(state, now)` and returns the unconfirmed reminders, with one non-empty group per card. */
export const selectReminderGroups = createSingleEntrySelector(
  [selectUnconfirmedItems, selectUnreadThreads],
  (items, threads) => {
    const replies = threads
      .slice(0, MAX_REPLY_CARD_COUNT)
      .map(thread => thread.latestMessage)
      .filter(isReply);
    const cardItems = items.filter(item => !hasReplyCard(item, replies));
    return [...groupBy(cardItems, getGroupKey).values()].map(group =>
      group.sort((first, second) =>
        compareText(first.reminder.title, second.reminder.title),
      ),
    );
  },
);
