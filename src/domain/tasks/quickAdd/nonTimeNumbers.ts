// Tells a time such as "14:20" from a verse, a ratio, a duration or an amount.
import { getEndIndex, isBeforeNoun, type Phrase } from './phrases';
import {
  DAY_AND_MONTH,
  MONTH_NAME,
  ORDINAL_DAY,
  WEEKDAY,
} from './repeatPhrases';

/** A pair with am, pm or a leading zero is always a time. */
const NUMBER_PAIR_PATTERN =
  /\b[1-9]\d*:\d+(?:[-–][\d:]+)?(?![\d:–-]| ?[ap]\.?m\b)/gi;
const DAY = `today|tonight|tomorrow|morning|afternoon|evening|night|${WEEKDAY}|${ORDINAL_DAY}|${DAY_AND_MONTH}`;
/** Includes the mask of a repeat, as in "every day 8:22". */
const TIME_PREFIX_PATTERN = new RegExp(
  `(?:\\b(?:at|by|due|before|from|${DAY})|[\\d@|]),? ?$`,
  'i',
);
const DAY_SUFFIX_PATTERN = new RegExp(
  `^,? (?:(?:on|this|next) )?(?:${DAY}|\\|)`,
  'i',
);
const DATE_START = `(?:on|before|in(?! the)|this|next|today|tonight|tomorrow|tmrw|${WEEKDAY}|\\d\\w* (?:of )?${MONTH_NAME}|\\d+/\\d+)\\b`;
/** chrono-node takes any number before a day for its time, as in "Pay £12.50 tomorrow". */
const AMOUNT_PATTERN = new RegExp(
  `(?<![\\d:./–-]|(?:\\b(?:at|by|${MONTH_NAME})|@) ?)[1-9]\\d*(?:\\.\\d+)?(?=,? (?:- )?${DATE_START})`,
  'gi',
);
const BOOK_PATTERN =
  /\b(?:genesis|exodus|leviticus|numbers|deuteronomy|judges|kings|chronicles|nehemiah|psalms?|proverbs|ecclesiastes|lamentations|habakkuk|zephaniah|haggai|zechariah|acts|romans|corinthians|galatians|ephesians|philippians|colossians|thessalonians|hebrews|revelations?|quran|surah?|gita|chapter|verses?) $/i;
/** These are also given names, as in "Call John 3:15", so they are books only after a number or a verb of reading. */
const NAMED_BOOK_PATTERN =
  /\b(?:[1-3]|(?:read|study|learn|memori[sz]e|preach|sermon|bible).*) (?:joshua|ruth|samuel|ezra|esther|job|isaiah|jeremiah|ezekiel|daniel|hosea|joel|amos|jonah|micah|nahum|malachi|matthew|mark|luke|john|timothy|titus|james|peter|jude) $/i;
const RATIO_PATTERN = /\b(?:dilute|mix|ratio|scale|model)\b/i;

export function findNonTimeNumbers(text: string): Phrase[] {
  const matchPhrases = (pattern: RegExp) =>
    [...text.matchAll(pattern)].map(match => ({
      index: match.index,
      text: match[0],
    }));
  return [
    ...matchPhrases(NUMBER_PAIR_PATTERN).filter(pair => !isTime(text, pair)),
    ...matchPhrases(AMOUNT_PATTERN),
  ];
}

function isTime(text: string, pair: Phrase): boolean {
  const precedingText = text.slice(0, pair.index);
  if (TIME_PREFIX_PATTERN.test(precedingText)) {
    return true;
  }
  const isVerse =
    BOOK_PATTERN.test(precedingText) || NAMED_BOOK_PATTERN.test(precedingText);
  const isRatio = pair.text.startsWith('1:') && RATIO_PATTERN.test(text);
  const isBeforeDay = DAY_SUFFIX_PATTERN.test(text.slice(getEndIndex(pair)));
  // As in "marathon 1:45 goal".
  const mayBeDuration =
    pair.index > 0 &&
    /^\d:/.test(pair.text) &&
    !isBeforeDay &&
    isBeforeNoun(text, pair);
  const minutePattern = isBeforeDay ? /:[0-5]\d$/ : /:[0-5][05]$/;
  return (
    !isVerse && !isRatio && !mayBeDuration && minutePattern.test(pair.text)
  );
}
