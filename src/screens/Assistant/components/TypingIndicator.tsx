import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Row } from '@/components';
import { useStyles } from '../AssistantScreen.styles';

const DOT_DELAYS_MS = [0, 150, 300];
const FADE_DURATION_MS = 450;

export function TypingIndicator() {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label="The assistant is replying"
      gap={5}
      style={styles.typingBubble}
    >
      {DOT_DELAYS_MS.map(delayMs => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </Row>
  );
}

function Dot({ delayMs }: { delayMs: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(0.35);
  const animatedStyle = useAnimatedStyle(
    () => ({ opacity: opacity.get() }),
    [opacity],
  );

  useEffect(() => {
    const fade = withTiming(1, { duration: FADE_DURATION_MS });
    opacity.set(withDelay(delayMs, withRepeat(fade, -1, true)));
  }, [opacity, delayMs]);

  return <Animated.View style={[styles.typingDot, animatedStyle]} />;
}
