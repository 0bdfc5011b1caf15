import { listReminderItems } from '@/domain/reminders/reminderList';
import { HOUR_MS, toIsoInstant } from '@/domain/time';
import {
  acknowledgeOccurrence,
  selectOccurrencesByReminderId,
  snoozeOccurrence,
} from '@/redux/reminders/occurrences';
import {
  deleteReminder,
  reminderSelectors,
  updateReminder,
} from '@/redux/reminders/reminders';
import type { AppThunk } from '@/app/store';
import { buildReminder } from '@/testing/records';
import { SeededRandom } from '@/testing/SeededRandom';
import { createTestStore, TEST_NOW } from '@/testing/store';
import { listReminderRows, selectRowSources } from './reminderRows';

// A deletion starts the timer of its undo period.
jest.useFakeTimers();

test('after any sequence of edits, the memoized rows equal a full recomputation', () => {
  const random = new SeededRandom(1);
  const generateTime = () => TEST_NOW + random.generateInteger(1, 48) * HOUR_MS;
  const store = createTestStore({
    reminders: Array.from({ length: 60 }, () =>
      buildReminder({
        id: random.generateId(),
        due_at: toIsoInstant(generateTime()),
        repeat_rule: random.pickItem([null, 'FREQ=DAILY']),
      }),
    ),
  });
  const listExpectedItems = () =>
    listReminderItems(
      reminderSelectors.selectAll(store.getState()),
      selectOccurrencesByReminderId(store.getState()),
      'upcoming',
      TEST_NOW,
    );

  for (let editIndex = 0; editIndex < 50; editIndex++) {
    const item = random.pickItem(listExpectedItems());
    store.dispatch(
      random.pickItem<AppThunk<unknown>>([
        acknowledgeOccurrence(item),
        snoozeOccurrence(item, generateTime()),
        updateReminder(item.reminder.id, {
          due_at: toIsoInstant(generateTime()),
        }),
        deleteReminder(item.reminder),
      ]),
    );

    const rows = listReminderRows(
      selectRowSources(store.getState()),
      'upcoming',
      TEST_NOW,
    );
    expect(rows.filter(row => typeof row !== 'string')).toEqual(
      listExpectedItems(),
    );
  }
});
