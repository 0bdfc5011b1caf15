import { useEffect, useState } from 'react';
import { Keyboard, Platform, type KeyboardEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the height that the keyboard covers, even if it opened before the component mounted. */
export function useKeyboardHeight(): number {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()!.height : 0,
  );

  useEffect(() => {
    function animateHeight(event: KeyboardEvent, targetHeight: number): void {
      Keyboard.scheduleLayoutAnimation(event);
      setHeight(targetHeight);
    }
    // Only iOS sends the first two events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event =>
        animateHeight(event, event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardWillHide', event =>
        animateHeight(event, 0),
      ),
      Keyboard.addListener('keyboardDidShow', event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // Android's height excludes the navigation bar, under which an edge-to-edge window extends.
  return height > 0 && Platform.OS === 'android'
    ? height + insets.bottom
    : height;
}
