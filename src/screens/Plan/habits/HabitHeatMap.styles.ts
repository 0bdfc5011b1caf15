import { createStyles } from '@/theme';

export const useStyles = createStyles(({ colors, tones }) => ({
  card: { gap: 8 },
  cell: { width: '100%', aspectRatio: 1, borderRadius: 4 },
  done: { backgroundColor: tones.accent.base },
  skipped: { borderWidth: 2, borderColor: tones.warning.base },
  empty: { backgroundColor: colors.inset },
  future: {},
}));
