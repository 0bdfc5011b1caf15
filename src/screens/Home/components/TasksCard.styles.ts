import { createStyles, RADII, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles(({ tones }) => ({
  card: {
    padding: 16,
    borderRadius: RADII.card,
    backgroundColor: tones.accent.tint,
  },
  doneButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginHorizontal: -8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  reminderButton: { marginHorizontal: -8 },
  titles: { flex: 1, gap: 1 },
}));
