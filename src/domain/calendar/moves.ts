import { DAY_MS, fromWallClock, MINUTE_MS, toWallClock } from '../time';
import type { Interval } from './dateRanges';

export const MOVE_STEP_MS = 15 * MINUTE_MS;

/** A distance on the timeline, which shows wall-clock time. */
export interface MoveOffset {
  dayCount: number;
  timeMs: number;
}

/** Keeps the wall-clock length, so that 10:00 to 11:00 stays an hour on the clock across a daylight-saving change. */
export function moveInterval(interval: Interval, startAt: number): Interval {
  const lengthMs = toWallClock(interval.endAt) - toWallClock(interval.startAt);
  // An interval within the repeated hour can end before it starts on the clock.
  const endAt =
    lengthMs > 0
      ? fromWallClock(toWallClock(startAt) + lengthMs)
      : startAt + (interval.endAt - interval.startAt);
  return { startAt, endAt };
}

/**
 * Returns `interval` after its block on `date` has moved by `offset`. A new time snaps to `MOVE_STEP_MS` and stays on
 * the target day, unless the interval started before `date`. Less than half a step keeps the time.
 */
export function applyMoveOffset(
  interval: Interval,
  date: string,
  { dayCount, timeMs }: MoveOffset,
): Interval {
  const keepsTime = Math.abs(timeMs) < MOVE_STEP_MS / 2;
  if (keepsTime && dayCount === 0) {
    return { startAt: interval.startAt, endAt: interval.endAt };
  }
  const midnight = Date.parse(date);
  const startMs = toWallClock(interval.startAt) - midnight;
  const snappedMs =
    Math.round((startMs + timeMs) / MOVE_STEP_MS) * MOVE_STEP_MS;
  const earliestMs = startMs < 0 ? -Infinity : 0;
  const latestMs = Math.max(DAY_MS - MOVE_STEP_MS, startMs);
  const movedMs = keepsTime
    ? startMs
    : Math.min(Math.max(snappedMs, earliestMs), latestMs);
  return moveInterval(
    interval,
    fromWallClock(midnight + dayCount * DAY_MS + movedMs),
  );
}
