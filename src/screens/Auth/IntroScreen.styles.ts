import { createStyles, GAP, RADII } from '@/theme';

export const useStyles = createStyles(({ colors }) => ({
  pages: { height: '100%' },
  page: { height: '100%' },
  skip: {
    position: 'absolute',
    right: GAP,
    paddingHorizontal: 18,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
