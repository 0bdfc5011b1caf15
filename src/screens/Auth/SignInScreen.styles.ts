import { createStyles, RADII } from '@/theme';

export const useStyles = createStyles(({ colors }) => ({
  channel: {
    padding: 12,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
