import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserCheck from 'lucide-react-native/icons/user-check';
import { View } from 'react-native';
import { IconTile, ListRow, Text } from '..';
import { sortByNumber } from '@/domain/collections';
import { getPersonKey } from '@/domain/messages/threads';
import { findCheckingBackup } from '@/domain/reminders/backups';
import {
  findConfirmingDelivery,
  isConfirmed,
  type Delivery,
} from '@/domain/reminders/occurrences';
import { getLocalDate } from '@/domain/time';
import { useRemainingSteps } from '@/hooks/reminders/useRemainingSteps';
import { useAppSelector } from '@/hooks/useStore';
import { selectRepliesByDeliveryId } from '@/redux/messages/messages';
import type { Occurrence } from '@/services/api/types';
import { formatDate, formatTime } from '@/text/dates';
import {
  CHANNEL_TEXTS,
  describeAcknowledgement,
  describeAttempt,
  describeConfirmer,
  describeTakeOver,
} from '@/text/reminders/deliveries';
import { describeReading, getReplyText } from '@/text/reminders/messages';
import { joinDetails } from '@/text/phrases';
import { CHANNEL_APPEARANCE } from './channelAppearance';

/** One recipient's attempts and replies, then their confirmation or the steps that come next. */
export function DeliveryLog({
  occurrence,
  delivery,
}: {
  occurrence: Occurrence;
  delivery: Delivery;
}) {
  const steps = useRemainingSteps(occurrence, delivery);
  const isRecipient = !occurrence.backup_deliveries.some(
    ({ id }) => id === delivery.id,
  );
  const navigation = useNavigation();
  const replies = useAppSelector(state =>
    selectRepliesByDeliveryId(state).get(delivery.id),
  );
  const rows = [
    ...delivery.attempts.map(attempt => ({
      id: attempt.id,
      instant: attempt.attempted_at,
      title: CHANNEL_TEXTS[attempt.channel].name,
      subtitle: describeAttempt(attempt),
      leading: (
        <IconTile
          {...CHANNEL_APPEARANCE[attempt.channel]}
          {...((attempt.skip_reason || attempt.failure_reason) && {
            tone: 'danger',
          })}
        />
      ),
    })),
    ...(replies ?? []).map(reply => ({
      id: reply.id,
      instant: reply.received_at,
      title: `“${getReplyText(reply)}”`,
      subtitle: joinDetails(
        `${delivery.is_owner ? 'You' : delivery.recipient_name} replied`,
        describeReading(reply),
      ),
      leading: (
        <IconTile
          icon={MessagesSquare}
          tone={reply.is_unread ? 'warning' : 'neutral'}
        />
      ),
      onPress: delivery.is_owner
        ? undefined
        : () =>
            navigation.navigate('Thread', { threadId: getPersonKey(reply) }),
    })),
  ];
  const confirmingDelivery = findConfirmingDelivery(occurrence, delivery);
  const confirmationTitle =
    delivery.status === 'stopped' && !confirmingDelivery
      ? 'Marked done'
      : describeConfirmer(confirmingDelivery ?? delivery);
  return (
    <View>
      {sortByNumber(rows, row => Date.parse(row.instant)).map(
        ({ id, instant, ...row }) => (
          <ListRow
            key={id}
            {...row}
            detail={<LogTime occurrence={occurrence} instant={instant} />}
          />
        ),
      )}
      {isRecipient &&
        steps.map((step, index) => (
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
            detail={<LogTime occurrence={occurrence} instant={step.dueAt} />}
          />
        ))}
      {!isRecipient &&
        delivery.status === 'acknowledged' &&
        delivery.ended_at && (
          <ListRow
            title={describeTakeOver(delivery)}
            subtitle={
              findCheckingBackup(occurrence)
                ? 'Nobody else was asked after this'
                : undefined
            }
            leading={<IconTile icon={UserCheck} tone="purple" />}
            detail={
              <LogTime occurrence={occurrence} instant={delivery.ended_at} />
            }
          />
        )}
      {isRecipient && isConfirmed(delivery) && delivery.ended_at && (
        <ListRow
          title={confirmationTitle}
          subtitle={
            delivery.status === 'stopped'
              ? 'No more tries were needed'
              : describeAcknowledgement(delivery)
          }
          leading={<IconTile icon={CircleCheck} tone="green" />}
          detail={
            <LogTime occurrence={occurrence} instant={delivery.ended_at} />
          }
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

/** Includes the date of `instant` if `occurrence` is scheduled for another one. */
export function LogTime({
  occurrence,
  instant,
}: {
  occurrence: Occurrence;
  instant: string | number;
}) {
  const date = getLocalDate(new Date(instant).getTime());
  const scheduledDate = getLocalDate(Date.parse(occurrence.scheduled_at));
  const time = formatTime(instant);
  return (
    <Text variant="caption" color="muted" isTabular>
      {date === scheduledDate ? time : `${formatDate(date)}, ${time}`}
    </Text>
  );
}
