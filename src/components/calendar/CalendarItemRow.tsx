import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { memo } from 'react';
import { Icon, IconTile, SyncedRow, type ChipProps } from '..';
import { describeItem, type CalendarItem } from '@/redux/calendar/calendarItem';

const CONFLICT_CHIP: ChipProps = { label: 'Overlap', tone: 'danger' };

interface CalendarItemRowProps {
  item: CalendarItem;
  hasConflict?: boolean;
  /** Runs before the item opens, so that a sheet can close. */
  onOpen?(): void;
  /** Replaces opening the item while it has a conflict. */
  onOpenConflict?(): void;
}

export const CalendarItemRow = memo(function CalendarItemRow({
  item,
  hasConflict,
  onOpen,
  onOpenConflict,
}: CalendarItemRowProps) {
  const navigation = useNavigation();
  const chip = hasConflict ? CONFLICT_CHIP : item.chip;

  function openItem(): void {
    onOpen?.();
    item.open(navigation);
  }

  return (
    <SyncedRow
      recordId={item.recordId}
      title={item.title}
      subtitle={describeItem(item)}
      leading={
        <IconTile icon={item.icon} tone={item.isDone ? 'neutral' : item.tone} />
      }
      chip={chip}
      trailing={
        item.hasReminder && <Icon icon={Bell} size={14} color="muted" />
      }
      onPress={(hasConflict && onOpenConflict) || openItem}
      onEdit={openItem}
    />
  );
});
