import { DAYS_PER_WEEK } from '../../calendar/dateRanges';
import type { RepeatEnd } from '../../repeatEnd';
import { findDatePhrases } from './datePhrases';
import type { Phrase } from './phrases';

interface RepeatEndPhrase extends Phrase {
  end: RepeatEnd;
}

/** A time after the date, as in "until Friday at 8am", is that of every repeat. */
const UNTIL_PATTERN = /\b(until|till?)( .+?)(?= at |$)/i;
/** Replaces "until", after which `findDatePhrases` reads no date. */
const DEADLINE_PREFIX = 'by';
const DURATION_PATTERN = /\bfor (a|[1-9]\d?) (day|week)s?(?![^\s,.])/i;

/** Finds "until Friday" or "for 2 weeks". */
export function findRepeatEndPhrases(
  text: string,
  now: number,
  isDayFirst: boolean,
): RepeatEndPhrase[] {
  return [
    findUntilPhrase(text, now, isDayFirst),
    findDurationPhrase(text),
  ].flatMap(phrase => phrase ?? []);
}

function findUntilPhrase(
  text: string,
  now: number,
  isDayFirst: boolean,
): RepeatEndPhrase | undefined {
  const match = UNTIL_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const [phrase] = findDatePhrases(DEADLINE_PREFIX + match[2], now, isDayFirst);
  if (phrase?.index !== 0 || !phrase.date || phrase.time) {
    return undefined;
  }
  return {
    index: match.index,
    text: phrase.text.replace(DEADLINE_PREFIX, match[1]!),
    end: { kind: 'date', date: phrase.date },
  };
}

function findDurationPhrase(text: string): RepeatEndPhrase | undefined {
  const match = DURATION_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const unitCount = Number(match[1]) || 1;
  const daysPerUnit = match[2]!.toLowerCase() === 'week' ? DAYS_PER_WEEK : 1;
  return {
    index: match.index,
    text: match[0],
    end: { kind: 'days', count: unitCount * daysPerUnit },
  };
}
