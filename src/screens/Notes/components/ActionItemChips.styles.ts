import { createStyles, GUTTER, RADII, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles(({ tones }) => ({
  scroller: { marginHorizontal: -GUTTER },
  chips: { gap: 8, paddingHorizontal: GUTTER },
  chip: { maxWidth: 245 },
  background: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: RADII.pill,
    backgroundColor: tones.accent.tint,
  },
  dismissButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: -11,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
