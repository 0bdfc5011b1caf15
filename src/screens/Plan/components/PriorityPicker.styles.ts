import { createStyles, RADII, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles(({ colors }) => ({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 5,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colors.border,
  },
}));
