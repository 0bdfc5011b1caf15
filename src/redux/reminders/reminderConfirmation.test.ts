import { createLinkedStore } from '@/testing/linkedReminders';
import { buildHabit, buildTask } from '@/testing/planRecords';
import { buildOccurrenceTarget, buildReminder } from '@/testing/records';
import { createTestStore, TEST_NOW } from '@/testing/store';
import { habitSelectors } from '@/redux/habits/habits';
import vectors from '../../../test-vectors/source-completion.json';
import { confirmOccurrence } from './reminderConfirmation';
import type { ReminderSource } from './sourceReminders';
import { taskSelectors } from '@/redux/tasks/tasks';

const DUE_AT = '2027-01-07T20:00:00Z';
const task = buildTask();
const habit = buildHabit();

function confirmReminderOf({ kind, id }: ReminderSource, scheduledAt = DUE_AT) {
  const reminder = buildReminder({
    due_at: DUE_AT,
    source_kind: kind,
    source_id: id,
  });
  const store = createTestStore({
    tasks: [task],
    habits: [habit],
    reminders: [reminder],
  });
  const undo = store.dispatch(
    confirmOccurrence(buildOccurrenceTarget(reminder, scheduledAt)),
  );
  return {
    undo,
    getDoneAt: () => taskSelectors.selectById(store.getState(), id)!.done_at,
    getDoneDates: () =>
      habitSelectors.selectById(store.getState(), id)!.done_dates,
  };
}

test.each(vectors.cases)('$name', ({ kind, source, expected }) => {
  const { store, getReminder, getSource } = createLinkedStore(kind, source, {});

  store.dispatch(
    confirmOccurrence(buildOccurrenceTarget(getReminder(), TEST_NOW)),
  );

  expect(getSource()).toMatchObject(expected);
});

test('undo reopens the task', () => {
  const { undo, getDoneAt } = confirmReminderOf({ kind: 'task', id: task.id });

  undo();

  expect(getDoneAt()).toBeNull();
});

test('an occurrence of the preceding task leaves its successor open', () => {
  const { getDoneAt } = confirmReminderOf(
    { kind: 'task', id: task.id },
    '2027-01-06T20:00:00Z',
  );

  expect(getDoneAt()).toBeNull();
});

test('confirming a habit’s reminder checks off the day that it was due', () => {
  const { getDoneDates } = confirmReminderOf({ kind: 'habit', id: habit.id });

  expect(getDoneDates()).toEqual(['2027-01-07']);
});

test('undo clears the check-in', () => {
  const { undo, getDoneDates } = confirmReminderOf({
    kind: 'habit',
    id: habit.id,
  });

  undo();

  expect(getDoneDates()).toEqual([]);
});
