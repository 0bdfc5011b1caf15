import type { AppThunk } from '@/app/store';
import { pageReceived } from '@/redux/cache/cacheSlice';
import { selectUnconfirmedItems } from '@/redux/reminders/reminderLists';
import { moveToTimeZone } from '@/redux/reminders/timeZoneChange';
import { createLinkedStore } from '@/testing/linkedReminders';
import { buildTask } from '@/testing/planRecords';
import {
  buildReminder,
  buildSentOccurrence,
  TEST_USER,
} from '@/testing/records';
import { buildSyncPage, createTestStore, TEST_NOW } from '@/testing/store';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { completeTask, reopenTask } from './taskCompletion';
import { deleteTask, taskSelectors, updateTask } from './tasks';

jest.useFakeTimers();

function createScenario(repeatRule: string | null = null) {
  const task = buildTask({
    due_at: '2027-01-08T12:00:00Z',
    repeat_rule: repeatRule,
  });
  const reminder = buildReminder({
    title: task.title,
    due_at: '2027-01-08T09:00:00Z',
    next_due_at: '2027-01-08T11:00:00Z',
    lead: { minutes: 60 },
    source_kind: 'task',
    source_id: task.id,
  });
  const store = createTestStore({ tasks: [task], reminders: [reminder] });
  const getReminder = () =>
    reminderSelectors.selectById(store.getState(), reminder.id);
  return { store, task, reminder, getReminder };
}

test('completing a task cancels its reminder', () => {
  const { store, task, getReminder } = createScenario();

  store.dispatch(completeTask(task.id));

  expect(getReminder()?.next_due_at).toBeNull();
});

test.each([null, 'FREQ=WEEKLY'])(
  'reopening restores the task and its reminder (repeat rule %s)',
  repeatRule => {
    const { store, task, reminder, getReminder } = createScenario(repeatRule);
    store.dispatch(completeTask(task.id));

    store.dispatch(reopenTask(task.id));

    expect(taskSelectors.selectAll(store.getState())).toEqual([task]);
    expect(getReminder()).toMatchObject(reminder);
  },
);

test('reopening keeps an edited successor with its reminder', () => {
  const { store, task, getReminder } = createScenario('FREQ=WEEKLY');
  const { id } = store.dispatch(completeTask(task.id)).successor!;
  store.dispatch(updateTask(id, { title: 'Glass' }));

  store.dispatch(reopenTask(task.id));

  expect(taskSelectors.selectById(store.getState(), id)?.title).toBe('Glass');
  expect(getReminder()?.source_id).toBe(id);
});

test('reopening an edited task deletes its unedited successor', () => {
  const { store, task } = createScenario('FREQ=WEEKLY');
  store.dispatch(updateTask(task.id, { title: 'Glass' }));
  const editedTask = taskSelectors.selectById(store.getState(), task.id)!;
  store.dispatch(completeTask(editedTask.id));

  store.dispatch(reopenTask(task.id));

  expect(taskSelectors.selectAll(store.getState())).toEqual([editedTask]);
});

test('undo reopens a task whose completion was already released', () => {
  const { store, task } = createScenario();
  const { undo } = store.dispatch(completeTask(task.id));
  jest.runAllTimers();

  undo!();

  expect(taskSelectors.selectAll(store.getState())).toEqual([task]);
});

test('the reminder follows a new title and due time', () => {
  const { store, task, getReminder } = createScenario();

  store.dispatch(
    updateTask(task.id, { title: 'Glass', due_at: '2027-01-09T15:00:00Z' }),
  );

  expect(getReminder()).toMatchObject({
    title: 'Glass',
    next_due_at: '2027-01-09T14:00:00Z',
  });
});

test('moving a done task does not reschedule its reminder', () => {
  const { store, task, getReminder } = createScenario();
  store.dispatch(completeTask(task.id));

  store.dispatch(updateTask(task.id, { due_at: '2027-01-09T15:00:00Z' }));

  expect(getReminder()?.next_due_at).toBeNull();
});

test('deleting a task deletes its reminder', () => {
  const { store, task, getReminder } = createScenario();

  store.dispatch(deleteTask(task));

  expect(getReminder()).toBeUndefined();
});

test('a postponed task repeats on its scheduled day', () => {
  const { store, task } = createScenario('FREQ=MONTHLY');
  store.dispatch(updateTask(task.id, { due_at: '2027-01-09T15:00:00Z' }));

  const { successor } = store.dispatch(completeTask(task.id));

  expect(successor?.due_at).toBe('2027-02-08T12:00:00Z');
});

describe('a reminder that was set for an overdue weekly task', () => {
  const createOverdueScenario = () =>
    createLinkedStore(
      'task',
      { due_date: '2027-01-04', repeat_rule: 'FREQ=WEEKLY' },
      { due_at: '2027-01-08T10:00:00Z' },
    );

  test('moves to the due date of the successor', () => {
    const { store, sourceId, getReminder } = createOverdueScenario();

    store.dispatch(completeTask(sourceId));

    expect(getReminder().next_due_at).toBe('2027-01-11T10:00:00Z');
  });

  test('moves to the due date of the successor after a postponement', () => {
    const { store, sourceId, getReminder } = createOverdueScenario();
    store.dispatch(updateTask(sourceId, { due_date: '2027-01-10' }));

    store.dispatch(completeTask(sourceId));

    expect(getReminder().next_due_at).toBe('2027-01-11T10:00:00Z');
  });

  test('returns to today when the task is reopened', () => {
    const { store, sourceId, getReminder } = createOverdueScenario();
    store.dispatch(completeTask(sourceId));

    store.dispatch(reopenTask(sourceId));

    expect(getReminder().next_due_at).toBe('2027-01-08T10:00:00Z');
  });
});

test('a task and its reminder keep their wall-clock times in a new zone', () => {
  const { store, getSource, getReminder } = createLinkedStore(
    'task',
    { due_at: '2027-01-08T16:00:00Z' },
    { lead: { days: 0, time: '09:00' } },
  );

  store.dispatch(moveToTimeZone(TEST_USER, 'America/Chicago'));

  expect(getSource()).toMatchObject({ due_at: '2027-01-08T22:00:00Z' });
  expect(getReminder().next_due_at).toBe('2027-01-08T15:00:00Z');
});

test.each([
  ['completing', completeTask],
  ['postponing', (id: string) => updateTask(id, { due_date: '2027-01-09' })],
])(
  '%s a task removes its unanswered reminder from Home',
  (_name, changeTask: (id: string) => AppThunk<unknown>) => {
    const { store, sourceId, getReminder } = createLinkedStore(
      'task',
      { due_date: '2027-01-08' },
      { lead: { days: 0, time: '09:00' } },
    );
    const occurrence = buildSentOccurrence(getReminder());
    occurrence.status = occurrence.deliveries[0]!.status = 'exhausted';
    store.dispatch(pageReceived(buildSyncPage({ occurrences: [occurrence] })));
    expect(selectUnconfirmedItems(store.getState(), TEST_NOW)).toHaveLength(1);

    store.dispatch(changeTask(sourceId));

    expect(selectUnconfirmedItems(store.getState(), TEST_NOW)).toEqual([]);
  },
);
