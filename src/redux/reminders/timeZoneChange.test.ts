import { createStore, type AppStore, type ThunkServices } from '@/app/store';
import { MINUTE_MS, overridePhoneTimeZone, toIsoInstant } from '@/domain/time';
import { pageReceived } from '@/redux/cache/cacheSlice';
import { updateTasks } from '@/redux/tasks/bulkChanges';
import { completeTask } from '@/redux/tasks/taskCompletion';
import { createTask, taskSelectors, updateTask } from '@/redux/tasks/tasks';
import type { Occurrence } from '@/services/api/types';
import { createLinkedStore } from '@/testing/linkedReminders';
import { buildTask } from '@/testing/planRecords';
import { buildOccurrence, buildReminder, TEST_USER } from '@/testing/records';
import { buildSyncPage, TEST_NOW } from '@/testing/store';
import {
  listZoneMoveEffects,
  moveToTimeZone,
  predictTaskMove,
  selectMovableReminders,
} from './timeZoneChange';

test('a move to a zone where today’s time has passed is announced', () => {
  const reminder = buildReminder({
    due_at: '2027-01-08T10:00:00Z',
    repeat_rule: 'FREQ=DAILY',
  });

  expect(
    listZoneMoveEffects(reminder, [], new Map(), 'Asia/Tokyo', TEST_NOW),
  ).toEqual([{ kind: 'dropped', scheduledAt: Date.parse(reminder.due_at) }]);
});

test('a dropped occurrence that was due after midnight in the new zone is announced', () => {
  const reminder = buildReminder({
    due_at: '2027-01-08T17:00:00Z',
    repeat_rule: 'FREQ=DAILY',
  });

  expect(
    listZoneMoveEffects(reminder, [], new Map(), 'Asia/Tokyo', TEST_NOW),
  ).toEqual([{ kind: 'dropped', scheduledAt: Date.parse(reminder.due_at) }]);
});

describe('a move of a linked reminder', () => {
  const halfHour = { lead: { minutes: 30 } };
  const dropped = {
    kind: 'dropped',
    scheduledAt: Date.parse('2027-01-08T11:30:00Z'),
  };

  function listEffects(
    store: AppStore,
    timeZone: string,
    occurrences: Occurrence[] = [],
  ) {
    return selectMovableReminders(store.getState()).flatMap(reminder => {
      const task = taskSelectors.selectById(
        store.getState(),
        reminder.source_id,
      );
      const movedTask = task && predictTaskMove(task, TEST_USER, timeZone);
      return listZoneMoveEffects(
        reminder,
        occurrences,
        new Map(),
        timeZone,
        TEST_NOW,
        movedTask,
      );
    });
  }

  test.each([
    ['the owner', []],
    ['a contact', ['contact-id']],
  ])(
    'to %s is announced if its task moves into the past',
    (_recipient, recipient_ids) => {
      const { store } = createLinkedStore(
        'task',
        { due_at: '2027-01-08T12:00:00Z' },
        { ...halfHour, recipient_ids },
      );

      expect(listEffects(store, 'Asia/Tokyo')).toEqual([dropped]);
    },
  );

  test('is announced if it restarts an escalation', () => {
    const due_at = toIsoInstant(TEST_NOW - MINUTE_MS);
    const { store } = createLinkedStore(
      'task',
      { due_at: toIsoInstant(TEST_NOW + 29 * MINUTE_MS) },
      { ...halfHour, due_at, next_due_at: null },
    );
    const occurrence = buildOccurrence(buildReminder({ due_at }));

    expect(listEffects(store, 'America/New_York', [occurrence])).toMatchObject([
      { kind: 'restarted' },
    ]);
  });

  test('is announced if the time of its habit has passed', () => {
    const { store } = createLinkedStore(
      'habit',
      {},
      { lead: { days: 0, time: '11:30' } },
    );

    expect(listEffects(store, 'Asia/Tokyo')).toEqual([dropped]);
  });

  test('is not announced if it is sent at once for a task that is still ahead', () => {
    const { store } = createLinkedStore(
      'task',
      { due_at: '2027-01-08T18:15:00Z' },
      halfHour,
    );

    expect(listEffects(store, 'Asia/Tokyo')).toEqual([]);
  });

  test('is not announced if its task moves past midnight in its zone', () => {
    const { store } = createLinkedStore(
      'task',
      { due_at: '2027-01-08T22:00:00Z' },
      { ...halfHour, recipient_ids: ['contact-id'] },
    );

    expect(listEffects(store, 'America/New_York')).toEqual([]);
  });
});

describe('a move from London on a phone in New York', () => {
  const timeZone = 'America/New_York';
  const newYorkDueAt = '2027-01-09T20:00:00Z';
  const londonTask = buildTask({
    due_at: '2027-01-08T15:00:00Z',
    repeat_rule: 'FREQ=DAILY',
    scheduled_date: '2027-01-08',
    scheduled_time: '15:00',
  });
  let store: AppStore;

  function listDueTimesAfterMove() {
    store.dispatch(moveToTimeZone(TEST_USER, timeZone));
    return taskSelectors
      .selectAll(store.getState())
      .filter(task => !task.done_at)
      .map(task => task.due_at);
  }

  beforeEach(() => {
    overridePhoneTimeZone(timeZone);
    store = createStore({
      platform: {
        clock: { now: () => TEST_NOW },
        device: { getTimeZone: () => timeZone },
      },
    } as ThunkServices);
    store.dispatch(pageReceived(buildSyncPage({ tasks: [londonTask] })));
  });

  afterEach(() => overridePhoneTimeZone(undefined));

  test('keeps the wall-clock time of a task from London', () => {
    expect(listDueTimesAfterMove()).toEqual(['2027-01-08T20:00:00Z']);
  });

  test('does not shift a task that was created there', () => {
    store.dispatch(
      createTask({ id: buildTask().id, title: 'Museum', due_at: newYorkDueAt }),
    );

    expect(listDueTimesAfterMove()).toContain(newYorkDueAt);
  });

  test('does not shift a task that was rescheduled there', () => {
    store.dispatch(updateTask(londonTask.id, { due_at: newYorkDueAt }));

    expect(listDueTimesAfterMove()).toEqual([newYorkDueAt]);
  });

  test('does not shift a task that a bulk change rescheduled there', () => {
    store.dispatch(
      updateTasks([londonTask.id], () => ({ due_at: newYorkDueAt })),
    );

    expect(listDueTimesAfterMove()).toEqual([newYorkDueAt]);
  });

  test('does not shift the successor of a task that was completed there', () => {
    store.dispatch(completeTask(londonTask.id));

    expect(listDueTimesAfterMove()).toEqual([newYorkDueAt]);
  });
});
