import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { SyncedRow } from '@/components';
import { getAlertStatus, type TeamAlert } from '@/domain/teams/teams';
import { useAppSelector } from '@/hooks/useStore';
import { selectAlertSummary } from '@/redux/teams/recipientProgress';
import {
  selectIsCancellationPending,
  selectSentAlert,
} from '@/redux/teams/teamAlerts';
import { formatDateAndTime } from '@/text/dates';
import { joinDetails } from '@/text/phrases';
import {
  describeConfirmations,
  PENDING_CANCELLATION_TEXT,
} from '@/text/teams/teams';
import { ALERT_CHIPS } from './teamAppearance';

export const AlertRow = memo(function AlertRow({
  alert: editedAlert,
  now,
}: {
  alert: TeamAlert;
  now: number;
}) {
  const navigation = useNavigation();
  const sentAlert = useAppSelector(state =>
    selectSentAlert(state, editedAlert.id),
  );
  const alert = sentAlert ?? editedAlert;
  const summary = useAppSelector(state => selectAlertSummary(state, alert.id));
  const draftText = useAppSelector(state =>
    selectIsCancellationPending(state, alert)
      ? PENDING_CANCELLATION_TEXT
      : undefined,
  );
  const status = getAlertStatus(alert, summary, now);
  const params = { teamAlertId: alert.id };
  const openEditor = () => navigation.navigate('TeamAlertEditor', params);
  const openDetail = () => navigation.navigate('TeamAlertDetail', params);
  return (
    <SyncedRow
      isChipBelow
      recordId={alert.id}
      title={alert.message}
      subtitle={
        alert.is_draft || !alert.send_at
          ? draftText
          : joinDetails(
              formatDateAndTime(Date.parse(alert.send_at), now),
              summary && describeConfirmations(summary),
            )
      }
      chip={status !== 'sent' && ALERT_CHIPS[status]}
      onPress={alert.is_draft ? openEditor : openDetail}
      onEdit={sentAlert ? openDetail : openEditor}
    />
  );
});
