import { createStyles, GAP, GUTTER, RADII } from '@/theme';

export const useStyles = createStyles(({ colors, tones }) => ({
  entry: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: GAP },
  question: {
    padding: 16,
    borderRadius: RADII.card,
    backgroundColor: tones.warning.tint,
  },
  questionButton: { backgroundColor: colors.surface },
}));
