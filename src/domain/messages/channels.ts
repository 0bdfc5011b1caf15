import {
  findMissingAddressKind,
  isContactReachable,
} from '@/domain/reminders/escalation';
import { DAY_MS } from '@/domain/time';
import type { Channel, Contact, Schemas, User } from '@/services/api/types';
import type { Reply } from './threads';

export type MessageChannel = Schemas['DirectMessageCreate']['channel'];

/** The channels that carry text to a contact, in order of preference. */
export const MESSAGE_CHANNELS: MessageChannel[] = ['sms', 'whatsapp', 'email'];
/** WhatsApp delivers free text only for this long after the contact's last message. */
const WHATSAPP_WINDOW_MS = DAY_MS;

export interface ChannelOptions {
  /** The channels that a message can take now, with that of the latest reply first. */
  channels: MessageChannel[];
  /** True if the latest reply came by WhatsApp, and can no longer be answered there. */
  isWhatsAppClosed: boolean;
}

/** `replies` are those of `contact`, oldest first. */
export function getChannelOptions({
  contact,
  replies,
  user,
  availableChannels,
  now,
}: {
  contact: Contact;
  replies: Reply[];
  user: User;
  availableChannels: Channel[];
  now: number;
}): ChannelOptions {
  const isWindowOpen = replies.some(
    reply =>
      reply.channel === 'whatsapp' &&
      !reply.is_from_page &&
      now - Date.parse(reply.sent_at) < WHATSAPP_WINDOW_MS,
  );
  const latestChannel = replies.at(-1)?.channel;
  const channels = MESSAGE_CHANNELS.filter(
    channel =>
      availableChannels.includes(channel) &&
      isContactReachable(contact, channel) &&
      findMissingAddressKind(user, [channel]) === null &&
      (channel !== 'whatsapp' || isWindowOpen),
  );
  return {
    channels: [
      ...channels.filter(channel => channel === latestChannel),
      ...channels.filter(channel => channel !== latestChannel),
    ],
    isWhatsAppClosed: latestChannel === 'whatsapp' && !isWindowOpen,
  };
}
