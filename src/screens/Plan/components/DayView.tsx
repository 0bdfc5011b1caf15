import { useState } from 'react';
import { Column, FirstSyncBoundary, SyncBanner } from '@/components';
import type { CalendarItem } from '@/redux/calendar/calendarItem';
import { useCalendarDay } from '@/hooks/useCalendarItems';
import type { Conflict } from '@/domain/calendar/conflicts';
import { ConflictSheet } from './ConflictSheet';
import type { DateSelection } from './DayCell';
import { DayChips } from './DayChips';
import { styles } from './DayView.styles';
import { ItemListSheet } from './ItemListSheet';
import { Timeline } from './Timeline';
import { WeekStrip } from './WeekStrip';

interface DayViewProps extends DateSelection {
  onPressSlot(startAt: number): void;
}

export function DayView({ onPressSlot, ...selection }: DayViewProps) {
  const day = useCalendarDay(selection.selectedDate);
  const [conflict, setConflict] = useState<Conflict<CalendarItem> | null>(null);
  const [listedItems, setListedItems] = useState<CalendarItem[] | null>(null);
  const dayProps = {
    day,
    onOpenConflict: setConflict,
    onListItems: setListedItems,
  };
  return (
    <Column flex={1} gap={4} style={styles.container}>
      <WeekStrip {...selection} />
      <SyncBanner />
      <FirstSyncBoundary>
        <DayChips {...dayProps} />
        <Timeline
          key={day.date}
          isToday={day.date === selection.today}
          onPressSlot={onPressSlot}
          {...dayProps}
        />
      </FirstSyncBoundary>
      {conflict && (
        <ConflictSheet
          day={day}
          conflict={conflict}
          onClose={() => setConflict(null)}
        />
      )}
      {listedItems && (
        <ItemListSheet
          date={day.date}
          items={listedItems}
          onClose={() => setListedItems(null)}
        />
      )}
    </Column>
  );
}
