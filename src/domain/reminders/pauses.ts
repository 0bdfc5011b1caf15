// Which steps a pause stops. The server has the same rule; test-vectors/pauses.json tests both.
import type { Occurrence, Reminder } from '@/services/api/types';
import type { PlannedOccurrence } from '../recurrence';
import { MINUTE_MS, toIsoInstant } from '../time';
import { isOpen } from './occurrences';
import { createPlannedItem, type ReminderItem } from './reminderList';
import { findNextOccurrence } from './schedule';
import { isManagedReminder } from './sources';

/** A reminder or a contact. `paused_until` is exclusive, and null until the user resumes. */
export type Pausable = Pick<Reminder, 'paused_at' | 'paused_until'>;
export type PausableReminder = Pausable &
  Partial<Pick<Reminder, 'source_kind'>>;

export function getPauseEnd({ paused_until }: Pausable): number {
  return paused_until ? Date.parse(paused_until) : Infinity;
}

/** `minuteStart` is the start of the current minute, in which the pause may have started or been resumed. */
export function hasCurrentPause(
  record: Pausable,
  minuteStart: number,
): boolean {
  return (
    Boolean(record.paused_at) && getPauseEnd(record) >= minuteStart + MINUTE_MS
  );
}

/** Returns the first instant from `instant` on at which one recipient is not paused, or Infinity. `contact` is undefined for the owner. */
export function findResumeTime(
  reminder: PausableReminder,
  contact: Pausable | undefined,
  instant: number,
): number {
  const skipPause = (record: Pausable | undefined) =>
    record?.paused_at && Date.parse(record.paused_at) <= instant
      ? Math.max(instant, getPauseEnd(record))
      : instant;
  return isManagedReminder(reminder)
    ? instant
    : Math.max(skipPause(reminder), skipPause(contact));
}

export function isRecipientPaused(
  reminder: PausableReminder,
  contact: Pausable | undefined,
  instant: number,
): boolean {
  return findResumeTime(reminder, contact, instant) > instant;
}

/** Returns whether a contact is unanswered and has not been paused since, which would stop their backups. */
export function hasUnpausedFailure(
  reminder: Pausable,
  { deliveries }: Occurrence,
  contactsById: ReadonlyMap<string, Pausable>,
): boolean {
  return deliveries.some(({ is_owner, contact_id, status, ended_at }) => {
    const contact = contact_id ? contactsById.get(contact_id) : undefined;
    const wasPausedAfterEnd = [reminder.paused_at, contact?.paused_at].some(
      pausedAt =>
        pausedAt && ended_at && Date.parse(pausedAt) >= Date.parse(ended_at),
    );
    return !is_owner && status === 'exhausted' && !wasPausedAfterEnd;
  });
}

/** For an upcoming item that is paused for every recipient, returns when the first of them resumes. */
export function findItemPauseEnd(
  {
    reminder,
    occurrence,
    dueAt,
  }: Pick<ReminderItem, 'reminder' | 'occurrence' | 'dueAt'>,
  contactsById: ReadonlyMap<string, Pausable>,
): number | null {
  if (occurrence && !isOpen(occurrence)) {
    return null;
  }
  const contacts = reminder.recipient_ids.map(id => contactsById.get(id));
  const recipients = reminder.includes_owner
    ? [undefined, ...contacts]
    : contacts;
  const resumeAt = Math.min(
    ...recipients.map(contact => findResumeTime(reminder, contact, dueAt)),
  );
  return recipients.length > 0 && resumeAt > dueAt ? resumeAt : null;
}

/** Like `findNextOccurrence`, without the occurrences that are paused for every recipient. */
export function findNextSentOccurrence(
  reminder: Reminder,
  occurrences: Occurrence[],
  contactsById: ReadonlyMap<string, Pausable>,
  now: number,
): PlannedOccurrence | undefined {
  const next = findNextOccurrence(reminder, occurrences, now);
  const pauseEnd = next
    ? findItemPauseEnd(createPlannedItem(reminder, next), contactsById)
    : null;
  if (pauseEnd === null) {
    return next;
  }
  return pauseEnd === Infinity
    ? undefined
    : findNextOccurrence(
        { ...reminder, next_due_at: toIsoInstant(pauseEnd) },
        occurrences,
        now,
      );
}
