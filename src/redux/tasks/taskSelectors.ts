import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';

export const taskSelectors = createEntitySelectors('tasks');

export const selectTasksById = createSingleEntrySelector(
  [taskSelectors.selectAll],
  tasks => new Map(tasks.map(task => [task.id, task])),
);
