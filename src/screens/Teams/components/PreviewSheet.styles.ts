import { createStyles, RADII } from '@/theme';

export const useStyles = createStyles(({ colors }) => ({
  bubble: {
    padding: 14,
    borderRadius: RADII.card,
    borderTopLeftRadius: 6,
    backgroundColor: colors.inset,
  },
}));
