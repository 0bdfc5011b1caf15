import { View, type ViewProps, type ViewStyle } from 'react-native';
import { GAP } from '@/theme';

interface LayoutProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({
  gap = GAP,
  align,
  justify,
  flex,
  style,
  ...props
}: LayoutProps) {
  return (
    <View
      style={[{ gap, flex, alignItems: align, justifyContent: justify }, style]}
      {...props}
    />
  );
}

export function Row({
  align = 'center',
  wraps,
  style,
  ...props
}: LayoutProps & { wraps?: boolean }) {
  return (
    <Column
      align={align}
      style={[
        { flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' },
        style,
      ]}
      {...props}
    />
  );
}
