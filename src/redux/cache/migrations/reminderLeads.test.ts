import { createId } from '@/domain/ids';
import type { Write } from '@/redux/sync/writes';
import { buildBill } from '@/testing/money';
import { buildEvent, buildTask } from '@/testing/planRecords';
import { buildReminder } from '@/testing/records';
import type { StoredRecord, StoredRecords } from './migrateCache';
import { REMINDER_LEADS_MIGRATION } from './reminderLeads';

const event = buildEvent({
  repeat_rule: 'FREQ=DAILY',
  excluded_dates: ['2027-01-13'],
});
const eventReminder = buildReminder({
  due_at: '2027-01-07T20:00:00Z',
  repeat_rule: 'FREQ=DAILY',
  source_kind: 'event',
  source_id: event.id,
});
const task = buildTask({ due_date: '2027-01-10' });
const bill = {
  ...buildBill({ repeat_rule: 'FREQ=WEEKLY' }),
  reminder_lead_days: 7,
};
const recordsByEntity: Record<string, StoredRecord[]> = {
  events: [event],
  reminders: [eventReminder],
  tasks: [task],
  bills: [bill],
};
const records: StoredRecords = {
  list: entity => recordsByEntity[entity] ?? [],
  find: (entity, id) => records.list(entity).find(record => record.id === id),
};

function migrateBodies(method: 'post' | 'patch', url: string, body: object) {
  const write: Write = {
    label: '',
    request: { method, url, body },
    changes: [],
  };
  return REMINDER_LEADS_MIGRATION.migrateWrite!(write, records).map(
    ({ request }) => request.body,
  );
}

test('a cached reminder gets a lead in place of its rule', () => {
  expect(
    REMINDER_LEADS_MIGRATION.migrateRecord!(
      'reminders',
      eventReminder,
      records,
    ),
  ).toMatchObject({
    lead: { minutes: 870 },
    repeat_rule: null,
  });
});

test.each([
  ['2027-01-09T20:00:00Z', { days: 1, time: '20:00' }],
  ['2027-01-11T09:00:00Z', null],
])(
  'a queued reminder at %s for a task due on the 10th has the lead %j',
  (due_at, lead) => {
    const body = {
      id: createId(),
      due_at,
      time_zone: 'UTC',
      source_kind: 'task',
      source_id: task.id,
    };

    expect(migrateBodies('post', '/reminders', body)).toMatchObject([{ lead }]);
  },
);

test('a queued change of time becomes a change of lead', () => {
  const bodies = migrateBodies('patch', `/reminders/${eventReminder.id}`, {
    due_at: '2027-01-08T10:00:00Z',
  });

  expect(bodies).toMatchObject([{ lead: { minutes: 30 }, repeat_rule: null }]);
});

test.each([
  ['2027-01-11', [{ local_date: '2027-01-12', slot: 0 }]],
  ['2027-01-12', []],
])(
  'a queued skip on %s names the event’s date, unless that is deleted',
  (local_date, expected) => {
    expect(
      migrateBodies('post', `/reminders/${eventReminder.id}/skip`, {
        local_date,
        slot: 0,
      }),
    ).toEqual(expected);
  },
);

test('a queued bill loses its lead days', () => {
  expect(
    migrateBodies('patch', `/bills/${bill.id}`, {
      amount: 100,
      reminder_lead_days: 3,
    }),
  ).toEqual([{ amount: 100 }]);
});

test('a queued confirmation names the due date that it announced', () => {
  const bodies = migrateBodies('post', `/bills/${bill.id}/confirmations`, {
    reminder_date: '2027-01-10',
  });

  expect(bodies).toEqual([{ reminder_date: '2027-01-17' }]);
});

test.each([
  ['bill', 'Pay Gas (flat) (64,20 €)', 'Pay Gas (flat)'],
  ['debt', 'Pay back €30.00 for Flat 4B', 'Settle up in Flat 4B'],
] as const)(
  'the default title of a %s reminder loses its amount',
  (source_kind, title, expected) => {
    const reminder = buildReminder({ source_kind, title });

    expect(
      REMINDER_LEADS_MIGRATION.migrateRecord!('reminders', reminder, records)
        .title,
    ).toBe(expected);
  },
);
