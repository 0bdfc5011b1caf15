import { createStyles } from '@/theme';

export const MAX_BAR_HEIGHT = 96;

export const useStyles = createStyles(({ tones }) => ({
  chart: { marginHorizontal: -8 },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 8 },
  bar: {
    width: 30,
    minHeight: 4,
    borderRadius: 9,
    backgroundColor: tones.accent.tint,
  },
  selectedBar: { backgroundColor: tones.accent.base },
}));
