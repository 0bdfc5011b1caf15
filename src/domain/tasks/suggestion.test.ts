import { buildTask } from '@/testing/planRecords';
import { TEST_NOW } from '@/testing/store';
import { describeSuggestionReason } from '@/text/planner/tasks';
import { suggestNextTask } from './suggestion';

const highTask = buildTask({ priority: 'high' });
const overdueLowTask = buildTask({ priority: 'low', due_date: '2027-01-07' });
const dueSoonMediumTask = buildTask({ due_at: '2027-01-09T09:00:00Z' });

test('an overdue low-priority task outranks an undated high-priority one', () => {
  expect(suggestNextTask([highTask, overdueLowTask], TEST_NOW)).toBe(
    overdueLowTask,
  );
});

test('a task due in exactly 24 hours gets the bonus', () => {
  expect(suggestNextTask([highTask, dueSoonMediumTask], TEST_NOW)).toBe(
    dueSoonMediumTask,
  );
});

test('a task due in more than 24 hours gets no bonus', () => {
  const laterTask = buildTask({ due_at: '2027-01-09T09:01:00Z' });

  expect(suggestNextTask([laterTask, highTask], TEST_NOW)).toBe(highTask);
});

test('an overdue task does not also get the 24-hour bonus', () => {
  const highTaskDueToday = buildTask({
    priority: 'high',
    due_date: '2027-01-08',
  });

  expect(suggestNextTask([overdueLowTask, highTaskDueToday], TEST_NOW)).toBe(
    highTaskDueToday,
  );
});

test('of equal scores, the earlier deadline wins', () => {
  expect(suggestNextTask([dueSoonMediumTask, overdueLowTask], TEST_NOW)).toBe(
    overdueLowTask,
  );
});

test('a done task is never suggested', () => {
  expect(
    suggestNextTask([buildTask({ done_at: '2027-01-08T08:00:00Z' })], TEST_NOW),
  ).toBeUndefined();
});

test.each([
  ['High priority, and nothing else is more pressing', highTask],
  ['Low priority, but was due yesterday', overdueLowTask],
  ['Medium priority, and due tomorrow at 09:00', dueSoonMediumTask],
])('the reason reads "%s"', (expected, task) => {
  expect(describeSuggestionReason(task, TEST_NOW)).toBe(expected);
});
