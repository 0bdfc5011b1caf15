import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Banner } from '@/components';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsServerReachable } from '@/redux/sync/connectionSlice';
import { selectIsAlertUnstoppable } from '@/redux/teams/teamAlerts';

/** Says what gets sent while the alert's changes cannot reach the server. */
export function OfflineAlertBanner({ alertId }: { alertId: string }) {
  const isServerReachable = useAppSelector(selectIsServerReachable);
  const isUnstoppable = useAppSelector(state =>
    selectIsAlertUnstoppable(state, alertId),
  );
  if (isServerReachable) {
    return null;
  }
  return (
    <Banner
      tone={isUnstoppable ? 'warning' : 'neutral'}
      icon={CloudOff}
      title="No connection to Belfry"
      message={
        isUnstoppable
          ? 'If you don’t reconnect before its time, this alert goes out without your changes.'
          : 'Nothing goes out until you reconnect. An alert that is over two hours late by then isn’t sent.'
      }
    />
  );
}
