// Converts a result of chrono-node to the date and time that its words mean as a deadline.
import type { ParsedResult } from 'chrono-node/en';
import dayjs from 'dayjs';
import { DAYS_PER_WEEK, getMonthStart } from '../../calendar/dateRanges';
import { MORNING_TIME } from '../../calendar/defaultTimes';
import {
  addDays,
  getLocalDate,
  getLocalTime,
  getWeekdayIndex,
} from '../../time';
import { getNextWeekStart } from '../task';

export interface DateValues {
  date: string | null;
  time: string | null;
  /** True for "at 6", whose `time` may be off by 12 hours. */
  isMeridiemUnknown?: boolean;
}

const TIMES_BY_DAY_PART = {
  morning: MORNING_TIME,
  afternoon: '15:00',
  evening: '18:00',
  night: '20:00',
};
/** Keeps a task that is due at midnight on the day that then ends. */
const DAY_END_TIME = '23:59';
const FIRST_MORNING_HOUR = 5;

export function readDateValues(result: ParsedResult, now: number): DateValues {
  const today = getLocalDate(now);
  const date = readDate(result, today);
  // A month or year without a day, as in "in March at 3pm", is no deadline.
  if (
    !date &&
    (result.start.isCertain('month') || result.start.isCertain('year'))
  ) {
    return { date: null, time: null };
  }
  if (result.start.isCertain('hour')) {
    return readClockTime(result, date, now);
  }
  const [, time = null] =
    Object.entries(TIMES_BY_DAY_PART).find(([name]) =>
      result.text.toLowerCase().includes(name),
    ) ?? [];
  const hasPassed = date === today && time && time <= getLocalTime(now);
  return { date, time: hasPassed ? null : time };
}

function readDate({ start, text }: ParsedResult, today: string): string | null {
  if (start.isCertain('weekday') && !start.isCertain('day')) {
    return findWeekdayDate(start.get('weekday')!, text, today);
  }
  if (/\bthis (?:morning|afternoon|evening)\b/i.test(text)) {
    return today;
  }
  if (/\bnext week\b/i.test(text)) {
    return getNextWeekStart(today);
  }
  if (/\bnext month\b/i.test(text) && !start.isCertain('day')) {
    return getMonthStart(today, 1);
  }
  return start.isCertain('day')
    ? dayjs(start.date()).format('YYYY-MM-DD')
    : null;
}

/** `weekday` counts from Sunday as 0. A bare weekday is never today, and "next" means that of next week. */
function findWeekdayDate(weekday: number, text: string, today: string): string {
  const weekdayIndex = (weekday + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  if (/\bnext\b/i.test(text)) {
    return addDays(getNextWeekStart(today), weekdayIndex);
  }
  const dayCount =
    (weekdayIndex - getWeekdayIndex(today) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(
    today,
    dayCount > 0 || /\bthis\b/i.test(text) ? dayCount : DAYS_PER_WEEK,
  );
}

function readClockTime(
  { start, text }: ParsedResult,
  date: string | null,
  now: number,
): DateValues {
  const hour = start.get('hour')!;
  const clock = dayjs(start.date());
  if (/night/i.test(text) && hour % 12 < FIRST_MORNING_HOUR) {
    const time = `0${hour % 12}:${clock.format('mm')}`;
    const isCurrentNight = /tonight/i.test(text) && getLocalTime(now) < time;
    return time === '00:00'
      ? { date, time: DAY_END_TIME }
      : { date: date && addDays(date, isCurrentNight ? 0 : 1), time };
  }
  return {
    date,
    time: clock.format('HH:mm'),
    isMeridiemUnknown:
      !start.isCertain('meridiem') &&
      hour > 0 &&
      hour < 12 &&
      !/\b0\d[:.]\d\d/.test(text),
  };
}
