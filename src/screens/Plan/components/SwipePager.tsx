import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 50;
/** The page follows only a part of the finger's movement, because no other page is rendered beside it. */
const FOLLOW_RATIO = 0.3;

interface SwipePagerProps {
  /** Receives 1 for a swipe to the next page and -1 for the previous one. */
  onSwipe(pageOffset: number): void;
  style?: ViewStyle;
  children: ReactNode;
}

export function SwipePager({ onSwipe, style, children }: SwipePagerProps) {
  const offset = useSharedValue(0);
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * FOLLOW_RATIO))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) < MIN_SWIPE_DISTANCE) {
        offset.set(withTiming(0));
        return;
      }
      scheduleOnRN(onSwipe, -Math.sign(translationX));
      // The new page enters from the opposite side.
      offset.set(
        withSequence(withTiming(-offset.get(), { duration: 0 }), withTiming(0)),
      );
    });
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View collapsable={false} style={[style, pageStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
