import { createStyles, RADII, SHADOWS } from '@/theme';

export const useStyles = createStyles(({ colors, tones }) => ({
  card: { padding: 14, boxShadow: SHADOWS.floating },
  left: { marginRight: 22, transform: [{ rotate: '-1.5deg' }] },
  right: { marginLeft: 22, transform: [{ rotate: '1.5deg' }] },
  incomingBubble: { marginRight: 56, borderBottomLeftRadius: 6 },
  outgoingBubble: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 6,
    backgroundColor: tones.accent.strong,
  },
  badge: {
    alignSelf: 'center',
    paddingHorizontal: 20,
    borderRadius: RADII.pill,
    backgroundColor: tones.accent.strong,
  },
  phone: {
    alignSelf: 'center',
    width: 190,
    gap: 18,
    paddingTop: 48,
    paddingBottom: 32,
    borderRadius: 36,
    borderWidth: 5,
    borderColor: tones.accent.strong,
  },
  hiddenText: {
    flex: 1,
    height: 12,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
}));
