import { groupBy, sortByNumber } from '@/domain/collections';
import type { Task } from '@/domain/tasks/task';
import { getLocalDate } from '@/domain/time';
import type { RecordCollection } from '@/redux/cache/RecordCollection';
import type { CalendarItem } from '../calendarItem';

function collectDatedTaskIds(tasks: Task[]): Set<string> {
  return new Set(
    tasks.filter(task => task.due_date ?? task.due_at).map(task => task.id),
  );
}

/**
 * Leaves one item per record. A task with a due date is on the calendar itself, so its reminders are dropped.
 * Another task, or a habit, keeps the first open reminder of each day.
 */
export function mergeLinkedItems(
  reminderItems: CalendarItem[],
  tasks: RecordCollection<Task>,
): CalendarItem[] {
  const datedIdSets = tasks.computeSubtotals(collectDatedTaskIds);
  const groups = groupBy(
    sortByNumber(
      reminderItems.filter(
        ({ source }) => source && !datedIdSets.some(ids => ids.has(source.id)),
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
