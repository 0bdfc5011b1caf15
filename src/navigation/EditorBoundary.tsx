import { useState, type ReactNode } from 'react';
import {
  FirstSyncBoundary,
  PlainHeader,
  Screen,
  ScrollArea,
} from '@/components';
import { useAppSelector } from '@/hooks/useStore';

/** An editor reads its record only when it mounts, so it must not mount before the first sync. */
export function EditorBoundary({ children }: { children: ReactNode }) {
  const hasSynced = useAppSelector(state => state.cache.hasSynced);
  // A full resync clears `hasSynced`, which must not discard an open form.
  const [isReady, setIsReady] = useState(hasSynced);
  if (hasSynced && !isReady) {
    setIsReady(true);
  }
  return isReady ? (
    children
  ) : (
    <Screen>
      <PlainHeader isModal title="One moment" />
      <ScrollArea>
        <FirstSyncBoundary />
      </ScrollArea>
    </Screen>
  );
}
