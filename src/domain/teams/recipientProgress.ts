import type { Occurrence } from '@/services/api/types';
import { sortByNumber } from '../collections';
import { wasAttemptSent, type Delivery } from '../reminders/occurrences';

/** From the best outcome to the worst. */
const STATUSES = [
  'confirmed',
  'stopped',
  'waiting',
  'unanswered',
  'unreached',
] as const;

export type RecipientStatus = (typeof STATUSES)[number];

/** One person's outcome of an alert. */
export interface RecipientProgress {
  /** The contact's id, or the delivery's once the contact is deleted. */
  id: string;
  name: string;
  status: RecipientStatus;
  delivery: Delivery;
  occurrence: Occurrence;
}

function getDeliveryStatus({
  status,
  next_channel,
  attempts,
}: Delivery): RecipientStatus {
  if (status === 'acknowledged') {
    return 'confirmed';
  }
  if (status === 'stopped') {
    return 'stopped';
  }
  const wasSent = attempts.some(wasAttemptSent);
  if (status === 'active' && (wasSent || next_channel)) {
    return 'waiting';
  }
  return wasSent ? 'unanswered' : 'unreached';
}

/** Returns the recipients with the worst outcome first, without those who were removed. */
export function listRecipientProgress(
  occurrence: Occurrence,
): RecipientProgress[] {
  const recipients = occurrence.deliveries
    .filter(delivery => delivery.status !== 'cancelled')
    .map(delivery => ({
      id: delivery.contact_id ?? delivery.id,
      name: delivery.recipient_name,
      status: getDeliveryStatus(delivery),
      delivery,
      occurrence,
    }));
  return sortByNumber(recipients, ({ status }) => -STATUSES.indexOf(status));
}

export function countConfirmations(recipients: RecipientProgress[]): number {
  return recipients.filter(({ status }) => status === 'confirmed').length;
}
