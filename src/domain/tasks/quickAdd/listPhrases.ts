import { normalizeText } from '../../normalizeText';
import { findListByName, type TaskList } from '../task';
import type { Phrase } from './phrases';

interface ListPhrase extends Phrase {
  list: TaskList;
}

/** A name can have several words, so each "#" takes the longest name that follows it. */
export function findListPhrases(text: string, lists: TaskList[]): ListPhrase[] {
  const maxWordCount = Math.max(
    0,
    ...lists.map(({ name }) => splitWords(name).length),
  );
  return [...text.matchAll(/(?<!\S)#/g)].flatMap(({ index }) => {
    const words = splitWords(text.slice(index + 1));
    for (let wordCount = maxWordCount; wordCount > 0; wordCount--) {
      const tag = words.slice(0, wordCount).join('');
      const list = findListByTag(lists, tag);
      if (list) {
        return { index, text: `#${tag}`, list };
      }
    }
    return [];
  });
}

/** Accents matter only between names that differ by nothing else. */
export function findListByTag(
  lists: TaskList[],
  tag: string,
): TaskList | undefined {
  const normalizedTag = normalizeText(tag);
  return (
    findListByName(lists, tag) ??
    lists.find(({ name }) => normalizeText(name) === normalizedTag)
  );
}

/** Each word keeps the spaces before it, and a comma is a word of its own. */
function splitWords(text: string): string[] {
  return text.match(/\s*(?:,|[^\s,]+)/g) ?? [];
}
