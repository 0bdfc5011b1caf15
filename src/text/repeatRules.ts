import {
  isHourlyRule,
  LAST_MONTH_DAY,
  splitRule,
  WEEKDAY_CODES,
  type RuleParts,
} from '@/domain/repeatRules';
import { getEffectiveLead } from '@/domain/reminders/leads';
import { getRepeatEnd } from '@/domain/repeatEnd';
import { getLocalDate, getOffsetMs, getWeekdayIndex } from '@/domain/time';
import type { Reminder } from '@/services/api/types';
import {
  formatClockTime,
  formatDate,
  formatDateAndTime,
  formatDateInSentence,
  formatDateWithYear,
  formatRelativeDate,
  formatTime,
  formatZoneName,
  formatWeekday,
} from './dates';
import { describeLead, describeLeadDuration } from './reminders/leads';
import {
  capitalizeText,
  formatCount,
  formatList,
  joinDetails,
  joinWithCommas,
} from './phrases';

export const UNITS_BY_FREQUENCY: Record<string, string> = {
  HOURLY: 'hour',
  DAILY: 'day',
  WEEKLY: 'week',
  MONTHLY: 'month',
  YEARLY: 'year',
};

const WEEKDAY_SET_NAMES: Record<string, string> = {
  'MO,TU,WE,TH,FR': 'Weekdays',
  'SA,SU': 'Weekends',
  [WEEKDAY_CODES.join()]: 'Every day',
};
const POSITION_NAMES: Record<string, string> = {
  '1': 'first',
  '2': 'second',
  '3': 'third',
  '4': 'fourth',
  '-1': 'last',
};
const ORDINAL_SUFFIXES: Record<number, string> = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
  31: 'st',
};

/** Describes `rule` in the user's words. `startDate` supplies the day that the rule leaves out. */
export function describeRepeatRule(rule: string, startDate: string): string {
  const pattern = describeRepeatPattern(rule, startDate);
  const end = describeRepeatEnd(rule, startDate);
  return end ? `${pattern}${splitRule(rule).COUNT ? ',' : ''} ${end}` : pattern;
}

/** Returns text such as "From tomorrow, for 10 days". */
export function describeRepeatPeriod(
  rule: string,
  startDate: string,
  today: string,
): string {
  const start = `${startDate < today ? 'since' : 'from'} ${formatDateInSentence(startDate, today)}`;
  return capitalizeText(
    joinWithCommas(start, describeRepeatEnd(rule, startDate)),
  );
}

function describeRepeatEnd(rule: string, startDate: string): string | null {
  const end = getRepeatEnd(rule, startDate);
  switch (end.kind) {
    case 'never':
      return null;
    case 'date':
      return `until ${formatDateWithYear(end.date)}`;
    case 'days':
      return `for ${formatCount(end.count, 'day')}`;
    case 'times':
      return formatCount(end.count, 'time');
  }
}

export function describeRepeatPattern(rule: string, startDate: string): string {
  const parts = splitRule(rule);
  const interval = Number(parts.INTERVAL ?? 1);
  const unit = UNITS_BY_FREQUENCY[parts.FREQ ?? ''];
  const period =
    interval === 1 ? `Every ${unit}` : `Every ${interval} ${unit}s`;
  switch (parts.FREQ) {
    case 'WEEKLY': {
      const weekdays = describeWeekdays(parts.BYDAY, startDate);
      return interval === 1
        ? (WEEKDAY_SET_NAMES[parts.BYDAY ?? ''] ?? `Every ${weekdays}`)
        : `${period} on ${weekdays}`;
    }
    case 'MONTHLY':
      return `${period} on the ${describeMonthDay(parts, startDate)}`;
    case 'YEARLY':
      return parts.BYDAY
        ? `${period} on the ${describeYearDay(parts, startDate)}`
        : period;
    default:
      return period;
  }
}

function describeWeekdays(
  codes: string | undefined,
  startDate: string,
): string {
  const indexes = codes
    ?.split(',')
    .map(code => WEEKDAY_CODES.indexOf(code)) ?? [getWeekdayIndex(startDate)];
  return indexes
    .map(index => formatWeekday(index, indexes.length === 1 ? 'long' : 'short'))
    .join(', ');
}

export function describeMonthDay(parts: RuleParts, startDate: string): string {
  if (parts.BYDAY) {
    return `${POSITION_NAMES[parts.BYDAY.slice(0, -2)]} ${describeWeekdays(parts.BYDAY.slice(-2), startDate)}`;
  }
  const days = (parts.BYMONTHDAY ?? startDate.slice(-2)).split(',');
  return formatList(days.map(day => formatMonthDay(Number(day))));
}

/** Returns text such as "second Sunday of May". */
export function describeYearDay(parts: RuleParts, startDate: string): string {
  const date = parts.BYMONTH
    ? `2000-${parts.BYMONTH.padStart(2, '0')}-01`
    : startDate;
  return `${describeMonthDay(parts, startDate)} of ${formatDate(date, { month: 'long' })}`;
}

export function formatMonthDay(day: number): string {
  return day === LAST_MONTH_DAY
    ? 'last day'
    : `${day}${ORDINAL_SUFFIXES[day] ?? 'th'}`;
}

export function describeReminderRepeat({
  repeat_rule,
  due_at,
  time_zone,
  lead,
  source,
}: Reminder): string | null {
  if (lead) {
    return joinDetails(
      source && capitalizeText(source.kind),
      source?.hasDeadlines &&
        describeLeadDuration(
          getEffectiveLead(lead, source, time_zone),
          source.kind,
        ),
    );
  }
  return (
    repeat_rule &&
    describeRepeatRule(repeat_rule, getLocalDate(Date.parse(due_at), time_zone))
  );
}

/** Returns "Tomorrow, 09:00", or "Every day at 09:00" with the zone if it differs from the phone's. */
export function describeReminderSchedule(
  reminder: Reminder,
  now: number,
): string {
  const { due_at, time_zone, repeat_rule, times_of_day, lead, source } =
    reminder;
  if (lead) {
    return describeLead(
      getEffectiveLead(lead, source, time_zone),
      source?.kind,
    );
  }
  if (repeat_rule === null && times_of_day.length <= 1) {
    return formatDateAndTime(Date.parse(due_at), now);
  }
  const days =
    describeReminderRepeat(reminder) ??
    formatRelativeDate(
      getLocalDate(Date.parse(due_at), time_zone),
      getLocalDate(now, time_zone),
    );
  const times =
    formatList(times_of_day.map(({ time }) => formatClockTime(time))) ||
    formatTime(due_at, time_zone);
  const text = `${days} ${isHourlyRule(repeat_rule) ? 'from' : 'at'} ${times}`;
  return getOffsetMs(now, reminder.time_zone) === getOffsetMs(now)
    ? text
    : `${text}, ${formatZoneName(reminder.time_zone)}`;
}
