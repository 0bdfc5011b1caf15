import { array, object } from 'yup';
import type { Habit } from '@/domain/habits/habit';
import type { Timing } from '@/domain/reminders/timings';
import { titleSchema } from './fieldSchemas';

type HabitFields = Pick<Habit, 'name' | 'icon' | 'weekdays' | 'times_per_week'>;

export interface HabitFormValues extends HabitFields {
  /** Null until the user changes the stored reminders. */
  timings: Timing[] | null;
}

export const habitSchema = object({
  name: titleSchema.required('Enter a name.'),
  weekdays: array().min(1, 'Choose at least one day.'),
});

export function toHabitFields({
  name,
  icon,
  weekdays,
  times_per_week,
}: HabitFields): HabitFields {
  return { name, icon, weekdays, times_per_week };
}
