import { DAY_MS } from '../time';
import {
  createDueBeforePredicate,
  getDueSortKey,
  PRIORITY_WEIGHTS,
  type Task,
} from './task';

const OVERDUE_BONUS = 3;
const DUE_SOON_BONUS = 2;

/** Returns the open task with the highest score. Of equal scores, the earliest deadline wins. */
export function suggestNextTask(tasks: Task[], now: number): Task | undefined {
  const isOverdue = createDueBeforePredicate(now);
  const isDueSoon = createDueBeforePredicate(now + DAY_MS + 1);

  function getBonus(task: Task): number {
    if (isOverdue(task)) {
      return OVERDUE_BONUS;
    }
    return isDueSoon(task) ? DUE_SOON_BONUS : 0;
  }

  let best: { task: Task; score: number } | undefined;
  for (const task of tasks.filter(({ done_at }) => !done_at)) {
    const score = PRIORITY_WEIGHTS[task.priority] + getBonus(task);
    if (
      !best ||
      score > best.score ||
      (score === best.score && getDueSortKey(task) < getDueSortKey(best.task))
    ) {
      best = { task, score };
    }
  }
  return best?.task;
}
