import type { Habit } from '@/domain/habits/habit';
import { createLinkedStore } from '@/testing/linkedReminders';
import { setCheckIn, updateHabit } from './habits';

const TODAY = '2027-01-08';

function createScenario() {
  const { store, getSource, getReminder } = createLinkedStore(
    'habit',
    {},
    { lead: { days: 0, time: '20:00' } },
  );
  return {
    store,
    habit: getSource() as Habit,
    getNextDate: () => getReminder().next_due_at?.slice(0, 10),
  };
}

test.each(['done', 'skipped'] as const)('a %s day has no reminder', status => {
  const { store, habit, getNextDate } = createScenario();

  store.dispatch(setCheckIn(habit, TODAY, status));

  expect(getNextDate()).toBe('2027-01-09');
});

test('clearing the check-in restores the reminder', () => {
  const { store, habit, getNextDate } = createScenario();
  store.dispatch(setCheckIn(habit, TODAY, 'done'));

  store.dispatch(setCheckIn(habit, TODAY, null));

  expect(getNextDate()).toBe(TODAY);
});

test('correcting a past day leaves today’s reminder', () => {
  const { store, habit, getNextDate } = createScenario();

  store.dispatch(setCheckIn(habit, '2027-01-07', 'done'));

  expect(getNextDate()).toBe(TODAY);
});

test('the reminder follows new weekdays', () => {
  const { store, habit, getNextDate } = createScenario();

  store.dispatch(updateHabit(habit.id, { weekdays: [1] }));

  expect(getNextDate()).toBe('2027-01-12');
});
