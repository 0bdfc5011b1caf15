import { diffChars } from 'diff';

const MAX_EDIT_LENGTH = 200;

/** Replaces the characters from `start` to `end` with `text`. */
interface Splice {
  start: number;
  end: number;
  text: string;
}

/** Returns the smallest single replacement that turns `before` into `after`. */
export function findSplice(before: string, after: string): Splice {
  const maxLength = Math.min(before.length, after.length);
  let start = 0;
  while (start < maxLength && before[start] === after[start]) {
    start++;
  }
  let end = before.length;
  let afterEnd = after.length;
  while (
    end > start &&
    afterEnd > start &&
    before[end - 1] === after[afterEnd - 1]
  ) {
    end--;
    afterEnd--;
  }
  return { start, end, text: after.slice(start, afterEnd) };
}

/** Returns the offset in `after` that corresponds to `offset`. Text inserted at `offset` goes after it. */
export function mapOffset(
  before: string,
  after: string,
  offset: number,
): number {
  const { start, end, text } = findSplice(before, after);
  if (offset <= start) {
    return offset;
  }
  if (offset > end) {
    return offset + after.length - before.length;
  }
  const parts = diffChars(before.slice(start, end), text, {
    maxEditLength: MAX_EDIT_LENGTH,
  });
  let beforeOffset = start;
  let shift = 0;
  for (const { value, added, removed } of parts ?? []) {
    if (beforeOffset >= offset) {
      break;
    }
    if (added) {
      shift += value.length;
    } else {
      shift -= removed ? Math.min(value.length, offset - beforeOffset) : 0;
      beforeOffset += value.length;
    }
  }
  return Math.min(offset + shift, after.length);
}

/** Repeats the keystrokes that turned `base` into `typed` in `target`. Returns null if that range has changed. */
export function rebaseKeystrokes(
  base: string,
  typed: string,
  target: string,
): string | null {
  const { start, end, text } = findSplice(base, typed);
  const targetStart = mapOffset(base, target, start);
  const targetEnd = targetStart + end - start;
  const isRangeUnchanged =
    base[start - 1] === target[targetStart - 1] &&
    base.slice(start, end) === target.slice(targetStart, targetEnd);
  return isRangeUnchanged
    ? target.slice(0, targetStart) + text + target.slice(targetEnd)
    : null;
}

function measureSplice(before: string, after: string): number {
  const { start, end, text } = findSplice(before, after);
  return end - start + text.length;
}

/**
 * A native input ignores new values while it has a keystroke that JavaScript has not seen. `typed` is then an
 * edit of one of `previousTexts`, and saving it as an edit of `current` would undo other people's changes.
 */
export function reconcileKeystroke(
  previousTexts: string[],
  current: string,
  typed: string,
): string {
  const base = previousTexts.reduce(
    (nearest, text) =>
      text !== typed &&
      measureSplice(text, typed) < measureSplice(nearest, typed)
        ? text
        : nearest,
    current,
  );
  return base === current
    ? typed
    : (rebaseKeystrokes(base, typed, current) ?? typed);
}
