import Megaphone from 'lucide-react-native/icons/megaphone';
import { GroupedRow, RecordList } from '@/components';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectAlertsByTeamId } from '@/redux/teams/teamAlerts';
import { AlertRow } from './AlertRow';
import type { TeamTabProps } from './teamTab';

export function AlertsTab({ team, header }: TeamTabProps) {
  const alerts = useAppSelector(selectAlertsByTeamId).get(team.id) ?? [];
  const now = useNow();
  return (
    <RecordList
      isGrouped
      header={header}
      items={alerts}
      getKey={alert => alert.id}
      renderItem={alert => (
        <GroupedRow>
          <AlertRow alert={alert} now={now} />
        </GroupedRow>
      )}
      emptyState={{
        icon: Megaphone,
        title: 'No alerts yet',
        message: 'Each alert you send shows here, with who has confirmed.',
      }}
    />
  );
}
