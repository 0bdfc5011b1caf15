import { GUTTER } from '@/theme';
import { useMaxWeekInset } from './useMaxWeekInset';

/** Shrinks the gutter around a card and its `padding` in proportion, until each day of a week is a full touch target. */
export function useWeekCardInsets(padding: number) {
  const scale = Math.min(1, useMaxWeekInset() / (GUTTER + padding));
  return { margin: GUTTER * (scale - 1), padding: padding * scale };
}
