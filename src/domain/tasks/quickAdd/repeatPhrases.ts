import { RRule } from 'rrule';
import { findOccurrenceFrom } from '../../recurrence';
import { joinRule, MAX_INTERVAL, splitRule } from '../../repeatRules';
import { getLocalDate } from '../../time';
import { isBeforeNoun, maskPhrases, type Phrase } from './phrases';

export interface RepeatPhrase extends Phrase {
  rule: string;
}

// The patterns admit only the rules that the server accepts.
export const WEEKDAY =
  '(?:mon|tues?|wed(?:nes|s)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:days?)?\\b';
const WEEKDAYS = `${WEEKDAY}(?:(?:,? and |, ?)${WEEKDAY})*`;
export const ORDINAL_DAY = '(?:[12]?[1-9]|[123]0|31)(?:st|nd|rd|th)';
export const MONTH_NAME =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\b';
export const DAY_AND_MONTH = `\\d\\w* (?:of )?${MONTH_NAME}|${MONTH_NAME} \\d\\d?`;
const MONTH_DAY = `(?:1st|2nd|3rd|4th|first|second|third|last) ${WEEKDAY}|(?:first|last) day|${ORDINAL_DAY}(?: day)?`;
const PERIOD = `weekday|days?|weeks?(?: on ${WEEKDAYS})?|months?(?: on the (?:${MONTH_DAY}))?|years?|${WEEKDAYS}`;
const EVERY_PATTERN = new RegExp(
  `\\b(?:every|each) (?:(other|[1-9]\\d{0,2}) )?(${PERIOD})\\b`,
  'gi',
);
const WEEKDAY_PATTERN = new RegExp(`\\b${WEEKDAY}`, 'g');
const FREQUENCY_PATTERN =
  /(?<!\S)(?:(daily|weekly|monthly|yearly)|everyday)(?!\S)/gi;
/** The part of the day is left for `findDatePhrases`, which reads it as a time. */
const DAY_PART_PATTERN =
  /\b(?:every|each)(?= (?:morning|afternoon|evening|night)\b)/gi;
const DAY_OF_EVERY_MONTH_PATTERN = new RegExp(
  `\\b(?:(?:on|at|by) )?(?:the )?(${MONTH_DAY}|first|start|beginning|end) of (?:every|each) month\\b`,
  'gi',
);

export function findRepeatPhrases(text: string): RepeatPhrase[] {
  const matchPhrases = (
    pattern: RegExp,
    getRule: (match: RegExpExecArray) => string,
  ) =>
    [...text.matchAll(pattern)].map(match => ({
      index: match.index,
      text: match[0],
      rule: getRule(match),
    }));
  const frequencyPhrases = matchPhrases(
    FREQUENCY_PATTERN,
    ([, word = 'daily']) => `FREQ=${word.toUpperCase()}`,
  ).filter(phrase => !isBeforeNoun(text, phrase));
  const monthDayPhrases = matchPhrases(DAY_OF_EVERY_MONTH_PATTERN, ([, day]) =>
    parseRule(`month on the ${day}`, 1),
  );
  const everyMatches = maskPhrases(text, monthDayPhrases).matchAll(
    EVERY_PATTERN,
  );
  const everyPhrases = [...everyMatches].flatMap(match => {
    const [phraseText, count = '1', period = ''] = match;
    const interval = count.toLowerCase() === 'other' ? 2 : Number(count);
    return interval > MAX_INTERVAL
      ? []
      : {
          index: match.index,
          text: phraseText,
          rule: parseRule(period, interval),
        };
  });
  return [
    ...frequencyPhrases,
    ...matchPhrases(DAY_PART_PATTERN, () => 'FREQ=DAILY'),
    ...everyPhrases,
    ...monthDayPhrases,
  ];
}

/** Intervals count from the first occurrence, so "every other Monday" starts on the next Monday. */
export function findFirstRepeatDate(
  rule: string,
  earliestDate: string,
): string {
  const startAt = Date.parse(earliestDate);
  const repeatRule = joinRule({ ...splitRule(rule), INTERVAL: undefined });
  const firstAt = findOccurrenceFrom(
    { startAt, timeZone: 'UTC', repeatRule },
    startAt,
  );
  return getLocalDate(firstAt ?? startAt, 'UTC');
}

function parseRule(period: string, interval: number): string {
  const normalizedPeriod = period
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, weekday => weekday.slice(0, 3))
    .replace(/,? and /g, ', ')
    .replace(/(?:start|beginning)$/, 'first')
    .replace(/end$/, 'last')
    .replace(/ day$/, '');
  const rule = RRule.optionsToString(
    RRule.parseText(`every ${normalizedPeriod}`),
  );
  const { FREQ, ...dayParts } = splitRule(rule.replace(/^RRULE:|\+/g, ''));
  return joinRule({
    FREQ,
    INTERVAL: interval > 1 ? String(interval) : undefined,
    ...dayParts,
  });
}
