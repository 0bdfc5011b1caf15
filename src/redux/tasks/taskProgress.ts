import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import {
  createDateRange,
  getWeekRange,
  type DateRange,
} from '@/domain/calendar/dateRanges';
import { computeProgress, type Progress } from '@/domain/tasks/progress';
import type { Task } from '@/domain/tasks/task';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import type { RootState } from '@/app/store';
import { taskSelectors } from './tasks';

/** Memoized, because `computeChunkProgress` compares ranges by identity. */
const getRanges = lruMemoize((date: string) => ({
  day: createDateRange(date),
  week: getWeekRange(date),
}));
const computeChunkProgress = weakMapMemoize(computeProgress);

function sumProgress(chunks: Task[][], range: DateRange): Progress {
  const total = { doneCount: 0, dueCount: 0 };
  for (const chunk of chunks) {
    const { doneCount, dueCount } = computeChunkProgress(chunk, range);
    total.doneCount += doneCount;
    total.dueCount += dueCount;
  }
  return total;
}

/** Takes `(state, date)` and returns the progress of that day and of its week. */
export const selectTaskProgress = createSingleEntrySelector(
  [
    taskSelectors.selectChunks,
    (_state: RootState, date: string) => getRanges(date),
  ],
  (chunks, { day, week }) => ({
    day: sumProgress(chunks, day),
    week: sumProgress(chunks, week),
  }),
);
