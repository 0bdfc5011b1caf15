import { createStyles, RADII } from '@/theme';

export const useStyles = createStyles(({ colors, tones }) => ({
  content: { gap: 10, margin: -16, padding: 16 },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  match: { backgroundColor: tones.accent.tint },
  editTime: { flexGrow: 1 },
  thumbnail: {
    width: 64,
    height: 64,
    overflow: 'hidden',
    borderRadius: RADII.input,
    backgroundColor: colors.inset,
  },
}));
