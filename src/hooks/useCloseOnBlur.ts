import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Closes an overlay when its screen loses focus, as after a deep link. It does nothing outside a navigator. */
export function useCloseOnBlur(closeOverlay: () => void): void {
  const navigation = useContext(NavigationContext);
  const handleBlur = useEffectEvent(closeOverlay);
  useEffect(
    () => navigation?.addListener('blur', () => handleBlur()),
    [navigation],
  );
}
