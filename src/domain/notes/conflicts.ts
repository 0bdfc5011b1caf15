import { diffArrays, diffWordsWithSpace } from 'diff';
import type { NoteContent, NoteVersion } from './content';

const MAX_CHANGED_LINE_COUNT = 400;
const MAX_CHANGED_TOKEN_COUNT = 2000;

export interface ComparedBlock {
  text: string;
  side: 'both' | 'current' | 'other';
}

/** Splits two bodies into blocks of whole lines. Joining all blocks keeps both sides. */
export function compareBodies(current: string, other: string): ComparedBlock[] {
  const parts = diffArrays(current.split('\n'), other.split('\n'), {
    maxEditLength: MAX_CHANGED_LINE_COUNT,
  });
  if (!parts) {
    return [
      { text: current, side: 'current' },
      { text: other, side: 'other' },
    ];
  }
  return parts.map(({ value, added, removed }) => {
    const changedSide = added ? 'other' : 'current';
    return {
      text: value.join('\n'),
      side: added || removed ? changedSide : 'both',
    };
  });
}

/** Adds the edits from `base` to `current` to `conflict`, except in the words where it differs from `base`. */
export function rebaseConflict(
  conflict: NoteVersion,
  base: NoteContent,
  current: NoteContent,
): NoteVersion {
  return {
    ...conflict,
    title: rebaseText(conflict.title, base.title, current.title),
    body: rebaseText(conflict.body, base.body, current.body),
  };
}

function rebaseText(other: string, base: string, current: string): string {
  const otherChanges = findWordChanges(base, other);
  const laterChanges = findWordChanges(base, current).filter(change =>
    otherChanges.every(otherChange => !isOverlap(change, otherChange)),
  );
  return [...otherChanges, ...laterChanges]
    .sort(
      (first, second) => second.start - first.start || second.end - first.end,
    )
    .reduce(
      (result, { start, end, text }) =>
        result.slice(0, start) + text + result.slice(end),
      base,
    );
}

/** Replaces the characters from `start` to `end` with `text`. */
interface WordChange {
  start: number;
  end: number;
  text: string;
}

function isOverlap(first: WordChange, second: WordChange): boolean {
  return first.start < second.end && second.start < first.end;
}

function findWordChanges(base: string, text: string): WordChange[] {
  const parts = diffWordsWithSpace(base, text, {
    maxEditLength: MAX_CHANGED_TOKEN_COUNT,
  });
  if (!parts) {
    return [{ start: 0, end: base.length, text }];
  }
  const changes: WordChange[] = [];
  let offset = 0;
  for (const { value, added, removed } of parts) {
    const end = added ? offset : offset + value.length;
    const lastChange = changes.at(-1);
    if (added && lastChange?.end === offset) {
      lastChange.text += value;
    } else if (added || removed) {
      changes.push({ start: offset, end, text: added ? value : '' });
    }
    offset = end;
  }
  return changes;
}
