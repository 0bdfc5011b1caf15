import { useNavigation } from '@react-navigation/native';
import { memo, type ComponentProps } from 'react';
import { SyncedRow } from '@/components';
import { CONFLICT_CHIP } from '@/components/calendar/CalendarItemRow';
import { LeadingIcon, LeadingTime } from '@/components/reminders/LeadingTime';
import { getLocalDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import { describeItem, type CalendarItem } from '@/redux/calendar/calendarItem';
import { selectContactsById } from '@/redux/contacts/contacts';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { formatTime } from '@/text/dates';
import { describeRecipients } from '@/text/reminders/deliveries';
import { capitalizeText, joinDetails } from '@/text/phrases';
import { useTaskToggle } from '../useTaskToggle';
import { CheckableRow } from './CheckableRow';
import { ReminderBell } from './ReminderBell';

interface TodayRowProps {
  item: CalendarItem;
  today: string;
  hasConflict: boolean;
  /** Runs before the checkbox completes or reopens a task. */
  onToggle(): void;
}

export const TodayRow = memo(function TodayRow({
  item,
  today,
  hasConflict,
  onToggle,
}: TodayRowProps) {
  const navigation = useNavigation();
  const recipients = useAppSelector(state => {
    const reminder = reminderSelectors.selectById(state, item.recordId);
    return reminder && describeRecipients(reminder, selectContactsById(state));
  });
  const startsToday = !item.isAllDay && getLocalDate(item.startAt) === today;
  const time = startsToday ? formatTime(item.startAt) : null;
  const subtitle = joinDetails(
    recipients && capitalizeText(recipients),
    time ? item.caption : describeItem(item),
    item.chip?.label,
  );
  const openItem = () => item.open(navigation);
  const row = {
    recordId: item.recordId,
    label: `${item.title}, ${joinDetails(time, subtitle)}`,
    title: item.title,
    subtitle,
    leading: time ? (
      <LeadingTime time={time} />
    ) : (
      <LeadingIcon icon={item.icon} tone={item.tone} />
    ),
    chip: hasConflict && CONFLICT_CHIP,
    onPress: openItem,
    onEdit: openItem,
  };
  return item.kind === 'task' ? (
    <TodayTaskRow {...row} today={today} onToggle={onToggle} />
  ) : (
    <SyncedRow {...row} />
  );
});

function TodayTaskRow({
  today,
  onToggle,
  ...row
}: ComponentProps<typeof SyncedRow> &
  Pick<TodayRowProps, 'today' | 'onToggle'>) {
  const { isDone, toggleDone } = useTaskToggle(row.recordId, today, onToggle);
  return (
    <CheckableRow
      {...row}
      trailing={<ReminderBell sourceId={row.recordId} />}
      isChecked={isDone}
      onToggle={toggleDone}
    />
  );
}
