import { diffArrays } from 'diff';

const MAX_CHANGED_TOKEN_COUNT = 2000;
/**
 * A token is a word or a number such as 12.50, a flag, or one character with its marks, skin tone and joined emoji.
 * The excluded ranges are scripts that are written without spaces.
 */
const TOKEN_PATTERN =
  /(?:(?![\u0e00-\u0eff\u3040-\u9fff])[\p{L}\p{N}]\p{M}*|(?<=\d)[.,:/-](?=\d))+|\p{Regional_Indicator}{2}|[^](?:\p{M}|\p{Emoji_Modifier}|\u200d.)*/gu;
/** The separators of words, clauses, sentences and lines, in the order of insertions that start with them. */
const SEPARATOR_PATTERNS = [/^[^\S\n]/, /^[,;:](\s|$)/, /^[.!?]+(\s|$)/, /^\n/];

/** Replaces the characters from `start` to `end` with `text`. */
interface WordChange {
  start: number;
  end: number;
  text: string;
}

export function splitTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

/** Returns `text` with each change from `base` to `newBase` that does not overlap its own, as the server does. */
export function rebaseWords(
  base: string,
  text: string,
  newBase: string,
): string {
  const changes = findWordChanges(base, text);
  const laterChanges = findWordChanges(base, newBase).filter(
    later => !changes.some(change => isOverlap(base, later, change)),
  );
  return applyWordChanges(base, [...changes, ...laterChanges]);
}

function findWordChanges(base: string, text: string): WordChange[] {
  const parts = diffArrays(splitTokens(base), splitTokens(text), {
    maxEditLength: MAX_CHANGED_TOKEN_COUNT,
  });
  if (!parts) {
    return [{ start: 0, end: base.length, text }];
  }
  const changes: WordChange[] = [];
  let offset = 0;
  for (const { value, added, removed } of parts) {
    const end = added ? offset : offset + value.join('').length;
    if (added || removed) {
      const addedText = added ? value.join('') : '';
      const lastChange = changes.at(-1);
      const gap = base.slice(lastChange?.end, offset);
      // A rewritten phrase is one change, although the spaces between its words match.
      if (lastChange && ['', ' '].includes(gap)) {
        lastChange.end = end;
        lastChange.text += gap + addedText;
      } else {
        changes.push({ start: offset, end, text: addedText });
      }
    }
    offset = end;
  }
  return changes;
}

function isOverlap(
  base: string,
  first: WordChange,
  second: WordChange,
): boolean {
  if (!first.text && !second.text) {
    return false;
  }
  if (first.start === second.end && second.start === first.end) {
    // "£" becomes "£5" and "£7": no separator keeps the two insertions apart.
    const areWords = [first, second].every(({ text }) =>
      /^[\p{L}\p{N}]/u.test(text),
    );
    return (
      first.text === second.text ||
      (areWords && !isWordStart(base, first.start))
    );
  }
  return first.start < second.end && second.start < first.end;
}

/** Of two insertions at one offset, the one that continues the word comes first. A space separates two words. */
function applyWordChanges(base: string, changes: WordChange[]): string {
  const findSeparatorIndex = ({ text }: WordChange) =>
    SEPARATOR_PATTERNS.findIndex(pattern => pattern.test(text));
  const orderedChanges = [...changes].sort(
    (first, second) =>
      first.start - second.start ||
      first.end - second.end ||
      findSeparatorIndex(first) - findSeparatorIndex(second),
  );
  let result = '';
  let offset = 0;
  for (const [index, change] of orderedChanges.entries()) {
    const needsSpace =
      orderedChanges[index - 1]?.start === change.end &&
      isWordStart(base, change.start) &&
      !isWordStart(result, result.length) &&
      !/^\s/.test(change.text);
    result +=
      (needsSpace ? ' ' : base.slice(offset, change.start)) + change.text;
    offset = Math.max(offset, change.end);
  }
  return result + base.slice(offset);
}

function isWordStart(text: string, offset: number): boolean {
  return text.charAt(offset - 1).trim() === '';
}
