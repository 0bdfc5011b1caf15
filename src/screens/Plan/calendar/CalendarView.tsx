import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState } from 'react';
import { FloatingButton, IconButton, SearchButton } from '@/components';
import { getWeekRange } from '@/domain/calendar/dateRanges';
import { getNextFullHour, MORNING_TIME } from '@/domain/calendar/defaultTimes';
import { createId } from '@/domain/ids';
import { combineDateAndTime, toIsoInstant } from '@/domain/time';
import { useToday } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { getItemKey, type CalendarItem } from '@/redux/calendar/calendarItem';
import { formatDateRange, formatMonthAndYear } from '@/text/planner/calendar';
import { PlanHeader } from '../components/PlanHeader';
import { usePlanParams } from '../usePlanParams';
import type { CalendarActions } from './calendarActions';
import { ConflictSheet, type ConflictSelection } from './ConflictSheet';
import { DayView } from './DayView';
import { ItemListSheet } from './ItemListSheet';
import { MonthView } from './MonthView';
import { PeriodBar } from './PeriodBar';
import { useItemMove } from './useItemMove';
import { WeekView } from './WeekView';

const PERIOD_VIEWS = { day: DayView, week: WeekView, month: MonthView };

export function CalendarView() {
  const navigation = useNavigation();
  const { clock } = useServices().platform;
  const today = useToday();
  const { date: selectedDate = today, period, setParams } = usePlanParams();
  const { moveItem, moveQuestions } = useItemMove();
  const [conflict, setConflict] = useState<ConflictSelection>();
  const [itemList, setItemList] = useState<{
    date: string;
    items: CalendarItem[];
  }>();
  const actions = useMemo<CalendarActions>(
    () => ({
      addEvent: startAt =>
        navigation.navigate('EventEditor', {
          eventId: createId(),
          draft: { start_at: toIsoInstant(startAt) },
        }),
      moveItem,
      openConflict: (date, ...items) =>
        setConflict({ date, itemKeys: items.map(getItemKey) }),
      listItems: (date, items) => setItemList({ date, items }),
    }),
    [navigation, moveItem],
  );

  // Today is stored as no date, so that the selection advances at midnight.
  const selectDate = (date: string, newPeriod = period) =>
    setParams({ date: date === today ? undefined : date, period: newPeriod });
  const addEvent = () =>
    actions.addEvent(
      selectedDate === today
        ? getNextFullHour(clock.now())
        : combineDateAndTime(selectedDate, MORNING_TIME),
    );
  const selection = { selectedDate, today, onSelect: selectDate };
  const PeriodView = PERIOD_VIEWS[period];

  return (
    <>
      <PlanHeader
        subtitle={
          period === 'week'
            ? formatDateRange(getWeekRange(selectedDate))
            : formatMonthAndYear(selectedDate)
        }
        actions={
          <>
            {selectedDate !== today && (
              <IconButton
                icon={LocateFixed}
                label="Go to today"
                onPress={() => selectDate(today)}
              />
            )}
            <SearchButton firstKind="event" />
          </>
        }
      >
        <PeriodBar {...selection} />
      </PlanHeader>
      <PeriodView
        selection={selection}
        actions={actions}
        onOpenDay={date => selectDate(date, 'day')}
      />
      <FloatingButton label="New event" onPress={addEvent} />
      {conflict && (
        <ConflictSheet
          {...conflict}
          actions={actions}
          onClose={() => setConflict(undefined)}
        />
      )}
      {itemList && (
        <ItemListSheet {...itemList} onClose={() => setItemList(undefined)} />
      )}
      {moveQuestions}
    </>
  );
}
