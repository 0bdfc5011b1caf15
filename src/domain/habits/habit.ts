import type { EntityRecord, Schemas } from '@/services/api/types';
import { DAYS_PER_WEEK, getWeekRange } from '../calendar/dateRanges';
import { NIGHT_END_TIME } from '../calendar/defaultTimes';
import { WEEKDAY_CODES } from '../repeatRules';
import { addDays, getLocalDate, getLocalTime, getWeekdayIndex } from '../time';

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

/** Returns the schedule that the habit had on `date`. */
export function getScheduleOn(habit: Habit, date: string): HabitSchedule {
  return (
    habit.past_schedules.find(({ last_date }) => date <= last_date) ?? habit
  );
}

/** Returns `past_schedules` after the habit's schedule is replaced on `today`. */
export function archiveSchedule(
  { weekdays, times_per_week, past_schedules }: Habit,
  today: string,
): Habit['past_schedules'] {
  const last_date = addDays(today, -1);
  return past_schedules.every(past => past.last_date < last_date)
    ? [...past_schedules, { weekdays, times_per_week, last_date }]
    : past_schedules;
}

/** With a weekly target, every day is eligible. */
export function isScheduledOn(habit: Habit, date: string): boolean {
  const schedule = getScheduleOn(habit, date);
  return (
    schedule.times_per_week !== null ||
    schedule.weekdays.includes(getWeekdayIndex(date))
  );
}

/** Returns whether `date` is done or skipped, or its week has reached the weekly target. */
export function isCompletedOn(habit: Habit, date: string): boolean {
  if (getCheckInStatus(habit, date)) {
    return true;
  }
  if (habit.times_per_week === null) {
    return false;
  }
  const { firstDate, lastDate } = getWeekRange(date);
  const weekDates = habit.done_dates.filter(
    doneDate => doneDate >= firstDate && doneDate <= lastDate,
  );
  return weekDates.length >= habit.times_per_week;
}

/** Returns whether the habit is done on `date` or still waits for a check-in on it. */
export function isDueOn(habit: Habit, date: string): boolean {
  return (
    getCheckInStatus(habit, date) === 'done' ||
    (date >= habit.start_date &&
      isScheduledOn(habit, date) &&
      !isCompletedOn(habit, date))
  );
}

/** Returns yesterday's date if a check-in at `now` can be meant for it: it is still night, and that day is open. */
export function findOpenPreviousDate(
  habit: Habit,
  now: number,
): string | undefined {
  const date = addDays(getLocalDate(now), -1);
  const isOpen =
    date >= habit.start_date &&
    isScheduledOn(habit, date) &&
    !isCompletedOn(habit, date);
  return isOpen && getLocalTime(now) < NIGHT_END_TIME ? date : undefined;
}

export function getHabitRepeatRule({
  weekdays,
  times_per_week,
}: HabitSchedule): string {
  return times_per_week !== null || weekdays.length === DAYS_PER_WEEK
    ? 'FREQ=DAILY'
    : `FREQ=WEEKLY;BYDAY=${WEEKDAY_CODES.filter((_, index) => weekdays.includes(index)).join()}`;
}
