import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  label,
  role = 'button',
  style,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
