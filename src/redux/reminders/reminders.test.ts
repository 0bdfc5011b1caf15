import { toIsoInstant } from '@/domain/time';
import {
  buildOccurrenceTarget,
  buildReminder,
  buildSentOccurrence,
} from '@/testing/records';
import { createTestStore, TEST_NOW, listQueuedWrites } from '@/testing/store';
import vectors from '../../../test-vectors/schedule-changes.json';
import {
  acknowledgeOccurrence,
  occurrenceSelectors,
  skipOccurrence,
  snoozeOccurrence,
} from './occurrences';
import { createReminder, updateReminder } from './reminders';

const reminder = buildReminder(vectors.reminder);

test.each(vectors.cases)(
  '$name',
  ({ now, action, action_fields, update, expected }) => {
    const occurrences =
      now >= reminder.due_at ? [buildSentOccurrence(reminder)] : [];
    const store = createTestStore(
      { reminders: [reminder], occurrences },
      Date.parse(now),
    );
    const target = buildOccurrenceTarget(reminder);
    if (action_fields) {
      store.dispatch(snoozeOccurrence(target, Date.parse(action_fields.until)));
    } else if (action) {
      store.dispatch(
        action === 'skip'
          ? skipOccurrence(target)
          : acknowledgeOccurrence(target),
      );
    }

    store.dispatch(updateReminder(reminder.id, update));

    expect(occurrenceSelectors.selectAll(store.getState())).toMatchObject(
      expected,
    );
  },
);

test('a queued schedule tells the server when it was saved', () => {
  const store = createTestStore();

  store.dispatch(
    createReminder({
      ...vectors.reminder,
      id: reminder.id,
      title: 'Tablets',
      channels: ['push'],
    }),
  );

  expect(listQueuedWrites(store)[0]?.request.body).toMatchObject({
    saved_at: toIsoInstant(TEST_NOW),
  });
});
