import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';
import {
  findOpenPreviousDate,
  getCheckInStatus,
  type Habit,
} from '@/domain/habits/habit';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { setCheckIn } from '@/redux/habits/habits';
import { formatLongDate } from '@/text/planner/calendar';
import { ActionSheet } from '../overlays/ActionSheet';
import { showToast } from '../overlays/Toast';

/** Checks a habit off for `today`. Soon after midnight, `daySheet` first asks which day is meant. */
export function useHabitCheckIn(habit: Habit, today: string) {
  const { clock } = useServices().platform;
  const dispatch = useAppDispatch();
  const [previousDate, setPreviousDate] = useState<string>();
  const isDone = getCheckInStatus(habit, today) === 'done';

  function checkIn(date: string): void {
    const previousStatus = getCheckInStatus(habit, date);
    dispatch(setCheckIn(habit, date, 'done'));
    showToast(
      `${habit.name} is done for ${date === today ? 'today' : 'yesterday'}`,
      () => dispatch(setCheckIn(habit, date, previousStatus)),
    );
  }

  function toggleCheckIn(): void {
    const openDate = findOpenPreviousDate(habit, clock.now());
    if (isDone) {
      dispatch(setCheckIn(habit, today, null));
    } else if (openDate) {
      setPreviousDate(openDate);
    } else {
      checkIn(today);
    }
  }

  const daySheet = previousDate ? (
    <ActionSheet
      title="Which day is this for?"
      message={`${habit.name} isn’t checked off for yesterday yet.`}
      onClose={() => setPreviousDate(undefined)}
      actions={[
        {
          title: 'Yesterday',
          subtitle: formatLongDate(previousDate),
          icon: Moon,
          tone: 'accent',
          run: () => checkIn(previousDate),
        },
        {
          title: 'Today',
          subtitle: formatLongDate(today),
          icon: Sunrise,
          run: () => checkIn(today),
        },
      ]}
    />
  ) : null;
  return { isDone, toggleCheckIn, daySheet };
}
