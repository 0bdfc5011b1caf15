// Decides what a change of schedule means for a stored occurrence. `predictAlignment` applies it.
import type { Occurrence, Reminder } from '@/services/api/types';
import type { PlannedOccurrence } from '../recurrence';
import { isConfirmed, isWithdrawn } from './occurrences';
import { findPlannedOccurrenceFrom } from './schedule';

type Alignment =
  | 'keep'
  | 'cancel' // The reminder's own schedule no longer has the occurrence.
  | 'withdraw' // The source has left the date or moved into the past.
  | 'reinstate' // The source has returned after a withdrawal.
  | 'reopen' // A confirmation no longer applies.
  | 'move';

/** `planned` is the occurrence under the new schedule of `reminder`. */
export function chooseAlignment(
  occurrence: Occurrence,
  planned: PlannedOccurrence | undefined,
  reminder: Reminder,
  now: number,
): Alignment {
  if (!planned) {
    return reminder.lead ? 'withdraw' : 'cancel';
  }
  const { scheduledAt } = planned;
  const previousAt = Date.parse(occurrence.scheduled_at);
  // A move between two past times keeps the occurrence; announcements.ts covers the contacts.
  const isMoved =
    scheduledAt !== previousAt && Math.max(scheduledAt, previousAt) > now;
  if (reminder.lead && isMoved && scheduledAt < Date.parse(reminder.due_at)) {
    return 'withdraw';
  }
  if (
    scheduledAt > now &&
    isConfirmationObsolete(occurrence, reminder, isMoved)
  ) {
    return 'reopen';
  }
  if (
    reminder.lead &&
    occurrence.deliveries.some(delivery => isWithdrawn(delivery, occurrence)) &&
    (scheduledAt > now || isNextPlanned(occurrence, reminder))
  ) {
    return 'reinstate';
  }
  return isMoved ? 'move' : 'keep';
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
