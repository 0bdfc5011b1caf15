import { sortByNumber } from '../../collections';
import type { DueValue, TaskList, TaskPriority } from '../task';
import { findDatePhrases } from './datePhrases';
import { maskPhrases, type Phrase } from './phrases';
import { findRepeatPhrases } from './repeatPhrases';
import { resolveDue } from './resolveDue';

export type QuickAddField = 'due' | 'repeat' | 'priority' | 'list';

export interface QuickAddMatch extends Phrase {
  field: QuickAddField;
}

export interface QuickAddResult {
  /** The text without `matches`. */
  title: string;
  due: DueValue | null;
  repeatRule: string | null;
  priority: TaskPriority | null;
  list: TaskList | null;
  /** In the order of the text. */
  matches: QuickAddMatch[];
}

export interface QuickAddContext {
  now: number;
  /** Whether 3/4 is in April. */
  isDayFirst: boolean;
  lists: TaskList[];
  /** The texts of the matches that the user turned back into words of the title. */
  ignoredTexts: string[];
}

const PRIORITY_PATTERN = /(?<!\S)p([1-4])(?![^\s,])/gi;
const PRIORITIES_BY_LEVEL: Record<string, TaskPriority> = {
  1: 'high',
  2: 'medium',
  3: 'low',
  4: 'low',
};

/** Reads a task from text such as "Draft the proposal tomorrow 3pm p1 #Work". The last phrase for a field wins. */
export function parseQuickAdd(
  text: string,
  { now, isDayFirst, lists, ignoredTexts }: QuickAddContext,
): QuickAddResult {
  const choosePhrase = <Item extends Phrase>(phrases: Item[]) =>
    phrases.filter(phrase => !ignoredTexts.includes(phrase.text)).at(-1);

  const priority = choosePhrase(findPriorityPhrases(text));
  const listPhrases = findListPhrases(text, lists);
  const list = choosePhrase(listPhrases);
  const scheduleText = maskPhrases(
    text,
    priority ? [priority, ...listPhrases] : listPhrases,
  );
  const repeatPhrases = findRepeatPhrases(scheduleText);
  const repeat = choosePhrase(repeatPhrases);
  // Without a repeat to start, "from" names an origin, as in "Answer the letter from Monday".
  const datePhrases = findDatePhrases(
    maskPhrases(scheduleText, repeatPhrases),
    now,
    isDayFirst,
  ).filter(phrase => repeat || phrase.time || !/^from /i.test(phrase.text));
  const datePhrase = choosePhrase(datePhrases.filter(({ date }) => date));
  const separateTimePhrase = datePhrase?.time
    ? undefined
    : choosePhrase(datePhrases.filter(({ date }) => !date));

  const matches = [
    ...toMatches('priority', priority),
    ...toMatches('list', list),
    ...toMatches('repeat', repeat),
    ...toMatches('due', datePhrase),
    ...toMatches('due', separateTimePhrase),
  ];
  const dueParts = {
    date: datePhrase?.date,
    timePhrase: separateTimePhrase ?? datePhrase,
    rule: repeat?.rule,
  };
  return {
    title: maskPhrases(text, matches, ' ')
      .replace(/\s+/g, ' ')
      .replace(/^[ ,]+|[ ,]+$| (?=[,.](?: |$))/g, ''),
    due: resolveDue(text, dueParts, now),
    repeatRule: repeat?.rule ?? null,
    priority: priority?.priority ?? null,
    list: list?.list ?? null,
    matches: sortByNumber(matches, match => match.index),
  };
}

function toMatches(
  field: QuickAddField,
  phrase: Phrase | undefined,
): QuickAddMatch[] {
  return phrase ? [{ field, index: phrase.index, text: phrase.text }] : [];
}

function findPriorityPhrases(text: string) {
  return [...text.matchAll(PRIORITY_PATTERN)].map(match => ({
    index: match.index,
    text: match[0],
    priority: PRIORITIES_BY_LEVEL[match[1]!]!,
  }));
}

/** A name can have several words, so each "#" takes the longest name that follows it. */
function findListPhrases(text: string, lists: TaskList[]) {
  const longestFirst = sortByNumber(lists, list => -list.name.length);
  return [...text.matchAll(/(?<!\S)#/g)].flatMap(({ index }) => {
    const remainder = text.slice(index + 1);
    const list = longestFirst.find(
      ({ name }) =>
        remainder.slice(0, name.length).toLowerCase() === name.toLowerCase() &&
        /^[\s,]?$/.test(remainder.charAt(name.length)),
    );
    return list
      ? { index, text: `#${remainder.slice(0, list.name.length)}`, list }
      : [];
  });
}
