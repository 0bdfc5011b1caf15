import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  label,
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps) {
  const handlePress = useDoubleTapGuard(role, onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={handlePress}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
