import { setRepeatEnd } from '../../repeatEnd';
import { getUntilDate, splitRule } from '../../repeatRules';
import type { DueValue } from '../task';
import { findDatePhrases, UNREADABLE_DAY } from './datePhrases';
import { getEndIndex, maskPhrases, type Phrase } from './phrases';
import { findRepeatEndPhrases } from './repeatEndPhrases';
import {
  DAY_AND_MONTH,
  findRepeatPhrases,
  MONTH_NAME,
  ORDINAL_DAY,
  WEEKDAY,
  type RepeatPhrase,
} from './repeatPhrases';
import { resolveDue } from './resolveDue';

export interface ScheduleContext {
  now: number;
  /** Whether 3/4 is in April. */
  isDayFirst: boolean;
  /** The texts of the matches that the user turned back into words of the title. */
  ignoredTexts: string[];
}

interface Schedule {
  due: DueValue | null;
  repeatRule: string | null;
  duePhrases: Phrase[];
  repeatPhrases: Phrase[];
}

const NO_SCHEDULE: Schedule = {
  due: null,
  repeatRule: null,
  duePhrases: [],
  repeatPhrases: [],
};
const CONJUNCTION = '(?:,? (?:and|or) | ?[&/] ?)';
const DAY_OR_TIME = `\\b(?:${WEEKDAY}|today|tomorrow|morning|evening|night|\\d+(?:st|nd|rd|th| ?[ap]m)?)\\b`;
const PRECEDING_ITEM_PATTERN = new RegExp(`${DAY_OR_TIME}${CONJUNCTION}$`, 'i');
const PRECEDING_WEEKDAY_PATTERN = new RegExp(`(?<!the )\\b${WEEKDAY},? $`, 'i');
const FOLLOWING_WEEKDAY_PATTERN = new RegExp(`^ on ${WEEKDAY}`, 'i');
const FOLLOWING_ITEM_PATTERN = new RegExp(
  `^(?:${CONJUNCTION}(?:(?:on|at|the|next) )*${DAY_OR_TIME}|(?: to | through | ?[-–] ?| )${WEEKDAY})`,
  'i',
);
const REPEAT_LIMIT_PATTERN = new RegExp(
  `\\b(?:until|till?|ending|except|but not|not on|twice|(?:\\d+|two|three|four|five) times|for (?:\\w+ ){1,3}(?:day|week|month|year)s?|(?:starting|from|in) ${MONTH_NAME})\\b`,
  'i',
);
const UNREAD_REPEAT_PATTERN =
  /\b(?:every (?:\w+ )?(?:hour|quarter)s?|annually|biweekly|quarterly|fortnightly)\b(?! [a-z])/i;
const PRECEDING_QUALIFIER_PATTERN =
  /\b(?:of|before|after|(?:second|third|next|2nd|3rd)(?:[ -]to)?)[ -]$/i;
const FOLLOWING_QUALIFIER_PATTERN =
  /^,? (?:on|at|by|in) the (?:first|second|third|\w{3,}th|last|start|beginning|middle|end)\b/i;
/** Names a day that no phrase has read, as in "Friday call Sam at 3pm". */
const UNREAD_DAY_PATTERN = new RegExp(
  `\\b(?:${WEEKDAY}|week(?:day|end)s|end of (?:the )?week|after next|tom+or+ow|(?:first|last) day|${UNREADABLE_DAY}|${DAY_AND_MONTH}|${ORDINAL_DAY}(?! [a-z]))\\b(?!['’])`,
  'i',
);

/** Reads the deadline and the repeat of `text`, or nothing if a task can hold only a part of what it states. */
export function parseSchedule(
  text: string,
  context: ScheduleContext,
): Schedule {
  const { repeats, ends, deadlines, remainder } = findPhrases(text, context);
  const dates = deadlines.filter(phrase => phrase.date);
  const times = deadlines.filter(phrase => phrase.time);
  const rule = repeats[0]?.rule;
  const isDayAssumed = dates.length === 0 && !rule?.includes('BY');
  const isPartial =
    [repeats, ends, dates, times].some(phrases => phrases.length > 1) ||
    [...repeats, ...deadlines].some(phrase =>
      isListItem(text, remainder, phrase),
    ) ||
    repeats.some(phrase => hasUnreadQualifier(remainder, phrase)) ||
    UNREAD_REPEAT_PATTERN.test(remainder) ||
    (isDayAssumed && UNREAD_DAY_PATTERN.test(remainder)) ||
    (rule && REPEAT_LIMIT_PATTERN.test(remainder));
  const due = resolveDue(
    text,
    { date: dates[0]?.date, timePhrase: times[0], rule },
    context.now,
  );
  if (isPartial || !due) {
    return NO_SCHEDULE;
  }
  const repeatRule = rule
    ? setRepeatEnd(rule, due.date, ends[0]?.end ?? { kind: 'never' })
    : null;
  const untilDate = repeatRule && getUntilDate(splitRule(repeatRule));
  return untilDate && untilDate < due.date
    ? NO_SCHEDULE
    : {
        due,
        repeatRule,
        duePhrases: deadlines,
        repeatPhrases: [...repeats, ...ends],
      };
}

/** Leaves out the ignored phrases. `remainder` is `text` with every phrase masked, ignored or not. */
function findPhrases(
  text: string,
  { now, isDayFirst, ignoredTexts }: ScheduleContext,
) {
  const isActive = (phrase: Phrase) => !ignoredTexts.includes(phrase.text);
  const repeats = findRepeatPhrases(text);
  const hasRepeat = repeats.some(isActive);
  const ends = hasRepeat
    ? findRepeatEndPhrases(maskPhrases(text, repeats), now, isDayFirst)
    : [];
  const deadlineText = maskPhrases(text, [...repeats, ...ends]);
  // Without a repeat to start, "from" names an origin, as in "Answer the letter from Monday".
  const deadlines = findDatePhrases(deadlineText, now, isDayFirst).filter(
    phrase => hasRepeat || phrase.time || !/^from /i.test(phrase.text),
  );
  return {
    repeats: repeats.filter(isActive),
    ends: ends.filter(isActive),
    deadlines: deadlines.filter(isActive),
    remainder: maskPhrases(deadlineText, deadlines),
  };
}

/** Whether the words next to `phrase` choose another day than its rule, as in "the middle of every month". */
function hasUnreadQualifier(remainder: string, phrase: RepeatPhrase): boolean {
  const isDayStated = phrase.rule.includes('BY');
  return (
    splitRule(phrase.rule).FREQ !== 'DAILY' &&
    (PRECEDING_QUALIFIER_PATTERN.test(remainder.slice(0, phrase.index)) ||
      (!isDayStated &&
        FOLLOWING_QUALIFIER_PATTERN.test(remainder.slice(getEndIndex(phrase)))))
  );
}

/** Whether `text` has another day or time next to `phrase`, as in "the 1st and 15th". */
function isListItem(text: string, remainder: string, phrase: Phrase): boolean {
  return (
    PRECEDING_ITEM_PATTERN.test(text.slice(0, phrase.index)) ||
    PRECEDING_WEEKDAY_PATTERN.test(remainder.slice(0, phrase.index)) ||
    FOLLOWING_WEEKDAY_PATTERN.test(remainder.slice(getEndIndex(phrase))) ||
    FOLLOWING_ITEM_PATTERN.test(text.slice(getEndIndex(phrase)))
  );
}
