import { DAYS_PER_WEEK } from '@/domain/calendar/dateRanges';
import type { PlannedOccurrence } from '@/domain/recurrence';
import { DAY_MINUTES, type Lead } from '@/domain/reminders/leads';
import {
  findSourceOccurrence,
  type ReminderSource,
} from '@/domain/reminders/reminderSource';
import { getLocalDate } from '@/domain/time';
import type { Reminder } from '@/services/api/types';
import {
  formatClockTime,
  formatDateAndTime,
  formatDuration,
  formatRelativeDate,
  formatTime,
} from '../dates';
import { formatMoney } from '../money/amounts';
import { formatCount } from '../phrases';

/** Returns text such as "30 min before" or "The day before", without a time of day. */
export function describeLeadDuration(
  lead: Lead,
  kind?: ReminderSource['kind'],
): string {
  if ('days' in lead) {
    return (
      ['On the day', 'The day before'][lead.days] ??
      `${formatDayCount(lead.days)} before`
    );
  }
  const { minutes } = lead;
  if (minutes === 0) {
    return kind === 'task' ? 'When it’s due' : 'At the start';
  }
  if (minutes % DAY_MINUTES === 0) {
    return `${formatDayCount(minutes / DAY_MINUTES)} before`;
  }
  return `${minutes % 60 === 0 ? formatCount(minutes / 60, 'hour') : formatDuration(minutes)} before`;
}

export function describeLead(
  lead: Lead,
  kind?: ReminderSource['kind'],
): string {
  const duration =
    kind === 'habit' ? 'On the habit’s days' : describeLeadDuration(lead, kind);
  return 'time' in lead
    ? `${duration} at ${formatClockTime(lead.time)}`
    : duration;
}

/** Adds a notice's heading, or a bill's current amount, to the title of its reminder. */
export function getMessageTitle({
  title,
  heading,
  source,
}: Pick<Reminder, 'title' | 'heading' | 'source'>): string {
  if (heading) {
    return `${heading}: ${title}`;
  }
  return source?.price
    ? `${title} (${formatMoney(source.price.amount, source.price.currency)})`
    : title;
}

/** Returns the time of what an occurrence announces, as it reads when the occurrence is due. */
export function formatAnnouncedTime(
  { lead, source, time_zone }: Reminder,
  { key, scheduledAt }: PlannedOccurrence,
): string {
  const occurrence =
    lead && source?.hasDeadlines
      ? findSourceOccurrence(source, key.local_date, time_zone)
      : undefined;
  if (occurrence && occurrence.startAt === undefined) {
    return formatRelativeDate(occurrence.date, getLocalDate(scheduledAt));
  }
  const startAt = occurrence?.startAt ?? scheduledAt;
  return getLocalDate(startAt) === getLocalDate(scheduledAt)
    ? formatTime(startAt)
    : formatDateAndTime(startAt, scheduledAt);
}

function formatDayCount(dayCount: number): string {
  return dayCount % DAYS_PER_WEEK === 0
    ? formatCount(dayCount / DAYS_PER_WEEK, 'week')
    : formatCount(dayCount, 'day');
}
