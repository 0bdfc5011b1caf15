import { getStartDate } from '@/domain/calendar/eventTimes';
import { groupBy } from '@/domain/collections';
import { wasAttemptSent } from '@/domain/reminders/occurrences';
import { listReminderTimes } from '@/domain/teams/announcements';
import {
  getAnswer,
  type Answer,
  type AnswerCounts,
  type Attendance,
} from '@/domain/teams/attendance';
import { getDateTimes, type EventDate } from '@/domain/teams/eventDates';
import {
  isReachableAt,
  isUnreachable,
  type NoticeReach,
} from '@/domain/teams/reachability';
import { getLocalDate } from '@/domain/time';
import type { Contact, Occurrence, Schemas } from '@/services/api/types';
import {
  formatDateAndTime,
  formatDateInSentence,
  formatRelativeDate,
  formatTime,
} from '../dates';
import { formatMoney } from '../money/amounts';
import { formatList, joinDetails, joinWords } from '../phrases';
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

/** A message with several dates asks about the first, and expires when that can no longer be answered. */
function isFirstDateOfMessage(
  eventDate: EventDate,
  { expires_at }: Occurrence,
): boolean {
  const { start_at, end_at } = getDateTimes(eventDate);
  const deadline = eventDate.event.is_all_day ? end_at : start_at;
  return Date.parse(expires_at ?? deadline) === Date.parse(deadline);
}

/** Says what an attendee wrote, who answered for them, or how far the question has got. */
export function describeAttendee(
  eventDate: EventDate,
  contact: Contact,
  row: Attendance | undefined,
  latestMessage: Occurrence | undefined,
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
  const delivery = latestMessage?.deliveries.find(
    ({ contact_id }) => contact_id === contact.id,
  );
  const attempt = delivery?.attempts.filter(wasAttemptSent).at(-1);
  const isQuestion =
    latestMessage &&
    delivery?.status !== 'informed' &&
    isFirstDateOfMessage(eventDate, latestMessage);
  if (attempt && isQuestion) {
    return `${attempt.result === 'delivered' ? 'Delivered' : 'Asked'} ${formatInstant(Date.parse(attempt.attempted_at))}`;
  }
  const channels = eventDate.event.reminder_channels;
  if (channels.length > 0 && isUnreachable(contact, channels)) {
    return describeUnreachability(contact, channels);
  }
  const reminderTimes = listReminderTimes(eventDate).filter(time => time > now);
  const sendTimes = reminderTimes.filter(time =>
    isReachableAt(contact, channels, time),
  );
  if (reminderTimes.length > 0) {
    return sendTimes.length > 0
      ? `Will be asked ${formatInstant(Math.min(...sendTimes))}`
      : 'Won’t be asked: no calls at night';
  }
  if (attempt) {
    return `Told ${formatInstant(Date.parse(attempt.attempted_at))}`;
  }
  // Devices do not keep the deliveries of an older message to a large team.
  const isDeliveryUnknown = row?.reminder_id && !delivery;
  return isDeliveryUnknown ? '' : 'Not asked';
}

/** Says when attendees get the message about a change that this device makes. */
export function describeSendTiming(
  isServerReachable: boolean,
  onlineText = 'straight away',
): string {
  return isServerReachable
    ? onlineText
    : 'once you’re back online (if that’s before the start)';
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

/** Returns an empty string if `rows` have no unpaid fee and no note. */
export function describeRowLoss(rows: Attendance[]): string {
  const fees = rows.flatMap(
    row => (row.payment_status === 'unpaid' && row.fee) || [],
  );
  const noteCount = rows.filter(row => row.note).length;
  return joinWords(
    fees.length > 0 && describeFeeLoss(fees),
    noteCount > 0 &&
      `Your private ${noteCount > 1 ? 'notes are' : 'note is'} deleted too.`,
  );
}

/** Returns an empty string if a notice reaches everyone. */
export function describeUnreached({
  reachesAnyone,
  unreachedNames,
  exceedsDailyLimit,
}: NoticeReach): string {
  if (!reachesAnyone && !unreachedNames) {
    return 'The team has no members to tell.';
  }
  return joinWords(
    unreachedNames &&
      `Belfry can’t reach ${unreachedNames} right now, so tell them yourself.`,
    exceedsDailyLimit &&
      'Your daily limit is nearly used up, so some of them may not get the message.',
  );
}
