import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { RecordList, RowCard, SectionHeader } from '@/components';
import { getItemKey } from '@/redux/calendar/calendarItem';
import { CalendarItemRow } from '@/components/calendar/CalendarItemRow';
import { useCalendarDay } from '@/hooks/useCalendarItems';
import { getMonthRange } from '@/domain/calendar/dateRanges';
import { sortByNumber } from '@/domain/collections';
import { formatLongDate } from '@/text/calendar';
import { DayCell, type DateSelection } from './DayCell';
import { MonthGrid } from './MonthGrid';
import { useDotTones } from './useDotTones';

export function MonthView({
  onOpenTimeline,
  ...selection
}: DateSelection & { onOpenTimeline(): void }) {
  const { selectedDate, onSelect } = selection;
  const dotTones = useDotTones(getMonthRange(selectedDate));
  const { items, conflictingItems } = useCalendarDay(selectedDate);
  return (
    <RecordList
      items={sortByNumber(items, item => (item.isDone ? 1 : 0))}
      getKey={getItemKey}
      renderItem={item => (
        <RowCard>
          <CalendarItemRow
            item={item}
            hasConflict={conflictingItems.has(item)}
          />
        </RowCard>
      )}
      emptyState={{
        icon: CalendarCheck,
        title: 'Nothing planned',
        message: 'This day is free.',
      }}
    >
      <MonthGrid
        date={selectedDate}
        onChangeMonth={onSelect}
        renderDay={date => (
          <DayCell
            key={date}
            date={date}
            dotTones={dotTones.get(date)}
            {...selection}
          />
        )}
      />
      <SectionHeader
        title={formatLongDate(selectedDate)}
        action={{ label: 'Timeline', onPress: onOpenTimeline }}
      />
    </RecordList>
  );
}
