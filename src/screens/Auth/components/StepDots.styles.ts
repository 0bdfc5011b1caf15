import { createStyles, GAP, RADII } from '@/theme';

export const useStyles = createStyles(({ colors, tones }) => ({
  dots: { paddingBottom: GAP },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.switchTrack,
  },
  currentDot: { width: 26, backgroundColor: tones.accent.strong },
}));
