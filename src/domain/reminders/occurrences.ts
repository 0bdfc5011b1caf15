// Predicts the result of the owner's actions, which screens show until the server's record arrives.
import type { Occurrence, Reminder, Schemas } from '@/services/api/types';
import { deriveId } from '../ids';
import type { OccurrenceKey, PlannedOccurrence } from '../recurrence';
import { toIsoInstant } from '../time';
import { listChannelSequence } from './escalation';
import { findDueTimeFrom } from './schedule';

export type Delivery = Schemas['DeliveryRecord'];

export function getOccurrenceId(
  reminderId: string,
  { local_date, slot }: OccurrenceKey,
): string {
  return deriveId(reminderId, `${local_date}/${slot}`);
}

export function getDueTime(occurrence: Occurrence): number {
  return Date.parse(occurrence.snoozed_until ?? occurrence.scheduled_at);
}

/** Returns the time from which nothing is sent for `occurrence`, or Infinity. */
export function getExpiryTime({ expires_at }: Occurrence): number {
  return expires_at ? Date.parse(expires_at) : Infinity;
}

export function hasExpired(occurrence: Occurrence, instant: number): boolean {
  return getExpiryTime(occurrence) <= instant;
}

export function isOpen({ status }: Occurrence): boolean {
  return status === 'scheduled' || status === 'sending';
}

export function needsAnswer({ status }: Occurrence): boolean {
  return !['acknowledged', 'cancelled', 'paused'].includes(status);
}

export function hasAttempts({ deliveries }: Occurrence): boolean {
  return deliveries.some(delivery => delivery.attempts.length > 0);
}

export function createPlannedOccurrence(
  reminder: Reminder,
  { key, scheduledAt }: PlannedOccurrence,
): Occurrence {
  const id = getOccurrenceId(reminder.id, key);
  const contactIds = reminder.includes_owner
    ? [null, ...reminder.recipient_ids]
    : reminder.recipient_ids;
  return {
    id,
    reminder_id: reminder.id,
    ...key,
    scheduled_at: toIsoInstant(scheduledAt),
    expires_at: findDueTimeFrom(reminder, scheduledAt + 1),
    status: 'sending',
    snoozed_until: null,
    acknowledged_at: null,
    backup_deliveries: [],
    deliveries: contactIds.map(contactId => ({
      id: contactId ?? id,
      is_owner: contactId === null,
      contact_id: contactId,
      recipient_name: '',
      attempts: [],
      ...getFirstStep(reminder, contactId === null, scheduledAt),
    })),
  };
}

export function isConfirmed(delivery: Delivery): boolean {
  return delivery.status === 'acknowledged' || delivery.status === 'stopped';
}

/** Returns the delivery whose recipient's answer stopped `delivery`, unless it was marked done in the app. */
export function findConfirmingDelivery(
  occurrence: Occurrence | undefined,
  delivery: Delivery,
): Delivery | undefined {
  if (delivery.status !== 'stopped') {
    return undefined;
  }
  return occurrence?.deliveries.find(
    other =>
      other.status === 'acknowledged' &&
      other.acknowledgement_method !== 'app' &&
      other.ended_at === delivery.ended_at,
  );
}

export function isUnconfirmed(delivery: Delivery): boolean {
  return ['active', 'exhausted', 'missed'].includes(delivery.status);
}

/** Unlike a skipped delivery, a withdrawn one ended at the instant when its occurrence expired. */
export function isWithdrawn(
  { status, ended_at }: Delivery,
  occurrence: Occurrence,
): boolean {
  return (
    status === 'cancelled' &&
    ended_at !== null &&
    Date.parse(ended_at) === getExpiryTime(occurrence)
  );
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

export function predictSkip(occurrence: Occurrence): Occurrence {
  const { deliveries } = updateOpenDeliveries(occurrence, false, () => ({
    status: 'cancelled',
    due_at: null,
    is_snoozed: false,
  }));
  return {
    ...occurrence,
    deliveries,
    status: 'cancelled',
    snoozed_until: null,
  };
}

/** Starts the unanswered deliveries again at `scheduled_at`. A snooze stays, unless a lead has moved past it. */
export function predictRestart(
  occurrence: Occurrence,
  reminder: Reminder,
  now: number,
): Occurrence {
  const scheduledAt = Date.parse(occurrence.scheduled_at);
  const keepsSnooze = (until: string | null) =>
    until !== null && !(reminder.lead && Date.parse(until) < scheduledAt);
  const { deliveries, affectsAll } = updateOpenDeliveries(
    occurrence,
    false,
    delivery =>
      delivery.is_snoozed && keepsSnooze(delivery.due_at)
        ? {}
        : getFirstStep(reminder, delivery.is_owner, scheduledAt),
  );
  const isSnoozed = keepsSnooze(occurrence.snoozed_until);
  return affectsAll
    ? {
        ...occurrence,
        deliveries,
        status: scheduledAt > now || isSnoozed ? 'scheduled' : 'sending',
        snoozed_until: isSnoozed ? occurrence.snoozed_until : null,
      }
    : occurrence;
}

export function getFirstStep(
  reminder: Reminder,
  isOwner: boolean,
  dueAt: number,
) {
  const [nextChannel = null, ...laterChannels] = listChannelSequence(
    reminder,
    isOwner,
  );
  return {
    status: 'active',
    due_at: toIsoInstant(dueAt),
    next_channel: nextChannel,
    later_channels: laterChannels,
    is_snoozed: false,
    ended_at: null,
    acknowledgement_method: null,
  } as const;
}

function updateOpenDeliveries(
  occurrence: Occurrence,
  isOwnDeliveryOnly: boolean,
  getChanges: (delivery: Delivery) => Partial<Delivery>,
) {
  const openDeliveries = occurrence.deliveries.filter(isUnconfirmed);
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
