import type { Channel, Contact, Reminder } from '@/services/api/types';
import { getLocalTime } from '../time';

export const CALLING_HOURS = { start: '07:00', end: '22:00' };

export type AddressKind = 'phone' | 'email';

export function getAddressKind(channel: Channel): AddressKind | null {
  if (channel === 'push') {
    return null;
  }
  return channel === 'email' ? 'email' : 'phone';
}

/** Push reaches only the owner. */
export function listRecipientChannels(
  channels: Channel[],
  isOwner: boolean,
): Channel[] {
  return channels.filter(channel => isOwner || channel !== 'push');
}

/** Returns a recipient's channels with their retries. */
export function listChannelSequence(
  { channels, retry_count }: Pick<Reminder, 'channels' | 'retry_count'>,
  isOwner: boolean,
): Channel[] {
  return Array.from({ length: 1 + retry_count }, () =>
    listRecipientChannels(channels, isOwner),
  ).flat();
}

export function isOutsideCallingHours(
  instant: number,
  timeZone: string,
): boolean {
  const time = getLocalTime(instant, timeZone);
  return time < CALLING_HOURS.start || time >= CALLING_HOURS.end;
}

/** Returns the first kind of address that `channels` need and `person` lacks. */
export function findMissingAddressKind(
  person: Pick<Contact, AddressKind>,
  channels: Channel[],
): AddressKind | null {
  return (
    channels
      .map(getAddressKind)
      .find(kind => kind !== null && person[kind] === null) ?? null
  );
}

export function isContactReachable(
  contact: Pick<Contact, AddressKind> &
    Partial<Pick<Contact, `is_${AddressKind}_opted_out`>>,
  channel: Channel,
): boolean {
  const kind = getAddressKind(channel);
  return (
    kind !== null && contact[kind] !== null && !contact[`is_${kind}_opted_out`]
  );
}
