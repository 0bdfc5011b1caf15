import { View } from 'react-native';
import { Sheet } from '@/components';
import { getItemKey, type CalendarItem } from '@/redux/calendar/calendarItem';
import { CalendarItemRow } from '@/components/calendar/CalendarItemRow';
import { formatLongDate } from '@/text/planner/calendar';

interface ItemListSheetProps {
  date: string;
  items: CalendarItem[];
  onClose(): void;
}

export function ItemListSheet({ date, items, onClose }: ItemListSheetProps) {
  return (
    <Sheet title={formatLongDate(date)} onClose={onClose}>
      <View>
        {items.map(item => (
          <CalendarItemRow
            key={getItemKey(item)}
            item={item}
            date={date}
            onOpen={onClose}
          />
        ))}
      </View>
    </Sheet>
  );
}
