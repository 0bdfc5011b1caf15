import { buildTask } from '@/testing/planRecords';
import { describeProgress } from '@/text/planner/tasks';
import { createDateRange, getWeekRange } from '../calendar/dateRanges';
import { computeProgress } from './progress';

const today = createDateRange('2027-01-08');

test('daily progress is the tasks done today of the tasks due today', () => {
  const tasks = [
    buildTask({ due_date: '2027-01-08', done_at: '2027-01-08T08:00:00Z' }),
    buildTask({ due_at: '2027-01-08T23:59:00Z' }),
    buildTask({ due_at: '2027-01-09T00:00:00Z' }),
  ];

  expect(computeProgress(tasks, today)).toEqual({ doneCount: 1, dueCount: 2 });
});

test('the week runs from Monday to Sunday', () => {
  const tasks = ['03', '04', '10', '11'].map(day =>
    buildTask({ due_date: `2027-01-${day}` }),
  );

  expect(computeProgress(tasks, getWeekRange('2027-01-10')).dueCount).toBe(2);
});

test('a task that was done the day before leaves nothing due', () => {
  const task = buildTask({
    due_date: '2027-01-08',
    done_at: '2027-01-07T08:00:00Z',
  });

  expect(describeProgress(computeProgress([task], today))).toBe('Nothing due');
});

test('a task that is done today also counts as due today', () => {
  const openTasks = Array.from({ length: 3 }, () =>
    buildTask({ due_date: '2027-01-08' }),
  );
  const doneTasks = ['2027-01-07', '2027-01-09', null].map(due_date =>
    buildTask({ due_date, done_at: '2027-01-08T08:00:00Z' }),
  );

  const progress = computeProgress([...openTasks, ...doneTasks], today);

  expect(describeProgress(progress)).toBe('3 of 6');
});
