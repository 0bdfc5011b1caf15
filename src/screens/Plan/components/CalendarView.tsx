import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { useCallback } from 'react';
import { FloatingButton, IconButton } from '@/components';
import { createId } from '@/domain/ids';
import { getNextFullHour, MORNING_TIME } from '@/domain/calendar/defaultTimes';
import { combineDateAndTime, toIsoInstant } from '@/domain/time';
import { useToday } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { formatMonthAndYear } from '@/text/calendar';
import { usePlanParams } from '../usePlanParams';
import { DayView } from './DayView';
import { MonthView } from './MonthView';
import { PlanHeader } from './PlanHeader';

export function CalendarView() {
  const navigation = useNavigation();
  const { clock } = useServices().platform;
  const today = useToday();
  const { date: selectedDate = today, showsMonth, setParams } = usePlanParams();
  const togglePeriod = () =>
    setParams({ period: showsMonth ? 'day' : 'month' });

  // Today is stored as no date, so that the selection advances at midnight.
  const selectDate = (date: string) =>
    setParams({ date: date === today ? undefined : date });
  const addEventAt = useCallback(
    (startAt: number) =>
      navigation.navigate('EventEditor', {
        eventId: createId(),
        draft: { start_at: toIsoInstant(startAt) },
      }),
    [navigation],
  );
  const addEvent = () =>
    addEventAt(
      selectedDate === today
        ? getNextFullHour(clock.now())
        : combineDateAndTime(selectedDate, MORNING_TIME),
    );
  const selection = { selectedDate, today, onSelect: selectDate };

  return (
    <>
      <PlanHeader
        subtitle={formatMonthAndYear(selectedDate)}
        actions={
          <>
            {selectedDate !== today && (
              <IconButton
                icon={LocateFixed}
                label="Go to today"
                onPress={() => selectDate(today)}
              />
            )}
            <IconButton
              icon={showsMonth ? Rows3 : CalendarDays}
              label={showsMonth ? 'Show day' : 'Show month'}
              onPress={togglePeriod}
            />
          </>
        }
      />
      {showsMonth ? (
        <MonthView {...selection} onOpenTimeline={togglePeriod} />
      ) : (
        <DayView {...selection} onPressSlot={addEventAt} />
      )}
      <FloatingButton label="New event" onPress={addEvent} />
    </>
  );
}
