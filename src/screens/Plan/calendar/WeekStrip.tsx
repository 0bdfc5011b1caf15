import { Column, Row } from '@/components';
import { DAYS_PER_WEEK, getWeekRange } from '@/domain/calendar/dateRanges';
import { addDays } from '@/domain/time';
import { useCalendarOverview } from '@/hooks/useCalendarItems';
import { GUTTER } from '@/theme';
import { SwipePager } from '../components/SwipePager';
import { useMaxWeekInset } from '../components/useMaxWeekInset';
import { WeekdayLabels } from '../components/WeekdayLabels';
import type { DateSelection } from './calendarActions';
import { DayCell } from './DayCell';

export function WeekStrip(selection: DateSelection) {
  const { selectedDate, onSelect } = selection;
  const days = useCalendarOverview(getWeekRange(selectedDate));
  const inset = Math.min(GUTTER, useMaxWeekInset());
  return (
    <SwipePager
      style={{ marginHorizontal: inset - GUTTER }}
      onSwipe={weekOffset =>
        onSelect(addDays(selectedDate, weekOffset * DAYS_PER_WEEK))
      }
    >
      <Column gap={2}>
        <WeekdayLabels />
        <Row gap={0}>
          {days.map(day => (
            <DayCell key={day.date} day={day} {...selection} />
          ))}
        </Row>
      </Column>
    </SwipePager>
  );
}
