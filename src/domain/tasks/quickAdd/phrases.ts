/** A part of the typed text that states a field of the task. */
export interface Phrase {
  index: number;
  text: string;
}

/** Neither a letter nor a space, so that no date phrase extends across a masked phrase. */
const MASK_CHARACTER = '|';
const FOLLOWING_WORD_PATTERN =
  /^\s+(?!(?:about|and|at|by|for|from|in|on|re|starting|till|to|until|with)\b)[a-zà-ÿ]/i;

export function getEndIndex({ index, text }: Phrase): number {
  return index + text.length;
}

/** Overwrites `phrases` with `character`, which keeps the indexes of the remaining text. */
export function maskPhrases(
  text: string,
  phrases: Phrase[],
  character = MASK_CHARACTER,
): string {
  return phrases.reduce(
    (result, phrase) =>
      result.slice(0, phrase.index) +
      character.repeat(phrase.text.length) +
      result.slice(getEndIndex(phrase)),
    text,
  );
}

/** Whether `phrase` may describe the next word, as in "Sunday roast" or "weekly report". */
export function isBeforeNoun(text: string, phrase: Phrase): boolean {
  return FOLLOWING_WORD_PATTERN.test(text.slice(getEndIndex(phrase)));
}
