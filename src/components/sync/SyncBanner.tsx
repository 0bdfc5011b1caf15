import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useIsNarrow } from '@/hooks/layout/useIsNarrow';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectMutationsWithErrors } from '@/redux/sync/writeQueue';
import { lostWritesDismissed } from '@/redux/cache/cacheSlice';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../Text';
import { UnsavedChangesBanner } from './UnsavedChangesBanner';

/** States the most serious problem with saving or syncing, if there is one. */
export function SyncBanner() {
  const { accountSync } = useServices();
  const { isOnline, hasSyncFailed, hasStorageFailed } = useAppSelector(
    state => state.connection,
  );
  const unsavedMutations = useAppSelector(selectMutationsWithErrors);
  const hasLostWrites = useAppSelector(state => state.cache.hasLostWrites);
  const isNarrow = useIsNarrow();

  if (hasStorageFailed) {
    return (
      <Banner
        tone="danger"
        title="Belfry can’t save on this phone"
        message="Free up some space, or offline changes may be lost."
      />
    );
  }
  if (hasLostWrites) {
    return <LostWritesBanner />;
  }
  if (unsavedMutations.length > 0) {
    return <UnsavedChangesBanner mutations={unsavedMutations} />;
  }
  if (!isOnline) {
    return (
      <Banner
        tone="neutral"
        icon={CloudOff}
        title="You’re offline"
        message={
          isNarrow
            ? undefined
            : 'Your changes are saved here and take effect once you reconnect.'
        }
      />
    );
  }
  if (hasSyncFailed) {
    return (
      <Banner
        icon={CloudOff}
        title="Belfry can’t be reached"
        message={
          isNarrow ? undefined : 'Your changes are kept here. Tap to try again.'
        }
        onPress={() => accountSync.syncNow()}
      />
    );
  }
  return null;
}

function LostWritesBanner() {
  const dispatch = useAppDispatch();
  const sheet = useDisclosure();
  const title = 'A recent change may be lost';
  return (
    <>
      <Banner tone="danger" title={title} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={title} onClose={sheet.close}>
          <Text>
            Some data on this phone was damaged before it could sync. Check what
            you last added or changed, and enter anything that’s missing again.
            Everything that had already synced is safe.
          </Text>
          <Button
            label="Got it"
            onPress={() => dispatch(lostWritesDismissed())}
          />
        </Sheet>
      )}
    </>
  );
}
