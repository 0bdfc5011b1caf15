import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import {
  GroupedRow,
  Icon,
  showToast,
  SwipeRow,
  SyncedRow,
  type SwipeAction,
} from '@/components';
import { ChannelSequence } from '@/components/reminders/channelAppearance';
import { LeadingTime } from '@/components/reminders/LeadingTime';
import type { ReminderCardProps } from '@/components/reminders/ReminderCard';
import { useReminderRow } from '@/components/reminders/useReminderRow';
import { isOpen } from '@/domain/reminders/occurrences';
import { findItemPauseEnd } from '@/domain/reminders/pauses';
import { isManagedReminder } from '@/domain/reminders/sources';
import { usePlannedChannels } from '@/hooks/reminders/usePlannedChannels';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectContactsById } from '@/redux/contacts/contacts';
import { selectIdleReminderIds } from '@/redux/money/debtReminders';
import { deleteReminder } from '@/redux/reminders/reminders';
import { formatTime } from '@/text/dates';
import { describeOutcome } from '@/text/reminders/deliveries';
import { describeItemRepeat, describePauseEnd } from '@/text/reminders/history';
import { capitalizeText, joinDetails } from '@/text/phrases';

export const ReminderRow = memo(function ReminderRow({
  item,
  now,
  onSnooze,
}: ReminderCardProps) {
  const { reminder, occurrence } = item;
  const dispatch = useAppDispatch();
  const { rowProps, recipients } = useReminderRow(item, now);
  const channels = usePlannedChannels(item);
  const pauseEnd = useAppSelector(state =>
    findItemPauseEnd(item, selectContactsById(state)),
  );
  const isIdle = useAppSelector(
    state => !occurrence && selectIdleReminderIds(state).includes(reminder.id),
  );
  const isPaused = isIdle || pauseEnd !== null;
  const hasEnded = occurrence !== undefined && !isOpen(occurrence);
  const time = formatTime(item.dueAt);
  const schedule =
    pauseEnd !== null
      ? describePauseEnd(pauseEnd, now, reminder.time_zone)
      : describeItemRepeat(item);
  const details = hasEnded
    ? joinDetails(recipients, describeOutcome(occurrence))
    : joinDetails(
        schedule,
        recipients,
        reminder.source_kind === 'debt' &&
          (isIdle ? 'they owe you nothing' : 'if they still owe you'),
      );

  const row = (
    <GroupedRow>
      <SyncedRow
        {...rowProps}
        label={`${rowProps.title}, ${joinDetails(time, isPaused && 'Paused', details)}`}
        subtitle={capitalizeText(details)}
        leading={<LeadingTime time={time} isMuted={isPaused} />}
        detail={
          isPaused ? (
            <Icon icon={Pause} size={16} color="muted" />
          ) : (
            <ChannelSequence
              channels={channels}
              hasBackups={reminder.backups.length > 0}
            />
          )
        }
      />
    </GroupedRow>
  );
  if (hasEnded || isManagedReminder(reminder)) {
    return row;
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
      rightAction={isPaused ? undefined : snoozeAction}
    >
      {row}
    </SwipeRow>
  );
});
