import { StyleSheet } from 'react-native';
import { RADII, TOUCH_TARGET } from '@/theme';

export const CHART_RADIUS = 68;
export const MAX_CHART_RADIUS = 110;
export const RING_WIDTH = 18;
export const MIN_LEGEND_WIDTH = 150;
export const DIGIT_WIDTH = 10;

export const styles = StyleSheet.create({
  chart: { paddingVertical: 8 },
  hole: { position: 'absolute', inset: RING_WIDTH + 4 },
  legend: { flexGrow: 1, flexShrink: 1 },
  legendRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
  },
  dot: { width: 10, height: 10, borderRadius: RADII.pill },
  wrappedRow: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
  name: { flex: 1 },
  fullName: { flexGrow: 1, flexShrink: 1 },
});
