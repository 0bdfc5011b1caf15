import type { AppThunk, RootState } from '@/app/store';
import { groupBy, sortByNumber } from '@/domain/collections';
import { createId } from '@/domain/ids';
import type { MessageChannel } from '@/domain/messages/channels';
import {
  buildThreads,
  createMessageEntry,
  getMessageTime,
  getPersonKey,
  listReminderEntries,
  type DirectMessage,
  type ReplacedText,
  type Reply,
  type ThreadEntry,
} from '@/domain/messages/threads';
import { toIsoInstant } from '@/domain/time';
import { createIncrementalGroupBy } from '@/redux/cache/createIncrementalGroupBy';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { contactSelectors } from '@/redux/contacts/contacts';
import { occurrenceSelectors } from '@/redux/reminders/occurrences';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { queueWrite, removeRejectedSaves } from '@/redux/sync/writeQueue';
import { buildRequest } from '@/services/api/requests';
import type { Contact } from '@/services/api/types';
import { draftChanged } from './drafts';

export const replySelectors = createEntitySelectors('replies');
const directMessageSelectors = createEntitySelectors('direct_messages');
const replacedTextSelectors = createEntitySelectors('replaced_texts');

const selectRepliesByPerson = createSingleEntrySelector(
  [replySelectors.selectCollection],
  createIncrementalGroupBy(
    (reply: Reply) => (reply.is_from_owner ? null : getPersonKey(reply)),
    getMessageTime,
  ),
);

const selectDirectMessagesByPerson = createSingleEntrySelector(
  [directMessageSelectors.selectCollection],
  createIncrementalGroupBy<DirectMessage, string>(getPersonKey, getMessageTime),
);

/** The owner's replies to their own reminders have no thread. */
export const selectThreads = createSingleEntrySelector(
  [
    selectRepliesByPerson,
    selectDirectMessagesByPerson,
    contactSelectors.selectAll,
  ],
  (replies, directMessages, contacts) =>
    buildThreads(
      [...replies, ...directMessages]
        .filter(([key]) => key !== null)
        .map(([, group]) => group),
      contacts,
    ),
);

const listUnreadReplies = (replies: Reply[]) =>
  replies.filter(reply => reply.is_unread);

/** Returns the unread replies, oldest first. */
export const selectUnreadReplies = createSingleEntrySelector(
  [replySelectors.selectCollection],
  replies =>
    sortByNumber(
      replies.deriveItems(listUnreadReplies).toArray(),
      getMessageTime,
    ),
);

/** Returns threads that hold only their unread replies, so that Home need not group every message. */
export const selectUnreadThreads = createSingleEntrySelector(
  [selectUnreadReplies, contactSelectors.selectAll],
  (replies, contacts) =>
    buildThreads([...groupBy(replies, getPersonKey).values()], contacts),
);

export const selectRepliesByDeliveryId = createSingleEntrySelector(
  [replySelectors.selectCollection],
  createIncrementalGroupBy((reply: Reply) => reply.delivery_id, getMessageTime),
);

/** Returns everything that was sent to and received from one person, oldest first. */
export const selectThreadEntries = createSingleEntrySelector(
  [
    selectThreads,
    occurrenceSelectors.selectAll,
    (_state: RootState, threadId: string) => threadId,
  ],
  (threads, occurrences, threadId) =>
    sortByNumber<ThreadEntry>(
      [
        ...listReminderEntries(occurrences, threadId),
        ...(threads
          .find(({ id }) => id === threadId)
          ?.messages.map(createMessageEntry) ?? []),
      ],
      entry => entry.instant,
    ),
);

const getReplacementTime = (text: ReplacedText) => Date.parse(text.replaced_at);

const selectReplacedTextsByReminderId = createSingleEntrySelector(
  [replacedTextSelectors.selectCollection],
  createIncrementalGroupBy(
    (text: ReplacedText) => text.reminder_id,
    getReplacementTime,
  ),
);

/** Returns the title and body that a reminder had at `instant`. */
export function selectReminderText(
  state: RootState,
  reminderId: string,
  instant: number,
) {
  return (
    selectReplacedTextsByReminderId(state)
      .get(reminderId)
      ?.find(text => getReplacementTime(text) > instant) ??
    reminderSelectors.selectById(state, reminderId)
  );
}

export function markRepliesRead(replies: Reply[]) {
  return queueWrite({
    label: 'Messages',
    request: buildRequest('post', '/replies/read', {
      body: { reply_ids: replies.map(({ id }) => id) },
    }),
    changes: replies.map(({ id }) => ({
      entity: 'replies',
      id,
      kind: 'update',
      fields: { is_unread: false },
    })),
  });
}

export function sendDirectMessage(
  contact: Contact,
  channel: MessageChannel,
  text: string,
): AppThunk {
  return (dispatch, _getState, { platform }) => {
    const body = { id: createId(), contact_id: contact.id, channel, text };
    const savedAt = toIsoInstant(platform.clock.now());
    dispatch(
      queueWrite({
        label: `Message to ${contact.name}`,
        request: buildRequest('post', '/direct-messages', {
          body: { ...body, saved_at: savedAt },
        }),
        changes: [
          {
            entity: 'direct_messages',
            id: body.id,
            kind: 'create',
            record: {
              ...body,
              address:
                (channel === 'email' ? contact.email : contact.phone) ?? '',
              created_at: savedAt,
              result: 'sending',
              skip_reason: null,
              failure_reason: null,
            },
          },
        ],
      }),
    );
  };
}

/** Adds the text of a message that was not sent to its thread's draft, and discards it if it was rejected. */
export function editUnsentMessage({
  id,
  contact_id: contactId,
  text,
}: DirectMessage): AppThunk {
  return (dispatch, getState) => {
    if (!contactId) {
      return;
    }
    const texts = new Set([text, getState().messageDrafts[contactId]]);
    dispatch(
      draftChanged({ contactId, text: [...texts].filter(Boolean).join('\n') }),
    );
    dispatch(removeRejectedSaves(id));
  };
}
