import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { getMessageTitle } from '@/text/leads';
import {
  Card,
  IconTile,
  RowCard,
  showToast,
  SwipeRow,
  SyncedRow,
  usePendingChip,
  type SwipeAction,
} from '..';
import { CHANNEL_APPEARANCE, ChannelSequence } from './channelAppearance';
import { getProgressChipProps } from '@/theme/appearance/occurrenceAppearance';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import { isManagedReminder } from '@/domain/reminders/sources';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectContactsById } from '@/redux/contacts/contacts';
import { deleteReminder } from '@/redux/reminders/reminders';
import { useRemainingSteps } from '@/hooks/useRemainingSteps';
import { formatDateAndTime, formatTime } from '@/text/dates';
import {
  describeLastSend,
  describeOutcome,
  describeRecipients,
} from '@/text/deliveries';
import { capitalizeText, joinDetails } from '@/text/phrases';
import { describeReminderRepeat } from '@/text/repeatRules';
import { OccurrenceButtons } from './OccurrenceButtons';
import { openReminder } from './sourceRoute';

interface ReminderCardProps {
  item: ReminderItem;
  now: number;
  /** Gives an unanswered or missed occurrence the outline and buttons of an escalating one. */
  isProminent?: boolean;
  onSnooze(item: ReminderItem): void;
}

export const ReminderCard = memo(function ReminderCard({
  now,
  isProminent = false,
  onSnooze,
  item,
}: ReminderCardProps) {
  const { reminder, occurrence } = item;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const recipients = useAppSelector(state =>
    describeRecipients(reminder, selectContactsById(state)),
  );
  const steps = useRemainingSteps(occurrence);
  const pendingChip = usePendingChip((occurrence ?? reminder).id);
  const rowProps = {
    recordId: reminder.id,
    title:
      (reminder.source_kind === 'team_alert' && reminder.body) ||
      getMessageTitle(reminder),
    chip:
      occurrence &&
      (pendingChip ?? getProgressChipProps(occurrence, steps, now)),
    detail: <ChannelSequence channels={reminder.channels} />,
    onPress: () => openReminder(navigation, reminder),
    onEdit: () =>
      navigation.navigate('ReminderEditor', { reminderId: reminder.id }),
  };

  if (occurrence?.status === 'sending') {
    const nextChannel = steps[0]?.channel;
    return (
      <Card outline="warning" style={styles.outlinedCard}>
        <SyncedRow
          {...rowProps}
          subtitle={capitalizeText(
            joinDetails(recipients, describeLastSend(occurrence)),
          )}
          leading={
            <IconTile
              tone="warning"
              icon={
                nextChannel ? CHANNEL_APPEARANCE[nextChannel].icon : Hourglass
              }
            />
          }
        />
        <OccurrenceButtons item={item} onSnooze={onSnooze} />
      </Card>
    );
  }

  if (occurrence && occurrence.status !== 'scheduled') {
    return isProminent ? (
      <Card outline="danger" style={styles.outlinedCard}>
        <SyncedRow
          {...rowProps}
          subtitle={joinDetails(
            formatDateAndTime(item.scheduledAt, now),
            recipients,
          )}
          leading={<IconTile tone="danger" icon={TriangleAlert} />}
        />
        <OccurrenceButtons item={item} onSnooze={onSnooze} />
      </Card>
    ) : (
      <RowCard>
        <SyncedRow
          {...rowProps}
          subtitle={capitalizeText(
            joinDetails(recipients, describeOutcome(occurrence)),
          )}
        />
      </RowCard>
    );
  }

  const card = (
    <RowCard>
      <SyncedRow
        {...rowProps}
        subtitle={joinDetails(
          formatTime(item.dueAt),
          describeReminderRepeat(reminder),
          recipients,
        )}
      />
    </RowCard>
  );
  if (isManagedReminder(reminder)) {
    return card;
  }

  const deleteAction: SwipeAction = {
    label: 'Delete',
    icon: Trash,
    tone: 'danger',
    run: () =>
      showToast('Reminder deleted', dispatch(deleteReminder(reminder))),
  };
  const snoozeAction: SwipeAction = {
    label: 'Snooze',
    icon: AlarmClock,
    tone: 'warning',
    run: () => onSnooze(item),
  };
  return (
    <SwipeRow
      itemKey={reminder.id}
      leftAction={deleteAction}
      rightAction={snoozeAction}
    >
      {card}
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  outlinedCard: { gap: 2, paddingTop: 6 },
});
