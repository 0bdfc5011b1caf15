import Plus from 'lucide-react-native/icons/plus';
import { useContext } from 'react';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useBottomInset } from '@/hooks/layout/useBottomInset';
import { createStyles, GAP, GUTTER, RADII, SHADOWS } from '@/theme';
import { Icon, type IconComponent } from './Icon';
import { IsScrollingDownContext } from './ScrollActivity';
import { Touchable } from './Touchable';

export const FLOATING_BUTTON_SIZE = 60;

interface FloatingButtonProps {
  label: string;
  icon?: IconComponent;
  onPress(): void;
}

/** Shrinks away while the screen scrolls down. */
export function FloatingButton({
  label,
  icon = Plus,
  onPress,
}: FloatingButtonProps) {
  const styles = useStyles();
  const isScrollingDown = useContext(IsScrollingDownContext);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isScrollingDown ? 0 : 1) }],
  }));
  return (
    <Animated.View
      style={[styles.position, { bottom: useBottomInset() + GAP }, scaleStyle]}
    >
      <Touchable label={label} onPress={onPress} style={styles.button}>
        <Icon icon={icon} size={27} color="onStrong" />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  position: { position: 'absolute', right: GUTTER },
  button: {
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.accent.strong,
    boxShadow: SHADOWS.floating,
  },
}));
