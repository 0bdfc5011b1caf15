import type { Occurrence } from '@/services/api/types';
import { groupBy, sortByNumber } from '../collections';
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

/** One person's outcome across all reminders of an alert or an event. */
export interface RecipientProgress {
  /** The contact's id, or the delivery's once the contact is deleted. */
  id: string;
  name: string;
  status: RecipientStatus;
  /** The delivery that determines `status`. */
  bestDelivery: Delivery;
  /** Oldest first. */
  deliveries: (Delivery & { occurrence: Occurrence })[];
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
  occurrences: Occurrence[],
): RecipientProgress[] {
  const deliveriesByRecipientId = groupBy(
    sortByNumber(occurrences, occurrence => Date.parse(occurrence.scheduled_at))
      .flatMap(occurrence =>
        occurrence.deliveries.map(delivery => ({ ...delivery, occurrence })),
      )
      .filter(delivery => delivery.status !== 'cancelled'),
    delivery => delivery.contact_id ?? delivery.id,
  );
  const getRank = (delivery: Delivery) =>
    STATUSES.indexOf(getDeliveryStatus(delivery));
  const recipients = [...deliveriesByRecipientId].map(([id, deliveries]) => {
    const bestDelivery = deliveries.reduce((best, delivery) =>
      getRank(delivery) <= getRank(best) ? delivery : best,
    );
    return {
      id,
      name: bestDelivery.recipient_name,
      status: getDeliveryStatus(bestDelivery),
      bestDelivery,
      deliveries,
    };
  });
  return sortByNumber(
    recipients,
    recipient => -getRank(recipient.bestDelivery),
  );
}

export function countConfirmations(recipients: RecipientProgress[]): number {
  return recipients.filter(({ status }) => status === 'confirmed').length;
}
