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
import { formatLongDate } from '@/text/calendar';
import { ActionSheet } from '../ActionSheet';
import { showToast } from '../Toast';

/** Checks a habit off for `today`. Soon after midnight, `daySheet` first asks which day is meant. */
export function useHabitCheckIn(habit: Habit, today: string) {
  const { clock } = useServices().platform;
  const dispatch = useAppDispatch();
  const [previousDate, setPreviousDate] = useState<string>();
  const isDone = getCheckInStatus(habit, today) === 'done';

  function toggleCheckIn(): void {
    const openDate = findOpenPreviousDate(habit, clock.now());
    if (openDate && !isDone) {
      setPreviousDate(openDate);
    } else {
      dispatch(setCheckIn(habit, today, isDone ? null : 'done'));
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
          run() {
            dispatch(setCheckIn(habit, previousDate, 'done'));
            showToast(`${habit.name} is done for yesterday`, () =>
              dispatch(setCheckIn(habit, previousDate, null)),
            );
          },
        },
        {
          title: 'Today',
          subtitle: formatLongDate(today),
          icon: Sunrise,
          run: () => dispatch(setCheckIn(habit, today, 'done')),
        },
      ]}
    />
  ) : null;
  return { isDone, toggleCheckIn, daySheet };
}
