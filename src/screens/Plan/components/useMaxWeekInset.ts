import { useWindowDimensions } from 'react-native';
import { DAYS_PER_WEEK } from '@/domain/calendar/dateRanges';
import { TOUCH_TARGET } from '@/theme';

/** Returns the largest distance from the screen's edges that leaves each day of a week a full touch target. */
export function useMaxWeekInset(): number {
  const { width } = useWindowDimensions();
  return Math.max(0, (width - DAYS_PER_WEEK * TOUCH_TARGET) / 2);
}
