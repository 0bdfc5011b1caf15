import type { NoteContent, NoteVersion } from './content';
import {
  applyLineChanges,
  findChangedBlocks,
  findLineChanges,
  hasParagraphBreak,
  startsParagraph,
  type LineChange,
} from './lineChanges';
import { rebaseWords } from './wordRebase';

export interface ComparedBlock {
  text: string;
  side: 'both' | 'current' | 'other';
}

/** Splits two bodies at `separator` into the blocks that they share and those that only one has. */
export function compareBodies(
  current: string,
  other: string,
  separator = '\n',
): ComparedBlock[] {
  const parts = current.split(separator);
  const blocks: ComparedBlock[] = [];
  function addBlock(side: ComparedBlock['side'], blockParts: string[]): void {
    if (blockParts.length > 0) {
      blocks.push({ side, text: blockParts.join(separator) });
    }
  }
  let index = 0;
  for (const change of findChangedBlocks(parts, other.split(separator))) {
    addBlock('both', parts.slice(index, change.start));
    addBlock('current', parts.slice(change.start, change.end));
    addBlock('other', change.lines);
    index = change.end;
  }
  addBlock('both', parts.slice(index));
  return blocks;
}

/**
 * Puts each line or paragraph that differs below its counterpart. A longer difference can include a heading, so
 * the bodies then follow each other whole.
 */
export function combineBodies(current: string, other: string): string {
  for (const separator of ['\n', '\n\n']) {
    const blocks = compareBodies(current, other, separator);
    const body = blocks.map(({ text }) => text).join(separator);
    const hasLongerDifference = blocks.some(
      ({ side, text }) => side !== 'both' && text.includes(separator),
    );
    if (!hasLongerDifference || body === current || body === other) {
      return body;
    }
  }
  return `${current}\n\n${other}`;
}

/**
 * Adds the edits from `base` to `current` to `conflict`, except in the words where it differs from `base`. The server
 * adds the synced edits, but a conflict that is resolved offline must also keep the unsynced ones.
 */
export function rebaseConflict(
  conflict: NoteVersion,
  base: NoteContent,
  current: NoteContent,
): NoteVersion {
  return {
    ...conflict,
    title: rebaseWords(base.title, conflict.title, current.title),
    body: rebaseText(base.body, conflict.body, current.body),
  };
}

/** The server also runs test-vectors/note-rebases.json. */
function rebaseText(base: string, text: string, newBase: string): string {
  const lines = base.split('\n');
  const laterChanges = findLineChanges(lines, newBase.split('\n'));
  const changes = findLineChanges(lines, text.split('\n')).map(change => {
    const laterEdit = laterChanges.find(
      later => later.isEdit && later.start === change.start,
    );
    if (!change.isEdit || !laterEdit) {
      return change;
    }
    const line = rebaseWords(
      lines[change.start]!,
      change.lines.join('\n'),
      laterEdit.lines.join('\n'),
    );
    return { ...change, lines: line.split('\n') };
  });
  const independentChanges = laterChanges.filter(
    later =>
      !changes.some(
        change => isSameChange(later, change) || isConflict(later, change),
      ),
  );
  return applyLineChanges(lines, [...changes, ...independentChanges]).join(
    '\n',
  );
}

function isSameChange(first: LineChange, second: LineChange): boolean {
  return (
    first.start === second.start &&
    first.end === second.end &&
    first.lines.join('\n') === second.lines.join('\n')
  );
}

function isConflict(first: LineChange, second: LineChange): boolean {
  if (first.lines.length === 0 && second.lines.length === 0) {
    return false;
  }
  const isOverlap = first.start < second.end && second.start < first.end;
  return isOverlap || isDisplaced(first, second) || isDisplaced(second, first);
}

/** Returns whether `change` could put a heading between `insertion` and the line above it. */
function isDisplaced(insertion: LineChange, change: LineChange): boolean {
  const isAdjacent =
    insertion.start === change.end && insertion.end === change.end;
  if (!isAdjacent || startsParagraph(insertion)) {
    return false;
  }
  return change.start < change.end
    ? change.lines.length > 1
    : hasParagraphBreak(insertion) && hasParagraphBreak(change);
}
