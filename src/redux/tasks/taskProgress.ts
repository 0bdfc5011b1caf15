import { lruMemoize } from '@reduxjs/toolkit';
import {
  createDateRange,
  getDayStart,
  getWeekRange,
  type DateRange,
} from '@/domain/calendar/dateRanges';
import { computeProgress, type Progress } from '@/domain/tasks/progress';
import type { Task } from '@/domain/tasks/task';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import type { RecordCollection } from '@/redux/cache/RecordCollection';
import type { RootState } from '@/app/store';
import { taskSelectors } from './tasks';

/** Memoized, because `computeSubtotals` compares ranges by identity. `_dayStart` changes with the phone's time zone. */
const getRanges = lruMemoize((_dayStart: number, date: string) => ({
  day: createDateRange(date),
  week: getWeekRange(date),
}));

function sumProgress(
  tasks: RecordCollection<Task>,
  range: DateRange,
): Progress {
  const total = { doneCount: 0, dueCount: 0 };
  const subtotals = tasks.computeSubtotals(computeProgress, range);
  for (const { doneCount, dueCount } of subtotals) {
    total.doneCount += doneCount;
    total.dueCount += dueCount;
  }
  return total;
}

/** Takes `(state, date)` and returns the progress of that day and of its week. */
export const selectTaskProgress = createSingleEntrySelector(
  [
    taskSelectors.selectCollection,
    (_state: RootState, date: string) => getRanges(getDayStart(date), date),
  ],
  (tasks, { day, week }) => ({
    day: sumProgress(tasks, day),
    week: sumProgress(tasks, week),
  }),
);
