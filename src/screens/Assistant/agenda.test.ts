import type { Schemas } from '@/services/api/types';
import { buildEvent, buildTask } from '@/testing/planRecords';
import { buildReminder } from '@/testing/records';
import { createTestStore, TEST_NOW } from '@/testing/store';
import { selectAgendaEntries } from './agenda';

const store = createTestStore({
  reminders: [
    buildReminder({ title: 'Tablets', repeat_rule: 'FREQ=DAILY' }),
    buildReminder({
      title: 'Pay rent',
      due_at: '2027-02-01T09:00:00Z',
      repeat_rule: 'FREQ=MONTHLY',
    }),
  ],
  tasks: [
    buildTask({ title: 'Undated' }),
    buildTask({ title: 'Overdue', due_date: '2027-01-05' }),
    buildTask({ title: 'Due earlier today', due_at: '2027-01-08T08:00:00Z' }),
    buildTask({
      title: 'Done',
      due_date: '2027-01-08',
      done_at: '2027-01-08T08:00:00Z',
    }),
  ],
});

function listTitles(
  fields: Partial<Schemas['AgendaQuery']>,
  state = store.getState(),
) {
  const query = {
    kind: 'agenda',
    period: null,
    item_kind: null,
    search_text: null,
    is_overdue_only: false,
    hours: null,
    position: null,
    is_to_do_list: false,
    ...fields,
  } as const;
  return selectAgendaEntries(state, query, TEST_NOW).map(entry => entry.title);
}

test('a short period lists every occurrence of a repeat', () => {
  const period = { first_day: '2027-01-09', last_day: '2027-01-10' };

  expect(listTitles({ period })).toEqual(['Tablets', 'Tablets']);
});

test('today leaves out done items', () => {
  const period = { first_day: '2027-01-08', last_day: '2027-01-08' };

  expect(listTitles({ period })).toEqual(['Due earlier today', 'Tablets']);
});

test('a later month lists each repeat once', () => {
  const period = { first_day: '2027-03-01', last_day: '2027-03-31' };

  expect(listTitles({ period })).toEqual(['Pay rent', 'Tablets']);
});

test('without a period, open tasks run from overdue to undated', () => {
  expect(listTitles({ item_kind: 'task' })).toEqual([
    'Overdue',
    'Due earlier today',
    'Undated',
  ]);
});

test('an overdue query lists only tasks whose deadline has passed', () => {
  expect(listTitles({ is_overdue_only: true })).toEqual([
    'Overdue',
    'Due earlier today',
  ]);
});

test('search text matches titles', () => {
  expect(listTitles({ search_text: 'RENT' })).toEqual(['Pay rent']);
});

describe('a daily event that has ended for today', () => {
  const state = createTestStore({
    events: [
      buildEvent({
        title: 'Swim',
        start_at: '2027-01-08T07:00:00Z',
        end_at: '2027-01-08T08:00:00Z',
        repeat_rule: 'FREQ=DAILY',
      }),
    ],
  }).getState();

  test('is listed once among what is coming up', () => {
    expect(listTitles({}, state)).toEqual(['Swim']);
  });

  test('is listed for each day of a period', () => {
    const period = { first_day: '2027-02-01', last_day: '2027-02-28' };

    expect(listTitles({ period }, state)).toHaveLength(28);
  });
});

test('a to-do list starts with the tasks that are overdue', () => {
  const period = { first_day: '2027-01-08', last_day: '2027-01-08' };

  expect(listTitles({ period, is_to_do_list: true })).toEqual([
    'Overdue',
    'Due earlier today',
    'Tablets',
  ]);
});

test.each([
  ['first', 'Breakfast'],
  ['next', 'Dentist'],
  ['previous', 'Breakfast'],
] as const)('the %s event of today is %s', (position, expectedTitle) => {
  const breakfast = buildEvent({
    title: 'Breakfast',
    start_at: '2027-01-08T07:00:00Z',
    end_at: '2027-01-08T08:00:00Z',
  });
  const state = createTestStore({
    events: [breakfast, buildEvent()],
  }).getState();
  const period = { first_day: '2027-01-08', last_day: '2027-01-08' };

  expect(listTitles({ period, position }, state)).toEqual([expectedTitle]);
});
