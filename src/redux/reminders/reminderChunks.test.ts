import { buildReminder } from '@/testing/records';
import { createTestStore } from '@/testing/store';
import { acknowledgeOccurrence } from './occurrences';
import { selectReminderChunks } from './reminderChunks';

test('an acknowledgement replaces only the chunk of its reminder', () => {
  const reminders = Array.from({ length: 40 }, () => buildReminder());
  const reminder = reminders[0]!;
  const store = createTestStore({ reminders });
  const previousChunks = selectReminderChunks(store.getState());

  store.dispatch(
    acknowledgeOccurrence({
      reminder,
      scheduledAt: Date.parse(reminder.due_at),
    }),
  );

  const newChunks = selectReminderChunks(store.getState()).filter(
    chunk => !previousChunks.includes(chunk),
  );
  expect(newChunks).toHaveLength(1);
  expect(newChunks[0]!.reminders).toContain(reminder);
});
