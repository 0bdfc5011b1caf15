import { StyleSheet } from 'react-native';
import { createStyles, GAP, RADII, SHADOWS } from '@/theme';
import { WEEK_LABEL_WIDTH } from './timelineScales';

const LABEL_OFFSET = 9;
const NOW_DOT_SIZE = 10;
const BADGE_SIZE = 24;

export const useStyles = createStyles(({ colors, tones }) => ({
  frame: { borderTopWidth: 1, borderTopColor: colors.border },
  dayColumn: {
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.border,
  },
  content: { paddingTop: LABEL_OFFSET },
  labels: { marginRight: GAP, top: -LABEL_OFFSET },
  compactLabels: { width: WEEK_LABEL_WIDTH, top: -6 },
  fullHourSlot: { borderTopWidth: 1, borderTopColor: colors.border },
  moreBadge: {
    position: 'absolute',
    right: 0,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    marginTop: -BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: tones.danger.base,
  },
  nowDot: {
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    marginLeft: -NOW_DOT_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: tones.danger.base,
  },
  dragTime: {
    position: 'absolute',
    top: 4,
    alignSelf: 'center',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
  },
}));
