import { formatAddress } from '@/domain/addresses';
import {
  isReply,
  type Message,
  type Reply,
  type Thread,
} from '@/domain/messages/threads';
import { getLocalDate, HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { Contact, Schemas } from '@/services/api/types';
import { formatRelativeDate, formatTime, formatTimeZone } from '../dates';
import { CHANNEL_TEXTS, describeAttempt } from './deliveries';
import { joinDetails } from '../phrases';

const MEDIA_NAMES: Record<Schemas['MediaKind'], string> = {
  image: 'a picture',
  audio: 'a voice message',
  video: 'a video',
  file: 'a file',
  location: 'a location',
};

const READING_TEXTS: Partial<
  Record<Schemas['ReplyOutcome'] | Schemas['ReplyDecision'], string>
> = {
  confirmed: 'counted as done',
  declined: 'can’t come',
  took_over: 'will check',
  unavailable: 'can’t check',
  snoozed: 'snoozed',
  opted_out: 'opted out',
  opted_in: 'opted back in',
  automatic: 'automatic reply',
  ambiguous: 'asked which reminder',
  no_effect: 'changed nothing',
  done: 'you marked it done',
  not_done: 'not counted',
};

const EVENT_READING_TEXTS: typeof READING_TEXTS = {
  ...READING_TEXTS,
  confirmed: 'counted as a yes',
  done: 'you counted it as a yes',
};

/** Returns how a reply was read, or undefined if it was only passed on. */
export function describeReading(
  reply: Reply,
  isEvent = false,
): string | undefined {
  const texts = isEvent ? EVENT_READING_TEXTS : READING_TEXTS;
  return texts[reply.decision ?? reply.outcome];
}

export function formatMarkDoneLabel(reminderCount: number): string {
  return reminderCount > 1 ? `Mark ${reminderCount} done` : 'Mark done';
}

export function getReplyText({ text, media_kind }: Reply): string {
  const mediaNote =
    media_kind && `Sent ${MEDIA_NAMES[media_kind]}, which Belfry can’t show`;
  return [text, mediaNote].filter(Boolean).join('\n') || 'An empty message';
}

export function getThreadName({
  id,
  contact,
}: Pick<Thread, 'id' | 'contact'>): string {
  return contact?.name ?? formatAddress(id);
}

export function getMessageText(message: Message): string {
  return isReply(message) ? getReplyText(message) : `You: ${message.text}`;
}

/** Returns text such as "Text · Delivered". */
export function describeSend(
  send: Parameters<typeof describeAttempt>[0],
): string {
  return joinDetails(
    CHANNEL_TEXTS[send.channel].shortName,
    describeAttempt(send),
  );
}

/** Returns text such as "Lisbon · 09:41 there". */
export function describeLocalTime(contact: Contact, now: number): string {
  return joinDetails(
    formatTimeZone(contact.time_zone),
    `${formatTime(now, contact.time_zone)} there`,
  );
}

/** Returns "Just now", "2 min ago", today's time, or an earlier date. */
export function formatMessageAge(instant: number, now: number): string {
  const age = now - instant;
  if (age < HOUR_MS) {
    return age < MINUTE_MS
      ? 'Just now'
      : `${Math.floor(age / MINUTE_MS)} min ago`;
  }
  const [date, today] = [getLocalDate(instant), getLocalDate(now)];
  return date === today ? formatTime(instant) : formatRelativeDate(date, today);
}
