import { buildTask } from '@/testing/planRecords';
import { buildReminder, buildSentOccurrence } from '@/testing/records';
import { createTestStore } from '@/testing/store';
import { selectHasActiveReminder } from './sourceReminders';

test.each([
  ['sending', true],
  ['exhausted', false],
] as const)(
  'a reminder whose only occurrence is %s is active: %s',
  (status, expected) => {
    const task = buildTask();
    const reminder = buildReminder({
      source_kind: 'task',
      source_id: task.id,
      next_due_at: null,
    });
    const store = createTestStore({
      tasks: [task],
      reminders: [reminder],
      occurrences: [{ ...buildSentOccurrence(reminder), status }],
    });

    expect(selectHasActiveReminder(store.getState(), task.id)).toBe(expected);
  },
);
