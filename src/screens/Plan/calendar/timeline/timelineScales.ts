import { HOUR_MS } from '@/domain/time';
import { TOUCH_TARGET } from '@/theme';

export interface TimelineScale {
  /** The columns are narrow, so a block shows only its title. */
  isCompact: boolean;
  hourHeight: number;
  /** The length of an empty slot that can be tapped. */
  slotMs: number;
  /** How many overlapping items of a day are drawn side by side. */
  maxColumnCount: number;
  /** The time that shows above the current time, or the first item, at the start. */
  scrollMarginMs: number;
}

export const DAY_SCALE: TimelineScale = {
  isCompact: false,
  hourHeight: 2 * TOUCH_TARGET,
  slotMs: HOUR_MS / 2,
  maxColumnCount: 3,
  scrollMarginMs: HOUR_MS / 2,
};

export const WEEK_SCALE: TimelineScale = {
  isCompact: true,
  hourHeight: 48,
  slotMs: HOUR_MS,
  maxColumnCount: 2,
  scrollMarginMs: 2 * HOUR_MS,
};

export const WEEK_LABEL_WIDTH = 34;

export function getTimelineHeight(
  durationMs: number,
  scale: TimelineScale,
): number {
  return (durationMs / HOUR_MS) * scale.hourHeight;
}
