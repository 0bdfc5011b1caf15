import { weakMapMemoize } from '@reduxjs/toolkit';
import Check from 'lucide-react-native/icons/check';
import ListTodo from 'lucide-react-native/icons/list-todo';
import type { RootState } from '@/app/store';
import {
  createDateRange,
  intersectsInterval,
  type DateRange,
  type Interval,
} from '@/domain/calendar/dateRanges';
import { isDueInRange, type Task } from '@/domain/tasks/task';
import { addDays, MINUTE_MS } from '@/domain/time';
import { createMultiEntrySelector } from '@/redux/cache/createMultiEntrySelector';
import { selectSourceIds } from '@/redux/reminders/reminderSelectors';
import { taskSelectors } from '@/redux/tasks/tasks';
import { PRIORITY_NAMES } from '@/text/planner/tasks';
import {
  selectQuery,
  type CalendarItem,
  type CalendarSource,
} from '../calendarItem';

type RemindedIds = Set<string | null>;

/** `task` must have a due date or a due time. */
function getTaskInterval(task: Task): Interval {
  if (task.due_date) {
    return createDateRange(task.due_date);
  }
  const startAt = Date.parse(task.due_at!);
  return { startAt, endAt: startAt + (task.estimate_minutes ?? 0) * MINUTE_MS };
}

const createTaskItem = weakMapMemoize(
  (task: Task, hasReminder: boolean): CalendarItem => {
    const { startAt, endAt } = getTaskInterval(task);
    const isDone = task.done_at !== null;
    const isAllDay = task.due_date !== null;
    return {
      kind: 'task',
      recordId: task.id,
      title: task.title,
      caption: `${PRIORITY_NAMES[task.priority]} priority`,
      icon: ListTodo,
      tone: 'purple',
      chip: isDone ? { label: 'Done', tone: 'green', icon: Check } : undefined,
      hasReminder: hasReminder && !isDone,
      startAt,
      endAt,
      isAllDay,
      isBusy: !isDone && !isAllDay && endAt > startAt,
      isMovable: !isDone,
      isDone,
      open: navigation =>
        navigation.navigate('TaskEditor', { taskId: task.id }),
    };
  },
);

function filterTasksInRange(tasks: Task[], range: DateRange): Task[] {
  // An estimate can extend a task of the previous day past midnight.
  const previousDay = createDateRange(addDays(range.firstDate, -1));
  return tasks.filter(
    task =>
      isDueInRange(task, range) ||
      (task.estimate_minutes !== null &&
        isDueInRange(task, previousDay) &&
        intersectsInterval(getTaskInterval(task), range)),
  );
}

const selectTasksInRange = createMultiEntrySelector(
  [taskSelectors.selectCollection, selectQuery],
  (tasks, query) => tasks.deriveItems(filterTasksInRange, query),
);

function listTaskItems(
  tasks: Task[],
  remindedIds: RemindedIds,
): CalendarItem[] {
  return tasks.map(task => createTaskItem(task, remindedIds.has(task.id)));
}

export const selectTaskItems: CalendarSource = createMultiEntrySelector(
  [selectTasksInRange, (state: RootState) => selectSourceIds(state)],
  (tasks, remindedIds) =>
    tasks.deriveItems(listTaskItems, remindedIds).toArray(),
);
