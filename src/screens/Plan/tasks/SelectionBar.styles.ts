import { FLOATING_BUTTON_SIZE } from '@/components';
import { createStyles, RADII, SHADOWS, TAB_BAR, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles(({ colors, tones }) => ({
  bar: {
    position: 'absolute',
    left: TAB_BAR.inset,
    right: TAB_BAR.inset,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: tones.accent.base,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: TOUCH_TARGET,
    minHeight: FLOATING_BUTTON_SIZE,
  },
  disabled: { opacity: 0.4 },
}));
