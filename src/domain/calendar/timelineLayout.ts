import { sortByNumber } from '../collections';
import { DAY_MS, MINUTE_MS, toWallClock } from '../time';
import type { Interval } from './dateRanges';

/** A shorter item is drawn at this length, so that it can be read and tapped. */
const MIN_BLOCK_MS = 30 * MINUTE_MS;

/** `startAt` and `endAt` are wall-clock milliseconds since midnight. */
export interface TimelineBlock<Item> extends Interval {
  item: Item;
  columnIndex: number;
  columnCount: number;
}

export function getTimeOfDayMs(instant: number, date: string): number {
  return Math.min(Math.max(toWallClock(instant) - Date.parse(date), 0), DAY_MS);
}

/** Puts overlapping items side by side. Items that occupy time get a column before the others do. */
export function layOutTimeline<Item extends Interval & { isBusy?: boolean }>(
  items: Item[],
  date: string,
  maxColumnCount: number,
): { blocks: TimelineBlock<Item>[]; hiddenBlocks: TimelineBlock<Item>[] } {
  const columns = Array.from(
    { length: maxColumnCount },
    (): TimelineBlock<Item>[] => [],
  );
  const hiddenBlocks: TimelineBlock<Item>[] = [];
  const candidates = sortByNumber(
    items.map(item => createBlock(item, date)),
    block => block.startAt + (block.item.isBusy ? 0 : DAY_MS),
  );
  for (const block of candidates) {
    const overlapsBlock = (other: Interval) =>
      other.endAt > block.startAt && other.startAt < block.endAt;
    const columnIndex = columns.findIndex(
      column => !column.some(overlapsBlock),
    );
    if (columnIndex >= 0) {
      // At the front, because the next block most likely overlaps this one.
      columns[columnIndex]!.unshift({ ...block, columnIndex });
    } else {
      hiddenBlocks.push(block);
    }
  }
  const blocks = groupOverlappingBlocks(columns.flat()).flatMap(group => {
    const columnCount = Math.max(...group.map(block => block.columnIndex)) + 1;
    return group.map(block => ({ ...block, columnCount }));
  });
  return { blocks, hiddenBlocks };
}

export function createBlock<Item extends Interval>(
  item: Item,
  date: string,
): TimelineBlock<Item> {
  const startAt = Math.min(
    getTimeOfDayMs(item.startAt, date),
    DAY_MS - MIN_BLOCK_MS,
  );
  const endAt = Math.max(
    getTimeOfDayMs(item.endAt, date),
    startAt + MIN_BLOCK_MS,
  );
  return { item, startAt, endAt, columnIndex: 0, columnCount: 1 };
}

function groupOverlappingBlocks<Block extends Interval>(
  blocks: Block[],
): Block[][] {
  const groups: Block[][] = [];
  for (const block of sortByNumber(blocks, ({ startAt }) => startAt)) {
    const group = groups.at(-1);
    if (group?.some(other => other.endAt > block.startAt)) {
      group.push(block);
    } else {
      groups.push([block]);
    }
  }
  return groups;
}

/** Extends `block` towards `minLengthMs`, by at most half of the free time between it and each of `blocks`. */
export function getTouchInterval(
  block: Interval,
  blocks: Interval[],
  minLengthMs: number,
): Interval {
  const { startAt, endAt } = block;
  const paddingMs = Math.max(0, minLengthMs - (endAt - startAt)) / 2;
  const interval = {
    startAt: Math.max(startAt - paddingMs, 0),
    endAt: Math.min(endAt + paddingMs, DAY_MS),
  };
  const nearbyBlocks = blocks.filter(
    other =>
      other.endAt > startAt - 2 * paddingMs &&
      other.startAt < endAt + 2 * paddingMs,
  );
  for (const other of nearbyBlocks) {
    if (other.endAt <= startAt) {
      interval.startAt = Math.max(
        interval.startAt,
        (other.endAt + startAt) / 2,
      );
    } else if (other.startAt >= endAt) {
      interval.endAt = Math.min(interval.endAt, (endAt + other.startAt) / 2);
    }
  }
  return interval;
}
