import { groupBy, sortByNumber } from '@/domain/collections';
import { getDueDate, type Task } from '@/domain/tasks/task';
import { getLocalDate } from '@/domain/time';
import type { RecordCollection } from '@/redux/cache/RecordCollection';
import type { CalendarItem } from '../calendarItem';

function indexTasksById(tasks: Task[]): Map<string, Task> {
  return new Map(tasks.map(task => [task.id, task]));
}

/**
 * Leaves one item per record and day. A task is on the calendar itself on its due date, so that day's reminders are
 * dropped. On other days a task, like a habit, keeps its first open reminder.
 */
export function mergeLinkedItems(
  reminderItems: CalendarItem[],
  tasks: RecordCollection<Task>,
): CalendarItem[] {
  const taskIndexes = tasks.computeSubtotals(indexTasksById);

  function isTaskDueOn(taskId: string, date: string): boolean {
    const task = taskIndexes.find(index => index.has(taskId))?.get(taskId);
    return task !== undefined && getDueDate(task) === date;
  }

  const groups = groupBy(
    sortByNumber(
      reminderItems.filter(
        ({ source, startAt }) =>
          source && !isTaskDueOn(source.id, getLocalDate(startAt)),
      ),
      item => item.startAt,
    ),
    item => `${item.source?.id}:${getLocalDate(item.startAt)}`,
  );
  return [
    ...reminderItems.filter(item => !item.source),
    ...[...groups.values()].map(
      items => items.find(item => !item.isDone) ?? items[0]!,
    ),
  ];
}
