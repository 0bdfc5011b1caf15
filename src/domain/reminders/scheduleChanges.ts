// What a change of schedule does to occurrences. The server has the same rules; test-vectors/schedule-changes.json tests both.
import type { Occurrence, Reminder } from '@/services/api/types';
import { HOUR_MS, toIsoInstant } from '../time';
import {
  createPlannedOccurrence,
  hasAttempts,
  hasExpired,
  isConfirmed,
  isOpen,
  isUnconfirmed,
  needsAnswer,
  predictRestart,
  predictSkip,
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
  const hasSourceReturned =
    reminder.lead &&
    isWithdrawn(occurrence, now) &&
    (scheduledAt > now || isNextPlanned(occurrence, reminder));
  if (planned && (isReopened || hasSourceReturned)) {
    if (isReopened && !hasAttempts(occurrence)) {
      return null;
    }
    return {
      ...createPlannedOccurrence(reminder, planned),
      id: occurrence.id,
      status: scheduledAt > now ? 'scheduled' : 'sending',
    };
  }
  const aligned = { ...occurrence };
  if (isMoved || !hasExpired(occurrence, now)) {
    aligned.expires_at = findDueTimeFrom(
      reminder,
      Math.max(scheduledAt, now) + 1,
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
  return hasAttempts(occurrence)
    ? { ...predictSkip(occurrence), expires_at: toIsoInstant(now) }
    : null;
}

/** Unlike a skipped occurrence, a withdrawn one has expired, and starts again if its source returns. */
function isWithdrawn(occurrence: Occurrence, now: number): boolean {
  return occurrence.status === 'cancelled' && hasExpired(occurrence, now);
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
