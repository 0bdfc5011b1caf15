// What a change of schedule does to occurrences. The server has the same rules; test-vectors/schedule-changes.json tests both.
import type { Occurrence, Reminder } from '@/services/api/types';
import { HOUR_MS, MINUTE_MS, toIsoInstant } from '../time';
import { listChannelSequence } from './escalation';
import {
  createPlannedOccurrence,
  getExpiryTime,
  getFirstStep,
  hasAttempts,
  hasExpired,
  isConfirmed,
  isOpen,
  isUnconfirmed,
  needsAnswer,
  predictRestart,
  predictSkip,
  type Delivery,
} from './occurrences';
import {
  findDueTimeFrom,
  findPlannedOccurrence,
  findPlannedOccurrenceFrom,
} from './schedule';

/** From the start of a local date in the easternmost zone to its end in the westernmost. */
const MAX_TIME_CHANGE_MS = 50 * HOUR_MS;

export function listChangeableOccurrences(
  occurrences: Occurrence[],
  now: number,
): Occurrence[] {
  return occurrences.filter(
    occurrence =>
      Date.parse(occurrence.scheduled_at) > now - MAX_TIME_CHANGE_MS ||
      !hasExpired(occurrence, now),
  );
}

/** Returns `occurrence` as it is under the new schedule of `reminder`, or null if it is deleted. */
export function predictAlignment(
  occurrence: Occurrence,
  reminder: Reminder,
  occurrences: Occurrence[],
  now: number,
): Occurrence | null {
  const planned = findPlannedOccurrence(reminder, occurrence);
  const previousAt = Date.parse(occurrence.scheduled_at);
  const scheduledAt = planned?.scheduledAt ?? previousAt;
  // A move between two past times changes nothing that was or will be sent.
  const isMoved =
    scheduledAt !== previousAt && Math.max(scheduledAt, previousAt) > now;
  if (
    reminder.lead &&
    (!planned || (isMoved && scheduledAt < Date.parse(reminder.due_at)))
  ) {
    return predictWithdrawal(occurrence, now);
  }
  const isReopened =
    scheduledAt > now && isConfirmationObsolete(occurrence, reminder, isMoved);
  if (planned && isReopened) {
    return hasAttempts(occurrence)
      ? {
          ...createPlannedOccurrence(reminder, planned),
          id: occurrence.id,
          status: 'scheduled',
        }
      : null;
  }
  const hasSourceReturned =
    reminder.lead &&
    occurrence.deliveries.some(delivery => isWithdrawn(delivery, occurrence)) &&
    (scheduledAt > now || isNextPlanned(occurrence, reminder));
  const aligned = { ...occurrence };
  if (isMoved || hasSourceReturned || !hasExpired(occurrence, now)) {
    aligned.expires_at = findDueTimeFrom(
      reminder,
      Math.max(scheduledAt, now) + 1,
    );
  }
  if (hasSourceReturned) {
    const canResume =
      scheduledAt <= now && wasSentLast(occurrence, occurrences);
    return predictReinstatement(
      aligned,
      reminder,
      { scheduledAt, canResume },
      now,
    );
  }
  if (!planned && isOpen(occurrence)) {
    return hasAttempts(occurrence) ? predictSkip(aligned) : null;
  }
  if (
    isMoved &&
    (occurrence.deliveries.some(isUnconfirmed) || !hasAttempts(occurrence))
  ) {
    return predictRestart(
      { ...aligned, scheduled_at: toIsoInstant(scheduledAt) },
      reminder,
      now,
    );
  }
  return aligned;
}

/** Ends an unconfirmed occurrence whose source has left its date or moved into the past. */
function predictWithdrawal(
  occurrence: Occurrence,
  now: number,
): Occurrence | null {
  if (!needsAnswer(occurrence)) {
    return occurrence;
  }
  if (!hasAttempts(occurrence)) {
    return null;
  }
  const endedAt = toIsoInstant(now);
  const deliveries = occurrence.deliveries.map(delivery =>
    isUnconfirmed(delivery) ? { ...delivery, ended_at: endedAt } : delivery,
  );
  return predictSkip({ ...occurrence, deliveries, expires_at: endedAt });
}

