import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { IconTile, SyncedRow, type ChipProps } from '..';
import { describeItem, type CalendarItem } from '@/redux/calendar/calendarItem';

const CONFLICT_CHIP: ChipProps = { label: 'Overlap', tone: 'danger' };

interface CalendarItemRowProps {
  item: CalendarItem;
  hasConflict?: boolean;
  /** Runs before the item opens, so that a sheet can close. */
  onOpen?(): void;
}

export const CalendarItemRow = memo(function CalendarItemRow({
  item,
  hasConflict,
  onOpen,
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
      onPress={openItem}
      onEdit={openItem}
    />
  );
});
