import type { Habit } from '@/domain/habits/habit';
import { setCheckIn } from '@/redux/habits/habits';
import { completeTask } from '@/redux/tasks/taskCompletion';
import { taskSelectors } from '@/redux/tasks/tasks';
import { createLinkedStore } from '@/testing/linkedReminders';
import { TEST_NOW } from '@/testing/store';
import vectors from '../../../test-vectors/source-completion.json';
import { occurrenceSelectors, snoozeOccurrence } from './occurrences';
import { confirmOccurrence } from './reminderConfirmation';

jest.useFakeTimers();

describe.each(vectors.cases)('$name', ({ kind, source, lead, expected }) => {
  test('by a confirmation', () => {
    const { store, getTarget, getSource } = createLinkedStore(kind, source, {
      lead,
    });

    store.dispatch(confirmOccurrence(getTarget()));

    expect(getSource()).toMatchObject(expected);
  });

  test('until undo', () => {
    const { store, getTarget, getSource } = createLinkedStore(kind, source, {
      lead,
    });
    const initialSource = getSource();
    const undo = store.dispatch(confirmOccurrence(getTarget()));

    undo!();

    expect(getSource()).toEqual(initialSource);
  });
});

describe('after a repeating task with a snoozed reminder is completed', () => {
  function createScenario() {
    const { store, sourceId, getTarget, getReminder } = createLinkedStore(
      'task',
      { due_date: '2027-01-08', repeat_rule: 'FREQ=WEEKLY' },
      { lead: { days: 0, time: '09:00' } },
    );
    const target = getTarget();
    store.dispatch(snoozeOccurrence(target, TEST_NOW + 60_000));
    const successor = store.dispatch(completeTask(sourceId)).successor!;
    return { store, successor, target: { ...target, reminder: getReminder() } };
  }

  test('its occurrence is closed', () => {
    const { store } = createScenario();

    expect(occurrenceSelectors.selectAll(store.getState())).toMatchObject([
      { status: 'acknowledged' },
    ]);
  });

  test('confirming its occurrence leaves the successor open', () => {
    const { store, successor, target } = createScenario();

    store.dispatch(confirmOccurrence(target));

    expect(
      taskSelectors.selectById(store.getState(), successor.id)?.done_at,
    ).toBeNull();
  });
});

test('an early confirmation does not apply to a successor on the same date', () => {
  const { store, getTarget } = createLinkedStore(
    'task',
    {
      due_date: '2027-01-09',
      scheduled_date: '2027-01-08',
      repeat_rule: 'FREQ=DAILY',
    },
    { lead: { days: 0, time: '09:00' } },
  );

  store.dispatch(confirmOccurrence(getTarget()));

  expect(occurrenceSelectors.selectAll(store.getState())).toEqual([]);
});

describe('the evening reminder of a habit', () => {
  const createScenario = () =>
    createLinkedStore('habit', {}, { lead: { days: 0, time: '20:00' } });

  test('loses its early confirmation when the day is unchecked', () => {
    const { store, getTarget, getSource } = createScenario();
    store.dispatch(confirmOccurrence(getTarget()));

    store.dispatch(setCheckIn(getSource() as Habit, '2027-01-08', null));

    expect(occurrenceSelectors.selectAll(store.getState())).toEqual([]);
  });

  test('is skipped with its day', () => {
    const { store, getTarget, getSource } = createScenario();
    store.dispatch(snoozeOccurrence(getTarget(), TEST_NOW + 60_000));

    store.dispatch(setCheckIn(getSource() as Habit, '2027-01-08', 'skipped'));

    expect(occurrenceSelectors.selectAll(store.getState())).toMatchObject([
      { status: 'cancelled' },
    ]);
  });
});
