import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { IconTile, ListRow, Text } from '..';
import { isConfirmed, type Delivery } from '@/domain/reminders/occurrences';
import { formatTime } from '@/text/dates';
import {
  CHANNEL_TEXTS,
  describeAcknowledgement,
  describeAttempt,
} from '@/text/deliveries';
import { CHANNEL_APPEARANCE } from './channelAppearance';

/** One recipient's attempts, then their confirmation or the step that comes next. */
export function DeliveryLog({ delivery }: { delivery: Delivery }) {
  const isSending = delivery.attempts.at(-1)?.result === 'sending';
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
      {delivery.due_at && delivery.next_channel && !isSending && (
        <ListRow
          title={CHANNEL_TEXTS[delivery.next_channel].name}
          subtitle={
            delivery.is_snoozed
              ? 'After the snooze'
              : 'Next, if there is no answer'
          }
          leading={
            <IconTile
              icon={CHANNEL_APPEARANCE[delivery.next_channel].icon}
              tone="neutral"
            />
          }
          trailing={<LogTime instant={delivery.due_at} />}
        />
      )}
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

function LogTime({ instant }: { instant: string }) {
  return (
    <Text variant="caption" color="muted" isTabular>
      {formatTime(instant)}
    </Text>
  );
}
