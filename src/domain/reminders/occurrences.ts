// Predicts the result of the owner's actions, which screens show until the server's record arrives.
import type { Occurrence, Reminder, Schemas } from '@/services/api/types';
import { deriveId } from '../ids';
import { toIsoInstant } from '../time';
import { listRecipientChannels } from './escalation';

export type Delivery = Schemas['DeliveryRecord'];

export function getOccurrenceId(
  reminderId: string,
  scheduledAt: number,
): string {
  return deriveId(reminderId, String(Math.floor(scheduledAt / 1000)));
}

export function getDueTime(occurrence: Occurrence): number {
  return Date.parse(occurrence.snoozed_until ?? occurrence.scheduled_at);
}

export function createPlannedOccurrence(
  reminder: Reminder,
  scheduledAt: number,
): Occurrence {
  const id = getOccurrenceId(reminder.id, scheduledAt);
  const contactIds = reminder.includes_owner
    ? [null, ...reminder.recipient_ids]
    : reminder.recipient_ids;
  return {
    id,
    reminder_id: reminder.id,
    scheduled_at: toIsoInstant(scheduledAt),
    status: 'sending',
    snoozed_until: null,
    acknowledged_at: null,
    deliveries: contactIds.map(contactId => ({
      id: contactId ?? id,
      is_owner: contactId === null,
      contact_id: contactId,
      recipient_name: '',
      is_snoozed: false,
      attempts: [],
      ...getFirstStep(reminder, contactId === null, scheduledAt),
    })),
  };
}

export function isConfirmed(delivery: Delivery): boolean {
  return delivery.status === 'acknowledged' || delivery.status === 'stopped';
}

export function wasAttemptSent({
  skip_reason,
  failure_reason,
}: Schemas['AttemptRecord']): boolean {
  return (
    !skip_reason &&
    failure_reason !== 'rejected' &&
    failure_reason !== 'gateway_unavailable'
  );
}

export function predictAcknowledgement(
  occurrence: Occurrence,
  now: number,
  isOwnDeliveryOnly = false,
): Occurrence {
  const endedAt = toIsoInstant(now);
  const { deliveries, affectsAll } = updateOpenDeliveries(
    occurrence,
    isOwnDeliveryOnly,
    delivery => ({
      status: delivery.is_owner ? 'acknowledged' : 'stopped',
      acknowledgement_method: delivery.is_owner ? 'app' : null,
      due_at: null,
      is_snoozed: false,
      ended_at: endedAt,
    }),
  );
  return affectsAll
    ? {
        ...occurrence,
        deliveries,
        status: 'acknowledged',
        acknowledged_at: endedAt,
        snoozed_until: null,
      }
    : { ...occurrence, deliveries };
}

export function predictSnooze(
  occurrence: Occurrence,
  reminder: Reminder,
  until: number,
  isOwnDeliveryOnly = false,
): Occurrence {
  const { deliveries, affectsAll } = updateOpenDeliveries(
    occurrence,
    isOwnDeliveryOnly,
    delivery => ({
      ...getFirstStep(reminder, delivery.is_owner, until),
      is_snoozed: true,
    }),
  );
  return affectsAll
    ? {
        ...occurrence,
        deliveries,
        status: 'scheduled',
        snoozed_until: toIsoInstant(until),
      }
    : { ...occurrence, deliveries };
}

function getFirstStep(reminder: Reminder, isOwner: boolean, dueAt: number) {
  const [nextChannel = null, ...laterChannels] = listRecipientChannels(
    reminder.channels,
    isOwner,
  );
  return {
    status: 'active',
    due_at: toIsoInstant(dueAt),
    next_channel: nextChannel,
    later_channels: laterChannels,
    ended_at: null,
    acknowledgement_method: null,
  } as const;
}

function updateOpenDeliveries(
  occurrence: Occurrence,
  isOwnDeliveryOnly: boolean,
  getChanges: (delivery: Delivery) => Partial<Delivery>,
) {
  const openDeliveries = occurrence.deliveries.filter(
    delivery => !isConfirmed(delivery) && delivery.status !== 'cancelled',
  );
  const affectedDeliveries = openDeliveries.filter(
    delivery => delivery.is_owner || !isOwnDeliveryOnly,
  );
  return {
    deliveries: occurrence.deliveries.map(delivery =>
      affectedDeliveries.includes(delivery)
        ? { ...delivery, ...getChanges(delivery) }
        : delivery,
    ),
    affectsAll:
      openDeliveries.length > 0 &&
      affectedDeliveries.length === openDeliveries.length,
  };
}
