import { DAYS_PER_WEEK, getWeekRange } from '../calendar/dateRanges';
import { groupBy } from '../collections';
import { DAY_MS, toIsoInstant } from '../time';
import { getScheduleOn, type Habit } from './habit';

export interface Streaks {
  current: number;
  best: number;
  unit: 'day' | 'week';
}

/** A Monday, so that a day's index modulo 7 is its weekday index. */
const FIRST_DAY = Date.parse('1969-12-29');

/**
 * Counts consecutive days, or weeks for a habit with a weekly target. A period neither extends nor ends a
 * streak if it is unscheduled, is not over yet, or reaches its target only with skipped days. Its target is
 * that of the schedule on its last day.
 */
export function computeStreaks(habit: Habit, today: string): Streaks {
  const unit = habit.times_per_week === null ? 'day' : 'week';
  const periodMs = unit === 'day' ? DAY_MS : DAYS_PER_WEEK * DAY_MS;
  const getPeriodIndex = (date: string) =>
    Math.floor((Date.parse(date) - FIRST_DAY) / periodMs);
  const doneDatesByPeriod = groupBy(habit.done_dates, getPeriodIndex);
  const skippedDatesByPeriod = groupBy(habit.skipped_dates, getPeriodIndex);
  const currentIndex = getPeriodIndex(today);
  // After travel to the west, the last check-in can be later than the phone's date.
  const lastIndex = Math.max(
    currentIndex,
    getPeriodIndex(habit.done_dates.at(-1) ?? today),
  );

  let current = 0;
  let best = 0;
  for (
    let index = getPeriodIndex(habit.done_dates[0] ?? today);
    index <= lastIndex;
    index++
  ) {
    const doneCount = doneDatesByPeriod.get(index)?.length ?? 0;
    const skippedCount = skippedDatesByPeriod.get(index)?.length ?? 0;
    const lastDate = toIsoInstant(FIRST_DAY + (index + 1) * periodMs - 1).slice(
      0,
      10,
    );
    const { times_per_week, weekdays } = getScheduleOn(habit, lastDate);
    const targetCount =
      unit === 'day' ? 1 : (times_per_week ?? weekdays.length);
    const isScheduled =
      unit === 'week' ||
      (times_per_week === null && weekdays.includes(index % DAYS_PER_WEEK));
    if (doneCount >= targetCount) {
      current += 1;
      best = Math.max(best, current);
    } else if (
      isScheduled &&
      index < currentIndex &&
      doneCount + skippedCount < targetCount
    ) {
      current = 0;
    }
    if (
      unit === 'day' &&
      index < currentIndex &&
      endsMissedWeek(habit, lastDate)
    ) {
      current = 0;
    }
  }
  return { current, best, unit };
}

/** Returns whether `date` is the last day of a week that had a weekly target and missed it. */
function endsMissedWeek(habit: Habit, date: string): boolean {
  const targetCount = getScheduleOn(habit, date).times_per_week;
  if (targetCount === null) {
    return false;
  }
  const { firstDate, lastDate } = getWeekRange(date);
  const isInWeek = (other: string) => other >= firstDate && other <= lastDate;
  return (
    date === lastDate &&
    [...habit.done_dates, ...habit.skipped_dates].filter(isInWeek).length <
      targetCount
  );
}
