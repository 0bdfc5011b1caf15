import type { ReactNode } from 'react';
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
  return hasSynced ? (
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
