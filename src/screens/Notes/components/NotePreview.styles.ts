import { createStyles, RADII } from '@/theme';

export const useStyles = createStyles(({ colors, tones }) => ({
  image: {
    width: '100%',
    maxHeight: 150,
    aspectRatio: 1.6,
    overflow: 'hidden',
    borderRadius: RADII.input,
    backgroundColor: colors.inset,
  },
  imageCount: { position: 'absolute', right: 6, bottom: 6 },
  match: { backgroundColor: tones.accent.tint },
  link: { textDecorationLine: 'underline' },
  itemText: { flex: 1 },
}));
