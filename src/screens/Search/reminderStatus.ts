import type { RootState } from '@/app/store';
import { sortByNumber } from '@/domain/collections';
import {
  getDueTime,
  isConfirmed,
  isOpen,
} from '@/domain/reminders/occurrences';
import {
  findItemPauseEnd,
  findNextSentOccurrence,
} from '@/domain/reminders/pauses';
import { findNextOccurrence } from '@/domain/reminders/schedule';
import { selectContactsById } from '@/redux/contacts/contacts';
import { selectIdleReminderIds } from '@/redux/money/debtReminders';
import { selectReminderOccurrences } from '@/redux/reminders/occurrences';
import type { Occurrence, Reminder } from '@/services/api/types';
import { formatDateAndTime } from '@/text/dates';
import { joinDetails } from '@/text/phrases';
import { getStatusChipProps } from '@/theme/appearance/occurrenceAppearance';

/** Returns the current escalation of `reminder`, or else its next send, or else its last outcome. */
export function describeReminderStatus(
  state: RootState,
  reminder: Reminder,
  now: number,
): string {
  const occurrences = selectReminderOccurrences(state, reminder.id);
  const contactsById = selectContactsById(state);
  const openOccurrences = sortByNumber(occurrences.filter(isOpen), getDueTime);
  const activeOccurrence = openOccurrences.find(
    occurrence =>
      !findItemPauseEnd(
        { reminder, occurrence, dueAt: getDueTime(occurrence) },
        contactsById,
      ),
  );
  const nextPlannedAt = findNextOccurrence(
    reminder,
    occurrences,
    now,
  )?.scheduledAt;
  const nextSentAt = selectIdleReminderIds(state).includes(reminder.id)
    ? undefined
    : findNextSentOccurrence(reminder, occurrences, contactsById, now)
        ?.scheduledAt;

  if (
    activeOccurrence &&
    getDueTime(activeOccurrence) < (nextSentAt ?? Infinity)
  ) {
    return describeOccurrence(activeOccurrence, now);
  }
  if (nextSentAt) {
    const timeText = formatDateAndTime(nextSentAt, now);
    return nextSentAt === nextPlannedAt
      ? timeText
      : joinDetails('Paused', `Next: ${timeText}`);
  }
  if (nextPlannedAt || openOccurrences.length > 0) {
    return 'Paused';
  }
  const [lastOccurrence] = occurrences;
  return lastOccurrence ? describeOccurrence(lastOccurrence, now) : 'Ended';
}

function describeOccurrence(occurrence: Occurrence, now: number): string {
  const { status, deliveries, delivery_summary: summary } = occurrence;
  const confirmedCount =
    summary?.confirmed_count ?? deliveries.filter(isConfirmed).length;
  const isPartlyConfirmed = status === 'exhausted' && confirmedCount > 0;
  return joinDetails(
    isPartlyConfirmed
      ? `${confirmedCount} of ${summary?.recipient_count ?? deliveries.length} confirmed`
      : getStatusChipProps(occurrence).label,
    formatDateAndTime(getDueTime(occurrence), now),
  );
}
