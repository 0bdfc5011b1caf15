import { createStyles, RADII } from '@/theme';

export const useStyles = createStyles(({ colors }) => ({
  draft: {
    gap: 8,
    padding: 14,
    borderWidth: 1,
    borderRadius: RADII.button,
    borderColor: colors.border,
  },
}));
