import { createStore, type AppStore, type ThunkServices } from '@/app/store';
import { overridePhoneTimeZone } from '@/domain/time';
import { pageReceived } from '@/redux/cache/cacheSlice';
import { updateTasks } from '@/redux/tasks/bulkChanges';
import { completeTask } from '@/redux/tasks/taskCompletion';
import { createTask, taskSelectors, updateTask } from '@/redux/tasks/tasks';
import { buildTask } from '@/testing/planRecords';
import { buildReminder, TEST_USER } from '@/testing/records';
import { buildSyncPage, TEST_NOW } from '@/testing/store';
import { listZoneMoveEffects, moveToTimeZone } from './timeZoneChange';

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
