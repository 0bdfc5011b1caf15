import { Column, FirstSyncBoundary, SyncBanner } from '@/components';
import { PhoneCalendarBanner } from '@/components/calendar/PhoneCalendarBanner';
import { DAYS_PER_WEEK, getWeekRange } from '@/domain/calendar/dateRanges';
import { addDays } from '@/domain/time';
import { useCalendarOverview } from '@/hooks/useCalendarItems';
import { SwipePager } from '../components/SwipePager';
import type { PeriodViewProps } from './calendarActions';
import { Timeline } from './timeline/Timeline';
import { WEEK_SCALE } from './timeline/timelineScales';
import { WeekHeader } from './WeekHeader';
import { useStyles } from './WeekView.styles';

export function WeekView({
  selection: { selectedDate, today, onSelect },
  actions,
  onOpenDay,
}: PeriodViewProps) {
  const styles = useStyles();
  const days = useCalendarOverview(getWeekRange(selectedDate));
  return (
    <Column flex={1} gap={4} style={styles.container}>
      <SyncBanner />
      <PhoneCalendarBanner />
      <FirstSyncBoundary>
        <SwipePager
          style={styles.pager}
          onSwipe={weekOffset =>
            onSelect(addDays(selectedDate, weekOffset * DAYS_PER_WEEK))
          }
        >
          <WeekHeader
            days={days}
            today={today}
            actions={actions}
            onOpenDay={onOpenDay}
          />
          <Timeline days={days} scale={WEEK_SCALE} actions={actions} />
        </SwipePager>
      </FirstSyncBoundary>
    </Column>
  );
}
