import type { Channel, Contact } from '@/services/api/types';
import { MESSAGE_CHANNELS } from '../messages/channels';
import { isContactReachable } from '../reminders/escalation';

export function isUnreachable(contact: Contact, channels: Channel[]): boolean {
  return !channels.some(channel => isContactReachable(contact, channel));
}

export function listUnreachableContacts(
  contacts: Contact[],
  channels: Channel[],
): Contact[] {
  return contacts.filter(contact => isUnreachable(contact, channels));
}

/** Adds a channel only if it reaches a contact that the earlier ones do not. */
export function chooseDefaultChannels(
  contacts: Contact[],
  availableChannels: Channel[],
): Channel[] {
  const candidates = MESSAGE_CHANNELS.filter(channel =>
    availableChannels.includes(channel),
  );
  const channels: Channel[] = [];
  for (const channel of candidates) {
    if (
      listUnreachableContacts(contacts, channels).some(contact =>
        isContactReachable(contact, channel),
      )
    ) {
      channels.push(channel);
    }
  }
  return channels.length > 0 ? channels : candidates.slice(0, 1);
}
