import {
  getUntilDate,
  splitRule,
  WEEKDAY_CODES,
  type RuleParts,
} from '@/domain/recurrence';
import { getLocalDate, getOffsetMs, getWeekdayIndex } from '@/domain/time';
import type { Reminder } from '@/services/api/types';
import {
  formatDateAndTime,
  formatDateWithYear,
  formatTime,
  formatTimeZone,
  formatWeekday,
} from './dates';
import { formatCount } from './phrases';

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
  const parts = splitRule(rule);
  const pattern = describePattern(parts, startDate);
  const untilDate = getUntilDate(parts);
  if (untilDate) {
    return `${pattern} until ${formatDateWithYear(untilDate)}`;
  }
  return parts.COUNT
    ? `${pattern}, ${formatCount(Number(parts.COUNT), 'time')}`
    : pattern;
}

function describePattern(parts: RuleParts, startDate: string): string {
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
  const day = Number(parts.BYMONTHDAY ?? startDate.slice(-2));
  return day === -1 ? 'last day' : `${day}${ORDINAL_SUFFIXES[day] ?? 'th'}`;
}

export function describeReminderRepeat({
  repeat_rule,
  due_at,
  time_zone,
}: Reminder): string | null {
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
  if (reminder.repeat_rule === null) {
    return formatDateAndTime(Date.parse(reminder.due_at), now);
  }
  const preposition =
    splitRule(reminder.repeat_rule).FREQ === 'HOURLY' ? 'from' : 'at';
  const text = `${describeReminderRepeat(reminder)} ${preposition} ${formatTime(reminder.due_at, reminder.time_zone)}`;
  return getOffsetMs(now, reminder.time_zone) === getOffsetMs(now)
    ? text
    : `${text}, ${formatTimeZone(reminder.time_zone)} time`;
}
