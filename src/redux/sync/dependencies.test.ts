import { mutationRemoved } from '@/redux/cache/cacheSlice';
import { completeTask } from '@/redux/tasks/taskCompletion';
import { updateTask } from '@/redux/tasks/tasks';
import { buildTask } from '@/testing/planRecords';
import { createTestStore, rejectFirstMutation } from '@/testing/store';
import { listSendableMutations } from './dependencies';
import { makeUndoable, selectMutations } from './writeQueue';

test('a completion does not wait for a rejected undo of its task', () => {
  const task = buildTask();
  const store = createTestStore({ tasks: [task] });
  const getMutations = () => selectMutations(store.getState());
  const undoMove = store.dispatch(
    makeUndoable(updateTask(task.id, { due_date: '2027-01-20' })),
  );
  store.dispatch(mutationRemoved(getMutations()[0]!.id));
  undoMove();
  store.dispatch(completeTask(task.id));

  rejectFirstMutation(store);

  expect(listSendableMutations(getMutations())).toMatchObject([
    { writes: [{ request: { url: `/tasks/${task.id}/complete` } }] },
  ]);
});
