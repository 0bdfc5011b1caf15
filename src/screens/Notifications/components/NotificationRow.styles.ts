import { createStyles, RADII } from '@/theme';

export const useStyles = createStyles(({ tones }) => ({
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: RADII.pill,
    backgroundColor: tones.accent.strong,
  },
}));
