import type { Occurrence, Reminder } from '@/services/api/types';
import {
  buildContact,
  buildOccurrence,
  buildReminder,
} from '@/testing/records';
import vectors from '../../../test-vectors/outcomes.json';
import { MINUTE_MS, toIsoInstant } from '../time';
import { buildHistory } from './history';
import { predictAcknowledgement, type Delivery } from './occurrences';
import { classifyDelivery, computeRate, type OutcomeKind } from './outcomes';

const TODAY = '2027-01-08';
const DUE_AT = Date.parse('2027-01-08T10:00:00Z');
const dad = buildContact({ time_zone: 'UTC' });

function buildDailyReminder(fields: Partial<Reminder> = {}): Reminder {
  return buildReminder({
    repeat_rule: 'FREQ=DAILY',
    channels: ['sms'],
    recipient_ids: [dad.id],
    includes_owner: false,
    ...fields,
  });
}

function buildConfirmedReminder(
  delayMinutes: number,
  fields?: Partial<Reminder>,
): [Reminder, Occurrence[]] {
  const reminder = buildDailyReminder(fields);
  return [
    reminder,
    [
      predictAcknowledgement(
        buildOccurrence(reminder),
        DUE_AT + delayMinutes * MINUTE_MS,
      ),
    ],
  ];
}

test.each(vectors.deliveries)('$name', vector => {
  const activeDelivery = buildOccurrence(buildReminder()).deliveries[0]!;
  const delivery: Delivery = {
    ...activeDelivery,
    status: vector.status as Delivery['status'],
    ended_at: toIsoInstant(DUE_AT + vector.delay_minutes * MINUTE_MS),
    attempts: [
      {
        id: 'attempt',
        channel: 'sms',
        attempted_at: toIsoInstant(DUE_AT),
        result: vector.was_sent ? 'delivered' : 'failed',
        skip_reason: null,
        failure_reason: vector.was_sent ? null : 'rejected',
      },
    ],
  };

  expect(classifyDelivery(delivery, DUE_AT)).toBe(vector.expected);
});

test.each(vectors.rates)('$name', ({ counts, expected }) => {
  const kinds = Object.entries(counts).flatMap(([kind, count]) =>
    Array<OutcomeKind>(count).fill(kind as OutcomeKind),
  );

  expect(computeRate(kinds).percentage).toBe(expected);
});

test('reminders at one time share a cell, which shows the worst outcome', () => {
  const { rows, rate } = buildHistory(
    [buildConfirmedReminder(5), buildConfirmedReminder(45)],
    dad,
    TODAY,
  );

  expect(rows.map(({ key, cells }) => [key, cells.at(-1)])).toEqual([
    ['10:00', 'late'],
  ]);
  expect(rate.askedCount).toBe(2);
});

test('rows are in the time zone of the contact', () => {
  const { rows } = buildHistory(
    [buildConfirmedReminder(5)],
    { ...dad, time_zone: 'America/New_York' },
    TODAY,
  );

  expect(rows.map(row => row.key)).toEqual(['05:00']);
});

test('an hourly reminder is grouped by part of the day', () => {
  const { rows } = buildHistory(
    [[buildDailyReminder({ repeat_rule: 'FREQ=HOURLY' }), []]],
    dad,
    TODAY,
  );

  expect(rows.map(row => row.key)).toEqual(['morning', 'afternoon', 'evening']);
});

test('the reminder of a bill is not counted', () => {
  expect(
    buildHistory(
      [buildConfirmedReminder(5, { source_kind: 'bill' })],
      dad,
      TODAY,
    ).rows,
  ).toEqual([]);
});

test('the history of the owner omits the outcomes of a contact', () => {
  expect(
    buildHistory([buildConfirmedReminder(5)], undefined, TODAY).rows,
  ).toEqual([]);
});

test.each([
  [true, 'confirmed_by_other'],
  [false, 'confirmed'],
])(
  'with is_one_acknowledgement_enough=%s, the owner’s answer gives a contact the outcome %s',
  (isOneEnough, expected) => {
    const reminder = buildConfirmedReminder(5, {
      includes_owner: true,
      is_one_acknowledgement_enough: isOneEnough,
    });

    const { rows } = buildHistory([reminder], dad, TODAY);

    expect(rows[0]!.cells.at(-1)).toBe(expected);
  },
);
