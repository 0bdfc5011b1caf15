import { createStyles, GUTTER, RADII, TOUCH_TARGET } from '@/theme';
import { WEEK_LABEL_WIDTH } from './timeline/timelineScales';

export const useStyles = createStyles(({ tones }) => ({
  container: { paddingHorizontal: GUTTER, overflow: 'hidden' },
  pager: { flex: 1, marginLeft: 4 - GUTTER, marginRight: 8 - GUTTER },
  header: { paddingBottom: 2 },
  dates: { paddingLeft: WEEK_LABEL_WIDTH },
  date: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: RADII.input,
  },
  today: { backgroundColor: tones.accent.tint },
  markers: { height: 11 },
  allDayLabel: { width: WEEK_LABEL_WIDTH, paddingTop: 4, paddingHorizontal: 4 },
  allDayCell: { flex: 1, minHeight: TOUCH_TARGET, paddingTop: 2 },
}));
