// Which readings of a reply the owner can overrule, and what screens show until the server's result arrives.
import { isConfirmed, type Delivery } from '@/domain/reminders/occurrences';
import { toIsoInstant } from '@/domain/time';
import type { Occurrence, Schemas } from '@/services/api/types';
import type { Reply } from './threads';

export type ReplyDecision = Schemas['ReplyDecision'];

export function findReplyDelivery(
  reply: Reply,
  occurrence: Occurrence | undefined,
): Delivery | undefined {
  return occurrence?.deliveries.find(
    ({ id }) =>
      id === reply.delivery_id || reply.other_delivery_ids.includes(id),
  );
}

/** Returns whether the decision `done` would change `delivery`. */
export function canConfirmDelivery(delivery: Delivery | undefined): boolean {
  return (
    delivery !== undefined &&
    !isConfirmed(delivery) &&
    delivery.status !== 'cancelled'
  );
}

/** Returns whether the owner has yet to say if `reply` confirms its reminder. */
export function needsDecision(
  reply: Reply,
  delivery: Delivery | undefined,
): boolean {
  return (
    reply.outcome === 'forwarded' &&
    reply.decision === null &&
    (delivery?.status === 'active' || delivery?.status === 'exhausted')
  );
}

export function canUndoReply(
  reply: Reply,
  delivery: Delivery | undefined,
): boolean {
  switch (reply.decision ?? reply.outcome) {
    case 'done':
      return delivery?.acknowledgement_method === 'app';
    case 'confirmed':
      return delivery?.status === 'acknowledged';
    case 'declined':
      return delivery?.status === 'declined';
    case 'snoozed':
      return delivery?.is_snoozed === true;
    default:
      return false;
  }
}

export function predictReview(
  occurrence: Occurrence,
  reply: Reply,
  decision: ReplyDecision,
  now: number,
): Occurrence {
  const delivery = findReplyDelivery(reply, occurrence);
  const updateDelivery = (fields: Partial<Delivery>) =>
    occurrence.deliveries.map(other =>
      other === delivery ? { ...other, ...fields, is_snoozed: false } : other,
    );
  if (decision === 'done') {
    if (!canConfirmDelivery(delivery)) {
      return occurrence;
    }
    const endedAt = toIsoInstant(now);
    const deliveries = updateDelivery({
      status: 'acknowledged',
      acknowledgement_method: 'app',
      due_at: null,
      ended_at: endedAt,
    });
    const isComplete = deliveries.every(
      other => isConfirmed(other) || other.status === 'cancelled',
    );
    return isComplete
      ? {
          ...occurrence,
          deliveries,
          status: 'acknowledged',
          acknowledged_at: endedAt,
          snoozed_until: null,
        }
      : { ...occurrence, deliveries };
  }
  if (!canUndoReply(reply, delivery)) {
    return occurrence;
  }
  return {
    ...occurrence,
    deliveries: updateDelivery({
      status: 'active',
      acknowledgement_method: null,
      ended_at: null,
    }),
    status: 'sending',
    acknowledged_at: null,
    snoozed_until: null,
  };
}
