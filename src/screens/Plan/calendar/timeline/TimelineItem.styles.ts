import { createStyles, RADII, SHADOWS, TOUCH_TARGET } from '@/theme';

const COMPACT_RADIUS = 7;

export const useStyles = createStyles(({ colors }) => ({
  frame: { position: 'absolute' },
  fill: { flex: 1 },
  hidden: { opacity: 0 },
  outline: {
    position: 'absolute',
    width: '100%',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: COMPACT_RADIUS,
    borderColor: colors.mutedText,
  },
  block: {
    flex: 1,
    paddingHorizontal: 9,
    paddingTop: 3,
    borderWidth: 1.5,
    borderRadius: RADII.input,
    borderColor: colors.background,
    overflow: 'hidden',
  },
  compact: {
    paddingLeft: 2,
    paddingRight: 0,
    paddingTop: 2,
    borderWidth: 1,
    borderRadius: COMPACT_RADIUS,
    gap: 2,
  },
  tall: { paddingTop: 7 },
  besideBadge: { paddingRight: TOUCH_TARGET },
  draggedFrame: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  dragged: { boxShadow: SHADOWS.floating },
  title: { flexShrink: 1, fontWeight: '700' },
  caption: { fontWeight: '500' },
  shared: { alignItems: 'center', paddingLeft: 0 },
  verticalTitleFrame: { justifyContent: 'center' },
  verticalTitle: { transform: [{ rotate: '90deg' }] },
  done: { textDecorationLine: 'line-through' },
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
