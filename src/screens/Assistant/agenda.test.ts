import { getLocalDate } from '@/domain/time';
import type { Schemas } from '@/services/api/types';
import { buildAgendaQuery } from '@/testing/assistant';
import { buildBill } from '@/testing/money';
import { buildEvent, buildTask } from '@/testing/planRecords';
import { buildReminder, buildSentOccurrence } from '@/testing/records';
import { createTestStore, TEST_NOW } from '@/testing/store';
import { isCalendarItem, selectAgenda } from './agenda';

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

function getAgenda(
  fields: Partial<Schemas['AgendaQuery']>,
  state = store.getState(),
) {
  return selectAgenda(state, buildAgendaQuery(fields), TEST_NOW);
}

function listTitles(...parameters: Parameters<typeof getAgenda>) {
  return getAgenda(...parameters).entries.map(entry => entry.title);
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

test('the done items that today leaves out are counted', () => {
  const period = { first_day: '2027-01-08', last_day: '2027-01-08' };

  expect(getAgenda({ period }).doneCount).toBe(1);
});

test('the first item of today can be done', () => {
  const state = createTestStore({
    tasks: [
      buildTask({
        title: 'Bins',
        due_at: '2027-01-08T07:00:00Z',
        done_at: '2027-01-08T07:00:00Z',
      }),
    ],
    events: [buildEvent()],
  }).getState();
  const period = { first_day: '2027-01-08', last_day: '2027-01-08' };

  expect(listTitles({ period, position: 'first' }, state)).toEqual(['Bins']);
});

test('an all-day event is next before a timed event of a later day', () => {
  const state = createTestStore({
    events: [
      buildEvent({
        title: 'Wedding',
        start_at: '2027-01-14T00:00:00Z',
        end_at: '2027-01-15T00:00:00Z',
        is_all_day: true,
      }),
      buildEvent({
        start_at: '2027-02-10T10:00:00Z',
        end_at: '2027-02-10T11:00:00Z',
      }),
    ],
  }).getState();

  expect(listTitles({ position: 'next' }, state)).toEqual(['Wedding']);
});

test('the last item of a month is the last occurrence of a repeat', () => {
  const period = { first_day: '2027-01-01', last_day: '2027-01-31' };

  const [item] = getAgenda({ period, position: 'last' }).entries.filter(
    isCalendarItem,
  );

  expect(getLocalDate(item!.startAt)).toBe('2027-01-31');
});

test('the previous occurrence is found while another is due later today', () => {
  const reminder = buildReminder({
    due_at: '2027-01-07T20:00:00Z',
    next_due_at: '2027-01-08T20:00:00Z',
    repeat_rule: 'FREQ=DAILY',
  });
  const state = createTestStore({
    reminders: [reminder],
    occurrences: [buildSentOccurrence(reminder)],
  }).getState();
  const period = { first_day: '2026-01-08', last_day: '2027-01-08' };

  expect(listTitles({ period, position: 'previous' }, state)).toEqual([
    reminder.title,
  ]);
});

test('a monthly bill is listed once among what is coming up', () => {
  const state = createTestStore({
    bills: [buildBill({ repeat_rule: 'FREQ=MONTHLY' })],
  }).getState();

  expect(listTitles({ item_kind: 'bill' }, state)).toHaveLength(1);
});

test('a task is next before a later event', () => {
  const state = createTestStore({
    tasks: [buildTask({ title: 'Invoice', due_at: '2027-01-08T09:30:00Z' })],
    events: [buildEvent()],
  }).getState();

  expect(listTitles({ position: 'next' }, state)).toEqual(['Invoice']);
});

test('the open tasks include one that is due in two years', () => {
  const state = createTestStore({
    tasks: [buildTask({ title: 'Remortgage', due_date: '2029-01-08' })],
  }).getState();

  expect(listTitles({ item_kind: 'task' }, state)).toEqual(['Remortgage']);
});
