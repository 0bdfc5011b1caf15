import { MIN_BLOCK_MS } from '@/domain/calendar/timelineLayout';
import { createStyles, RADII, TOUCH_TARGET } from '@/theme';

export const SLOT_HEIGHT = TOUCH_TARGET;
const LABEL_OFFSET = 9;
const NOW_DOT_SIZE = 10;

export function getTimelineHeight(durationMs: number): number {
  return (durationMs / MIN_BLOCK_MS) * SLOT_HEIGHT;
}

export const useStyles = createStyles(({ colors, tones }) => ({
  content: { paddingTop: LABEL_OFFSET },
  hour: { height: 2 * SLOT_HEIGHT, top: -LABEL_OFFSET },
  slot: { height: SLOT_HEIGHT },
  fullHourSlot: { borderTopWidth: 1, borderTopColor: colors.border },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: tones.danger.base,
  },
  nowDot: {
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    marginLeft: -NOW_DOT_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: tones.danger.base,
  },
}));
