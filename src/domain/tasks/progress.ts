import type { DateRange } from '../calendar/dateRanges';
import { isDoneInRange, isDueInRange, type Task } from './task';

export interface Progress {
  /** Exceeds `dueCount` when tasks of other days were done too. */
  doneCount: number;
  dueCount: number;
}

/** A task that was done before `range` is no longer due in it. */
export function computeProgress(tasks: Task[], range: DateRange): Progress {
  const wasDoneEarlier = ({ done_at }: Task) =>
    done_at !== null && Date.parse(done_at) < range.startAt;
  return {
    doneCount: tasks.filter(task => isDoneInRange(task, range)).length,
    dueCount: tasks.filter(
      task => isDueInRange(task, range) && !wasDoneEarlier(task),
    ).length,
  };
}
