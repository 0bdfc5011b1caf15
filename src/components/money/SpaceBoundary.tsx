import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import {
  EmptyState,
  FirstSyncBoundary,
  PlainHeader,
  Screen,
  ScrollArea,
} from '..';
import type { Space } from '@/domain/money/types';
import { useAppSelector } from '@/hooks/useStore';
import { selectScope } from '@/redux/money/scopes';
import { selectPersonalSpace } from '@/redux/money/spaces';
import { getErrorCodeMessage } from '@/services/api/errorMessages';

interface SpaceBoundaryProps {
  /** Undefined selects the personal space, and `EVERYTHING_ID` Everything. */
  spaceId: string | undefined;
  /** The header while the space is loading or missing. */
  header?: ReactNode;
  children(space: Space): ReactNode;
}

/** Renders a screen once its space and that space's records are on the phone. */
export function SpaceBoundary({
  spaceId,
  header = <PlainHeader title="Money" />,
  children,
}: SpaceBoundaryProps) {
  const hasSynced = useAppSelector(state => state.cache.hasSynced);
  const space = useAppSelector(state =>
    spaceId ? selectScope(state, spaceId) : selectPersonalSpace(state),
  );
  if (hasSynced && space) {
    return children(space);
  }
  return (
    <Screen>
      <ScrollArea header={header}>
        <FirstSyncBoundary>
          <EmptyState
            icon={Wallet}
            title="This space is gone"
            message={getErrorCodeMessage('not_found')}
          />
        </FirstSyncBoundary>
      </ScrollArea>
    </Screen>
  );
}
