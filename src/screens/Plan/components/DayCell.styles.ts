import { createStyles, RADII, TOUCH_TARGET } from '@/theme';

const DOT_SIZE = 5;

export const useStyles = createStyles(({ tones }) => ({
  cell: {
    flex: 1,
    gap: 2,
    minHeight: TOUCH_TARGET,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: tones.accent.tint },
  selected: { backgroundColor: tones.accent.strong },
  dots: { height: DOT_SIZE },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADII.pill },
}));
