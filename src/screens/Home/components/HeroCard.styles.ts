import { createStyles, GUTTER, RADII } from '@/theme';

export const useStyles = createStyles(({ tones }) => ({
  card: {
    padding: GUTTER,
    borderRadius: RADII.hero,
    backgroundColor: tones.accent.tint,
  },
  titles: { gap: 2, marginBottom: 4 },
}));
