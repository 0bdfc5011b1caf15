import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles, TOUCH_TARGET } from '@/theme';
import { Icon } from './Icon';

interface ReorderableRowProps {
  /** Receives the number of rows that the row was dragged by; negative is up. */
  onMove(offset: number): void;
  children: ReactNode;
}

/** Adds a drag handle to a row. The same move must also be available without a gesture. */
export function ReorderableRow({ onMove, children }: ReorderableRowProps) {
  const styles = useStyles();
  const translation = useSharedValue(0);
  const rowHeight = useSharedValue(1);
  const drag = Gesture.Pan()
    .minDistance(1)
    .onUpdate(event => translation.set(event.translationY))
    .onEnd(event =>
      scheduleOnRN(onMove, Math.round(event.translationY / rowHeight.get())),
    )
    .onFinalize(() => translation.set(0));
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: translation.get() }],
    zIndex: translation.get() === 0 ? 0 : 1,
  }));

  return (
    <Animated.View
      style={[styles.row, dragStyle]}
      onLayout={event => rowHeight.set(event.nativeEvent.layout.height)}
    >
      <View style={styles.content}>{children}</View>
      <GestureDetector gesture={drag}>
        <View aria-hidden testID="drag-handle" style={styles.handle}>
          <Icon icon={GripVertical} color="muted" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  content: { flex: 1 },
  handle: {
    width: TOUCH_TARGET,
    marginRight: -8,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
