import { createTaskSource } from '@/domain/reminders/reminderSource';
import type { Timing } from '@/domain/reminders/timings';
import type { Task } from '@/domain/tasks/task';
import { groupWrites } from '@/redux/sync/writeQueue';
import { updateTask } from '@/redux/tasks/tasks';
import { createLinkedStore } from '@/testing/linkedReminders';
import { listQueuedWrites, rejectFirstMutation } from '@/testing/store';
import { saveLinkedReminders } from './linkedReminders';
import { reminderSelectors } from './reminders';

const HALF_HOUR = { minutes: 30 };
const HOUR = { minutes: 60 };

test('a further lead of an event is sent like the first', () => {
  const { store, getReminder } = createLinkedStore(
    'event',
    {},
    { lead: HALF_HOUR, channels: ['sms'] },
  );

  store.dispatch(saveLinkedReminders(getReminder().source!, [HALF_HOUR, HOUR]));

  expect(listQueuedWrites(store).map(({ request }) => request)).toMatchObject([
    { method: 'post', body: { lead: HOUR, channels: ['sms'] } },
  ]);
});

test('a new lead of a task changes its reminder', () => {
  const { store, getReminder } = createLinkedStore(
    'task',
    { due_at: '2027-01-08T12:00:00Z' },
    { lead: HALF_HOUR },
  );

  store.dispatch(saveLinkedReminders(getReminder().source!, [HOUR]));

  expect(getReminder().next_due_at).toBe('2027-01-08T11:00:00Z');
});

test('unedited timings queue nothing', () => {
  const { store, getReminder } = createLinkedStore(
    'event',
    {},
    { lead: HALF_HOUR },
  );

  store.dispatch(saveLinkedReminders(getReminder().source!, null));

  expect(listQueuedWrites(store)).toEqual([]);
});

test('a removed lead is deleted', () => {
  const { store, getReminder } = createLinkedStore(
    'event',
    {},
    { lead: HALF_HOUR },
    { lead: HOUR },
  );

  store.dispatch(saveLinkedReminders(getReminder().source!, [HOUR]));

  expect(reminderSelectors.selectAll(store.getState())).toMatchObject([
    { lead: HOUR },
  ]);
});

test('removing a rejected reminder retries the save of its task without it', () => {
  const { store, sourceId, getSource } = createLinkedStore('task', {
    due_at: '2027-01-08T12:00:00Z',
  });
  const source = createTaskSource(getSource() as Task);
  const saveTask = (timings: Timing[]) =>
    store.dispatch(
      groupWrites(() => {
        store.dispatch(updateTask(sourceId, { title: 'Fix the shelf' }));
        store.dispatch(saveLinkedReminders(source, timings));
      }),
    );
  saveTask([HOUR]);
  rejectFirstMutation(store, { errorCode: 'reminders_limit_reached' });

  saveTask([]);

  expect(listQueuedWrites(store).map(({ request }) => request)).toMatchObject([
    { method: 'patch', body: { title: 'Fix the shelf' } },
    { method: 'delete' },
  ]);
});
