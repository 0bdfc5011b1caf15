import { createStyles, GAP, RADII } from '@/theme';

export const useStyles = createStyles(({ colors }) => ({
  joined: { marginBottom: -GAP },
  row: { paddingHorizontal: 16, backgroundColor: colors.surface },
  first: {
    paddingTop: 4,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    paddingBottom: 4,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
