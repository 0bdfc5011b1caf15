import type { DateRange } from '../calendar/dateRanges';
import { isDoneInRange, isDueInRange, type Task } from './task';

export interface Progress {
  doneCount: number;
  dueCount: number;
}

/** A task that is done in `range` counts as due in it, and one that was done earlier does not. */
export function computeProgress(tasks: Task[], range: DateRange): Progress {
  const isOpenAtEnd = ({ done_at }: Task) =>
    done_at === null || Date.parse(done_at) >= range.endAt;
  const doneCount = tasks.filter(task => isDoneInRange(task, range)).length;
  const openCount = tasks.filter(
    task => isDueInRange(task, range) && isOpenAtEnd(task),
  ).length;
  return { doneCount, dueCount: doneCount + openCount };
}
