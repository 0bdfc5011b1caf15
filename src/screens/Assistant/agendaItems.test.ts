import type { AppStore } from '@/app/store';
import { getLocalDate, getLocalTime, HOUR_MS, MINUTE_MS } from '@/domain/time';
import {
  skipOccurrence,
  snoozeOccurrence,
} from '@/redux/reminders/occurrences';
import { pauseTarget } from '@/redux/reminders/pauses';
import { buildAgendaQuery } from '@/testing/assistant';
import { createLinkedStore } from '@/testing/linkedReminders';
import { buildEvent } from '@/testing/planRecords';
import {
  buildOccurrenceTarget,
  buildReminder,
  buildSentOccurrence,
} from '@/testing/records';
import { createTestStore, TEST_NOW } from '@/testing/store';
import { isCalendarItem, selectAgenda } from './agenda';
import { selectMatchingItems, type AgendaQuery } from './agendaItems';

const MORNING = { start_time: '00:00', end_time: '11:59' };
const EVENING = { start_time: '17:00', end_time: '23:59' };
let store: AppStore;

function listStarts(fields: Partial<AgendaQuery>, now = TEST_NOW): string[] {
  return selectAgenda(store.getState(), buildAgendaQuery(fields), now)
    .entries.filter(isCalendarItem)
    .map(({ startAt }) => `${getLocalDate(startAt)} ${getLocalTime(startAt)}`);
}

describe('a reminder that is due twice a day', () => {
  const reminder = buildReminder({
    repeat_rule: 'FREQ=DAILY',
    times_of_day: [
      { slot: 0, time: '10:00' },
      { slot: 1, time: '20:00' },
    ],
  });

  beforeEach(() => {
    store = createTestStore({ reminders: [reminder] });
  });

  test('is next at the end of its snooze', () => {
    store.dispatch(
      snoozeOccurrence(
        buildOccurrenceTarget(reminder),
        Date.parse('2027-01-08T10:30:00Z'),
      ),
    );

    expect(listStarts({ position: 'next' })).toEqual(['2027-01-08 10:30']);
  });

  test('is next in the evening once its morning time has passed', () => {
    expect(listStarts({ position: 'next' }, TEST_NOW + 2 * HOUR_MS)).toEqual([
      '2027-01-08 20:00',
    ]);
  });

  test('is not searched for again when a minute passes', () => {
    const query = buildAgendaQuery({ position: 'next' });
    selectAgenda(store.getState(), query, TEST_NOW);
    selectMatchingItems.resetRecomputations();

    selectAgenda(store.getState(), query, TEST_NOW + MINUTE_MS);

    expect(selectMatchingItems.recomputations()).toBe(0);
  });

  test('is still upcoming after a skip', () => {
    store.dispatch(skipOccurrence(buildOccurrenceTarget(reminder)));

    expect(listStarts({})).toEqual(['2027-01-08 20:00']);
  });

  test('is next after its pause', () => {
    store.dispatch(pauseTarget(reminder, Date.parse('2027-01-20T00:00:00Z')));

    expect(listStarts({ position: 'next' })).toEqual(['2027-01-20 10:00']);
  });

  test('is found in the evenings of a month', () => {
    const period = { first_day: '2027-02-01', last_day: '2027-02-28' };

    expect(listStarts({ period, hours: EVENING })).toEqual([
      '2027-02-01 20:00',
    ]);
  });

  test('is last on the last evening of a year', () => {
    const period = { first_day: '2027-01-01', last_day: '2027-12-31' };

    expect(listStarts({ period, position: 'last' })).toEqual([
      '2027-12-31 20:00',
    ]);
  });
});

test('a reminder that is escalating is listed among the open ones', () => {
  const reminder = buildReminder({
    due_at: '2027-01-08T08:55:00Z',
    next_due_at: null,
  });
  store = createTestStore({
    reminders: [reminder],
    occurrences: [buildSentOccurrence(reminder)],
  });

  expect(listStarts({ item_kind: 'reminder' })).toEqual(['2027-01-08 08:55']);
});

test('a question about reminders includes that of a task on its due date', () => {
  ({ store } = createLinkedStore(
    'task',
    { due_date: '2027-01-12' },
    { due_at: '2027-01-12T09:00:00Z' },
  ));

  expect(listStarts({ item_kind: 'reminder' })).toEqual(['2027-01-12 09:00']);
});

test.each([
  [MORNING, ['2027-01-09 22:00']],
  [EVENING, []],
])(
  'on the day that an overnight event ends, %j matches %j',
  (hours, expectedStarts) => {
    store = createTestStore({
      events: [
        buildEvent({
          start_at: '2027-01-09T22:00:00Z',
          end_at: '2027-01-10T09:00:00Z',
        }),
      ],
    });
    const period = { first_day: '2027-01-10', last_day: '2027-01-10' };

    expect(listStarts({ period, hours })).toEqual(expectedStarts);
  },
);