/** Unlike a skipped delivery, a withdrawn one ended at the instant when its occurrence expired. */
function isWithdrawn(
  { status, ended_at }: Delivery,
  occurrence: Occurrence,
): boolean {
  return (
    status === 'cancelled' &&
    ended_at !== null &&
    Date.parse(ended_at) === getExpiryTime(occurrence)
  );
}

function getLastAttemptTime(deliveries: Delivery[]): number {
  return Math.max(
    0,
    ...deliveries
      .flatMap(({ attempts }) => attempts)
      .map(({ attempted_at }) => Date.parse(attempted_at)),
  );
}

function wasSentLast(
  occurrence: Occurrence,
  occurrences: Occurrence[],
): boolean {
  const lastAttemptAt = getLastAttemptTime(occurrence.deliveries);
  return occurrences.every(
    ({ deliveries }) => getLastAttemptTime(deliveries) <= lastAttemptAt,
  );
}

/** Starts the withdrawn deliveries at `scheduledAt`, but resumes those that would repeat their last message. */
function predictReinstatement(
  occurrence: Occurrence,
  reminder: Reminder,
  { scheduledAt, canResume }: { scheduledAt: number; canResume: boolean },
  now: number,
): Occurrence {
  const isRestarted = ({
    status,
    is_owner,
    next_channel,
    later_channels,
  }: Delivery) => {
    const hasStarted =
      next_channel === null ||
      later_channels.length + 1 <
        listChannelSequence(reminder, is_owner).length;
    return status === 'cancelled' && !(canResume && hasStarted);
  };
  const deliveries = occurrence.deliveries.map((delivery): Delivery => {
    if (delivery.status !== 'cancelled') {
      return delivery;
    }
    if (isRestarted(delivery)) {
      return {
        ...delivery,
        ...getFirstStep(reminder, delivery.is_owner, scheduledAt),
      };
    }
    const dueAt =
      getLastAttemptTime([delivery]) + reminder.escalation_minutes * MINUTE_MS;
    return delivery.next_channel
      ? {
          ...delivery,
          status: 'active',
          due_at: toIsoInstant(dueAt),
          ended_at: null,
        }
      : { ...delivery, status: 'exhausted' };
  });
  if (occurrence.deliveries.some(isRestarted)) {
    return {
      ...occurrence,
      deliveries,
      scheduled_at: toIsoInstant(scheduledAt),
      status: scheduledAt > now ? 'scheduled' : 'sending',
    };
  }
  const isSending = deliveries.some(({ status }) => status === 'active');
  return {
    ...occurrence,
    deliveries,
    status: isSending ? 'sending' : 'exhausted',
  };
}

/** Also true for a lead that has passed while its source is ahead, which is due at once. */
function isNextPlanned(occurrence: Occurrence, reminder: Reminder): boolean {
  const next = findPlannedOccurrenceFrom(reminder, Date.parse(reminder.due_at));
  return next?.key.local_date === occurrence.local_date;
}

/** Returns whether a confirmed event has moved, or only the owner confirmed an open task or habit day. */
function isConfirmationObsolete(
  { status, deliveries, local_date }: Occurrence,
  { source }: Reminder,
  isMoved: boolean,
): boolean {
  if (source?.kind === 'event') {
    return isMoved && deliveries.some(isConfirmed);
  }
  return (
    (source?.kind === 'task' || source?.kind === 'habit') &&
    status === 'acknowledged' &&
    deliveries.every(
      delivery => delivery.is_owner || delivery.status !== 'acknowledged',
    ) &&
    !source.isCompleted(local_date)
  );
}
