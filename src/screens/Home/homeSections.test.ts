import type { AppStore } from '@/app/store';
import { createDateRange } from '@/domain/calendar/dateRanges';
import { toIsoInstant } from '@/domain/time';
import { selectCalendarItems } from '@/redux/calendar/calendarItems';
import { confirmOccurrences } from '@/redux/reminders/reminderConfirmation';
import type { Reminder } from '@/services/api/types';
import { buildBill } from '@/testing/money';
import { buildHabit, buildTask } from '@/testing/planRecords';
import {
  buildContact,
  buildReminder,
  buildSentOccurrence,
} from '@/testing/records';
import {
  createTestStore,
  TEST_NOW,
  type RecordsByEntity,
} from '@/testing/store';
import { selectFeatureUsage } from './featureUsage';
import { listTodayItems, selectHomeSections } from './homeSections';
import { INITIAL_CARD_COUNT } from './reminderGroups';

const TODAY = '2027-01-08';
const YESTERDAY = '2027-01-07';
const SENT_AT = '2027-01-08T08:55:00Z';

const getSections = (store: AppStore, cardCount = INITIAL_CARD_COUNT) =>
  selectHomeSections(store.getState(), TEST_NOW, cardCount);

function createEscalatingStore(
  reminders: Reminder[],
  records: RecordsByEntity = {},
): AppStore {
  return createTestStore({
    ...records,
    reminders,
    occurrences: reminders.map(buildSentOccurrence),
  });
}

function listTodayTitles(store: AppStore): string[] {
  const items = selectCalendarItems(store.getState(), {
    ...createDateRange(TODAY),
    isOverview: false,
  });
  return listTodayItems(items, getSections(store), TEST_NOW).map(
    item => item.title,
  );
}

describe('reminder groups', () => {
  const dad = buildContact();
  const buildDose = (fields: Partial<Reminder> = {}) =>
    buildReminder({
      due_at: SENT_AT,
      channels: ['sms', 'voice'],
      recipient_ids: [dad.id],
      includes_owner: false,
      ...fields,
    });
  const listGroupSizes = (store: AppStore) =>
    getSections(store).reminderGroups.map(items => items.length);

  test('reminders for one person at one time share a card', () => {
    const store = createEscalatingStore([
      buildDose(),
      buildDose(),
      buildDose(),
    ]);

    expect(listGroupSizes(store)).toEqual([3]);
  });

  test.each<[string, Partial<Reminder>]>([
    ['recipient', { recipient_ids: [buildContact().id] }],
    ['time', { due_at: '2027-01-08T08:50:00Z' }],
    ['next step', { channels: ['sms', 'email'] }],
  ])('a reminder with another %s has its own card', (_name, fields) => {
    const store = createEscalatingStore([buildDose(), buildDose(fields)]);

    expect(listGroupSizes(store)).toEqual([1, 1]);
  });

  test('reminders that were sent a second apart share a card', () => {
    const reminders = [buildDose(), buildDose()];
    const occurrences = reminders.map(buildSentOccurrence);
    const delivery = occurrences[1]!.deliveries[0]!;
    delivery.due_at = toIsoInstant(Date.parse(delivery.due_at!) + 1000);

    expect(listGroupSizes(createTestStore({ reminders, occurrences }))).toEqual(
      [2],
    );
  });

  test('one Undo restores a confirmed group', () => {
    const store = createEscalatingStore([buildDose(), buildDose()]);
    const undo = store.dispatch(
      confirmOccurrences(getSections(store).reminderGroups[0]!),
    );
    expect(listGroupSizes(store)).toEqual([]);

    undo!();

    expect(listGroupSizes(store)).toEqual([2]);
  });
});

describe('a record appears once', () => {
  const task = buildTask({
    title: 'Invoices',
    due_date: TODAY,
    priority: 'high',
  });
  const taskSource = { source_kind: 'task', source_id: task.id } as const;
  const habit = buildHabit();
  const habitSource = { source_kind: 'habit', source_id: habit.id } as const;

  test('Today omits the suggested task and its reminder', () => {
    const store = createTestStore({
      tasks: [task, buildTask({ title: 'Car service', due_date: TODAY })],
      reminders: [buildReminder(taskSource)],
    });

    expect(listTodayTitles(store)).toEqual(['Car service']);
  });

  test('Today omits a reminder that began to escalate in the current minute', () => {
    const store = createEscalatingStore([
      buildReminder({ due_at: '2027-01-08T09:00:20Z' }),
    ]);

    expect(listTodayTitles(store)).toEqual([]);
  });

  test('Today omits the reminder of a listed habit', () => {
    const store = createTestStore({
      habits: [habit],
      reminders: [buildReminder(habitSource)],
    });

    expect(listTodayTitles(store)).toEqual([]);
  });

  test('the card of a task’s reminder replaces the suggestion', () => {
    const store = createEscalatingStore(
      [buildReminder({ ...taskSource, due_at: SENT_AT })],
      { tasks: [task] },
    );

    expect(getSections(store)).toMatchObject({
      nextTask: undefined,
      hasOpenTasks: true,
    });
  });

  test.each([YESTERDAY, TODAY])(
    'the row of a bill due on %s replaces the card of its reminder',
    dueDate => {
      const bill = buildBill({ first_due_date: dueDate });
      const store = createEscalatingStore(
        [
          buildReminder({
            source_kind: 'bill',
            source_id: bill.id,
            due_at: SENT_AT,
          }),
        ],
        { bills: [bill] },
      );

      expect(getSections(store)).toMatchObject({
        reminderGroups: [],
        dueBills: [{ bill }],
      });
    },
  );

  test.each([
    [2, [habit]],
    [3, []],
  ])(
    'with %i cards, the habit of a third reminder is listed once',
    (cardCount, expected) => {
      const store = createEscalatingStore(
        [
          buildReminder({ due_at: SENT_AT }),
          buildReminder({ due_at: SENT_AT }),
          buildReminder({ ...habitSource, due_at: '2027-01-08T08:50:00Z' }),
        ],
        { habits: [habit] },
      );

      expect(getSections(store, cardCount).habits).toEqual(expected);
    },
  );

  test('the card of yesterday’s reminder does not replace a habit', () => {
    const store = createEscalatingStore(
      [buildReminder({ ...habitSource, due_at: '2027-01-07T23:55:00Z' })],
      { habits: [habit] },
    );

    expect(getSections(store).habits).toEqual([habit]);
  });
});

describe('the overdue count', () => {
  const getOverdueCount = (...dueDates: string[]) =>
    getSections(
      createTestStore({
        tasks: dueDates.map(due_date => buildTask({ due_date })),
      }),
    ).overdueTaskCount;

  test('counts the open tasks of earlier days', () => {
    expect(getOverdueCount(YESTERDAY, YESTERDAY, TODAY)).toBe(2);
  });

  test('is omitted if it would count only the suggested task', () => {
    expect(getOverdueCount(YESTERDAY, TODAY)).toBe(0);
  });
});

test.each<[string, boolean, RecordsByEntity]>([
  ['a contact', true, { contacts: [buildContact()] }],
  ['a habit', false, { habits: [buildHabit()] }],
])('with only %s, isNewAccount is %s', (_name, expected, records) => {
  const state = createTestStore(records).getState();

  expect(selectFeatureUsage(state).isNewAccount).toBe(expected);
});
