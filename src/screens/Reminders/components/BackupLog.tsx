import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';
import { IconTile, ListRow, Text } from '@/components';
import { DeliveryLog, LogTime } from '@/components/reminders/DeliveryLog';
import { sortByNumber } from '@/domain/collections';
import { planRemainingBackups } from '@/domain/reminders/backups';
import { useAppSelector } from '@/hooks/useStore';
import { selectContactsById } from '@/redux/contacts/contacts';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { selectStepContext } from '@/redux/reminders/stepContext';
import type { Occurrence } from '@/services/api/types';
import { describeBackupSteps, getBackupTitle } from '@/text/reminders/backups';
import { joinDetails } from '@/text/phrases';

/** The backups that were alerted, then those that come next. */
export function BackupLog({ occurrence }: { occurrence: Occurrence }) {
  const context = useAppSelector(selectStepContext);
  const contactsById = useAppSelector(selectContactsById);
  const reminder = useAppSelector(state =>
    reminderSelectors.selectById(state, occurrence.reminder_id),
  );
  const plans = (
    reminder ? planRemainingBackups(reminder, occurrence, context) : []
  )
    .map(plan => ({
      ...plan,
      steps: plan.steps.filter(step => !step.skipReason),
    }))
    .filter(plan => plan.steps.length > 0);
  const deliveries = sortByNumber(
    occurrence.backup_deliveries.filter(
      ({ attempts, status }) =>
        attempts.length > 0 || status === 'acknowledged',
    ),
    ({ attempts, ended_at }) =>
      Date.parse(
        attempts[0]?.attempted_at ?? ended_at ?? occurrence.scheduled_at,
      ),
  );
  return (
    <>
      {deliveries.map(delivery => (
        <View key={delivery.id}>
          <Text variant="label" color="muted">
            {joinDetails(
              delivery.is_owner ? 'You' : delivery.recipient_name,
              delivery.role === 'backup' ? 'backup' : 'confirmation notice',
              delivery.role === 'follow_up' &&
                delivery.status === 'cancelled' &&
                'since undone',
            )}
          </Text>
          <DeliveryLog occurrence={occurrence} delivery={delivery} />
        </View>
      ))}
      {plans.length > 0 && (
        <View>
          <Text variant="label" color="muted">
            If nobody answers
          </Text>
          {plans.map(({ contactId, steps }) => (
            <ListRow
              key={contactId ?? occurrence.id}
              title={getBackupTitle(contactId, contactsById)}
              subtitle={describeBackupSteps(steps)}
              leading={<IconTile icon={UsersRound} tone="neutral" />}
              detail={
                <LogTime occurrence={occurrence} instant={steps[0]!.dueAt} />
              }
            />
          ))}
        </View>
      )}
    </>
  );
}
