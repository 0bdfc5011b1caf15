import { createStyles, GUTTER, RADII, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles(({ colors, tones }) => ({
  card: {
    padding: GUTTER,
    borderRadius: RADII.hero,
    backgroundColor: tones.accent.tint,
  },
  step: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  secondaryButton: { backgroundColor: colors.surface },
}));
