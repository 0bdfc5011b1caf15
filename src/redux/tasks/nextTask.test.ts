import { buildTask } from '@/testing/planRecords';
import { createTestStore, TEST_NOW } from '@/testing/store';
import { selectNextTask } from './nextTask';
import { updateTask } from './tasks';

test('an edit in any chunk updates the memoized suggestion', () => {
  const tasks = Array.from({ length: 50 }, () =>
    buildTask({ priority: 'low' }),
  );
  const mediumTask = buildTask({ priority: 'medium' });
  const store = createTestStore({ tasks: [...tasks, mediumTask] });
  const getNextTaskId = () => selectNextTask(store.getState(), TEST_NOW)?.id;
  expect(getNextTaskId()).toBe(mediumTask.id);

  store.dispatch(updateTask(tasks[20]!.id, { priority: 'high' }));

  expect(getNextTaskId()).toBe(tasks[20]!.id);
});
