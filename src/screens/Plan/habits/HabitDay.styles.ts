import { createStyles, RADII, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles(({ colors, tones }) => {
  const createFill = (color: string) => ({
    backgroundColor: color,
    borderColor: color,
  });
  return {
    cell: {
      flex: 1,
      minHeight: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
    },
    mark: {
      width: 32,
      height: 32,
      borderWidth: 1.5,
      borderRadius: RADII.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    notDue: { borderColor: colors.border },
    due: { backgroundColor: colors.inset, borderColor: colors.switchTrack },
    done: createFill(tones.accent.tint),
    skipped: createFill(tones.warning.tint),
    filled: createFill(tones.accent.strong),
    today: { borderColor: tones.accent.strong },
  };
});
