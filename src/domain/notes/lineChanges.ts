import { groupBy } from '../collections';
import { pairEditedLines, type LinePair } from './linePairs';

const MAX_LINE_COMPARISON_COUNT = 10_000;

/** Replaces the lines from index `start` to `end` with `lines`. */
export interface LineChange {
  start: number;
  end: number;
  lines: string[];
  /** Whether `lines` are a new version of one replaced line, so that their words can be compared. */
  isEdit?: boolean;
}

/**
 * Returns the changes in ascending order, as the server's `find_line_changes` does. Unchanged lines are aligned
 * first, then edited lines.
 */
export function findLineChanges(
  lines: string[],
  newLines: string[],
): LineChange[] {
  const blocks = findChangedBlocks(lines, newLines);
  const comparisonCount = blocks.reduce(
    (count, block) => count + (block.end - block.start) * block.lines.length,
    0,
  );
  return comparisonCount > MAX_LINE_COMPARISON_COUNT
    ? blocks
    : blocks.flatMap(block => splitBlock(lines, block));
}

/** Returns each run of changed lines, in ascending order. */
export function findChangedBlocks(
  lines: string[],
  newLines: string[],
): LineChange[] {
  return listChanges(lines, newLines, findAnchors(lines, newLines));
}

/** A line that is only split into several is one edit. */
function splitBlock(lines: string[], block: LineChange): LineChange[] {
  const oldLines = lines.slice(block.start, block.end);
  const [words, newWords] = [oldLines, block.lines].map(side =>
    side.join(' ').trim().replace(/\s+/g, ' '),
  );
  if (oldLines.length === 1 && words && words === newWords) {
    return [{ ...block, isEdit: true }];
  }
  return listChanges(
    oldLines,
    block.lines,
    pairEditedLines(oldLines, block.lines),
  ).map(change => ({
    ...change,
    start: block.start + change.start,
    end: block.start + change.end,
  }));
}

/** Returns the changes in and between `pairs`. A repeated line is unchanged only below an aligned line. */
function listChanges(
  lines: string[],
  newLines: string[],
  pairs: LinePair[],
): LineChange[] {
  const anchors: LinePair[] = [...pairs, [lines.length, newLines.length]];
  const changes: LineChange[] = [];
  let [start, newStart] = [0, 0];
  for (const [index, newIndex] of anchors) {
    let [end, newEnd] = [index, newIndex];
    const hasLines = () => start < end && newStart < newEnd;
    while (hasLines() && lines[start] === newLines[newStart]) {
      [start, newStart] = [start + 1, newStart + 1];
    }
    while (hasLines() && lines[end - 1] === '' && newLines[newEnd - 1] === '') {
      [end, newEnd] = [end - 1, newEnd - 1];
    }
    const addedLines = newLines.slice(newStart, newEnd);
    if (lines.slice(start, end).some(Boolean)) {
      changes.push({ start, end, lines: addedLines });
    } else {
      // Typing into a blank line is an insertion, so two people can both do it.
      changes.push(
        { start, end: start, lines: addedLines },
        { start, end, lines: [] },
      );
    }
    if (lines[index] !== newLines[newIndex]) {
      changes.push({
        start: index,
        end: index + 1,
        lines: newLines.slice(newIndex, newIndex + 1),
        isEdit: true,
      });
    }
    [start, newStart] = [index + 1, newIndex + 1];
  }
  return changes.filter(
    change => change.lines.length > 0 || change.start < change.end,
  );
}

/** Returns each line that both texts have once, except in the range that is reordered. */
function findAnchors(lines: string[], newLines: string[]): LinePair[] {
  const newIndexes = indexUniqueLines(newLines);
  const anchors = [...indexUniqueLines(lines)]
    .filter(([line]) => newIndexes.has(line))
    .map(([line, index]): LinePair => [index, newIndexes.get(line)!]);
  const isMoved = [...anchors]
    .sort((first, second) => first[1] - second[1])
    .map((anchor, index) => anchor !== anchors[index]);
  const [firstIndex, lastIndex] = [
    isMoved.indexOf(true),
    isMoved.lastIndexOf(true),
  ];
  return anchors.filter((_, index) => index < firstIndex || index > lastIndex);
}

function indexUniqueLines(lines: string[]): Map<string, number> {
  const groups = groupBy(lines, line => line);
  return new Map(
    lines.flatMap((line, index) =>
      line && groups.get(line)?.length === 1 ? [[line, index] as const] : [],
    ),
  );
}

export function startsParagraph({ lines }: LineChange): boolean {
  return lines[0] === '';
}

export function hasParagraphBreak({ lines }: LineChange): boolean {
  return lines.slice(0, -1).includes('');
}

/** Of two insertions at one index, the one with a new paragraph comes last. */
export function applyLineChanges(
  lines: string[],
  changes: LineChange[],
): string[] {
  const orderedChanges = [...changes].sort(
    (first, second) =>
      first.start - second.start ||
      first.end - second.end ||
      Number(startsParagraph(first)) - Number(startsParagraph(second)) ||
      Number(hasParagraphBreak(first)) - Number(hasParagraphBreak(second)),
  );
  const parts: string[][] = [];
  let index = 0;
  for (const change of orderedChanges) {
    parts.push(lines.slice(index, change.start), change.lines);
    index = Math.max(index, change.end);
  }
  return [...parts, lines.slice(index)].flat();
}
