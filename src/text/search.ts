import { groupBy } from '@/domain/collections';
import { normalizeText } from '@/domain/normalizeText';

const EXCERPT_WORD_COUNT = 10;
/** For scripts without spaces. */
const MAX_EXCERPT_LENGTH = 120;
const LONG_NUMBER_PATTERN = /^\d{5,}$/;

const collator = new Intl.Collator(undefined, {
  sensitivity: 'base',
  numeric: true,
});

export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}

export function sortByName<Item extends { name: string }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort((first, second) =>
    compareText(first.name, second.name),
  );
}

/** Items with their normalized text, which is too slow to compute for thousands of them on each keystroke. */
export type TextIndex<Item> = { item: Item; text: string }[];

export function createTextIndex<Item>(
  items: Item[],
  getText: (item: Item) => string,
): TextIndex<Item> {
  return items.map(item => ({ item, text: normalizeText(getText(item)) }));
}

export function listQueryWords(query: string): string[] {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}

function filterIndex<Item>(
  index: TextIndex<Item>,
  words: string[],
): TextIndex<Item> {
  return words.reduce((entries, word) => {
    const isMatch = createWordMatcher(word);
    return entries.filter(({ text }) => isMatch(text));
  }, index);
}

/** A long number, such as a phone number, matches however its digits are grouped. */
function createWordMatcher(word: string): (text: string) => boolean {
  if (!LONG_NUMBER_PATTERN.test(word)) {
    return text => text.includes(word);
  }
  const pattern = new RegExp([...word].join('[ ()-]{0,2}'));
  return text => pattern.test(text);
}

/** Keeps the items whose text contains every word of `query`, ignoring case and accents. */
export function filterByQuery<Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const words = listQueryWords(query);
  return words.length === 0
    ? items
    : filterIndex(createTextIndex(items, getText), words).map(
        ({ item }) => item,
      );
}

/** Like `filterByQuery`, but the items whose first line has every word come first. */
export function searchTextIndex<Item>(
  index: TextIndex<Item>,
  query: string,
): Item[] {
  const words = listQueryWords(query);
  const groups = groupBy(filterIndex(index, words), ({ text }) => {
    const firstLine = text.split('\n', 1)[0]!;
    return words.every(word => firstLine.includes(word));
  });
  return [...(groups.get(true) ?? []), ...(groups.get(false) ?? [])].map(
    ({ item }) => item,
  );
}

/** Returns the first line of `text` that has every word of `query`, or else its first word. */
export function findMatchingLine(
  text: string,
  query: string,
): string | undefined {
  const lines = filterByQuery(
    text.split('\n'),
    listQueryWords(query)[0] ?? '',
    String,
  );
  return filterByQuery(lines, query, String)[0] ?? lines[0];
}

/** Shortens `line` to whole words around the first word of `query`. */
export function createExcerpt(line: string, query: string): string {
  const words = line.trim().split(/\s+/);
  const [queryWord = ''] = listQueryWords(query);
  const matchIndex = words.findIndex(word =>
    normalizeText(word).includes(queryWord),
  );
  const start = Math.max(
    0,
    Math.min(matchIndex - 2, words.length - EXCERPT_WORD_COUNT),
  );
  const end = start + EXCERPT_WORD_COUNT;
  return `${start > 0 ? '…' : ''}${words.slice(start, end).join(' ').slice(0, MAX_EXCERPT_LENGTH)}${end < words.length ? '…' : ''}`;
}

/** Moves the items whose title starts with `query` to the front. */
export function rankByTitle<Item extends { title: string }>(
  items: Item[],
  query: string,
): Item[] {
  const prefix = normalizeText(query.trim());
  const hasPrefix = (item: Item) =>
    normalizeText(item.title).startsWith(prefix);
  return prefix
    ? [...items.filter(hasPrefix), ...items.filter(item => !hasPrefix(item))]
    : items;
}

/** Returns whether `text` has every word of `query`, singular or plural: "rent" is not in "parents". */
export function hasWholeWords(text: string, query: string): boolean {
  const splitStems = (words: string) =>
    normalizeText(words)
      .split(/[\s,.;:!?()"/&+-]+/)
      .filter(Boolean)
      .map(word => word.replace(/(?:'s|e?s|e)$/, ''));
  const stems = splitStems(text);
  return splitStems(query).every(stem => stems.includes(stem));
}
