import { groupBy } from '../collections';
import { splitTokens } from './wordRebase';

export type LinePair = [index: number, newIndex: number];

/**
 * Finds which new line is an edit of which old line, as the server's `pair_edited_lines` does. The pairs ascend on
 * both sides, so a moved line, which crosses others, has none.
 */
export function pairEditedLines(
  lines: string[],
  newLines: string[],
): LinePair[] {
  const pairs = pairBySharedWords(lines, newLines);
  const rankedPairs = pairs
    .map(pair => ({ pair, crossingCount: countCrossings(pair, pairs) }))
    .sort((first, second) => first.crossingCount - second.crossingCount);
  const orderedPairs: LinePair[] = [];
  for (const { pair } of rankedPairs) {
    if (countCrossings(pair, orderedPairs) === 0) {
      orderedPairs.push(pair);
    }
  }
  return orderedPairs.sort((first, second) => first[0] - second[0]);
}

/** The lines that share the most pair first. A line with two equally good candidates stays unpaired. */
function pairBySharedWords(lines: string[], newLines: string[]): LinePair[] {
  const newEntries = indexWords(newLines);
  let candidates = indexWords(lines)
    .flatMap(({ index, words }) =>
      newEntries.map(entry => ({
        index,
        newIndex: entry.index,
        score: [...[...words].filter(word => entry.words.has(word)).join('')]
          .length,
      })),
    )
    .sort((first, second) => second.score - first.score);
  const pairs: LinePair[] = [];
  while (candidates[0]) {
    const bestScore = candidates[0].score;
    const best = candidates.filter(({ score }) => score === bestScore);
    const groups = groupBy(best, ({ index }) => index);
    const newGroups = groupBy(best, ({ newIndex }) => newIndex);
    for (const { index, newIndex } of best) {
      const isUnique =
        groups.get(index)?.length === 1 &&
        newGroups.get(newIndex)?.length === 1;
      // Lines that share no word, such as "egg" and "eggs", pair only at one index of equally long blocks.
      const isAligned = index === newIndex && lines.length === newLines.length;
      if (isUnique && (bestScore > 0 || isAligned)) {
        pairs.push([index, newIndex]);
      }
    }
    candidates = candidates.filter(
      ({ index, newIndex }) => !groups.has(index) && !newGroups.has(newIndex),
    );
  }
  return pairs;
}

function indexWords(lines: string[]) {
  return lines.flatMap((line, index) => {
    const words = splitTokens(line.toLowerCase()).filter(
      token => token !== ' ',
    );
    return line ? [{ index, words: new Set(words) }] : [];
  });
}

function countCrossings(pair: LinePair, pairs: LinePair[]): number {
  return pairs.filter(
    ([index, newIndex]) => (pair[0] - index) * (pair[1] - newIndex) < 0,
  ).length;
}
