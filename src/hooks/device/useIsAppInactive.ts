import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** True while iOS shows the app switcher or a system prompt over the app. */
export function useIsAppInactive(): boolean {
  const [isInactive, setIsInactive] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      setIsInactive(status === 'inactive'),
    );
    return () => subscription.remove();
  }, []);
  return isInactive;
}
