import type { TaskStep } from '@/domain/tasks/task';
import { moveStep } from '@/forms/taskForm';
import { selectMutations } from '@/redux/sync/writeQueue';
import { buildTask, buildTaskStep } from '@/testing/planRecords';
import { createTestStore } from '@/testing/store';
import { completeTask, reopenTask } from './taskCompletion';
import { deleteTask, taskSelectors } from './tasks';
import { saveTaskSteps, selectTaskSteps } from './taskSteps';

jest.useFakeTimers();

const task = buildTask({ due_date: '2027-01-08', repeat_rule: 'FREQ=WEEKLY' });
const paper = buildTaskStep({
  task_id: task.id,
  title: 'Paper',
  is_done: true,
});
const glass = buildTaskStep({ task_id: task.id, title: 'Glass', position: 1 });
const createStore = () =>
  createTestStore({ tasks: [task], task_steps: [glass, paper] });

test('the successor of a repeating task has its steps, none of them done', () => {
  const store = createStore();

  const { successor } = store.dispatch(completeTask(task.id));

  expect(selectTaskSteps(store.getState(), successor!.id)).toMatchObject([
    { title: 'Paper', is_done: false },
    { title: 'Glass', is_done: false },
  ]);
});

test.each([
  [
    'added',
    (steps: TaskStep[]) => [
      ...steps,
      buildTaskStep({ task_id: steps[0]!.task_id }),
    ],
  ],
  [
    'ticked',
    (steps: TaskStep[]) => steps.map(step => ({ ...step, is_done: true })),
  ],
  ['removed', (steps: TaskStep[]) => steps.slice(1)],
])(
  'reopening a task keeps a successor whose steps were %s',
  (_name, editSteps) => {
    const store = createStore();
    const { id } = store.dispatch(completeTask(task.id)).successor!;
    const steps = selectTaskSteps(store.getState(), id);
    store.dispatch(saveTaskSteps(id, steps, editSteps(steps)));

    store.dispatch(reopenTask(task.id));

    expect(taskSelectors.selectById(store.getState(), id)).toBeDefined();
  },
);

test('a save sends only the changed field of the changed step', () => {
  const store = createStore();
  const outdatedPaper = { ...paper, is_done: false };

  store.dispatch(
    saveTaskSteps(
      task.id,
      [outdatedPaper, glass],
      [outdatedPaper, { ...glass, is_done: true }],
    ),
  );

  expect(
    selectMutations(store.getState())[0]!.writes.map(write => write.request),
  ).toEqual([
    {
      method: 'patch',
      url: `/task-steps/${glass.id}`,
      body: { is_done: true },
    },
  ]);
});

test('a moved step is saved at its new position', () => {
  const store = createStore();
  const steps = [paper, glass];

  store.dispatch(saveTaskSteps(task.id, steps, moveStep(steps, 1, -1)));

  expect(selectTaskSteps(store.getState(), task.id)).toMatchObject([
    { title: 'Glass' },
    { title: 'Paper' },
  ]);
});

test('removing a step keeps one that another device added', () => {
  const store = createStore();

  store.dispatch(saveTaskSteps(task.id, [paper], []));

  expect(selectTaskSteps(store.getState(), task.id)).toEqual([glass]);
});

test('deleting a task deletes its steps', () => {
  const store = createStore();

  store.dispatch(deleteTask(task));

  expect(selectTaskSteps(store.getState(), task.id)).toEqual([]);
});
