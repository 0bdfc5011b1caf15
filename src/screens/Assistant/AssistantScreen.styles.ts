import { createStyles, GAP, GUTTER, RADII } from '@/theme';

export const useStyles = createStyles(({ colors, tones }) => ({
  turn: { paddingHorizontal: GUTTER, paddingBottom: 18 },
  messageBubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: 18,
    paddingVertical: GAP,
    borderRadius: 24,
    borderBottomRightRadius: 6,
    backgroundColor: tones.accent.strong,
  },
  typingBubble: {
    alignSelf: 'flex-start',
    padding: 18,
    borderRadius: 24,
    borderBottomLeftRadius: 6,
    backgroundColor: colors.inset,
  },
  typingDot: {
    width: 8,
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.mutedText,
  },
  suggestions: { marginHorizontal: -GUTTER, marginTop: -8, marginBottom: -4 },
  suggestionsContent: { gap: 8, paddingHorizontal: GUTTER },
  dismissButton: { alignSelf: 'flex-start', marginRight: -10 },
  cardButton: { flexBasis: 0 },
  comparison: {
    overflow: 'hidden',
    borderRadius: RADII.button,
    backgroundColor: colors.inset,
  },
  comparisonPart: { paddingHorizontal: 14, paddingVertical: 10 },
  sectionTitle: { paddingTop: GAP },
  budgetRow: { gap: 6, paddingVertical: GAP },
}));
