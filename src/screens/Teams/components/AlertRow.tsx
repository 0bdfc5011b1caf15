import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { SyncedRow } from '@/components';
import { getAlertStatus, type TeamAlert } from '@/domain/teams/teams';
import { useAppSelector } from '@/hooks/useStore';
import { selectProgressBySourceId } from '@/redux/teams/recipientProgress';
import { formatDateAndTime } from '@/text/dates';
import { joinDetails } from '@/text/phrases';
import { describeConfirmations } from '@/text/teams';
import { ALERT_CHIPS } from './teamAppearance';

export const AlertRow = memo(function AlertRow({
  alert,
  now,
}: {
  alert: TeamAlert;
  now: number;
}) {
  const navigation = useNavigation();
  const recipients = useAppSelector(state =>
    selectProgressBySourceId(state).get(alert.id),
  );
  const params = { teamAlertId: alert.id };
  const openEditor = () => navigation.navigate('TeamAlertEditor', params);
  return (
    <SyncedRow
      recordId={alert.id}
      title={alert.message}
      subtitle={
        alert.is_draft || !alert.send_at
          ? 'Not sent yet'
          : joinDetails(
              formatDateAndTime(Date.parse(alert.send_at), now),
              recipients && describeConfirmations(recipients),
            )
      }
      chip={ALERT_CHIPS[getAlertStatus(alert, recipients, now)]}
      onPress={
        alert.is_draft
          ? openEditor
          : () => navigation.navigate('TeamAlertDetail', params)
      }
      onEdit={openEditor}
    />
  );
});
