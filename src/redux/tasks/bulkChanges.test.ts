import type { AppStore, AppThunk } from '@/app/store';
import { moveDueToDate } from '@/domain/tasks/task';
import { mutationDiscarded } from '@/redux/cache/cacheSlice';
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
  updateTasks,
  type BulkAction,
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

test('a rejected bulk change does not block a later one that includes its task', () => {
  const tasks = [buildTask(), buildTask()];
  const store = createTestStore({ tasks });
  store.dispatch(rescheduleTasks([tasks[1]!.id]));
  rejectFirstMutation(store);

  store.dispatch(rescheduleTasks(tasks.map(task => task.id)));

  expect(
    listSendableMutations(selectMutations(store.getState())),
  ).toMatchObject([{ writes: [{ targetCount: 2 }] }]);
});

test('a bulk change that includes a task with an unsent edit is one mutation', () => {
  const tasks = [buildTask(), buildTask()];
  const store = createTestStore({ tasks });
  store.dispatch(updateTask(tasks[0]!.id, { title: 'Edited' }));

  store.dispatch(rescheduleTasks(tasks.map(task => task.id)));

  expect(selectMutations(store.getState()).slice(1)).toHaveLength(1);
});

describe.each(['before', 'after'])(
  'a selected task whose save is rejected %s the bulk change',
  order => {
    const savedTask = buildTask({ due_date: '2027-01-04' });
    const rejectedTask = buildTask({ due_date: '2027-01-04' });
    const ids = [savedTask.id, rejectedTask.id];
    const edit = updateTask(rejectedTask.id, { title: 'Bins' });
    const creation = createTask({ id: rejectedTask.id, title: 'Bins' });

    function dispatchAfterRejectedSave(
      store: AppStore,
      save: AppThunk<unknown>,
      action: BulkAction,
    ) {
      store.dispatch(save);
      if (order === 'before') {
        rejectFirstMutation(store);
        return store.dispatch(action);
      }
      const undo = store.dispatch(action);
      rejectFirstMutation(store);
      return undo;
    }

    function listSendableBodies(store: AppStore) {
      return listSendableMutations(selectMutations(store.getState())).flatMap(
        ({ writes }) => writes.map(write => write.request.body),
      );
    }

    test('does not block the completion of the other tasks', () => {
      const store = createTestStore({ tasks: [savedTask] });

      dispatchAfterRejectedSave(store, creation, completeTasks(ids));

      expect(listSendableBodies(store)).toMatchObject([
        { completions: [{ id: savedTask.id }] },
      ]);
    });

    test('does not block the move of the other tasks', () => {
      const store = createTestStore({ tasks: [savedTask, rejectedTask] });

      dispatchAfterRejectedSave(store, edit, rescheduleTasks(ids));

      expect(listSendableBodies(store)).toMatchObject([
        { updates: [{ id: savedTask.id }] },
      ]);
    });

    test('does not block the deletion of the other tasks', () => {
      const store = createTestStore({ tasks: [savedTask] });

      dispatchAfterRejectedSave(store, creation, deleteTasks(ids));

      expect(listSendableBodies(store)).toContainEqual({
        deleted_ids: [savedTask.id],
      });
    });

    test('is discarded without the move of the other tasks', () => {
      const store = createTestStore({ tasks: [savedTask] });
      dispatchAfterRejectedSave(store, creation, rescheduleTasks(ids));

      store.dispatch(
        mutationDiscarded(selectMutations(store.getState())[0]!.id),
      );

      expect(taskSelectors.selectAll(store.getState())).toMatchObject([
        { due_date: '2027-01-09' },
      ]);
    });

    test('shares one Undo with the other tasks', () => {
      const store = createTestStore({ tasks: [savedTask, rejectedTask] });
      const undo = dispatchAfterRejectedSave(store, edit, rescheduleTasks(ids));

      undo!();

      expect(
        ids.map(id => taskSelectors.selectById(store.getState(), id)?.due_date),
      ).toEqual(['2027-01-04', '2027-01-04']);
    });
  },
);
