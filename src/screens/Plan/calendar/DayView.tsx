import { Column, FirstSyncBoundary, SyncBanner } from '@/components';
import { PhoneCalendarBanner } from '@/components/calendar/PhoneCalendarBanner';
import { useCalendarDay } from '@/hooks/useCalendarItems';
import type { PeriodViewProps } from './calendarActions';
import { DayChips } from './DayChips';
import { styles } from './DayView.styles';
import { Timeline } from './timeline/Timeline';
import { DAY_SCALE } from './timeline/timelineScales';
import { WeekStrip } from './WeekStrip';

export function DayView({ selection, actions }: PeriodViewProps) {
  const day = useCalendarDay(selection.selectedDate);
  return (
    <Column flex={1} gap={4} style={styles.container}>
      <WeekStrip {...selection} />
      <SyncBanner />
      <PhoneCalendarBanner />
      <FirstSyncBoundary>
        <DayChips day={day} actions={actions} />
        <Timeline
          key={day.date}
          days={[day]}
          scale={DAY_SCALE}
          actions={actions}
        />
      </FirstSyncBoundary>
    </Column>
  );
}
