import type { EntityRecord, Schemas } from '@/services/api/types';
import { DAYS_PER_WEEK, getWeekRange } from '../calendar/dateRanges';
import { WEEKDAY_CODES } from '../recurrence';
import { getWeekdayIndex } from '../time';

export type Habit = EntityRecord<'habits'>;
export type HabitSchedule = Pick<Habit, 'weekdays' | 'times_per_week'>;
export type CheckInStatus = Schemas['HabitCheckIn']['status'];

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export function getCheckInStatus(habit: Habit, date: string): CheckInStatus {
  if (habit.done_dates.includes(date)) {
    return 'done';
  }
  return habit.skipped_dates.includes(date) ? 'skipped' : null;
}

export function applyCheckIn(
  habit: Habit,
  date: string,
  status: CheckInStatus,
): Pick<Habit, 'done_dates' | 'skipped_dates'> {
  function setMembership(dates: string[], isMember: boolean): string[] {
    const otherDates = dates.filter(other => other !== date);
    return isMember ? [...otherDates, date].sort() : otherDates;
  }
  return {
    done_dates: setMembership(habit.done_dates, status === 'done'),
    skipped_dates: setMembership(habit.skipped_dates, status === 'skipped'),
  };
}

/** With a weekly target, every day is eligible. */
export function isScheduledOn(schedule: HabitSchedule, date: string): boolean {
  return (
    schedule.times_per_week !== null ||
    schedule.weekdays.includes(getWeekdayIndex(date))
  );
}

/** Returns whether the habit is done on `date` or still waits for a check-in on it. */
export function isDueOn(habit: Habit, date: string): boolean {
  const status = getCheckInStatus(habit, date);
  if (status) {
    return status === 'done';
  }
  if (habit.times_per_week === null) {
    return isScheduledOn(habit, date);
  }
  const { firstDate, lastDate } = getWeekRange(date);
  return (
    habit.done_dates.filter(
      doneDate => doneDate >= firstDate && doneDate <= lastDate,
    ).length < habit.times_per_week
  );
}

export function getHabitRepeatRule({
  weekdays,
  times_per_week,
}: HabitSchedule): string {
  return times_per_week !== null || weekdays.length === DAYS_PER_WEEK
    ? 'FREQ=DAILY'
    : `FREQ=WEEKLY;BYDAY=${WEEKDAY_CODES.filter((_, index) => weekdays.includes(index)).join()}`;
}
