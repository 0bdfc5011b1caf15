import { sortByNumber } from '../../collections';
import type { DueValue, TaskList, TaskPriority } from '../task';
import { findListPhrases } from './listPhrases';
import { parseSchedule, type ScheduleContext } from './parseSchedule';
import { maskPhrases, type Phrase } from './phrases';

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

export interface QuickAddContext extends ScheduleContext {
  lists: TaskList[];
}

const PRIORITY_PATTERN = /(?<!\S)p([1-4])(?![^\s,])/gi;
const PRIORITIES_BY_LEVEL: Record<string, TaskPriority> = {
  1: 'high',
  2: 'medium',
  3: 'low',
  4: 'low',
};

/** Reads a task from text such as "Draft the proposal tomorrow 3pm p1 #Work". The last priority and list win. */
export function parseQuickAdd(
  text: string,
  context: QuickAddContext,
): QuickAddResult {
  const { lists, ignoredTexts } = context;
  const choosePhrase = <Item extends Phrase>(phrases: Item[]) =>
    phrases.filter(phrase => !ignoredTexts.includes(phrase.text)).at(-1);

  const priority = choosePhrase(findPriorityPhrases(text));
  const listPhrases = findListPhrases(text, lists);
  const list = choosePhrase(listPhrases);
  const scheduleText = maskPhrases(
    text,
    priority ? [priority, ...listPhrases] : listPhrases,
  );
  const schedule = parseSchedule(scheduleText, context);

  const matches = [
    ...toMatches('priority', priority ? [priority] : []),
    ...toMatches('list', list ? [list] : []),
    ...toMatches('repeat', schedule.repeatPhrases),
    ...toMatches('due', schedule.duePhrases),
  ];
  return {
    title: maskPhrases(text, matches, ' ')
      .replace(/\s+/g, ' ')
      .replace(/^[ ,]+|[ ,]+$| (?=[,.](?: |$))/g, ''),
    due: schedule.due,
    repeatRule: schedule.repeatRule,
    priority: priority?.priority ?? null,
    list: list?.list ?? null,
    matches: sortByNumber(matches, match => match.index),
  };
}

function toMatches(field: QuickAddField, phrases: Phrase[]): QuickAddMatch[] {
  return phrases.map(({ index, text }) => ({ field, index, text }));
}

function findPriorityPhrases(text: string) {
  return [...text.matchAll(PRIORITY_PATTERN)].map(match => ({
    index: match.index,
    text: match[0],
    priority: PRIORITIES_BY_LEVEL[match[1]!]!,
  }));
}
