import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import {
  buildOccurrence,
  buildOccurrenceTarget,
  buildReminder,
} from '@/testing/records';
import { createTestStore, TEST_NOW } from '@/testing/store';
import { acknowledgeOccurrence } from './occurrences';
import {
  selectScheduledReminders,
  selectUnconfirmedItems,
} from './reminderLists';
import { updateReminder } from './reminders';
import type { AppStore } from '@/app/store';

describe('selectScheduledReminders', () => {
  const morning = buildReminder({
    title: 'Morning',
    due_at: '2027-01-09T08:00:00Z',
  });
  const evening = buildReminder({
    title: 'Evening',
    due_at: '2027-01-09T20:00:00Z',
  });
  const listTitles = (store: AppStore) =>
    selectScheduledReminders(store.getState()).map(({ title }) => title);

  test('a new time moves a reminder', () => {
    const store = createTestStore({ reminders: [evening, morning] });
    expect(listTitles(store)).toEqual(['Morning', 'Evening']);

    store.dispatch(
      updateReminder(morning.id, { due_at: '2027-01-10T08:00:00Z' }),
    );

    expect(listTitles(store)).toEqual(['Evening', 'Morning']);
  });

  test('a reminder without a next time is omitted', () => {
    const store = createTestStore({
      reminders: [evening, { ...morning, next_due_at: null }],
    });

    expect(listTitles(store)).toEqual(['Evening']);
  });
});

describe('selectUnconfirmedItems', () => {
  const escalating = buildReminder({ title: 'Escalating' });
  const missed = buildReminder({ title: 'Missed' });
  const scheduledAt = TEST_NOW - HOUR_MS;
  const createStore = () =>
    createTestStore({
      reminders: [missed, escalating],
      occurrences: [
        buildOccurrence(escalating, scheduledAt),
        {
          ...buildOccurrence(missed, TEST_NOW - MINUTE_MS),
          status: 'missed',
        },
      ],
    });
  const listTitles = (store: AppStore, now = TEST_NOW) =>
    selectUnconfirmedItems(store.getState(), now).map(
      item => item.reminder.title,
    );

  test('an escalating reminder comes before a later failure', () => {
    expect(listTitles(createStore())).toEqual(['Escalating', 'Missed']);
  });

  test('a failure expires without a change to the store', () => {
    const store = createStore();
    expect(listTitles(store)).toContain('Missed');

    expect(listTitles(store, TEST_NOW + DAY_MS)).toEqual(['Escalating']);
  });

  test('an acknowledgement removes its item', () => {
    const store = createStore();

    store.dispatch(
      acknowledgeOccurrence(buildOccurrenceTarget(escalating, scheduledAt)),
    );

    expect(listTitles(store)).toEqual(['Missed']);
  });
});
