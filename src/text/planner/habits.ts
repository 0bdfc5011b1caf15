import {
  getCheckInStatus,
  getHabitRepeatRule,
  isDueOn,
  type Habit,
} from '@/domain/habits/habit';
import { formatCount } from '../phrases';
import { describeRepeatRule } from '../repeatRules';

const FREQUENCY_WORDS: Record<number, string> = { 1: 'Once', 2: 'Twice' };

export function describeHabitSchedule(habit: Habit): string {
  const count = habit.times_per_week;
  return count === null
    ? describeRepeatRule(getHabitRepeatRule(habit), habit.start_date)
    : `${FREQUENCY_WORDS[count] ?? `${count} times`} a week`;
}

export function describeHabitProgress(habits: Habit[], today: string): string {
  const dueHabits = habits.filter(habit => isDueOn(habit, today));
  const doneHabits = dueHabits.filter(
    habit => getCheckInStatus(habit, today) === 'done',
  );
  return dueHabits.length === 0
    ? 'No habits due today'
    : `${doneHabits.length} of ${formatCount(dueHabits.length, 'habit')} checked off`;
}
