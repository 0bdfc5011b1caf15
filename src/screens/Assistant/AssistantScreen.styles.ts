import { createStyles, GAP, GUTTER, RADII } from '@/theme';

const COMPOSER_HEIGHT = 48;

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
  inputFrame: {
    flex: 1,
    borderWidth: 1,
    borderRadius: COMPOSER_HEIGHT / 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inputText: { paddingHorizontal: 16, paddingTop: GAP, paddingBottom: GAP },
  inputSizer: { opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: COMPOSER_HEIGHT / 2,
  },
  sendButton: { width: COMPOSER_HEIGHT, height: COMPOSER_HEIGHT },
  dismissButton: { alignSelf: 'flex-start', marginRight: -10 },
  cardButton: { flexBasis: 0 },
  sectionTitle: { paddingTop: GAP },
  budgetRow: { gap: 6, paddingVertical: GAP },
}));
