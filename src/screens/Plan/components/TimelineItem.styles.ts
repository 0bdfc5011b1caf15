import { createStyles, RADII, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles(({ colors }) => ({
  frame: { position: 'absolute' },
  block: {
    flex: 1,
    paddingHorizontal: 9,
    paddingTop: 3,
    borderWidth: 1.5,
    borderRadius: RADII.input,
    borderColor: colors.background,
    overflow: 'hidden',
  },
  tall: { paddingTop: 7 },
  besideBadge: { paddingRight: TOUCH_TARGET },
  title: { flex: 1, fontWeight: '700' },
  caption: { fontWeight: '500' },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 7,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
}));
