import type { AppThunk, RootState } from '@/app/store';
import type { Task, TaskList } from '@/domain/tasks/task';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import type { UndoWrite } from '@/redux/sync/writeQueue';
import type { RecordChange } from '@/redux/sync/writes';
import { sortByName } from '@/text/search';
import { taskSelectors } from './taskSelectors';

export const LIST_COLORS: TaskList['color'][] = [
  'blue',
  'orange',
  'purple',
  'pink',
  'green',
];

export const taskListSelectors = createEntitySelectors('task_lists');

export const selectSortedTaskLists = createSingleEntrySelector(
  [taskListSelectors.selectAll],
  lists => sortByName(lists),
);

export function selectListTasks(state: RootState, listId: string): Task[] {
  return taskSelectors.selectAll(state).filter(task => task.list_id === listId);
}

export function suggestListColor(lists: TaskList[]): TaskList['color'] {
  return LIST_COLORS[lists.length % LIST_COLORS.length]!;
}

const writes = createEntityWrites({
  selectors: taskListSelectors,
  path: '/task-lists',
  buildRecord: body => ({ color: 'blue' as const, ...body }),
  getLabel: list => list.name,
});

export const createTaskList = writes.createRecord;
export const updateTaskList = writes.updateRecord;

/** Keeps the list's tasks, without a list. */
export function deleteTaskList(list: TaskList): AppThunk<UndoWrite> {
  return (dispatch, getState) => {
    const taskChanges = selectListTasks(getState(), list.id).map(
      ({ id }): RecordChange => ({
        entity: 'tasks',
        id,
        kind: 'update',
        fields: { list_id: null },
      }),
    );
    return dispatch(writes.deleteRecord(list, taskChanges));
  };
}
