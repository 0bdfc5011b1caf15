// Predicts when a contact is told of an event's new start. The server has the same rules; test-vectors/source-moves.json tests both.
import type { Occurrence, Reminder, Schemas } from '@/services/api/types';
import { sortByNumber } from '../collections';
import { addDays, getLocalDate, toIsoInstant } from '../time';
import { getDeadline } from './leads';
import {
  createPlannedOccurrence,
  hasExpired,
  isWithdrawn,
  type Delivery,
} from './occurrences';
import { findSourceOccurrence } from './reminderSource';
import { findPlannedOccurrence, findStoredOccurrence } from './schedule';

type Attempt = Schemas['AttemptRecord'] & { occurrence: Occurrence };

/** Returns the last attempt of `occurrences` to the recipient of a delivery. */
export function findLastAttempt(
  { is_owner, contact_id }: Delivery,
  occurrences: Occurrence[],
): Attempt | undefined {
  const attempts = occurrences.flatMap(occurrence =>
    occurrence.deliveries
      .filter(
        other => other.is_owner === is_owner && other.contact_id === contact_id,
      )
      .flatMap(other => other.attempts.slice(-1))
      .map(attempt => ({ ...attempt, occurrence })),
  );
  return sortByNumber(attempts, item => -Date.parse(item.attempted_at))[0];
}

/** Returns whether `attempt` stated another start than `occurrence` would, or else another date. */
export function isAttemptOutdated(
  attempt: Attempt,
  { local_date }: Occurrence,
  reminder: Reminder,
): boolean {
  if (!attempt.announced_start) {
    return attempt.occurrence.local_date !== local_date;
  }
  const startAt = findEventOccurrence(reminder, local_date)?.startAt;
  const start = startAt === undefined ? local_date : toIsoInstant(startAt);
  return attempt.announced_start !== start;
}

/** Returns the deliveries that the server restarts at once. `occurrences` are those of all the event's leads. */
export function listOutdatedDeliveries(
  occurrence: Occurrence,
  reminder: Reminder,
  occurrences: Occurrence[],
  now: number,
): Delivery[] {
  if (!isWithinEventLead(occurrence, reminder, now)) {
    return [];
  }
  // A date that the event has left does not count for an occurrence that its series has superseded.
  const related = occurrences.filter(
    ({ local_date }) =>
      local_date === occurrence.local_date ||
      (!hasExpired(occurrence, now) &&
        !reminder.source?.isSkipped?.(local_date) &&
        !findEventOccurrence(reminder, local_date)),
  );
  return occurrence.deliveries.filter(delivery => {
    const isSkipped =
      delivery.status === 'cancelled' && !isWithdrawn(delivery, occurrence);
    const attempt = findLastAttempt(delivery, related);
    return (
      !isSkipped &&
      reminder.recipient_ids.some(id => id === delivery.contact_id) &&
      attempt?.occurrence.reminder_id === occurrence.reminder_id &&
      isAttemptOutdated(attempt, occurrence, reminder)
    );
  });
}

/** Returns the occurrence for the event's next date, unless it is stored: the schedule opens only the last passed lead. */
export function buildUnopenedOccurrence(
  reminder: Reminder,
  occurrences: Occurrence[],
  now: number,
): Occurrence | undefined {
  const { source, time_zone } = reminder;
  const firstDate = addDays(getLocalDate(now, time_zone), -1);
  const events =
    source?.kind === 'event' ? source.generateOccurrences(firstDate) : [];
  for (const event of events) {
    if (getDeadline(event, time_zone) > now) {
      const key = { local_date: event.date, slot: 0 };
      const planned = findPlannedOccurrence(reminder, key);
      return planned && !findStoredOccurrence(occurrences, key)
        ? createPlannedOccurrence(reminder, planned)
        : undefined;
    }
  }
  return undefined;
}

function isWithinEventLead(
  occurrence: Occurrence,
  reminder: Reminder,
  now: number,
): boolean {
  if (reminder.source?.kind !== 'event' || !reminder.lead) {
    return false;
  }
  const event = findEventOccurrence(reminder, occurrence.local_date);
  const planned = findPlannedOccurrence(reminder, occurrence);
  return (
    event !== undefined &&
    planned !== undefined &&
    planned.scheduledAt <= now &&
    getDeadline(event, reminder.time_zone) > now
  );
}

function findEventOccurrence({ source, time_zone }: Reminder, date: string) {
  return source && findSourceOccurrence(source, date, time_zone);
}
