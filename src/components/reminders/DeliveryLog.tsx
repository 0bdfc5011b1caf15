import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { IconTile, ListRow, Text } from '..';
import { isConfirmed, type Delivery } from '@/domain/reminders/occurrences';
import { useRemainingSteps } from '@/hooks/useRemainingSteps';
import type { Occurrence } from '@/services/api/types';
import { formatTime } from '@/text/dates';
import {
  CHANNEL_TEXTS,
  describeAcknowledgement,
  describeAttempt,
} from '@/text/deliveries';
import { CHANNEL_APPEARANCE } from './channelAppearance';

/** One recipient's attempts, then their confirmation or the steps that come next. */
export function DeliveryLog({
  occurrence,
  delivery,
}: {
  occurrence: Occurrence;
  delivery: Delivery;
}) {
  const steps = useRemainingSteps(occurrence, delivery);
  const confirmationTitle = delivery.is_owner
    ? 'You confirmed'
    : `${delivery.recipient_name} confirmed`;
  return (
    <View>
      {delivery.attempts.map(attempt => (
        <ListRow
          key={attempt.id}
          title={CHANNEL_TEXTS[attempt.channel].name}
          subtitle={describeAttempt(attempt)}
          leading={
            <IconTile
              {...CHANNEL_APPEARANCE[attempt.channel]}
              {...((attempt.skip_reason || attempt.failure_reason) && {
                tone: 'danger',
              })}
            />
          }
          trailing={<LogTime instant={attempt.attempted_at} />}
        />
      ))}
      {steps.map((step, index) => (
        <ListRow
          key={step.dueAt}
          title={CHANNEL_TEXTS[step.channel].name}
          subtitle={
            index > 0
              ? 'If there is no answer'
              : describeFirstStep(occurrence, delivery)
          }
          leading={
            <IconTile
              icon={CHANNEL_APPEARANCE[step.channel].icon}
              tone="neutral"
            />
          }
          trailing={<LogTime instant={step.dueAt} />}
        />
      ))}
      {isConfirmed(delivery) && delivery.ended_at && (
        <ListRow
          title={
            delivery.status === 'stopped' ? 'Marked done' : confirmationTitle
          }
          subtitle={
            delivery.status === 'stopped'
              ? 'No more tries were needed'
              : describeAcknowledgement(delivery)
          }
          leading={<IconTile icon={CircleCheck} tone="green" />}
          trailing={<LogTime instant={delivery.ended_at} />}
        />
      )}
    </View>
  );
}

function describeFirstStep(occurrence: Occurrence, delivery: Delivery): string {
  if (delivery.is_snoozed) {
    return 'After the snooze';
  }
  return occurrence.status === 'scheduled'
    ? 'At the new time'
    : 'Next, if there is no answer';
}

function LogTime({ instant }: { instant: string | number }) {
  return (
    <Text variant="caption" color="muted" isTabular>
      {formatTime(instant)}
    </Text>
  );
}
