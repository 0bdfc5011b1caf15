import type { AppStore } from '@/app/store';
import { mutationRemoved } from '@/redux/cache/cacheSlice';
import { restoreOccurrence } from '@/redux/reminders/occurrences';
import { updateReminder } from '@/redux/reminders/reminders';
import { completeTasks } from '@/redux/tasks/bulkChanges';
import { completeTask, reopenTask } from '@/redux/tasks/taskCompletion';
import { updateTask } from '@/redux/tasks/tasks';
import { buildTask } from '@/testing/planRecords';
import {
  buildOccurrence,
  buildOccurrenceTarget,
  buildReminder,
} from '@/testing/records';
import { createTestStore, rejectFirstMutation } from '@/testing/store';
import { listSendableMutations } from './dependencies';
import { makeUndoable, selectMutations } from './writeQueue';

const task = buildTask();
let store: AppStore;

const getMutations = () => selectMutations(store.getState());
const listSendableUrls = () =>
  listSendableMutations(getMutations())
    .flatMap(mutation => mutation.writes)
    .map(write => write.request.url);

/** Has the effect on the queue of a successful send and pull. */
function removeLastMutation(): string {
  const { id } = getMutations().at(-1)!;
  store.dispatch(mutationRemoved(id));
  return id;
}

beforeEach(() => {
  store = createTestStore({ tasks: [task] });
});

test('a completion does not wait for a rejected undo of its task', () => {
  const undoMove = store.dispatch(
    makeUndoable(updateTask(task.id, { due_date: '2027-01-20' })),
  );
  removeLastMutation();
  undoMove!();
  store.dispatch(completeTask(task.id));

  rejectFirstMutation(store);

  expect(listSendableUrls()).toEqual([`/tasks/${task.id}/complete`]);
});

test('a reopening waits for a failing completion', () => {
  store.dispatch(completeTask(task.id));
  rejectFirstMutation(store, { status: 'failed' });

  store.dispatch(reopenTask(task.id));

  expect(listSendableUrls()).toEqual([]);
});

test('restoring a skipped occurrence does not wait for a rejected move of its reminder', () => {
  const reminder = buildReminder({ due_at: '2027-01-09T09:00:00Z' });
  const target = buildOccurrenceTarget(reminder, reminder.due_at);
  store = createTestStore({
    reminders: [reminder],
    occurrences: [
      { ...buildOccurrence(reminder, reminder.due_at), status: 'cancelled' },
    ],
  });
  store.dispatch(
    updateReminder(reminder.id, { due_at: '2027-01-09T10:00:00Z' }),
  );
  rejectFirstMutation(store);

  store.dispatch(restoreOccurrence(target));

  expect(listSendableUrls()).toEqual([`/reminders/${reminder.id}/restore`]);
});

describe('a rejected edit of a task does not block', () => {
  beforeEach(() => {
    store.dispatch(updateTask(task.id, { title: 'Glass' }));
    rejectFirstMutation(store);
  });

  test('its completion', () => {
    store.dispatch(completeTask(task.id));

    expect(listSendableUrls()).toEqual([`/tasks/${task.id}/complete`]);
  });

  test('its completion in a bulk change', () => {
    store.dispatch(completeTasks([task.id]));

    expect(listSendableUrls()).toEqual(['/tasks/bulk-change']);
  });

  test('the undo of its completion', () => {
    const { undo } = store.dispatch(completeTask(task.id));
    const completionId = removeLastMutation();

    undo!();

    expect(listSendableUrls()).toEqual([
      `/sync/mutations/${completionId}/undo`,
    ]);
  });
});
