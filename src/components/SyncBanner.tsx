import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useDisclosure } from '../hooks/useDisclosure';
import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../hooks/useStore';
import { selectRejectedWrites } from '../redux/writeQueue';
import type { Write } from '../services/sync/writes';
import { formatCount } from '../text/phrases';
import { Banner } from './Banner';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { RejectedWrite } from './SyncState';
import { Text } from './Text';

/** States the most serious problem with saving or syncing, if there is one. */
export function SyncBanner() {
  const { accountSync } = useServices();
  const { isOnline, hasSyncFailed, hasStorageFailed } = useAppSelector(
    state => state.connection,
  );
  const rejectedWrites = useAppSelector(selectRejectedWrites);

  if (hasStorageFailed) {
    return (
      <Banner
        tone="danger"
        title="Belfry can’t save on this phone"
        message="Free up some space, or offline changes may be lost."
      />
    );
  }
  if (rejectedWrites.length > 0) {
    return <RejectedWritesBanner writes={rejectedWrites} />;
  }
  if (!isOnline) {
    return (
      <Banner
        tone="neutral"
        icon={CloudOff}
        title="You’re offline"
        message="Your changes are saved here and take effect once you reconnect."
      />
    );
  }
  if (hasSyncFailed) {
    return (
      <Banner
        icon={CloudOff}
        title="Belfry can’t be reached"
        message="Your changes are kept here. Tap to try again."
        onPress={() => accountSync.syncNow()}
      />
    );
  }
  return null;
}

function RejectedWritesBanner({ writes }: { writes: Write[] }) {
  const sheet = useDisclosure();
  const title = `${formatCount(writes.length, 'change wasn’t', 'changes weren’t')} saved`;
  return (
    <>
      <Banner tone="danger" title={title} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={title} onClose={sheet.close}>
          {writes.map(write => (
            <Column key={write.id} gap={6}>
              <Text variant="row">{write.label}</Text>
              <RejectedWrite write={write} />
            </Column>
          ))}
        </Sheet>
      )}
    </>
  );
}
