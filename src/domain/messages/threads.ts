import { groupBy, sortByNumber } from '@/domain/collections';
import type { Delivery } from '@/domain/reminders/occurrences';
import type {
  Contact,
  EntityRecord,
  Occurrence,
  Schemas,
} from '@/services/api/types';

export type Reply = EntityRecord<'replies'>;
export type DirectMessage = EntityRecord<'direct_messages'>;
export type ReplacedText = EntityRecord<'replaced_texts'>;
/** What a person wrote, in either direction. */
export type Message = Reply | DirectMessage;

interface EntryBase {
  id: string;
  instant: number;
}

type MessageEntry = EntryBase &
  (
    { kind: 'reply'; record: Reply } | { kind: 'direct'; record: DirectMessage }
  );

/** One of the reminders that a sent message carries. */
export interface MessagePart {
  occurrence: Occurrence;
  role: Schemas['DeliveryRole'];
  attempt: Schemas['AttemptRecord'];
}

/** One of the reminders that a tap on a link, or a key in a call, answered. */
export interface ConfirmationPart extends Omit<MessagePart, 'attempt'> {
  delivery: Delivery;
}

type ReminderEntry = EntryBase &
  (
    | { kind: 'attempt'; parts: MessagePart[] }
    | { kind: 'confirmation'; parts: ConfirmationPart[] }
  );

export type ThreadEntry = MessageEntry | ReminderEntry;

export interface Thread {
  /** The contact's id, or the address if no contact has it. */
  id: string;
  contact: Contact | undefined;
  messages: Message[];
  latestMessage: Message;
}

export function isReply(message: Message): message is Reply {
  return 'outcome' in message;
}

export function getMessageTime(message: Message): number {
  return Date.parse(
    isReply(message) ? message.received_at : message.created_at,
  );
}

export function getPersonKey(message: Message): string {
  return message.contact_id ?? message.address;
}

/** Merges `groups`, each with one `getPersonKey` and oldest first, into a thread per person, latest first. */
export function buildThreads(
  groups: Message[][],
  contacts: Contact[],
): Thread[] {
  const contactsByKey = new Map(
    contacts.flatMap(contact =>
      [contact.id, contact.phone, contact.email].flatMap(key =>
        key ? [[key, contact] as const] : [],
      ),
    ),
  );
  const groupsByThreadId = groupBy(groups, group => {
    const message = group.at(-1)!;
    const contact =
      contactsByKey.get(getPersonKey(message)) ??
      contactsByKey.get(message.address);
    return contact?.id ?? message.address;
  });
  const threads = [...groupsByThreadId].map(([id, threadGroups]) => ({
    id,
    contact: contactsByKey.get(id),
    messages: ([] as Message[]).concat(...threadGroups),
    latestMessage: sortByNumber(
      threadGroups.map(group => group.at(-1)!),
      getMessageTime,
    ).at(-1)!,
  }));
  return sortByNumber(threads, thread => -getMessageTime(thread.latestMessage));
}

export function createMessageEntry(record: Message): MessageEntry {
  const fields = { id: record.id, instant: getMessageTime(record) };
  return isReply(record)
    ? { ...fields, kind: 'reply', record }
    : { ...fields, kind: 'direct', record };
}

export function listReplies(entries: ThreadEntry[]): Reply[] {
  return entries.flatMap(entry => (entry.kind === 'reply' ? entry.record : []));
}

/** Returns the reminders sent to a contact, and their confirmations by link or keypad, which leave no reply. */
export function listReminderEntries(
  occurrences: Occurrence[],
  contactId: string,
): ReminderEntry[] {
  const parts: MessagePart[] = [];
  const confirmations: ConfirmationPart[] = [];

  function addDelivery(
    occurrence: Occurrence,
    delivery: Delivery,
    role: MessagePart['role'],
  ): void {
    if (delivery.contact_id !== contactId) {
      return;
    }
    for (const attempt of delivery.attempts) {
      if (attempt.result !== 'skipped') {
        parts.push({ occurrence, role, attempt });
      }
    }
    const method = delivery.acknowledgement_method;
    if (delivery.ended_at && (method === 'link' || method === 'keypad')) {
      confirmations.push({ occurrence, role, delivery });
    }
  }

  for (const occurrence of occurrences) {
    for (const delivery of occurrence.deliveries) {
      addDelivery(occurrence, delivery, 'recipient');
    }
    for (const delivery of occurrence.backup_deliveries) {
      addDelivery(occurrence, delivery, delivery.role);
    }
  }
  const partsByMessageId = groupBy(
    parts,
    ({ attempt }) => attempt.shared_message_id ?? attempt.id,
  );
  const messages = [...partsByMessageId].map(
    ([id, messageParts]): ReminderEntry => ({
      kind: 'attempt',
      id,
      instant: Date.parse(messageParts[0]!.attempt.attempted_at),
      parts: sortByNumber(
        messageParts,
        ({ attempt }) => attempt.reply_number ?? 0,
      ),
    }),
  );
  const confirmationsByTime = groupBy(confirmations, ({ delivery }) =>
    Date.parse(delivery.ended_at!),
  );
  const confirmationEntries = [...confirmationsByTime].map(
    ([instant, confirmationParts]): ReminderEntry => ({
      kind: 'confirmation',
      id: confirmationParts[0]!.delivery.id,
      instant,
      parts: confirmationParts,
    }),
  );
  return [...messages, ...confirmationEntries];
}
