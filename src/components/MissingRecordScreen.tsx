import { EmptyState, type EmptyStateProps } from './EmptyState';
import { FirstSyncBoundary } from './sync/FirstSyncBoundary';
import { PlainHeader } from './Headers';
import { Screen, ScrollArea } from './Screen';

/** Replaces a detail screen whose record does not exist, or has not synced yet. */
export function MissingRecordScreen({
  headerTitle,
  ...emptyState
}: EmptyStateProps & { headerTitle: string }) {
  return (
    <Screen>
      <PlainHeader title={headerTitle} />
      <ScrollArea>
        <FirstSyncBoundary>
          <EmptyState {...emptyState} />
        </FirstSyncBoundary>
      </ScrollArea>
    </Screen>
  );
}
