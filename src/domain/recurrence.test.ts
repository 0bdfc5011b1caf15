import vectors from '../../test-vectors/recurrence.json';
import {
  expandSchedule,
  listOccurrences,
  moveStartToNextOccurrence,
} from './recurrence';
import { moveRuleToDate } from './repeatRules';
import { getOccurrenceId } from './reminders/occurrences';
import { DAY_MS, toIsoInstant } from './time';

test.each(vectors.expansions)('$name', vector => {
  const schedule = {
    startAt: Date.parse(vector.start_at),
    timeZone: vector.time_zone,
    repeatRule: vector.repeat_rule,
  };

  expect(
    listOccurrences(
      schedule,
      Date.parse(vector.from),
      Date.parse(vector.to),
    ).map(toIsoInstant),
  ).toEqual(vector.expected);
});

test.each(vectors.keys)('$name', vector => {
  const schedule = {
    startAt: Date.parse(vector.start_at),
    timeZone: vector.time_zone,
    repeatRule: vector.repeat_rule,
    timesOfDay: vector.times_of_day,
  };

  const occurrences = expandSchedule(
    schedule,
    Date.parse(vector.from),
    Infinity,
  );

  expect(
    occurrences.map(({ key, scheduledAt }) => [
      `${key.local_date}/${key.slot}`,
      toIsoInstant(scheduledAt),
    ]),
  ).toEqual(Object.entries(vector.expected));
});

test('an occurrence has the id that the server derives', () => {
  const { reminder_id, expected, ...key } = vectors.occurrence_id;

  expect(getOccurrenceId(reminder_id, key)).toBe(expected);
});

test.each(['FREQ=MONTHLY', 'FREQ=WEEKLY;INTERVAL=2;COUNT=5'])(
  'moving the start of %s keeps the later occurrences',
  repeatRule => {
    const schedule = {
      startAt: Date.parse('2027-01-31T09:00:00Z'),
      timeZone: 'UTC',
      repeatRule,
    };
    const [from, to] = [
      Date.parse('2027-02-10T00:00:00Z'),
      Date.parse('2027-06-01T00:00:00Z'),
    ];

    expect(
      listOccurrences(moveStartToNextOccurrence(schedule, from), 0, to),
    ).toEqual(listOccurrences(schedule, from, to));
  },
);

test.each([
  ['Pacific/Auckland', '2026-12-31T11:30:00Z'],
  ['Pacific/Honolulu', '2027-01-01T09:30:00Z'],
])(
  'a yearly occurrence in %s is found although its UTC month differs',
  (timeZone, instant) => {
    const startAt = Date.parse(instant);
    const expected = startAt + 365 * DAY_MS;

    expect(
      listOccurrences(
        { startAt, timeZone, repeatRule: 'FREQ=YEARLY' },
        expected,
        expected + 1,
      ),
    ).toEqual([expected]);
  },
);

test.each([
  ['FREQ=WEEKLY;BYDAY=TU', 'FREQ=WEEKLY;BYDAY=WE'],
  ['FREQ=WEEKLY;BYDAY=MO,TU', 'FREQ=WEEKLY;BYDAY=MO,TU'],
  ['FREQ=MONTHLY;BYDAY=1TU', 'FREQ=MONTHLY;BYDAY=3WE'],
  [
    'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=29',
    'FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=20',
  ],
])('%s moved to Wednesday 20 January is %s', (rule, expected) => {
  expect(moveRuleToDate(rule, '2027-01-20')).toBe(expected);
});

test('a range includes a time of day that is earlier than that of the start', () => {
  const schedule = {
    startAt: Date.parse('2027-01-01T22:00+11:00'),
    timeZone: 'Australia/Sydney',
    repeatRule: 'FREQ=MONTHLY',
    timesOfDay: [
      { slot: 0, time: '22:00' },
      { slot: 1, time: '07:00' },
    ],
  };

  expect(
    listOccurrences(
      schedule,
      Date.parse('2027-02-01T06:00+11:00'),
      Date.parse('2027-02-01T08:00+11:00'),
    ),
  ).toEqual([Date.parse('2027-02-01T07:00+11:00')]);
});
