import type { GestureResponderEvent, Role } from 'react-native';
import { DOUBLE_TAP } from '@/theme/metrics';
import { useServices } from './useServices';

type PressHandler = (event: GestureResponderEvent) => void;

/** Shared by all controls, because a second tap hits whichever one has moved under the finger. */
let lastWritingTap:
  { role: Role; x: number; y: number; time: number } | undefined;

/** Returns `onPress`, which ignores the second half of a double tap whose first half changed a record. */
export function useDoubleTapGuard(
  role: Role,
  onPress?: PressHandler | null,
): PressHandler {
  const { store } = useServices();
  return event => {
    // TalkBack's press has no position, so it is never ignored.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // Unlike the clock, this excludes the time that a tap waited for the previous tap's render.
    const time = event?.timeStamp;
    if (
      lastWritingTap?.role === role &&
      Math.abs(time - lastWritingTap.time) < DOUBLE_TAP.timeoutMs &&
      Math.hypot(x - lastWritingTap.x, y - lastWritingTap.y) < DOUBLE_TAP.radius
    ) {
      return;
    }
    const { mutations } = store.getState().cache;
    onPress?.(event);
    if (store.getState().cache.mutations !== mutations) {
      lastWritingTap = { role, x, y, time };
    }
  };
}
