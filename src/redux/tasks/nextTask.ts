import { lruMemoize } from '@reduxjs/toolkit';
import type { RootState } from '@/app/store';
import { suggestNextTask } from '@/domain/tasks/suggestion';
import type { Task } from '@/domain/tasks/task';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { taskSelectors } from './taskSelectors';

/** Returns one function per value of `now`, so that the results memoized for earlier values are released. */
const createSuggester = lruMemoize(
  (now: number) => (tasks: Task[]) => suggestNextTask(tasks, now),
);

/** Takes `(state, now)` and returns the best of each chunk's suggestion. */
export const selectNextTask = createSingleEntrySelector(
  [taskSelectors.selectCollection, (_state: RootState, now: number) => now],
  (tasks, now) => {
    const candidates = tasks.computeSubtotals(createSuggester(now));
    return suggestNextTask(
      candidates.filter(task => task !== undefined),
      now,
    );
  },
);
