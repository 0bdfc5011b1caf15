import { createDateRange } from '@/domain/calendar/dateRanges';
import { groupTasks, type TaskOrder } from '@/domain/tasks/sections';
import { isDoneInRange, type Task } from '@/domain/tasks/task';
import { getLocalDate } from '@/domain/time';
import { TASK_SECTION_TITLES } from '@/text/tasks';
import type { TaskListEntry } from './components/TaskListRow';

export type ListEntry = TaskListEntry | { hiddenCount: number };

export function listTaskEntries(
  tasks: Task[],
  order: TaskOrder,
  showsDoneEarlier: boolean,
  now: number,
): (ListEntry | string)[] {
  const today = createDateRange(getLocalDate(now));
  const visibleTasks = tasks.filter(
    task => showsDoneEarlier || !task.done_at || isDoneInRange(task, today),
  );
  const hiddenCount = tasks.length - visibleTasks.length;
  const entries = [...groupTasks(visibleTasks, order, now)].flatMap(
    ([section, sectionTasks]) => [
      TASK_SECTION_TITLES[section],
      ...sectionTasks.map((task, index) => ({
        task,
        isFirst: index === 0,
        isLast: index === sectionTasks.length - 1,
      })),
    ],
  );
  return hiddenCount > 0 ? [...entries, { hiddenCount }] : entries;
}
