import { useEffect } from 'react';
import { AppState } from 'react-native';
import { heldMutationsReleased } from '@/redux/cache/cacheSlice';
import { useServices } from '../useServices';

/** Pulls when the app resumes, and sends a held write before the system can suspend it. */
export function useSyncOnAppStateChange(): void {
  const { store, accountSync } = useServices();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      store.dispatch(heldMutationsReleased());
      accountSync.syncNow();
    });
    return () => subscription.remove();
  }, [store, accountSync]);
}
