import { groupBy } from '@/domain/collections';
import {
  HISTORY_DAY_COUNT,
  type HistoryEntry,
  type NamedRowKey,
} from '@/domain/reminders/history';
import {
  findConfirmingDelivery,
  isConfirmed,
} from '@/domain/reminders/occurrences';
import type { ConfirmationRate } from '@/domain/reminders/outcomes';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import { countDays, getRepeatEnd } from '@/domain/repeatEnd';
import { getLocalDate } from '@/domain/time';
import { formatClockTime, formatDateInSentence, formatTime } from '../dates';
import { formatList } from '../phrases';
import { describeReminderRepeat } from '../repeatRules';
import { describeConfirmationTime, describeConfirmer } from './deliveries';

export const CONTACT_PAUSE_EXCEPTIONS =
  'They still get team and appointment messages, and alerts as a backup.';

const ROW_LABELS: Record<NamedRowKey, string> = {
  night: 'Night',
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
  once: 'One-off',
};

export function formatRowLabel(key: string): string {
  return key in ROW_LABELS
    ? ROW_LABELS[key as NamedRowKey]
    : formatClockTime(key);
}

export function describeRate({
  confirmedCount,
  askedCount,
}: ConfirmationRate): string {
  return askedCount === 0
    ? `Nothing to count in ${HISTORY_DAY_COUNT} days`
    : `${confirmedCount} of ${askedCount} confirmed in ${HISTORY_DAY_COUNT} days`;
}

/** Returns "Day 3 of 10" for a course, and otherwise the repeat. */
export function describeItemRepeat({
  reminder,
  key,
}: ReminderItem): string | null {
  const startDate = getLocalDate(
    Date.parse(reminder.due_at),
    reminder.time_zone,
  );
  const end = getRepeatEnd(reminder.repeat_rule ?? '', startDate);
  return end.kind === 'days' && key.local_date >= startDate
    ? `Day ${countDays(startDate, key.local_date)} of ${end.count}`
    : describeReminderRepeat(reminder);
}

/** Returns "until Fri 15 Jan", the day on which sending starts again, or "until you resume". */
export function describePauseEnd(
  endAt: number,
  now: number,
  timeZone: string,
): string {
  return endAt === Infinity
    ? 'until you resume'
    : `until ${formatDateInSentence(getLocalDate(endAt, timeZone), getLocalDate(now, timeZone))}`;
}

/** Returns text such as "Replied at 08:05" or "Mum confirmed at 08:05", or null without a confirmation. */
export function describeEntryConfirmation(
  { item, delivery }: HistoryEntry,
  timeZone: string | undefined,
): string | null {
  if (!delivery?.ended_at || !isConfirmed(delivery)) {
    return null;
  }
  const confirmingDelivery = findConfirmingDelivery(item.occurrence, delivery);
  return confirmingDelivery
    ? `${describeConfirmer(confirmingDelivery)} at ${formatTime(delivery.ended_at, timeZone)}`
    : describeConfirmationTime(delivery, delivery.ended_at, timeZone);
}

const OUTCOME_TEXTS: Record<HistoryEntry['kind'], string> = {
  confirmed: 'confirmed',
  late: 'confirmed late',
  confirmed_by_other: 'confirmed by someone else',
  missed: 'missed',
  not_sent: 'not sent',
  pending: 'not confirmed yet',
  paused: 'paused',
  skipped: 'skipped',
};

function describeEntryOutcome(
  { kind, item, delivery }: HistoryEntry,
  now: number,
): string {
  if (delivery?.status === 'stopped' && kind !== 'confirmed_by_other') {
    return 'marked done for them';
  }
  return kind === 'pending' && item.scheduledAt > now
    ? 'still to come'
    : OUTCOME_TEXTS[kind];
}

/** Returns text such as "1 confirmed and 2 still to come". */
export function describeOutcomeCounts(
  entries: HistoryEntry[],
  now: number,
): string {
  const groups = groupBy(entries, entry => describeEntryOutcome(entry, now));
  return formatList(
    [...groups].map(([text, group]) => `${group.length} ${text}`),
  );
}
