import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsServerReachable } from '@/redux/sync/connectionSlice';
import { EmptyState } from '../EmptyState';
import { Skeleton } from '../Skeleton';

/** Shows a skeleton, or an error with a retry, instead of `children` until the first sync has finished. */
export function FirstSyncBoundary({ children }: { children?: ReactNode }) {
  const { accountSync } = useServices();
  const hasSynced = useAppSelector(state => state.cache.hasSynced);
  const isUnreachable = !useAppSelector(selectIsServerReachable);
  if (hasSynced) {
    return children;
  }
  return isUnreachable ? (
    <EmptyState
      icon={CloudOff}
      title="Couldn’t load your things"
      message="Belfry needs a connection this first time. After that it works offline."
      action={{ label: 'Try again', onPress: () => accountSync.syncNow() }}
    />
  ) : (
    <Skeleton />
  );
}
