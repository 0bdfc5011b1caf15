import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import Check from 'lucide-react-native/icons/check';
import ListTodo from 'lucide-react-native/icons/list-todo';
import {
  createDateRange,
  intersectsInterval,
  type Interval,
} from '../../../domain/calendar/dateRanges';
import { isDueInRange, type Task } from '../../../domain/tasks/task';
import { addDays, MINUTE_MS, toIsoInstant } from '../../../domain/time';
import { taskSelectors, updateTask } from '../../../redux/tasks';
import { PRIORITY_NAMES } from '../../../text/tasks';
import {
  selectQuery,
  type CalendarItem,
  type CalendarSource,
} from '../calendarItem';

/** `task` must have a due date or a due time. */
function getTaskInterval(task: Task): Interval {
  if (task.due_date) {
    return createDateRange(task.due_date);
  }
  const startAt = Date.parse(task.due_at!);
  return { startAt, endAt: startAt + (task.estimate_minutes ?? 0) * MINUTE_MS };
}

const createTaskItem = weakMapMemoize(
  (task: Task, range: Interval): CalendarItem | null => {
    const { startAt, endAt } = getTaskInterval(task);
    if (!intersectsInterval({ startAt, endAt }, range)) {
      return null;
    }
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
      startAt,
      endAt,
      isAllDay,
      isBusy: !isDone && !isAllDay && endAt > startAt,
      isDone,
      open: navigation =>
        navigation.navigate('TaskEditor', { taskId: task.id }),
      moveTo: slot =>
        updateTask(task.id, { due_at: toIsoInstant(slot.startAt) }),
    };
  },
);

export const selectTaskItems: CalendarSource = createSelector(
  [taskSelectors.selectAll, selectQuery],
  (tasks, query) => {
    // An estimate can extend a task of the previous day past midnight.
    const dueRange = createDateRange(
      addDays(query.firstDate, -1),
      query.lastDate,
    );
    return tasks
      .filter(task => isDueInRange(task, dueRange))
      .map(task => createTaskItem(task, query))
      .filter(item => item !== null);
  },
);
