import { buildTask } from '@/testing/planRecords';
import { TEST_NOW } from '@/testing/store';
import { groupTasks, type TaskOrder } from './sections';

const tasks = [
  buildTask({ title: 'Archive', done_at: '2027-01-05T08:00:00Z' }),
  buildTask({ title: 'Reply', done_at: '2027-01-08T08:00:00Z' }),
  buildTask({ title: 'Photos', priority: 'high' }),
  buildTask({ title: 'Books', priority: 'low', due_date: '2027-01-07' }),
  buildTask({ title: 'Car', priority: 'high', due_date: '2027-01-08' }),
  buildTask({
    title: 'Invoices',
    priority: 'high',
    due_at: '2027-01-08T12:00:00Z',
  }),
];

function listSections(order: TaskOrder) {
  return [...groupTasks(tasks, order, TEST_NOW)].map(
    ([section, sectionTasks]) =>
      `${section}: ${sectionTasks.map(task => task.title).join(', ')}`,
  );
}

test('the default order is priority, then due date', () => {
  expect(listSections('priority')).toEqual([
    'high: Invoices, Car, Photos',
    'low: Books',
    'doneToday: Reply',
    'doneEarlier: Archive',
  ]);
});

test('the due date order starts with overdue tasks', () => {
  expect(listSections('dueDate').slice(0, 3)).toEqual([
    'overdue: Books',
    'today: Invoices, Car',
    'undated: Photos',
  ]);
});
