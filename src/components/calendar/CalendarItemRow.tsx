import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { memo } from 'react';
import { Icon, SyncedRow, type ChipProps } from '..';
import { LeadingIcon, LeadingTime } from '../reminders/LeadingTime';
import { getLocalDate } from '@/domain/time';
import { describeItem, type CalendarItem } from '@/redux/calendar/calendarItem';
import { formatTime } from '@/text/dates';
import { joinDetails } from '@/text/phrases';

export const CONFLICT_CHIP: ChipProps = { label: 'Overlap', tone: 'danger' };

interface CalendarItemRowProps {
  item: CalendarItem;
  /** The day that is listed, which an overnight item may have started before. */
  date?: string;
  /** Runs before the item opens, so that a sheet can close. */
  onOpen?(): void;
  /** Set for an item with a conflict, which a press then opens instead. */
  onOpenConflict?(): void;
}

/** Leaves out the start time that leads the row, unless the item ends on another day. */
function describeAfterStart(item: CalendarItem): string {
  const { startAt, endAt, caption } = item;
  return getLocalDate(endAt - 1) > getLocalDate(startAt)
    ? describeItem(item)
    : joinDetails(endAt > startAt && `Until ${formatTime(endAt)}`, caption);
}

export const CalendarItemRow = memo(function CalendarItemRow({
  item,
  date = getLocalDate(item.startAt),
  onOpen,
  onOpenConflict,
}: CalendarItemRowProps) {
  const navigation = useNavigation();
  const chip = onOpenConflict ? CONFLICT_CHIP : item.chip;
  const hasStartTime = !item.isAllDay && getLocalDate(item.startAt) === date;

  function openItem(): void {
    onOpen?.();
    item.open(navigation);
  }

  return (
    <SyncedRow
      recordId={item.recordId}
      title={item.title}
      label={`${item.title}, ${describeItem(item)}`}
      subtitle={hasStartTime ? describeAfterStart(item) : describeItem(item)}
      leading={
        hasStartTime ? (
          <LeadingTime time={formatTime(item.startAt)} isMuted={item.isDone} />
        ) : (
          <LeadingIcon
            icon={item.icon}
            tone={item.isDone ? 'neutral' : item.tone}
          />
        )
      }
      chip={chip}
      trailing={
        item.hasReminder && <Icon icon={Bell} size={14} color="muted" />
      }
      onPress={onOpenConflict ?? openItem}
      onEdit={openItem}
    />
  );
});
