import { createDateRange, getMonthRange } from '@/domain/calendar/dateRanges';
import { predictSkip } from '@/domain/reminders/occurrences';
import { getLocalDate } from '@/domain/time';
import type { AppStore } from '@/app/store';
import { updateTask } from '@/redux/tasks/tasks';
import { buildEvent, buildHabit, buildTask } from '@/testing/planRecords';
import { buildReminder, buildSentOccurrence } from '@/testing/records';
import { createTestStore } from '@/testing/store';
import { buildCalendarDays, selectCalendarItems } from './calendarItems';

function listItems(store: AppStore, date: string) {
  return selectCalendarItems(store.getState(), {
    ...createDateRange(date),
    isOverview: false,
  });
}

function countItemsPerDay(store: AppStore) {
  return ['07', '08', '09', '10'].map(
    day => listItems(store, `2027-01-${day}`).length,
  );
}

test('a day lists every kind in order of start', () => {
  const store = createTestStore({
    tasks: [buildTask({ due_at: '2027-01-08T12:00:00Z' })],
    events: [buildEvent()],
    reminders: [buildReminder()],
  });

  expect(listItems(store, '2027-01-08').map(item => item.kind)).toEqual([
    'reminder',
    'event',
    'task',
  ]);
});

test.each([
  [
    'event',
    {
      events: [
        buildEvent({
          start_at: '2027-01-08T22:00:00Z',
          end_at: '2027-01-09T07:00:00Z',
        }),
      ],
    },
  ],
  [
    'task',
    {
      tasks: [
        buildTask({ due_at: '2027-01-08T23:00:00Z', estimate_minutes: 120 }),
      ],
    },
  ],
])('an overnight %s is on both days', (_kind, records) => {
  expect(countItemsPerDay(createTestStore(records))).toEqual([0, 1, 1, 0]);
});

test('an all-day event from another zone keeps its date', () => {
  const event = buildEvent({
    is_all_day: true,
    time_zone: 'Asia/Tokyo',
    start_at: '2027-01-07T15:00:00Z',
    end_at: '2027-01-08T15:00:00Z',
  });

  expect(countItemsPerDay(createTestStore({ events: [event] }))).toEqual([
    0, 1, 0, 0,
  ]);
});

test('a repeating reminder is on each day from its start', () => {
  const store = createTestStore({
    reminders: [buildReminder({ repeat_rule: 'FREQ=DAILY' })],
  });

  expect(countItemsPerDay(store)).toEqual([0, 1, 1, 1]);
});

test.each([
  [{ due_at: '2027-01-08T12:00:00Z', estimate_minutes: 30 }, true],
  [{ due_at: '2027-01-08T12:00:00Z' }, false],
  [{ due_date: '2027-01-08', estimate_minutes: 30 }, false],
])('a task with %j can conflict: %s', (fields, expected) => {
  const store = createTestStore({ tasks: [buildTask(fields)] });

  expect(listItems(store, '2027-01-08')[0]?.isBusy).toBe(expected);
});

test('an overview covers the same days as the full list', () => {
  const rules = [
    'FREQ=WEEKLY',
    'FREQ=DAILY;INTERVAL=2',
    'FREQ=WEEKLY;BYDAY=SA,SU',
    null,
  ];
  const state = createTestStore({
    reminders: rules.map(rule => buildReminder({ repeat_rule: rule })),
  }).getState();
  const listDates = (isOverview: boolean) =>
    new Set(
      selectCalendarItems(state, {
        ...getMonthRange('2027-01-08'),
        isOverview,
      }).map(item => getLocalDate(item.startAt)),
    );

  expect(listDates(true)).toEqual(listDates(false));
});

test('an edit keeps the identity of the other items', () => {
  const tasks = ['10', '11'].map(hour =>
    buildTask({ due_at: `2027-01-08T${hour}:00:00Z` }),
  );
  const store = createTestStore({ tasks });
  const query = { ...createDateRange('2027-01-08'), isOverview: false };
  const [firstItem] = selectCalendarItems(store.getState(), query);

  store.dispatch(updateTask(tasks[1]!.id, { title: 'Glass' }));

  expect(selectCalendarItems(store.getState(), query)[0]).toBe(firstItem);
});

test('a dated task with a reminder is one item with a bell', () => {
  const task = buildTask({ due_at: '2027-01-08T12:00:00Z' });
  const store = createTestStore({
    tasks: [task],
    reminders: [buildReminder({ source_kind: 'task', source_id: task.id })],
  });

  expect(listItems(store, '2027-01-08')).toMatchObject([
    { kind: 'task', hasReminder: true },
  ]);
});

test('a task’s reminder is an item on a day on which the task is not due', () => {
  const task = buildTask({ due_date: '2027-01-15' });
  const store = createTestStore({
    tasks: [task],
    reminders: [buildReminder({ source_kind: 'task', source_id: task.id })],
  });

  expect(listItems(store, '2027-01-08')).toMatchObject([{ kind: 'reminder' }]);
});

test.each(['task', 'habit'] as const)(
  'the reminders of a %s without a date are one item per day',
  kind => {
    const store = createTestStore({
      reminders: [1, 2].map(() =>
        buildReminder({ source_kind: kind, source_id: 'source' }),
      ),
    });

    expect(listItems(store, '2027-01-08')).toMatchObject([
      { kind: 'reminder', source: { kind, id: 'source' } },
    ]);
  },
);

test.each([
  [[], 'Silenced'],
  [['2027-01-08'], 'Skipped'],
])(
  'a cancelled reminder of a habit with the skipped dates %j is labelled %s',
  (skipped_dates, label) => {
    const habit = buildHabit({ skipped_dates });
    const reminder = buildReminder({
      source_kind: 'habit',
      source_id: habit.id,
    });
    const store = createTestStore({
      habits: [habit],
      reminders: [reminder],
      occurrences: [predictSkip(buildSentOccurrence(reminder))],
    });

    expect(listItems(store, '2027-01-08')).toMatchObject([{ chip: { label } }]);
  },
);

test('the days of a range include an event that started before it', () => {
  const event = buildEvent({
    start_at: '2027-01-06T22:00:00Z',
    end_at: '2027-01-10T00:00:00Z',
  });
  const query = {
    ...createDateRange('2027-01-08', '2027-01-10'),
    isOverview: true,
  };
  const items = selectCalendarItems(
    createTestStore({ events: [event] }).getState(),
    query,
  );

  expect(buildCalendarDays(query, items).map(day => day.items.length)).toEqual([
    1, 1, 0,
  ]);
});

test('an edit replaces only the day that shows it', () => {
  const task = buildTask({ due_date: '2027-01-08' });
  const store = createTestStore({
    tasks: [task, buildTask({ due_date: '2027-01-09' })],
  });
  const query = { ...getMonthRange('2027-01-08'), isOverview: true };
  const listDays = () =>
    buildCalendarDays(query, selectCalendarItems(store.getState(), query));
  const previousDays = listDays();

  store.dispatch(updateTask(task.id, { title: 'Glass' }));

  const newDays = listDays().filter(day => !previousDays.includes(day));
  expect(newDays.map(day => day.date)).toEqual(['2027-01-08']);
});
