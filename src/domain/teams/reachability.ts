import type { Channel, Contact, Schemas } from '@/services/api/types';
import { MESSAGE_CHANNELS } from '../messages/channels';
import {
  getAddressKind,
  isContactReachable,
  isOutsideCallingHours,
} from '../reminders/escalation';

/** Who would get a notice about an event now. */
export interface NoticeReach {
  reachesAnyone: boolean;
  /** Empty if everyone is reached. */
  unreachedNames: string;
  /** A daily limit allows only some of the messages. */
  exceedsDailyLimit: boolean;
}

export function isUnreachable(contact: Contact, channels: Channel[]): boolean {
  return !channels.some(channel => isContactReachable(contact, channel));
}

/** A message about an event is never urgent, so a call counts only in the contact's calling hours. */
export function isReachableAt(
  contact: Contact,
  channels: Channel[],
  instant: number,
): boolean {
  return channels.some(
    channel =>
      isContactReachable(contact, channel) &&
      !(
        channel === 'voice' && isOutsideCallingHours(instant, contact.time_zone)
      ),
  );
}

/** Omits the channels on which the server refuses the contact's number, or that are in `shortfalls`. */
export function listAllowedChannels(
  contact: Contact,
  channels: Channel[],
  { blocked_ids, shortfalls }: Schemas['SendForecast'],
): Channel[] {
  const isNumberBlocked = blocked_ids.includes(contact.id);
  return channels.filter(
    channel =>
      !(isNumberBlocked && getAddressKind(channel) === 'phone') &&
      !shortfalls.some(shortfall => shortfall.channel === channel),
  );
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
