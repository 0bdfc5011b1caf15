// Finds dates and times with chrono-node. test-vectors/title-times.json has the readings that the server shares.
import { casual, GB, type ParsedResult } from 'chrono-node/en';
import dayjs from 'dayjs';
import { DAYS_PER_WEEK, getMonthStart } from '../../calendar/dateRanges';
import { sortByNumber } from '../../collections';
import {
  addDays,
  getLocalDate,
  getLocalTime,
  getWeekdayIndex,
} from '../../time';
import { getNextWeekStart } from '../task';
import { getEndIndex, isBeforeNoun, maskPhrases, type Phrase } from './phrases';
import { findFirstRepeatDate, ORDINAL_DAY, WEEKDAY } from './repeatPhrases';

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
  /\b(?:(?:due|starting)(?: on| by)?|on|by|before|for|from)(?: the(?= \d))? (?=.$)/i;
/** A duration or a past time, as in "for 30 minutes" and "28 Days Later". */
const NOT_A_DEADLINE_PATTERN =
  /^(?:(?:for|last|past|now)\b|[+-])|\b(?:later|ago|earlier|before|after|out)$/i;
/** Without one of these words, an amount of time is a duration, as in "Study 1 hour". */
const OFFSET_PATTERN = /\b(?:in|within|next|this|from|end)\b/i;
/** A phrase that is a date unless it is between a determiner and a noun, as in "the Today programme". */
const UNAMBIGUOUS_PATTERN =
  /^(?:due|starting|by|next|this|in)\b|^on [a-z]|today|tonight|tomorrow|\d ?[ap]\.?m\b|\d:\d\d|\d{4}-/i;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const MONTH_NAME_PATTERN = new RegExp(`\\b${MONTH}`, 'i');
/** chrono-node reads no day without a month, as in "on the 15th" or "Friday the 22nd". */
const MONTH_DAY_PATTERN = new RegExp(
  `\\b(?:(?:due|starting|on|by|${WEEKDAY}) )+the (${ORDINAL_DAY})( (?:of )?next month)?\\b`,
  'gi',
);
/** The date after these words is no deadline, as in "until Friday" or "every 2nd Monday". */
const PERIOD_PREFIX_PATTERN =
  /\b(?:until|till?|since|after|every(?: \w+)?) (?:the )?$/i;
const DETERMINER_PATTERN = /\b(?:the|a|my|about|of) $/i;
/** chrono-node takes these for time zones when they follow a time, as in "3pm get milk". */
const ZONE_LIKE_WORD_PATTERN =
  /(?<=[\dm] )(?:act|art|cat|cot|east|eat|get|pet|vet|west|wet)\b/gi;
/** A time without am, pm or a leading zero, or a verse or ratio, as in "John 3:16". */
const NUMBER_PAIR_PATTERN =
  /\b[1-9]\d*:(?!00)\d+(?:[-–][\d:]+)?(?![\d:–-]| ?[ap]\.?m\b)/gi;
/** Includes the mask of a repeat, as in "every day 8:20". */
const TIME_PREFIX_PATTERN = new RegExp(
  `(?:\\b(?:at|by|due|before|from|today|tonight|tomorrow|morning|afternoon|evening|night|${WEEKDAY}|${ORDINAL_DAY}|\\d\\w* ${MONTH}\\w*)|[\\d@|]),? ?$`,
  'i',
);
const CITATION_PREFIX_PATTERN =
  /\b(?:read|study|learn|memori[sz]e) (?:\d )?\w+ $/i;

export function findDatePhrases(
  text: string,
  now: number,
  isDayFirst: boolean,
): DatePhrase[] {
  const today = getLocalDate(now);
  // chrono-node reads the wall clock from the local fields of a Date.
  const reference = dayjs(`${today}T${getLocalTime(now)}`).toDate();
  const monthDayPhrases = findMonthDayPhrases(text, today);
  const parsedText = maskPhrases(text, [
    ...monthDayPhrases,
    ...findNonTimePairs(text),
  ]).replace(ZONE_LIKE_WORD_PATTERN, word => 'x'.repeat(word.length));
  const parsedPhrases = (isDayFirst ? GB : casual)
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
  return sortByNumber(
    [...monthDayPhrases, ...parsedPhrases],
    phrase => phrase.index,
  );
}

function findMonthDayPhrases(text: string, today: string): DatePhrase[] {
  return [...text.matchAll(MONTH_DAY_PATTERN)]
    .map(match => ({
      index: match.index,
      text: match[0],
      date: findFirstRepeatDate(
        `FREQ=MONTHLY;BYMONTHDAY=${parseInt(match[1]!, 10)}`,
        match[2] ? getMonthStart(today, 1) : today,
      ),
      time: null,
      isMeridiemUnknown: false,
    }))
    .filter(phrase => !isBeforeNoun(text, phrase));
}

/** A pair of numbers is a time only after a day or a preposition, or on a quarter hour. */
function findNonTimePairs(text: string): Phrase[] {
  return [...text.matchAll(NUMBER_PAIR_PATTERN)]
    .map(match => ({ index: match.index, text: match[0] }))
    .filter(pair => {
      const precedingText = text.slice(0, pair.index);
      const isQuarterHour =
        /:(?:00|15|30|45)$/.test(pair.text) &&
        !CITATION_PREFIX_PATTERN.test(precedingText);
      return !isQuarterHour && !TIME_PREFIX_PATTERN.test(precedingText);
    });
}

/** Excludes a duration, a range of days, and a time in a named zone, which the title then keeps. */
function isDeadline(result: ParsedResult): boolean {
  const { start, end, text } = result;
  const isRelative = start.tags().has('result/relativeDate');
  const isDuration = isRelative && !OFFSET_PATTERN.test(text);
  const hasZone = start.isCertain('timezoneOffset') && !isRelative;
  const isDayRange = end && !dayjs(end.date()).isSame(start.date(), 'day');
  return (
    !isDuration && !hasZone && !isDayRange && !NOT_A_DEADLINE_PATTERN.test(text)
  );
}

function includePreposition(text: string, phrase: Phrase): Phrase {
  const index =
    PREPOSITION_PATTERN.exec(text.slice(0, phrase.index + 1))?.index ??
    phrase.index;
  return { index, text: text.slice(index, getEndIndex(phrase)) };
}

function isPartOfTitle(text: string, phrase: Phrase): boolean {
  const precedingText = text.slice(0, phrase.index);
  if (
    PERIOD_PREFIX_PATTERN.test(precedingText) ||
    /^['’-]\w/.test(text.slice(getEndIndex(phrase)))
  ) {
    return true;
  }
  const isAfterDeterminer = DETERMINER_PATTERN.test(precedingText);
  const isUnambiguous =
    UNAMBIGUOUS_PATTERN.test(phrase.text) ||
    MONTH_NAME_PATTERN.test(phrase.text);
  return isUnambiguous
    ? isAfterDeterminer && isBeforeNoun(text, phrase)
    : isAfterDeterminer || isBeforeNoun(text, phrase);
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
