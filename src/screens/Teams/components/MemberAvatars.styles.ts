import { createStyles, RADII } from '@/theme';

const OVERLAP = 9;

export const useStyles = createStyles(({ colors }) => ({
  stack: { paddingLeft: OVERLAP },
  ring: {
    marginLeft: -OVERLAP,
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
