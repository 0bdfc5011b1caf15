import { buildTask } from '@/testing/planRecords';
import { createTestStore } from '@/testing/store';
import { selectTaskProgress } from './taskProgress';
import { updateTask } from './tasks';

const TODAY = '2027-01-08';

test('the progress counts every task', () => {
  const buildTasks = (count: number, due_date: string) =>
    Array.from({ length: count }, () => buildTask({ due_date }));
  const store = createTestStore({
    tasks: [...buildTasks(40, TODAY), ...buildTasks(10, '2027-01-09')],
  });

  expect(selectTaskProgress(store.getState(), TODAY)).toEqual({
    day: { doneCount: 0, dueCount: 40 },
    week: { doneCount: 0, dueCount: 50 },
  });
});

test('an edit updates the memoized progress', () => {
  const task = buildTask({ due_date: TODAY });
  const store = createTestStore({ tasks: [task] });
  const getDueCount = () =>
    selectTaskProgress(store.getState(), TODAY).day.dueCount;
  expect(getDueCount()).toBe(1);

  store.dispatch(updateTask(task.id, { due_date: '2027-01-09' }));

  expect(getDueCount()).toBe(0);
});
