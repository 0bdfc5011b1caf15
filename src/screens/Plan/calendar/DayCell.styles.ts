import { createStyles, RADII, TOUCH_TARGET } from '@/theme';

const METER_HEIGHT = 4;

export const useStyles = createStyles(({ colors, tones }) => ({
  cell: {
    flex: 1,
    gap: 3,
    minHeight: TOUCH_TARGET,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: tones.accent.tint },
  selected: { backgroundColor: tones.accent.strong },
  conflict: { position: 'absolute', top: 4, right: 3 },
  meter: { width: 26, height: METER_HEIGHT },
  bar: {
    position: 'absolute',
    minWidth: METER_HEIGHT,
    height: METER_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: tones.accent.strong,
  },
  selectedBar: { backgroundColor: colors.onStrong },
  track: { width: '100%', opacity: 0.2 },
}));
