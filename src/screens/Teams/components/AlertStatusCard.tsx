import {
  Banner,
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
import type { RecipientProgress } from '@/domain/teams/recipientProgress';
import {
  canResendAlert,
  getAlertStatus,
  type TeamAlert,
} from '@/domain/teams/teams';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { sendQueuedWrites } from '@/redux/sync/sendQueuedWrites';
import { selectAlertSummary } from '@/redux/teams/recipientProgress';
import {
  selectIsAlertUnstoppable,
  selectIsCancellationPending,
  updateTeamAlert,
} from '@/redux/teams/teamAlerts';
import type { Contact } from '@/services/api/types';
import { formatDateAndTime } from '@/text/dates';
import { formatNames } from '@/text/phrases';
import {
  describeConfirmations,
  PENDING_CANCELLATION_TEXT,
} from '@/text/teams/teams';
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
  const summary = useAppSelector(state => selectAlertSummary(state, alert.id));
  const isUnstoppable = useAppSelector(state =>
    selectIsAlertUnstoppable(state, alert.id),
  );
  const isCancelling = useAppSelector(state =>
    selectIsCancellationPending(state, alert),
  );
  const status = getAlertStatus(alert, summary, now);
  const timeText =
    alert.send_at && (status !== 'draft' || isCancelling)
      ? formatDateAndTime(Date.parse(alert.send_at), now)
      : 'Not scheduled';

  function cancelAlert(): void {
    dispatch(updateTeamAlert(alert, { is_draft: true }));
    showToast(
      isUnstoppable
        ? PENDING_CANCELLATION_TEXT
        : 'Cancelled and kept as a draft',
      () => dispatch(updateTeamAlert(alert, { is_draft: false })),
    );
  }

  return (
    <Card>
      <Row wraps justify="space-between" gap={6}>
        <Text role="heading" aria-live="polite" variant="section">
          {summary ? describeConfirmations(summary) : timeText}
        </Text>
        <PendingMarker recordId={alert.id}>
          <Chip {...ALERT_CHIPS[status]} />
        </PendingMarker>
      </Row>
      {isCancelling && (
        <Banner
          title={PENDING_CANCELLATION_TEXT}
          message="If you don’t reconnect before its time, it is still sent."
        />
      )}
      {summary ? (
        <ProgressBar
          label="Confirmed"
          fraction={
            summary.confirmed_count / Math.max(summary.recipient_count, 1)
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
  const dispatch = useAppDispatch();
  const request = useRequest(async () => {
    await dispatch(sendQueuedWrites());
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
