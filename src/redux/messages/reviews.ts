import { createSelector } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '@/app/store';
import {
  canConfirmDelivery,
  canUndoReply,
  findReplyDelivery,
  needsDecision,
  predictReview,
  type ReplyDecision,
} from '@/domain/messages/reviews';
import { getMessageTime, type Reply } from '@/domain/messages/threads';
import { hasExpired } from '@/domain/reminders/occurrences';
import { isEventAnnouncement } from '@/domain/reminders/sources';
import { toIsoInstant } from '@/domain/time';
import { occurrenceSelectors } from '@/redux/reminders/occurrences';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { queueWrite } from '@/redux/sync/writeQueue';
import type { RecordChange } from '@/redux/sync/writes';
import { buildRequest } from '@/services/api/requests';
import type { Occurrence } from '@/services/api/types';
import { replySelectors, selectReminderText } from './messages';

/** Only a reply to several reminders needs a search: it stores one occurrence's id. */
function selectReplyOccurrences(state: RootState, reply: Reply): Occurrence[] {
  if (reply.other_delivery_ids.length > 0) {
    return selectOccurrencesWithReplyDelivery(state, reply);
  }
  const occurrence = selectReplyOccurrence(state, reply);
  return occurrence ? [occurrence] : [];
}

const selectOccurrencesWithReplyDelivery = createSelector(
  [occurrenceSelectors.selectAll, (_state: RootState, reply: Reply) => reply],
  (occurrences, reply) =>
    occurrences.filter(occurrence => findReplyDelivery(reply, occurrence)),
);

/** Returns a delivery that `reply` answers, preferably one that the owner can still review. */
export function selectReplyDelivery(state: RootState, reply: Reply) {
  const deliveries = selectReplyOccurrences(state, reply).map(occurrence =>
    findReplyDelivery(reply, occurrence),
  );
  return (
    deliveries.find(
      delivery =>
        needsDecision(reply, delivery) || canUndoReply(reply, delivery),
    ) ?? deliveries[0]
  );
}

export function selectReplyOccurrence(state: RootState, reply: Reply) {
  return occurrenceSelectors.selectById(state, reply.occurrence_id);
}

export function selectReplyReminder(state: RootState, reply: Reply) {
  return reminderSelectors.selectById(
    state,
    selectReplyOccurrence(state, reply)?.reminder_id,
  );
}

export function selectIsEventReply(state: RootState, reply: Reply): boolean {
  return isEventAnnouncement(selectReplyReminder(state, reply) ?? {});
}

/** An event's message expires when the server stops accepting answers to it. */
export function selectHasEventMessageExpired(
  state: RootState,
  reply: Reply,
  now: number,
): boolean {
  const occurrence = selectReplyOccurrence(state, reply);
  return (
    occurrence !== undefined &&
    selectIsEventReply(state, reply) &&
    hasExpired(occurrence, now)
  );
}

/** Returns the titles of the reminders that the decision `done` on `reply` confirms. */
export function selectUnconfirmedTitles(
  state: RootState,
  reply: Reply,
): string[] {
  return selectReplyOccurrences(state, reply)
    .filter(occurrence =>
      canConfirmDelivery(findReplyDelivery(reply, occurrence)),
    )
    .map(
      ({ reminder_id }) =>
        selectReminderText(state, reminder_id, getMessageTime(reply))?.title ??
        'Reminder',
    );
}

/** `done` confirms the reminder for the reply's sender. `not_done` undoes the reply's effect, if it had one. */
export function reviewReply(
  replyId: string,
  decision: ReplyDecision,
): AppThunk {
  return (dispatch, getState, { platform }) => {
    const reply = replySelectors.selectById(getState(), replyId);
    if (!reply || reply.decision === decision) {
      return;
    }
    const changes: RecordChange[] = [
      {
        entity: 'replies',
        id: reply.id,
        kind: 'update',
        fields: { decision, is_unread: false },
      },
    ];
    const now = platform.clock.now();
    for (const occurrence of selectReplyOccurrences(getState(), reply)) {
      const fields = predictReview(occurrence, reply, decision, now);
      if (fields !== occurrence) {
        changes.push({
          entity: 'occurrences',
          id: fields.id,
          kind: 'update',
          fields,
        });
      }
    }
    dispatch(
      queueWrite({
        label: reply.text || 'Reply',
        request: buildRequest('post', '/replies/{reply_id}/review', {
          path: { reply_id: reply.id },
          body: { decision, saved_at: toIsoInstant(now) },
        }),
        changes,
      }),
    );
  };
}
