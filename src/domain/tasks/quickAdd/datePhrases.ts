// Finds dates and times with chrono-node. test-vectors/title-times.json has the readings that the server shares.
import { casual, GB, type ParsedResult } from 'chrono-node/en';
import dayjs from 'dayjs';
import { getMonthStart } from '../../calendar/dateRanges';
import { sortByNumber } from '../../collections';
import { WEEKDAY_CODES } from '../../repeatRules';
import { getLocalDate, getLocalTime, getWeekdayIndex } from '../../time';
import { readDateValues, type DateValues } from './dateValues';
import { findNonTimeNumbers } from './nonTimeNumbers';
import { getEndIndex, isBeforeNoun, maskPhrases, type Phrase } from './phrases';
import {
  findFirstRepeatDate,
  MONTH_NAME,
  ORDINAL_DAY,
  WEEKDAY,
} from './repeatPhrases';

export type DatePhrase = Phrase & DateValues;

const LAST_DATE = '2199-12-31';
const PREPOSITION_PATTERN =
  /\b(?:(?:due|starting)(?: on| by)?|at|on|by|before|for|from)(?: the(?= \d))? (?=.$)/i;
/** A duration or a past time, as in "for 30 minutes" and "28 Days Later". */
const NOT_A_DEADLINE_PATTERN =
  /^(?:(?:for|last|past|now)\b|[+-])|\b(?:later|ago|earlier|before|after|out)$/i;
/** Without one of these words, an amount of time is a duration, as in "Study 1 hour". */
const OFFSET_PATTERN = /\b(?:in|within|next|this|from|end|tomorrow)\b/i;
/** A phrase that is a date unless it is between a determiner and a noun, as in "the Today programme". */
const UNAMBIGUOUS_PATTERN =
  /^(?:due|starting|by|next|this|in)\b|^on [a-z]|today|tonight|tomorrow|\d ?[ap]\.?m\b|\d:\d\d|\d{4}-/i;
const MONTH_NAME_PATTERN = new RegExp(`\\b${MONTH_NAME}`, 'i');
/** These months are also a name or a verb, so the number can be a count, as in "Call May 3 times". */
const NAME_AND_COUNT_PATTERN = /^(?:jan|march|april|may|june|august) \d+$/i;
/** chrono-node reads no day without a month, as in "on the 15th" or "Friday the 22nd". */
const MONTH_DAY_PATTERN = new RegExp(
  `\\b(?:(?:due|starting|on|by|${WEEKDAY}) )+the (${ORDINAL_DAY})( (?:of )?next month)?\\b(?! in ${MONTH_NAME})`,
  'gi',
);
/** The date after these words is no deadline, as in "until Friday", "every 2nd Monday" or "a week on Friday". */
const PERIOD_PREFIX_PATTERN =
  /\b(?:until|till?|since|after|(?:every|each)(?: \w+)?|(?:a|one|two|three|\d) (?:week|fortnight)s?) (?:the )?$/i;
const DETERMINER_PATTERN = /\b(?:the|a|my|about|of) $/i;
/** chrono-node takes these for time zones when they follow a time, as in "3pm get milk". */
const ZONE_LIKE_WORD_PATTERN =
  /(?<=[\dm] )(?:act|art|cat|cot|east|eat|get|pet|vet|west|wet)\b/gi;
/** Continues a phrase into another meaning, as in "tomorrow’s", "Friday week" or "at 10 past 3". */
const CONTINUATION_PATTERN = new RegExp(
  `^(?:['’-]\\w| past \\w| (?:week|and a (?:half|quarter)|in ${MONTH_NAME})\\b)`,
  'i',
);
/** chrono-node takes the duration of "for 1 hour from 6pm" for an offset. */
const DURATION_PATTERN =
  /\bfor (?:[\d.]+ ?|(?:\w+ ){1,2})(?:h|min|day|week|month|year)\w*(?= from (?!now))/gi;
/** Holidays and parts of a period, which chrono-node misreads or skips. */
export const UNREADABLE_DAY = [
  '(?:good|black) friday|shrove tuesday',
  '(?:easter|bank holiday|cyber|mothering|palm) (?:sun|mon)day',
  "(?:boxing|christmas|(?:year|valentine|mother|father)['’]?s) (?:day|eve)",
  '(?:christmas|easter|halloween|thanksgiving)(?! [a-z])',
  '(?:mid|middle of|later?) next (?:week|month)|end of next week',
  `${ORDINAL_DAY} (?:of )?next month|next month ${ORDINAL_DAY}`,
].join('|');
const UNREADABLE_DAY_PATTERN = new RegExp(`\\b(?:${UNREADABLE_DAY})\\b`, 'gi');
const WEEKDAY_PATTERN = new RegExp(`\\b${WEEKDAY}`, 'i');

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
    ...findNonTimeNumbers(text),
  ])
    .replace(ZONE_LIKE_WORD_PATTERN, maskText)
    .replace(DURATION_PATTERN, maskText)
    .replace(UNREADABLE_DAY_PATTERN, maskText);
  const parsedPhrases = (isDayFirst ? GB : casual)
    .parse(parsedText, reference, { forwardDate: true })
    .filter(isDeadline)
    .map(result => ({
      ...includePreposition(text, result),
      ...readDateValues(result, now),
    }))
    .filter(({ date, time }) =>
      date ? date >= today && date <= LAST_DATE : time,
    )
    .filter(phrase => !isPartOfTitle(text, phrase));
  return sortByNumber(
    [...monthDayPhrases, ...parsedPhrases].filter(isOnNamedWeekday),
    phrase => phrase.index,
  );
}

function maskText(text: string): string {
  return 'x'.repeat(text.length);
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
    }))
    .filter(phrase => !isBeforeNoun(text, phrase));
}

/** False for "Monday 12 January" if that date is a Tuesday. */
function isOnNamedWeekday({ text, date }: DatePhrase): boolean {
  const code = WEEKDAY_PATTERN.exec(text)?.[0].slice(0, 2).toUpperCase();
  return !code || !date || code === WEEKDAY_CODES[getWeekdayIndex(date)];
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
    CONTINUATION_PATTERN.test(text.slice(getEndIndex(phrase)))
  ) {
    return true;
  }
  const isAfterDeterminer = DETERMINER_PATTERN.test(precedingText);
  const isUnambiguous =
    UNAMBIGUOUS_PATTERN.test(phrase.text) ||
    (MONTH_NAME_PATTERN.test(phrase.text) &&
      !NAME_AND_COUNT_PATTERN.test(phrase.text));
  return isUnambiguous
    ? isAfterDeterminer && isBeforeNoun(text, phrase)
    : isAfterDeterminer || isBeforeNoun(text, phrase);
}
