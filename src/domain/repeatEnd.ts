import { countDaysBetween } from './calendar/dateRanges';
import { getUntilDate, joinRule, splitRule } from './repeatRules';
import { addDays } from './time';

/** A longer repeat is described by its last date. */
const MAX_DESCRIBED_DAY_COUNT = 31;

export type RepeatEnd =
  | { kind: 'never' }
  | { kind: 'date'; date: string }
  | { kind: 'days' | 'times'; count: number };

/** Returns the number of days from `startDate` to `endDate`, both included. */
export function countDays(startDate: string, endDate: string): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** A rule stores a number of days as its last date, so a short daily or hourly repeat is read as one. */
export function getRepeatEnd(rule: string, startDate: string): RepeatEnd {
  const parts = splitRule(rule);
  const date = getUntilDate(parts);
  if (!date) {
    return parts.COUNT
      ? { kind: 'times', count: Number(parts.COUNT) }
      : { kind: 'never' };
  }
  const count = countDays(startDate, date);
  const isFrequent = parts.FREQ === 'DAILY' || parts.FREQ === 'HOURLY';
  return isFrequent && count > 0 && count <= MAX_DESCRIBED_DAY_COUNT
    ? { kind: 'days', count }
    : { kind: 'date', date };
}

export function setRepeatEnd(
  rule: string,
  startDate: string,
  end: RepeatEnd,
): string {
  const { COUNT, UNTIL, ...pattern } = splitRule(rule);
  const toUntil = (date: string) => date.replaceAll('-', '');
  switch (end.kind) {
    case 'never':
      return joinRule(pattern);
    case 'date':
      return joinRule({ ...pattern, UNTIL: toUntil(end.date) });
    case 'days':
      return joinRule({
        ...pattern,
        UNTIL: toUntil(addDays(startDate, end.count - 1)),
      });
    case 'times':
      return joinRule({ ...pattern, COUNT: String(end.count) });
  }
}

/** Returns `rule` with as many days from `startDate` as it had from `previousStartDate`. */
export function moveRepeatEnd(
  rule: string,
  previousStartDate: string,
  startDate: string,
): string {
  const endDate = getUntilDate(splitRule(rule));
  return endDate
    ? setRepeatEnd(rule, startDate, {
        kind: 'days',
        count: countDays(previousStartDate, endDate),
      })
    : rule;
}

/** Returns `pattern` with the end of `rule`. */
export function replaceRepeatPattern(
  rule: string | null,
  pattern: string,
): string {
  const { COUNT, UNTIL } = splitRule(rule ?? '');
  return joinRule({ ...splitRule(pattern), COUNT, UNTIL });
}
