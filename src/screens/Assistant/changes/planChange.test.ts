import type { AppStore } from '@/app/store';
import { DAY_MS } from '@/domain/time';
import { selectCardStatus, snapshotTaken } from '@/redux/assistant/assistant';
import { payBill } from '@/redux/bills/billPayments';
import { mutationDiscarded } from '@/redux/cache/cacheSlice';
import { updateEvent } from '@/redux/events/events';
import { confirmOccurrence } from '@/redux/reminders/reminderConfirmation';
import { completeTask } from '@/redux/tasks/taskCompletion';
import { deleteTask } from '@/redux/tasks/tasks';
import { buildChangeCard, receiveReply } from '@/testing/assistant';
import { buildBill, buildSpace } from '@/testing/money';
import { buildEvent, buildHabit, buildTask } from '@/testing/planRecords';
import {
  buildContact,
  buildOccurrenceTarget,
  buildReminder,
  buildSentOccurrence,
} from '@/testing/records';
import { createTestStore, listQueuedWrites, TEST_NOW } from '@/testing/store';
import {
  ALREADY_DONE,
  ALREADY_MOVED,
  DELETED,
  NO_TIME_OF_DAY,
  TIME_PASSED,
  type ChangeCard,
  type ChangePlan,
} from './changePlan';
import { confirmChange, planChange, toSnapshot } from './planChange';

const CONTEXT = { now: TEST_NOW, timeZone: 'Europe/London' };
const space = buildSpace();
const RECORDS = {
  contact: buildContact(),
  task: buildTask({ due_at: '2027-01-09T17:00:00Z' }),
  event: buildEvent(),
  habit: buildHabit(),
  bill: buildBill({ space_id: space.id, currency: space.currency }),
  reminder: buildReminder({
    due_at: '2027-01-08T08:00:00Z',
    next_due_at: '2027-01-08T20:00:00Z',
    repeat_rule: 'FREQ=DAILY',
    times_of_day: [
      { slot: 0, time: '08:00' },
      { slot: 1, time: '20:00' },
    ],
  }),
};
let store: AppStore;

beforeEach(() => {
  store = createTestStore({
    spaces: [space],
    contacts: [RECORDS.contact],
    tasks: [RECORDS.task],
    events: [RECORDS.event],
    habits: [RECORDS.habit],
    bills: [RECORDS.bill],
    reminders: [RECORDS.reminder],
    occurrences: [buildSentOccurrence(RECORDS.reminder)],
  });
});

function buildCard(
  action: ChangeCard['action'],
  kind: ChangeCard['target_kind'],
  fields: Partial<ChangeCard> = {},
): ChangeCard {
  return buildChangeCard({
    action,
    target_kind: kind,
    target_id: RECORDS[kind].id,
    ...fields,
  });
}

function getPlan(card: ChangeCard) {
  return planChange(store.getState(), card, CONTEXT) as ChangePlan;
}

function showCard(card: ChangeCard): ChangePlan {
  const plan = getPlan(card);
  store.dispatch(
    snapshotTaken({ cardId: card.id, snapshot: toSnapshot(plan) }),
  );
  return plan;
}

function confirmCard(card: ChangeCard, plan = showCard(card)) {
  return store.dispatch(confirmChange(card, plan, CONTEXT));
}

test.each([
  ['complete', 'task', '/complete'],
  ['complete', 'habit', '/check-ins'],
  ['complete', 'reminder', '/acknowledge'],
  ['skip', 'reminder', '/skip'],
  ['skip', 'bill', '/payments'],
  ['pause', 'contact', '/pause'],
] as const)(
  '%s on a %s queues the write of its own screen',
  (action, kind, path) => {
    confirmCard(buildCard(action, kind));

    expect(listQueuedWrites(store)[0]?.request.url).toContain(
      RECORDS[kind].id + path,
    );
  },
);

test('showing a card writes nothing', () => {
  showCard(buildCard('delete', 'task'));

  expect(listQueuedWrites(store)).toEqual([]);
});

test('a second Confirm writes nothing', () => {
  const card = buildCard('move', 'event', { shift_minutes: 60 });
  confirmCard(card);

  expect(confirmCard(card)).toBeUndefined();
  expect(listQueuedWrites(store)).toHaveLength(1);
});

test('Undo opens the card again', () => {
  const card = buildCard('delete', 'task');

  confirmCard(card)?.undo?.();

  expect(selectCardStatus(store.getState(), card.id)).toBe('open');
  expect(getPlan(card).after).toBe('Deleted');
});

test('a new day keeps the time and length of an event', () => {
  expect(
    getPlan(buildCard('move', 'event', { new_date: '2027-01-11' })),
  ).toMatchObject({
    before: 'Fri 8 Jan, 10:30 – 11:30',
    after: 'Mon 11 Jan, 10:30 – 11:30',
  });
});

test('an event is not moved into the past', () => {
  expect(getPlan(buildCard('move', 'event', { new_time: '08:00' }))).toBe(
    TIME_PASSED,
  );
});

