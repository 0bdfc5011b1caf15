import { Column, Row } from '@/components';
import {
  DAYS_PER_WEEK,
  getWeekRange,
  listDates,
} from '@/domain/calendar/dateRanges';
import { addDays } from '@/domain/time';
import { GUTTER } from '@/theme';
import { DayCell, type DateSelection } from './DayCell';
import { SwipePager } from './SwipePager';
import { useDotTones } from './useDotTones';
import { useMaxWeekInset } from './useMaxWeekInset';
import { WeekdayLabels } from './WeekdayLabels';

export function WeekStrip(selection: DateSelection) {
  const { selectedDate, onSelect } = selection;
  const week = getWeekRange(selectedDate);
  const dotTones = useDotTones(week);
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
          {listDates(week).map(date => (
            <DayCell
              key={date}
              date={date}
              dotTones={dotTones.get(date)}
              {...selection}
            />
          ))}
        </Row>
      </Column>
    </SwipePager>
  );
}
