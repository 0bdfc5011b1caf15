import {
  Button,
  Card,
  Chip,
  FieldError,
  PendingMarker,
  ProgressBar,
  Row,
  showToast,
  Text,
} from '@/components';
import {
  countConfirmations,
  type RecipientProgress,
} from '@/domain/teams/recipientProgress';
import {
  canResendAlert,
  getAlertStatus,
  type TeamAlert,
} from '@/domain/teams/teams';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { updateTeamAlert } from '@/redux/teams/teamAlerts';
import type { Contact } from '@/services/api/types';
import { formatDateAndTime } from '@/text/dates';
import { formatNames } from '@/text/phrases';
import { describeConfirmations } from '@/text/teams';
import { ALERT_CHIPS } from './teamAppearance';

interface AlertStatusCardProps {
  alert: TeamAlert;
  members: Contact[];
  recipients: RecipientProgress[] | undefined;
  now: number;
  onEdit(): void;
}

export function AlertStatusCard({
  alert,
  members,
  recipients,
  now,
  onEdit,
}: AlertStatusCardProps) {
  const dispatch = useAppDispatch();
  const status = getAlertStatus(alert, recipients, now);
  const timeText =
    alert.send_at && status !== 'draft'
      ? formatDateAndTime(Date.parse(alert.send_at), now)
      : 'Not scheduled';

  function cancelAlert(): void {
    dispatch(updateTeamAlert(alert, { is_draft: true }));
    showToast('Cancelled and kept as a draft', () =>
      dispatch(updateTeamAlert(alert, { is_draft: false })),
    );
  }

  return (
    <Card>
      <Row wraps justify="space-between" gap={6}>
        <Text role="heading" aria-live="polite" variant="section">
          {recipients ? describeConfirmations(recipients) : timeText}
        </Text>
        <PendingMarker recordId={alert.id}>
          <Chip {...ALERT_CHIPS[status]} />
        </PendingMarker>
      </Row>
      {recipients ? (
        <ProgressBar
          label="Confirmed"
          fraction={
            countConfirmations(recipients) / Math.max(recipients.length, 1)
          }
        />
      ) : (
        <Text color="muted">
          For {formatNames(members.map(member => member.name)) || 'nobody yet'}
        </Text>
      )}
      {recipients && canResendAlert(alert, recipients, members) && (
        <ResendButton alertId={alert.id} />
      )}
      {(status === 'draft' || status === 'scheduled') && (
        <Row wraps>
          <Button isCompact grows label="Edit alert" onPress={onEdit} />
          {status === 'scheduled' && (
            <Button
              isCompact
              grows
              variant="secondary"
              label="Cancel alert"
              onPress={cancelAlert}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

function ResendButton({ alertId }: { alertId: string }) {
  const { api } = useServices();
  const request = useRequest(async () => {
    await api.call('post', '/team-alerts/{alert_id}/resend', {
      path: { alert_id: alertId },
    });
    showToast('Sending it to them again');
  });
  return (
    <>
      <Button
        isCompact
        label="Remind those who haven’t confirmed"
        isLoading={request.isRunning}
        onPress={() => request.run()}
      />
      <FieldError message={request.errorMessage} />
    </>
  );
}
