import {
  buildContact,
  buildNote,
  buildReminder,
  TEST_USER,
} from '@/testing/records';
import { buildEvent, buildTask, buildTaskStep } from '@/testing/planRecords';
import { createTestStore, type RecordsByEntity } from '@/testing/store';
import { updateTask } from '@/redux/tasks/tasks';
import { searchRecords, selectSearchIndex } from './searchIndex';

const TODAY = '2027-01-08';

function searchAccount(records: RecordsByEntity, query: string) {
  const state = createTestStore({ users: [TEST_USER], ...records }).getState();
  return searchRecords(selectSearchIndex(state, TODAY), query);
}

test('a name finds the person and their reminders', () => {
  const dad = buildContact({ name: 'Dad' });
  const reminder = buildReminder({ title: 'Tablets', recipient_ids: [dad.id] });

  const matches = searchAccount(
    { contacts: [dad], reminders: [reminder] },
    'dad',
  );

  expect(matches).toMatchObject({ person: [dad], reminder: [reminder] });
});

test('a task is found by one of its steps', () => {
  const task = buildTask({ title: 'Renew passport' });
  const step = buildTaskStep({ task_id: task.id, title: 'Get photos' });

  expect(
    searchAccount({ tasks: [task], task_steps: [step] }, 'photos').task,
  ).toEqual([task]);
});

test('a match in the title comes before one in the description', () => {
  const described = buildTask({
    title: 'Call',
    description: 'About the boiler',
    due_date: TODAY,
  });
  const titled = buildTask({ title: 'Boiler service' });

  expect(searchAccount({ tasks: [described, titled] }, 'boiler').task).toEqual([
    titled,
    described,
  ]);
});

test('an upcoming event comes before a past one', () => {
  const [past, upcoming] = ['2026-12-01', '2027-02-01'].map(date =>
    buildEvent({
      title: 'Dentist',
      start_at: `${date}T10:00:00Z`,
      end_at: `${date}T11:00:00Z`,
    }),
  );

  expect(
    searchAccount({ events: [past!, upcoming!] }, 'dentist').event,
  ).toEqual([upcoming, past]);
});

test('a repeat whose dates were all moved or deleted is not found', () => {
  const event = buildEvent({
    repeat_rule: 'FREQ=WEEKLY;COUNT=2',
    excluded_dates: ['2027-01-08', '2027-01-15'],
  });

  expect(searchAccount({ events: [event] }, 'dentist').event).toEqual([]);
});

test('a task with a reminder is listed once', () => {
  const task = buildTask({ title: 'Pay tax' });
  const reminder = buildReminder({
    title: 'Pay tax',
    source_kind: 'task',
    source_id: task.id,
  });

  expect(
    searchAccount({ tasks: [task], reminders: [reminder] }, 'tax'),
  ).toMatchObject({ task: [task], reminder: [] });
});

test('a note in the trash is not found', () => {
  const note = buildNote({
    title: 'Boiler',
    deleted_at: '2027-01-07T09:00:00Z',
  });

  expect(searchAccount({ notes: [note] }, 'boiler').note).toEqual([]);
});

test('an edit that has not synced is found', () => {
  const task = buildTask({ title: 'Call' });
  const store = createTestStore({ tasks: [task] });

  store.dispatch(updateTask(task.id, { title: 'Call the café' }));

  expect(
    searchRecords(selectSearchIndex(store.getState(), TODAY), 'CAFE').task,
  ).toHaveLength(1);
});
