// What a change of schedule does to occurrences. The server has the same rules; schedule-changes.json and source-moves.json in test-vectors/ test both.
import type { Occurrence, Reminder } from '@/services/api/types';
import { HOUR_MS, MINUTE_MS, toIsoInstant } from '../time';
import { chooseAlignment } from './alignment';
import { findLastAttempt, isAttemptOutdated } from './announcements';
import { needsCheck } from './backups';
import { listChannelSequence } from './escalation';
import {
  createPlannedOccurrence,
  getFirstStep,
  hasAttempts,
  hasExpired,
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
  MAX_LATENESS_MS,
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
  const scheduledAt =
    planned?.scheduledAt ?? Date.parse(occurrence.scheduled_at);
  const renewed = {
    ...occurrence,
    expires_at: findDueTimeFrom(reminder, Math.max(scheduledAt, now) + 1),
  };
  const unmoved = hasExpired(occurrence, now) ? occurrence : renewed;
  switch (chooseAlignment(occurrence, planned, reminder, now)) {
    case 'keep':
      return unmoved;
    case 'cancel':
      return predictCancellation(unmoved);
    case 'withdraw':
      return predictWithdrawal(occurrence, now);
    case 'reinstate':
      return predictReinstatement(
        renewed,
        reminder,
        { scheduledAt, occurrences },
        now,
      );
    case 'reopen':
      return hasAttempts(occurrence)
        ? {
            ...createPlannedOccurrence(reminder, planned!),
            id: occurrence.id,
            status: 'scheduled',
          }
        : null;
    case 'move':
      return occurrence.deliveries.some(isUnconfirmed) ||
        !hasAttempts(occurrence)
        ? predictRestart(
            { ...renewed, scheduled_at: toIsoInstant(scheduledAt) },
            reminder,
            now,
          )
        : renewed;
  }
}

/** Stops an open occurrence. It is kept only if it has a delivery log. */
function predictCancellation(occurrence: Occurrence): Occurrence | null {
  if (!isOpen(occurrence)) {
    return occurrence;
  }
  return hasAttempts(occurrence) ? predictSkip(occurrence) : null;
}

/** Ends the unconfirmed deliveries and expires the occurrence, or deletes it if it has no delivery log. */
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

function getLastAttemptTime(deliveries: Delivery[]): number {
  return Math.max(
    0,
    ...deliveries
      .flatMap(({ attempts }) => attempts)
      .map(({ attempted_at }) => Date.parse(attempted_at)),
  );
}

/** Starts the withdrawn deliveries at `scheduledAt`, but resumes those that would repeat their last message. */
function predictReinstatement(
  occurrence: Occurrence,
  reminder: Reminder,
  {
    scheduledAt,
    occurrences,
  }: { scheduledAt: number; occurrences: Occurrence[] },
  now: number,
): Occurrence {
  const isRestarted = (delivery: Delivery) => {
    const { status, is_owner, next_channel, later_channels } = delivery;
    const lastAttempt = findLastAttempt(delivery, occurrences);
    const isOutdated =
      lastAttempt && isAttemptOutdated(lastAttempt, occurrence, reminder);
    const canResume = scheduledAt <= now && !isOutdated;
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
    return isRestarted(delivery)
      ? {
          ...delivery,
          ...getFirstStep(reminder, delivery.is_owner, scheduledAt),
        }
      : predictResumption(delivery, reminder, now);
  });
  if (occurrence.deliveries.some(isRestarted)) {
    return {
      ...occurrence,
      deliveries,
      scheduled_at: toIsoInstant(scheduledAt),
      status: scheduledAt > now ? 'scheduled' : 'sending',
    };
  }
  const resumed = { ...occurrence, deliveries };
  const isSending =
    deliveries.some(({ status }) => status === 'active') ||
    hasDueBackup(resumed, reminder, now);
  return { ...resumed, status: isSending ? 'sending' : 'exhausted' };
}

function getNextStepTime(deliveries: Delivery[], reminder: Reminder): number {
  return (
    getLastAttemptTime(deliveries) + reminder.escalation_minutes * MINUTE_MS
  );
}

/** Continues `delivery`, unless its next channel is too late or its last wait has ended. */
function predictResumption(
  delivery: Delivery,
  reminder: Reminder,
  now: number,
): Delivery {
  const dueAt = getNextStepTime([delivery], reminder);
  const hasEnded = delivery.next_channel
    ? now - dueAt > MAX_LATENESS_MS
    : dueAt <= now;
  return hasEnded
    ? { ...delivery, status: 'exhausted' }
    : {
        ...delivery,
        status: 'active',
        due_at: toIsoInstant(dueAt),
        ended_at: null,
      };
}

function hasDueBackup(
  occurrence: Occurrence,
  reminder: Reminder,
  now: number,
): boolean {
  const exhaustedBackups = occurrence.backup_deliveries.filter(
    ({ status }) => status === 'exhausted',
  );
  return (
    needsCheck(occurrence) &&
    exhaustedBackups.length < reminder.backups.length &&
    now - getNextStepTime(occurrence.deliveries, reminder) <= MAX_LATENESS_MS
  );
}
