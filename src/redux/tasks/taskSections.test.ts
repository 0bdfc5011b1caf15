import type { TaskOrder } from '@/domain/tasks/sections';
import { buildTask, buildTaskList } from '@/testing/planRecords';
import { createTestStore } from '@/testing/store';
import { completeTask } from './taskCompletion';
import {
  selectDueTaskCount,
  selectTaskSections,
  type TaskFilter,
} from './taskSections';

jest.useFakeTimers();

const TODAY = '2027-01-08';
const list = buildTaskList();
const books = buildTask({
  title: 'Books',
  priority: 'low',
  due_date: '2027-01-07',
});
const tasks = [
  books,
  buildTask({ title: 'Archive', done_at: '2027-01-05T08:00:00Z' }),
  buildTask({ title: 'Reply', done_at: '2027-01-08T08:00:00Z' }),
  buildTask({ title: 'Photos', priority: 'high' }),
  buildTask({ title: 'Car', priority: 'high', due_date: TODAY }),
  buildTask({
    title: 'Invoices',
    priority: 'high',
    due_at: '2027-01-08T12:00:00Z',
    list_id: list.id,
  }),
  buildTask({ title: 'Bins', due_date: '2027-01-10' }),
  buildTask({ title: 'Tax', due_date: '2027-01-31', list_id: list.id }),
];

test.each<[TaskFilter, TaskOrder, string[]]>([
  [
    'all',
    'priority',
    ['high: Invoices, Car, Photos', 'medium: Bins, Tax', 'low: Books'],
  ],
  [
    'all',
    'dueDate',
    [
      'overdue: Books',
      '2027-01-08: Invoices, Car',
      '2027-01-10: Bins',
      'later: Tax',
      'undated: Photos',
    ],
  ],
  ['today', 'priority', ['overdue: Books', '2027-01-08: Invoices, Car']],
  ['upcoming', 'priority', ['2027-01-10: Bins', 'later: Tax']],
  ['done', 'priority', ['2027-01-08: Reply', '2027-01-05: Archive']],
  [list, 'priority', ['high: Invoices', 'medium: Tax']],
])('lists the sections of case %#', (filter, order, expected) => {
  const state = createTestStore({ tasks }).getState();

  const sections = selectTaskSections(state, filter, order, TODAY);

  expect(
    sections.map(
      section =>
        `${section.key}: ${section.tasks.map(task => task.title).join(', ')}`,
    ),
  ).toEqual(expected);
});

test('the count of Today includes overdue tasks', () => {
  expect(selectDueTaskCount(createTestStore({ tasks }).getState(), TODAY)).toBe(
    3,
  );
});

test('a completion does not rebuild the other sections', () => {
  const store = createTestStore({ tasks });
  const getHighTasks = () =>
    selectTaskSections(store.getState(), 'all', 'priority', TODAY)[0]!.tasks;
  const expected = getHighTasks();

  store.dispatch(completeTask(books.id));

  expect(getHighTasks()).toBe(expected);
});
