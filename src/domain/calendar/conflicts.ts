import { sortByNumber } from '../collections';
import { MINUTE_MS } from '../time';
import type { Interval } from './dateRanges';
import { listFreeIntervals } from './hours';

export const SUGGESTED_SLOT_COUNT = 3;
const SLOT_STEP_MS = 5 * MINUTE_MS;

/** Returns 0 for intervals that are apart or only touch. */
export function getOverlapMs(first: Interval, second: Interval): number {
  return Math.max(
    0,
    Math.min(first.endAt, second.endAt) -
      Math.max(first.startAt, second.startAt),
  );
}

export interface Conflict<Item> {
  earlierItem: Item;
  laterItem: Item;
}

/** Returns one conflict for each item that starts while an earlier one is in progress. */
export function findConflicts<Item extends Interval>(
  busyItems: Item[],
): Conflict<Item>[] {
  const conflicts: Conflict<Item>[] = [];
  let lastEndingItem: Item | undefined;
  for (const item of sortByNumber(busyItems, ({ startAt }) => startAt)) {
    if (lastEndingItem && getOverlapMs(lastEndingItem, item) > 0) {
      conflicts.push({ earlierItem: lastEndingItem, laterItem: item });
    }
    if (!lastEndingItem || item.endAt > lastEndingItem.endAt) {
      lastEndingItem = item;
    }
  }
  return conflicts;
}

/**
 * Returns the next free slots of `item`'s length within `day` that start after `now`.
 * If there is none, it returns the earlier ones, nearest first.
 */
export function suggestSlots(
  item: Interval,
  otherItems: Interval[],
  day: Interval,
  now: number,
): Interval[] {
  const durationMs = item.endAt - item.startAt;
  const nextStepAt = (Math.floor(now / SLOT_STEP_MS) + 1) * SLOT_STEP_MS;
  const earliestAt = Math.max(day.startAt, nextStepAt);
  const listOffsets = (gap: Interval) =>
    Array.from(
      {
        length: Math.min(
          SUGGESTED_SLOT_COUNT,
          Math.floor((gap.endAt - gap.startAt) / durationMs),
        ),
      },
      (_, index) => index * durationMs,
    );
  const laterStarts = listFreeIntervals(
    { startAt: Math.max(item.startAt, earliestAt), endAt: day.endAt },
    otherItems,
  ).flatMap(gap => listOffsets(gap).map(offset => gap.startAt + offset));
  const earlierStarts = listFreeIntervals(
    { startAt: earliestAt, endAt: Math.min(item.endAt, day.endAt) },
    otherItems,
  )
    .reverse()
    .flatMap(gap =>
      listOffsets(gap).map(offset => gap.endAt - durationMs - offset),
    );
  return (laterStarts.length > 0 ? laterStarts : earlierStarts)
    .slice(0, SUGGESTED_SLOT_COUNT)
    .map(startAt => ({ startAt, endAt: startAt + durationMs }));
}
