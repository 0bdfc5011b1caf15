import { buildHabit } from '@/testing/planRecords';
import { createDateRange, listDates } from '../calendar/dateRanges';
import { getLocalDate } from '../time';
import { computeStreaks } from './streaks';

const FRIDAY = '2027-01-22';

function listJanuaryDates(...days: number[]) {
  return days.map(day => `2027-01-${String(day).padStart(2, '0')}`);
}

test('a streak of 10 on Monday in New York is 11 on Tuesday in Los Angeles', () => {
  const monday = getLocalDate(
    Date.parse('2027-01-11T00:30:00-05:00'),
    'America/New_York',
  );
  const tuesday = getLocalDate(
    Date.parse('2027-01-12T23:30:00-08:00'),
    'America/Los_Angeles',
  );
  const habit = buildHabit({
    done_dates: [...listDates(createDateRange('2027-01-02', monday)), tuesday],
  });

  expect(computeStreaks(habit, tuesday).current).toBe(11);
});

test('an unchecked today does not end the streak', () => {
  const habit = buildHabit({ done_dates: listJanuaryDates(20, 21) });

  expect(computeStreaks(habit, FRIDAY).current).toBe(2);
});

test('a missed day ends the current streak and leaves the best one', () => {
  const habit = buildHabit({ done_dates: listJanuaryDates(17, 18, 19, 21) });

  expect(computeStreaks(habit, FRIDAY)).toEqual({
    current: 1,
    best: 3,
    unit: 'day',
  });
});

test('a skipped day keeps the streak without extending it', () => {
  const habit = buildHabit({
    done_dates: listJanuaryDates(19, 21),
    skipped_dates: listJanuaryDates(20),
  });

  expect(computeStreaks(habit, FRIDAY).current).toBe(2);
});

test('an unscheduled day keeps the streak', () => {
  const habit = buildHabit({
    weekdays: [0, 3],
    done_dates: listJanuaryDates(14, 18, 21),
  });

  expect(computeStreaks(habit, FRIDAY).current).toBe(3);
});

test('a check-in dated after the phone’s date counts', () => {
  const habit = buildHabit({ done_dates: listJanuaryDates(22, 23) });

  expect(computeStreaks(habit, FRIDAY).current).toBe(2);
});

test.each([
  { days: [4, 10, 11, 12, 18], expected: 2 },
  { days: [4, 10, 11, 18, 19], expected: 1 },
])(
  'twice a week on $days is a streak of $expected weeks',
  ({ days, expected }) => {
    const habit = buildHabit({
      times_per_week: 2,
      done_dates: listJanuaryDates(...days),
    });

    expect(computeStreaks(habit, FRIDAY)).toMatchObject({
      current: expected,
      unit: 'week',
    });
  },
);

test('past weeks keep their target when it is raised', () => {
  const habit = buildHabit({
    times_per_week: 4,
    past_schedules: [
      { weekdays: [0], times_per_week: 3, last_date: '2027-01-20' },
    ],
    done_dates: listJanuaryDates(4, 5, 6, 11, 12, 13),
  });

  expect(computeStreaks(habit, FRIDAY)).toMatchObject({ current: 2, best: 2 });
});

test('a weekday that is added does not end a past streak', () => {
  const habit = buildHabit({
    past_schedules: [
      { weekdays: [0, 3], times_per_week: null, last_date: '2027-01-21' },
    ],
    done_dates: listJanuaryDates(14, 18, 21),
  });

  expect(computeStreaks(habit, FRIDAY).current).toBe(3);
});

test('a missed weekly target still ends the streak after a change to every day', () => {
  const habit = buildHabit({
    past_schedules: [
      { weekdays: [0], times_per_week: 3, last_date: '2027-01-21' },
    ],
    done_dates: listJanuaryDates(4, 5, 6, 20),
  });

  expect(computeStreaks(habit, FRIDAY)).toMatchObject({ current: 1, best: 3 });
});
