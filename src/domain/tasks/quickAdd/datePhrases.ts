// Finds dates and times with chrono-node. test-vectors/title-times.json has the readings that the server shares.
import { casual, GB, type ParsedResult } from 'chrono-node/en';
import dayjs from 'dayjs';
import { DAYS_PER_WEEK, getMonthStart } from '../../calendar/dateRanges';
import {
  addDays,
  getLocalDate,
  getLocalTime,
  getWeekdayIndex,
} from '../../time';
import { getNextWeekStart } from '../task';
import { getEndIndex, isBeforeNoun, type Phrase } from './phrases';

export interface DatePhrase extends Phrase {
  date: string | null;
  time: string | null;
  /** True for "at 6", whose `time` may be off by 12 hours. */
  isMeridiemUnknown: boolean;
}

const LAST_DATE = '2199-12-31';
const TIMES_BY_DAY_PART = {
  morning: '09:00',
  afternoon: '15:00',
  evening: '18:00',
  night: '20:00',
};
const PREPOSITION_PATTERN =
  /\b(?:(?:due|starting)(?: on| by)?|on|by|for|from)(?: the(?= \d))? (?=.$)/i;
/** A duration or a past time, as in "for 30 minutes" and "28 Days Later". */
const NOT_A_DEADLINE_PATTERN =
  /^(?:(?:for|last|past|now)\b|[+-])|\b(?:later|ago|earlier|before|after|out)$/i;
/** A phrase that is a date wherever it stands. */
const UNAMBIGUOUS_PATTERN =
  /^(?:due|starting|by|next|this|in)\b|^on [a-z]|today|tonight|tomorrow|\d ?[ap]\.?m\b|\d:\d\d|\d{4}-/i;
const MONTH_NAME_PATTERN =
  /\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/i;
const DETERMINER_PATTERN = /\b(?:the|a|my|about|of) $/i;
/** chrono-node takes these for time zones when they follow a time, as in "3pm get milk". */
const ZONE_LIKE_WORD_PATTERN =
  /(?<=[\dm] )(?:act|art|cat|cot|east|eat|get|pet|vet|west|wet)\b/gi;

export function findDatePhrases(
  text: string,
  now: number,
  isDayFirst: boolean,
): DatePhrase[] {
  const today = getLocalDate(now);
  // chrono-node reads the wall clock from the local fields of a Date.
  const reference = dayjs(`${today}T${getLocalTime(now)}`).toDate();
  const parsedText = text.replace(ZONE_LIKE_WORD_PATTERN, word =>
    'x'.repeat(word.length),
  );
  return (isDayFirst ? GB : casual)
    .parse(parsedText, reference, { forwardDate: true })
    .filter(isDeadline)
    .map(result => ({
      ...includePreposition(text, result),
      date: readDate(result, today),
      ...readTime(result),
    }))
    .filter(({ date, time }) =>
      date ? date >= today && date <= LAST_DATE : time,
    )
    .filter(phrase => !isPartOfTitle(text, phrase));
}

/** Excludes a range of days, and a time in a named zone, which the title then keeps. */
function isDeadline(result: ParsedResult): boolean {
  const { start, end, text } = result;
  const hasZone =
    start.isCertain('timezoneOffset') &&
    !start.tags().has('result/relativeDate');
  const isDayRange = end && !dayjs(end.date()).isSame(start.date(), 'day');
  return !hasZone && !isDayRange && !NOT_A_DEADLINE_PATTERN.test(text);
}

function includePreposition(text: string, phrase: Phrase): Phrase {
  const index =
    PREPOSITION_PATTERN.exec(text.slice(0, phrase.index + 1))?.index ??
    phrase.index;
  return { index, text: text.slice(index, getEndIndex(phrase)) };
}

function isPartOfTitle(text: string, phrase: Phrase): boolean {
  if (/^['’-]\w/.test(text.slice(getEndIndex(phrase)))) {
    return true;
  }
  if (
    UNAMBIGUOUS_PATTERN.test(phrase.text) ||
    MONTH_NAME_PATTERN.test(phrase.text)
  ) {
    return false;
  }
  return (
    isBeforeNoun(text, phrase) ||
    DETERMINER_PATTERN.test(text.slice(0, phrase.index))
  );
}

function readDate({ start, text }: ParsedResult, today: string): string | null {
  if (start.isCertain('weekday') && !start.isCertain('day')) {
    return findWeekdayDate(start.get('weekday')!, text, today);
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

function readTime({
  start,
  text,
}: ParsedResult): Pick<DatePhrase, 'time' | 'isMeridiemUnknown'> {
  if (!start.isCertain('hour')) {
    const dayPart = Object.entries(TIMES_BY_DAY_PART).find(([name]) =>
      text.toLowerCase().includes(name),
    );
    return { time: dayPart?.[1] ?? null, isMeridiemUnknown: false };
  }
  const hour = start.get('hour')!;
  return {
    time: dayjs(start.date()).format('HH:mm'),
    isMeridiemUnknown:
      !start.isCertain('meridiem') &&
      hour > 0 &&
      hour < 12 &&
      !/\b0\d[:.]\d\d/.test(text),
  };
}
