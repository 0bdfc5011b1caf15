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

    undo();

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