test('Confirm writes nothing if the record changed after the card was drawn', () => {
  const card = buildCard('move', 'event', { shift_minutes: 60 });
  const shownPlan = showCard(card);
  store.dispatch(
    updateEvent(RECORDS.event.id, { start_at: '2027-01-08T10:00:00Z' }),
  );

  expect(confirmCard(card, shownPlan)).toBeUndefined();
  expect(listQueuedWrites(store)).toHaveLength(1);
});

test.each([
  ['done', completeTask(RECORDS.task.id), ALREADY_DONE],
  ['deleted', deleteTask(RECORDS.task), DELETED],
])('a card says that its task has since been %s', (_name, action, expected) => {
  const card = buildCard('move', 'task', { new_date: '2027-01-11' });
  showCard(card);

  store.dispatch(dispatch => void dispatch<unknown>(action));

  expect(getPlan(card)).toBe(expected);
});

test('a card does not pass on to the next dose once its own is confirmed', () => {
  const card = buildCard('skip', 'reminder');
  showCard(card);

  store.dispatch(confirmOccurrence(buildOccurrenceTarget(RECORDS.reminder)));

  expect(getPlan(card)).toEqual({
    reason: 'It’s already done for Fri 8 Jan, 08:00.',
  });
});

test('a card does not pay the next month once its own is settled', () => {
  const card = buildCard('complete', 'bill');
  showCard(card);

  store.dispatch(payBill({ bill: RECORDS.bill, dueDate: '2027-01-10' }, null));

  expect(getPlan(card)).toEqual({ reason: 'It’s already paid or skipped.' });
});

test('a payment keeps the date of its request', () => {
  const card = buildCard('complete', 'bill');

  receiveReply(store, { cards: [card] }, TEST_NOW - DAY_MS);

  expect(getPlan(card).after).toContain('on Thu 7 Jan');
});

test('the named part of the day chooses the dose', () => {
  const hours = { start_time: '17:00', end_time: '23:59' };

  expect(getPlan(buildCard('skip', 'reminder', { hours })).before).toBe(
    'Fri 8 Jan, 20:00',
  );
});

test('moving one date of a repeating reminder leaves its schedule', () => {
  const card = buildCard('move', 'reminder', {
    date: '2027-01-09',
    new_time: '10:00',
  });

  expect(getPlan(card).after).toBe('Snoozed until Sat 9 Jan, 10:00');
});

test('moving an announced appointment warns, and offers no Undo', () => {
  const appointment = buildEvent({
    contact_id: RECORDS.contact.id,
    reminder_lead_minutes: [60],
    reminder_channels: ['sms'],
  });
  store = createTestStore({
    events: [appointment],
    contacts: [RECORDS.contact],
  });
  const card = buildCard('move', 'event', {
    target_id: appointment.id,
    new_date: '2027-01-11',
  });

  expect(getPlan(card).eventQuestions?.announcesMove).toBe(true);
  expect(confirmCard(card)).toEqual({ message: 'Event moved' });
});

test('a shift that was saved elsewhere is not offered again', () => {
  const card = buildCard('move', 'task', { shift_minutes: 60 });

  store.dispatch(showCard(card).buildAction('all'));

  expect(getPlan(card)).toBe(ALREADY_MOVED);
});

test('a card whose mutation is discarded is no longer saved', () => {
  const card = buildCard('move', 'task', { new_date: '2027-01-11' });
  confirmCard(card);

  store.dispatch(mutationDiscarded(store.getState().cache.mutations[0]!.id));

  expect(selectCardStatus(store.getState(), card.id)).toBe('dismissed');
});

test('a record without a time of day does not move by an hour', () => {
  expect(getPlan(buildCard('move', 'bill', { shift_minutes: 60 }))).toBe(
    NO_TIME_OF_DAY,
  );
});

test('a moved event can end after midnight', () => {
  const card = buildCard('move', 'event', {
    new_time: '23:00',
    new_end_time: '01:00',
  });

  expect(getPlan(card).eventQuestions?.newInterval?.endAt).toBe(
    Date.parse('2027-01-09T01:00:00Z'),
  );
});

test('a snooze that ends during a pause is refused', () => {
  confirmCard(buildCard('pause', 'reminder'));
  const card = buildCard('snooze', 'reminder', {
    date: '2027-01-09',
    shift_minutes: 60,
  });

  expect(getPlan(card)).toEqual({ reason: expect.stringContaining('paused') });
});

test('skipping the same time of day again says that it is skipped', () => {
  const hours = { start_time: '05:00', end_time: '11:59' };
  confirmCard(buildCard('complete', 'reminder', { hours }));
  confirmCard(buildCard('skip', 'reminder', { hours, date: '2027-01-09' }));

  expect(getPlan(buildCard('skip', 'reminder', { hours }))).toMatchObject({
    reason: expect.stringContaining('already skipped'),
  });
});
