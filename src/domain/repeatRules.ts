// The subset of RFC 5545 RRULE that Belfry accepts. `recurrence.ts` expands it.
import { getWeekdayIndex } from './time';

export type RuleParts = Partial<
  Record<
    | 'FREQ'
    | 'INTERVAL'
    | 'BYDAY'
    | 'BYMONTH'
    | 'BYMONTHDAY'
    | 'COUNT'
    | 'UNTIL',
    string
  >
>;

export const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
export const LAST_MONTH_DAY = -1;
export const MAX_INTERVAL = 365;
export const MAX_COUNT = 999;

export function splitRule(rule: string): RuleParts {
  return Object.fromEntries(rule.split(';').map(part => part.split('=')));
}

export function joinRule(parts: RuleParts): string {
  return Object.entries(parts)
    .filter(([, value]) => value)
    .map(part => part.join('='))
    .join(';');
}

export function isHourlyRule(rule: string | null): boolean {
  return rule !== null && splitRule(rule).FREQ === 'HOURLY';
}

export function getUntilDate(parts: RuleParts): string | undefined {
  return parts.UNTIL?.replace(/(\d{4})(\d\d)(\d\d)/, '$1-$2-$3');
}

/** Returns the BYDAY value of a monthly rule for `date`, such as `2FR`. A fifth weekday counts as the last. */
export function getMonthWeekdayCode(date: string): string {
  const weekNumber = Math.ceil(Number(date.slice(-2)) / 7);
  return `${weekNumber > 4 ? -1 : weekNumber}${WEEKDAY_CODES[getWeekdayIndex(date)]}`;
}

/** Makes a rule that names one day per period name that of `date`. A list of days is kept. */
export function moveRuleToDate(rule: string, date: string): string {
  const parts = splitRule(rule);
  const [, month, day] = date.split('-').map(Number);
  if (parts.BYDAY && !parts.BYDAY.includes(',')) {
    parts.BYDAY =
      parts.FREQ === 'WEEKLY'
        ? WEEKDAY_CODES[getWeekdayIndex(date)]
        : getMonthWeekdayCode(date);
  }
  parts.BYMONTH &&= String(month);
  if (!parts.BYMONTHDAY?.includes(',')) {
    parts.BYMONTHDAY &&= String(day);
  }
  return joinRule(parts);
}
