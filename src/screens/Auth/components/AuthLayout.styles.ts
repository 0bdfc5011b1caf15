import { createStyles, GUTTER, RADII } from '@/theme';

const CARD_OVERLAP = 28;

export const useStyles = createStyles(({ tones }) => ({
  header: {
    paddingHorizontal: GUTTER,
    paddingBottom: CARD_OVERLAP + 32,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
    backgroundColor: tones.accent.tint,
  },
  logo: {
    alignSelf: 'center',
    padding: 22,
    borderRadius: RADII.hero,
    backgroundColor: tones.accent.strong,
  },
  message: { maxWidth: 250 },
  card: { marginTop: -CARD_OVERLAP, padding: GUTTER, borderRadius: RADII.hero },
  compactHeader: { paddingBottom: CARD_OVERLAP + 10 },
  compactLogo: { padding: 8, borderRadius: 12 },
  compactTitle: { flex: 1 },
  compactCard: { paddingVertical: 16 },
}));
