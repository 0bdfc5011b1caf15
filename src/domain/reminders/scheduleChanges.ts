// What a change of schedule does to occurrences. The server has the same rules; test-vectors/schedule-changes.json tests both.
import type { Occurrence, Reminder } from '@/services/api/types';
import { HOUR_MS, toIsoInstant } from '../time';
import {
  hasAttempts,
  hasExpired,
  isOpen,
  isUnconfirmed,
  predictRestart,
  predictSkip,
} from './occurrences';
import { findDueTimeFrom, findPlannedOccurrence } from './schedule';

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
