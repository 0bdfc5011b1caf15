import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 50;

interface SwipePagerProps {
  /** Receives 1 for a swipe to the next page and -1 for the previous one. */
  onSwipe(pageOffset: number): void;
  style?: ViewStyle;
  children: ReactNode;
}

export function SwipePager({ onSwipe, style, children }: SwipePagerProps) {
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
      }
    });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
