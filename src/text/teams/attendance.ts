import { getStartDate } from '@/domain/calendar/eventTimes';
import { groupBy } from '@/domain/collections';
import { wasAttemptSent, type Delivery } from '@/domain/reminders/occurrences';
import { findNextReminderTime } from '@/domain/teams/announcements';
import {
  getAnswer,
  type Answer,
  type AnswerCounts,
  type Attendance,
} from '@/domain/teams/attendance';
import type { EventDate } from '@/domain/teams/eventDates';
import { isUnreachable } from '@/domain/teams/reachability';
import { getLocalDate } from '@/domain/time';
import type { Contact, Schemas } from '@/services/api/types';
import {
  formatDateAndTime,
  formatDateInSentence,
  formatRelativeDate,
  formatTime,
} from '../dates';
import { formatMoney } from '../money/amounts';
import { formatList, joinDetails } from '../phrases';
import { describeRepeatPattern } from '../repeatRules';
import { describeUnreachability } from './teams';

export const ANSWER_LABELS: Record<Answer, string> = {
  going: 'Going',
  not_going: 'Not going',
  none: 'No answer',
};

export function describeDateStart(
  { event, startAt }: EventDate,
  now: number,
): string {
  return event.is_all_day
    ? formatRelativeDate(getLocalDate(startAt), getLocalDate(now))
    : formatDateAndTime(startAt, now);
}

export function describeDateRepeat({ event }: EventDate): string | null {
  return (
    event.repeat_rule &&
    describeRepeatPattern(event.repeat_rule, getStartDate(event))
  );
}

export function describeAnswerCounts(counts: AnswerCounts): string {
  return joinDetails(
    `${counts.going} going`,
    counts.not_going > 0 && `${counts.not_going} not`,
    counts.none > 0 && `${counts.none} no answer`,
  );
}

export function quoteComment(row: Attendance | undefined): string | undefined {
  return row?.comment ? `“${row.comment}”` : undefined;
}

/** Says what an attendee wrote, who answered for them, or how far the question has got. */
export function describeAttendee(
  eventDate: EventDate,
  contact: Contact,
  row: Attendance | undefined,
  delivery: Delivery | undefined,
  now: number,
): string {
  if (getAnswer(eventDate, row) !== 'none' || row?.comment) {
    return joinDetails(
      quoteComment(row),
      row?.answer_method === 'app' && 'Set by you',
    );
  }
  const formatInstant = (instant: number) =>
    `${formatDateInSentence(getLocalDate(instant), getLocalDate(now))}, ${formatTime(instant)}`;
  const attempt = delivery?.attempts.filter(wasAttemptSent).at(-1);
  if (attempt && delivery?.status !== 'informed') {
    return `${attempt.result === 'delivered' ? 'Delivered' : 'Asked'} ${formatInstant(Date.parse(attempt.attempted_at))}`;
  }
  const channels = eventDate.event.reminder_channels;
  if (channels.length > 0 && isUnreachable(contact, channels)) {
    return describeUnreachability(contact, channels);
  }
  const reminderTime = findNextReminderTime(eventDate, now);
  if (reminderTime) {
    return `Will be asked ${formatInstant(reminderTime)}`;
  }
  // Devices do not keep the deliveries of an older message to a large team.
  const isDeliveryUnknown = row?.reminder_id && !delivery;
  return isDeliveryUnknown ? '' : 'Not asked';
}

/** Says when a message goes that a change on this device causes. */
export function describeSendTiming(
  isServerReachable: boolean,
  onlineText = 'straight away',
): string {
  return isServerReachable ? onlineText : 'once you’re back online';
}

export function formatFeeTotal(fees: Schemas['Fee'][]): string {
  return formatList(
    [...groupBy(fees, fee => fee.currency)].map(
      ([currency, sameCurrencyFees]) =>
        formatMoney(
          sameCurrencyFees.reduce((sum, { amount }) => sum + amount, 0),
          currency,
        ),
    ),
  );
}

export function describeFeeLoss(fees: Schemas['Fee'][]): string {
  return `The ${formatFeeTotal(fees)} they owe will leave your Unpaid list.`;
}
