import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { GroupedRow, RecordList, SectionHeader } from '@/components';
import { CalendarItemRow } from '@/components/calendar/CalendarItemRow';
import { PhoneCalendarBanner } from '@/components/calendar/PhoneCalendarBanner';
import { countDaysBetween, getMonthRange } from '@/domain/calendar/dateRanges';
import { sortByNumber } from '@/domain/collections';
import { useCalendarDay, useCalendarOverview } from '@/hooks/useCalendarItems';
import { getItemKey, type CalendarItem } from '@/redux/calendar/calendarItem';
import { findConflictingItem } from '@/redux/calendar/calendarItems';
import { formatLongDate } from '@/text/planner/calendar';
import { MonthGrid } from '../components/MonthGrid';
import type { PeriodViewProps } from './calendarActions';
import { DayCell } from './DayCell';

export function MonthView({ selection, actions, onOpenDay }: PeriodViewProps) {
  const { selectedDate, onSelect } = selection;
  const month = getMonthRange(selectedDate);
  const days = useCalendarOverview(month);
  const selectedDay = useCalendarDay(selectedDate);

  function renderItem(item: CalendarItem) {
    const otherItem = findConflictingItem(selectedDay, item);
    return (
      <GroupedRow>
        <CalendarItemRow
          item={item}
          date={selectedDate}
          onOpenConflict={
            otherItem &&
            (() => actions.openConflict(selectedDate, item, otherItem))
          }
        />
      </GroupedRow>
    );
  }

  return (
    <RecordList
      isGrouped
      items={sortByNumber(selectedDay.items, item => (item.isDone ? 1 : 0))}
      getKey={getItemKey}
      renderItem={renderItem}
      emptyState={{
        icon: CalendarCheck,
        title: 'Nothing planned',
        message: 'This day is free.',
      }}
    >
      <PhoneCalendarBanner />
      <MonthGrid
        date={selectedDate}
        onChangeMonth={onSelect}
        renderDay={date => (
          <DayCell
            key={date}
            day={days[countDaysBetween(month.firstDate, date)]!}
            {...selection}
          />
        )}
      />
      <SectionHeader
        title={formatLongDate(selectedDate)}
        action={{ label: 'Timeline', onPress: () => onOpenDay(selectedDate) }}
      />
    </RecordList>
  );
}
