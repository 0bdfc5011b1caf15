import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, RADII, SHADOWS } from '@/theme';
import { Divider } from './Card';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One item of a virtualised list. Adjacent segments look like one `RowCard`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  const styles = useStyles();
  const corners = [isFirst && styles.first, isLast && styles.last];
  return (
    <View style={[styles.segment, corners]}>
      <View style={[styles.clipped, corners]}>
        {!isFirst && (
          <GroupedRow>
            <Divider />
          </GroupedRow>
        )}
        {children}
      </View>
    </View>
  );
}

/** The content of a `CardSegment`. It is opaque, so that it covers the actions of a `SwipeRow`. */
export function GroupedRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  segment: { backgroundColor: colors.surface, boxShadow: SHADOWS.card },
  clipped: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  row: { paddingHorizontal: 16, backgroundColor: colors.surface },
}));
