import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useServices } from '@/hooks/useServices';
import { GAP, RADII, useTheme, type ToneName } from '@/theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export interface SwipeAction {
  label: string;
  icon: IconComponent;
  tone: ToneName;
  run(): void;
}

interface SwipeRowProps {
  /** Identifies the content, so that a recycled row starts closed. */
  itemKey: string;
  leftAction?: SwipeAction;
  rightAction?: SwipeAction;
  children: ReactNode;
}

/** A full swipe runs the action. The same action must also be available without a gesture. */
export function SwipeRow({
  itemKey,
  leftAction,
  rightAction,
  children,
}: SwipeRowProps) {
  const { haptics } = useServices().platform;
  const swipeableRef = useRef<SwipeableMethods>(null);
  useEffect(() => {
    swipeableRef.current?.reset();
  }, [itemKey]);

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.container}
      renderLeftActions={
        leftAction && (() => <ActionTile action={leftAction} side="left" />)
      }
      renderRightActions={
        rightAction && (() => <ActionTile action={rightAction} side="right" />)
      }
      onSwipeableWillOpen={direction => {
        swipeableRef.current?.close();
        haptics.playFeedback('swipe');
        (direction === SwipeDirection.RIGHT ? leftAction : rightAction)?.run();
      }}
    >
      {children}
    </Swipeable>
  );
}

function ActionTile({
  action,
  side,
}: {
  action: SwipeAction;
  side: 'left' | 'right';
}) {
  const backgroundColor = useTheme().tones[action.tone].tint;
  return (
    <View aria-hidden style={[styles.tile, styles[side], { backgroundColor }]}>
      <Icon icon={action.icon} color={action.tone} />
      <Text variant="chip" color={action.tone}>
        {action.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  tile: {
    width: 88,
    gap: 4,
    borderRadius: RADII.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  left: { marginRight: GAP },
  right: { marginLeft: GAP },
});
