import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Replaces the action of Android's back button while `isEnabled`. The handler that was enabled last has priority. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
