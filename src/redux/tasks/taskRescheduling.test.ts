import { moveToTimeZone } from '@/redux/reminders/timeZoneChange';
import { createLinkedStore } from '@/testing/linkedReminders';
import { TEST_USER } from '@/testing/records';
import vectors from '../../../test-vectors/task-rescheduling.json';
import { updateTask } from './tasks';

test.each(vectors.cases)('$name', ({ task, reminder, changes, expected }) => {
  const { store, sourceId, getReminder } = createLinkedStore('task', task, {
    ...reminder,
    next_due_at: reminder.due_at,
  });

  store.dispatch(updateTask(sourceId, changes));

  expect(getReminder().next_due_at).toBe(expected);
});

test('an own time keeps its date when a new zone moves its task past midnight in the old one', () => {
  const { store, getReminder } = createLinkedStore(
    'task',
    { due_at: '2027-01-12T22:00:00Z' },
    { due_at: '2027-01-10T10:00:00Z' },
  );

  store.dispatch(moveToTimeZone(TEST_USER, 'America/Chicago'));

  expect(getReminder().next_due_at).toBe('2027-01-10T16:00:00Z');
});
