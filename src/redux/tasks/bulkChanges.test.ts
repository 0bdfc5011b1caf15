import type { AppStore } from '@/app/store';
import { moveDueToDate } from '@/domain/tasks/task';
import { reminderSelectors } from '@/redux/reminders/reminders';
import {
  listSendableMutations,
  mapDependencies,
} from '@/redux/sync/dependencies';
import { selectMutations } from '@/redux/sync/writeQueue';
import { buildTask } from '@/testing/planRecords';
import { buildReminder } from '@/testing/records';
import { createTestStore, rejectFirstMutation } from '@/testing/store';
import {
  completeTasks,
  deleteTasks,
  dispatchBulkAction,
  updateTasks,
} from './bulkChanges';
import { completeTask } from './taskCompletion';
import { createTask, taskSelectors, updateTask } from './tasks';

jest.useFakeTimers();

const rescheduleTasks = (ids: string[]) =>
  updateTasks(ids, task => moveDueToDate(task, '2027-01-09'));

describe.each([
  ['rescheduling', rescheduleTasks],
  ['completing', completeTasks],
  ['deleting', deleteTasks],
])('%s 600 tasks', (_name, createAction) => {
  const tasks = Array.from({ length: 600 }, () =>
    buildTask({ due_date: '2027-01-04' }),
  );
  const ids = tasks.map(task => task.id);

  test('queues one request', () => {
    const store = createTestStore({ tasks });

    store.dispatch(createAction(ids));

    expect(
      selectMutations(store.getState()).flatMap(mutation => mutation.writes),
    ).toHaveLength(1);
  });

  test('has one Undo', () => {
    const store = createTestStore({ tasks });

    store.dispatch(createAction(ids))!();

    expect(
      ids.map(id => taskSelectors.selectById(store.getState(), id)),
    ).toEqual(tasks);
  });
});

test('a rescheduled repeating task keeps its schedule', () => {
  const task = buildTask({
    due_date: '2027-01-04',
    repeat_rule: 'FREQ=WEEKLY',
  });
  const store = createTestStore({ tasks: [task] });

  store.dispatch(rescheduleTasks([task.id]));

  expect(store.dispatch(completeTask(task.id)).successor?.due_date).toBe(
    '2027-01-11',
  );
});

test('a reminder follows its rescheduled task', () => {
  const task = buildTask({ due_at: '2027-01-04T12:00:00Z' });
  const reminder = buildReminder({
    next_due_at: null,
    lead: { minutes: 60 },
    source_kind: 'task',
    source_id: task.id,
  });
  const store = createTestStore({ tasks: [task], reminders: [reminder] });

  store.dispatch(rescheduleTasks([task.id]));

  expect(
    reminderSelectors.selectById(store.getState(), reminder.id)?.next_due_at,
  ).toBe('2027-01-09T11:00:00Z');
});

test('a bulk change waits for the creation of each of its tasks', () => {
  const [storedTask, newTask] = [buildTask(), buildTask()];
  const store = createTestStore({ tasks: [storedTask] });
  store.dispatch(createTask({ id: newTask.id, title: newTask.title }));

  store.dispatch(completeTasks([storedTask.id, newTask.id]));

  const mutations = selectMutations(store.getState());
  expect(mapDependencies(mutations).get(mutations[1]!.id)).toMatchObject([
    { id: mutations[0]!.id },
  ]);
});

test('a rejected bulk change is reverted', () => {
  const task = buildTask({ due_date: '2027-01-04' });
  const store = createTestStore({ tasks: [task] });
  store.dispatch(rescheduleTasks([task.id]));

  rejectFirstMutation(store);

  expect(taskSelectors.selectAll(store.getState())).toEqual([task]);
});

describe('a selection that includes a task with a rejected save', () => {
  const savedTask = buildTask({ due_date: '2027-01-04' });
  const rejectedTask = buildTask({ due_date: '2027-01-04' });
  const ids = [savedTask.id, rejectedTask.id];

  function createStoreWithRejectedEdit() {
    const store = createTestStore({ tasks: [savedTask, rejectedTask] });
    store.dispatch(updateTask(rejectedTask.id, { title: 'Bins' }));
    rejectFirstMutation(store);
    return store;
  }

  function listSendableBodies(store: AppStore) {
    return listSendableMutations(selectMutations(store.getState())).flatMap(
      ({ writes }) => writes.map(write => write.request.body),
    );
  }

  test('completes the other tasks at once', () => {
    const store = createTestStore({ tasks: [savedTask] });
    store.dispatch(createTask({ id: rejectedTask.id, title: 'Bins' }));
    rejectFirstMutation(store);

    dispatchBulkAction(store, ids, completeTasks);

    expect(listSendableBodies(store)).toMatchObject([
      { completions: [{ id: savedTask.id }] },
    ]);
  });

  test('moves the other tasks at once', () => {
    const store = createStoreWithRejectedEdit();

    dispatchBulkAction(store, ids, rescheduleTasks);

    expect(listSendableBodies(store)).toMatchObject([
      { updates: [{ id: savedTask.id }] },
    ]);
  });

  test('has one Undo', () => {
    const store = createStoreWithRejectedEdit();

    dispatchBulkAction(store, ids, rescheduleTasks)!();

    expect(
      ids.map(id => taskSelectors.selectById(store.getState(), id)?.due_date),
    ).toEqual(['2027-01-04', '2027-01-04']);
  });
});
