import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/hooks/useServices';
import type { SystemRestrictions } from '@/platform/notifications';

/** Returns undefined until the first check ends, and checks again whenever the app resumes. */
export function useSystemRestrictions(): SystemRestrictions | undefined {
  const { notificationPermissions } = useServices().platform;
  const [restrictions, setRestrictions] = useState<SystemRestrictions>();
  useEffect(() => {
    const checkRestrictions = () =>
      notificationPermissions.checkRestrictions().then(setRestrictions);
    checkRestrictions();
    const subscription = AppState.addEventListener('change', checkRestrictions);
    return () => subscription.remove();
  }, [notificationPermissions]);
  return restrictions;
}
