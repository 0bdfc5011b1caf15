import {
  predictAcknowledgement,
  predictSkip,
  predictSnooze,
} from '@/domain/reminders/occurrences';
import type { Pausable } from '@/domain/reminders/pauses';
import { listPlannedOccurrences } from '@/domain/reminders/schedule';
import { listTodayChanges } from '@/domain/reminders/todayChanges';
import { setRepeatEnd } from '@/domain/repeatEnd';
import { toIsoInstant } from '@/domain/time';
import type { Occurrence } from '@/services/api/types';
import {
  buildOccurrence,
  buildReminder,
  buildSentOccurrence,
} from '@/testing/records';
import { describeTodayChange } from '@/text/reminders/todayChanges';
import {
  canReplaceWithheldSlots,
  changeDate,
  changeRepeatRule,
  changeTime,
  createScheduleValues,
  hasPassedTime,
  keepRemainingCount,
  replaceWithheldSlots,
  toScheduleFields,
  type ScheduleContext,
  type ScheduleValues,
} from './reminderSchedule';

const now = Date.parse('2027-01-08T09:02:00Z');
const THREE_TIMES = [
  { slot: 0, time: '08:00' },
  { slot: 1, time: '14:00' },
  { slot: 2, time: '20:00' },
];
const COURSE: ScheduleValues = {
  date: '2027-01-08',
  timesOfDay: THREE_TIMES,
  timeZone: 'Europe/London',
  repeatRule: setRepeatEnd('FREQ=DAILY', '2027-01-08', {
    kind: 'days',
    count: 10,
  }),
};

function listDueTimes(values: ScheduleValues, context: ScheduleContext) {
  return listPlannedOccurrences(
    toScheduleFields(values, context),
    context.now,
    Infinity,
    100,
  ).map(({ scheduledAt }) => toIsoInstant(scheduledAt));
}

test('a course keeps its number of days when it starts a day later', () => {
  expect(listDueTimes(changeDate(COURSE, '2027-01-09'), { now })).toHaveLength(
    30,
  );
});

test.each([
  ['days', 'FREQ=DAILY;UNTIL=20270308', 'FREQ=DAILY;UNTIL=20270309'],
  ['date', 'FREQ=DAILY;UNTIL=20270117', 'FREQ=DAILY;UNTIL=20270117'],
] as const)(
  'a later start keeps an end that was chosen as %s',
  (endKind, repeatRule, expected) => {
    expect(
      changeDate({ ...COURSE, repeatRule }, '2027-01-09', endKind).repeatRule,
    ).toBe(expected);
  },
);

test.each([
  ['a time is removed', { timesOfDay: THREE_TIMES.slice(0, 2) }],
  [
    'a time is added',
    { timesOfDay: [...THREE_TIMES, { slot: 3, time: '23:00' }] },
  ],
  ['it becomes every 2 days', { repeatRule: 'FREQ=DAILY;INTERVAL=2;COUNT=21' }],
  [
    'it becomes hourly',
    {
      timesOfDay: THREE_TIMES.slice(0, 1),
      repeatRule: 'FREQ=HOURLY;INTERVAL=4;COUNT=21',
    },
  ],
])('8 of 21 times still remain after %s', (_name, changes) => {
  const savedSchedule = buildReminder({
    due_at: '2027-01-04T08:00:00Z',
    repeat_rule: 'FREQ=DAILY;COUNT=21',
    times_of_day: THREE_TIMES,
  });
  const context = { now, savedSchedule };
  const previous = createScheduleValues(savedSchedule);

  const values = keepRemainingCount(
    previous,
    { ...previous, ...changes },
    context,
  );

  expect(listDueTimes(values, context)).toHaveLength(8);
});

test('a course of 30 times that starts today counts from the next time', () => {
  const times = listDueTimes(
    { ...COURSE, repeatRule: 'FREQ=DAILY;COUNT=30' },
    { now },
  );

  expect([times[0], times.length]).toEqual(['2027-01-08T14:00:00Z', 30]);
});

test('a weekday that is added on Tuesday is due in the same week', () => {
  const savedSchedule = buildReminder({
    due_at: '2027-01-04T10:00:00Z',
    repeat_rule: 'FREQ=WEEKLY',
  });
  const values = changeRepeatRule(
    createScheduleValues(savedSchedule),
    'FREQ=WEEKLY;BYDAY=MO,TH',
  );

  const [nextTime] = listDueTimes(values, {
    now: Date.parse('2027-01-12T12:00:00Z'),
    savedSchedule,
  });

  expect(nextTime).toBe('2027-01-14T10:00:00Z');
});

test('a repeat that starts in the daylight-saving gap is late on that day only', () => {
  const values = {
    ...COURSE,
    date: '2027-03-28',
    timesOfDay: [{ slot: 0, time: '01:30' }],
    repeatRule: 'FREQ=DAILY;COUNT=2',
  };

  expect(listDueTimes(values, { now })).toEqual([
    '2027-03-28T01:30:00Z',
    '2027-03-29T00:30:00Z',
  ]);
});

test('a time that has passed today means tomorrow', () => {
  const values = createScheduleValues(buildReminder());

  expect(changeTime(values, { slot: 0, time: '07:00' }, { now }).date).toBe(
    '2027-01-09',
  );
});

test('a time is not added twice', () => {
  expect(
    changeTime(COURSE, { slot: 3, time: '14:00' }, { now }).timesOfDay,
  ).toEqual(THREE_TIMES);
});

test('a past time is valid only for the reminder that already has it', () => {
  const savedSchedule = buildReminder({ due_at: '2027-01-07T10:00:00Z' });
  const values = createScheduleValues(savedSchedule);

  expect(hasPassedTime(values, { now })).toBe(true);
  expect(hasPassedTime(values, { now, savedSchedule })).toBe(false);
});

describe('an edit at 09:02 of a reminder at 09:00 and 20:00', () => {
  const reminder = buildReminder({
    due_at: '2027-01-08T09:00:00Z',
    repeat_rule: 'FREQ=DAILY',
    times_of_day: [
      { slot: 0, time: '09:00' },
      { slot: 1, time: '20:00' },
    ],
  });
  const context = { now, savedSchedule: reminder };
  const sent = buildSentOccurrence(reminder);
  const confirmed = predictAcknowledgement(sent, now);
  const paused: Occurrence = {
    ...sent,
    status: 'paused',
    deliveries: [{ ...sent.deliveries[0]!, status: 'paused' }],
  };
  const editTime = (slot: number, time: string) =>
    changeTime(createScheduleValues(reminder), { slot, time }, context);
  const listChanges = (
    values: ScheduleValues,
    occurrence: Occurrence,
    pause: Pausable = {},
  ) =>
    listTodayChanges(
      reminder,
      { ...reminder, ...pause, ...toScheduleFields(values, context) },
      [occurrence],
      new Map(),
      now,
    );

  test.each([
    [
      'The 09:00 one is already done, so nothing is sent at 11:00.',
      confirmed,
      editTime(0, '11:00'),
    ],
    [
      'The 09:00 one was skipped, so nothing is sent at 11:00.',
      predictSkip(buildOccurrence(reminder)),
      editTime(0, '11:00'),
    ],
    [
      'The 09:00 one was paused, so nothing is sent at 11:00.',
      paused,
      editTime(0, '11:00'),
    ],
    [
      'The 09:00 one stays snoozed until 10:00.',
      predictSnooze(sent, reminder, Date.parse('2027-01-08T10:00:00Z')),
      editTime(0, '11:00'),
    ],
    [
      'The 09:00 one isn’t confirmed, so it’s sent again at 11:00.',
      sent,
      editTime(0, '11:00'),
    ],
    [
      'The 09:00 one stops without being confirmed.',
      sent,
      editTime(0, '20:00'),
    ],
    ['The 20:00 one moves to 21:00.', sent, editTime(1, '21:00')],
    ['The 20:00 one won’t be sent today.', sent, editTime(1, '07:00')],
    ['One is sent today at 14:00.', sent, editTime(2, '14:00')],
  ])('is announced as "%s"', (expected, occurrence, values) => {
    expect(
      listChanges(values, occurrence).map(change =>
        describeTodayChange(change, values.timeZone, values.timeZone),
      ),
    ).toEqual([expected]);
  });

  test('announces no send for a time that is added during a pause', () => {
    const pause = { paused_at: toIsoInstant(now) };

    expect(listChanges(editTime(2, '14:00'), paused, pause)).toEqual([]);
  });

  test('announces nothing if only the end changes', () => {
    const values = changeRepeatRule(
      createScheduleValues(reminder),
      'FREQ=DAILY;COUNT=20',
    );

    expect(listChanges(values, sent)).toEqual([]);
  });

  test('cannot send a confirmed time again if tomorrow’s is skipped', () => {
    const values = editTime(0, '11:00');
    const changes = listChanges(values, confirmed);
    const skipped = predictSkip(
      buildOccurrence(reminder, '2027-01-09T09:00:00Z'),
    );

    expect(canReplaceWithheldSlots(values, changes, [confirmed])).toBe(true);
    expect(canReplaceWithheldSlots(values, changes, [skipped, confirmed])).toBe(
      false,
    );
  });

  test('sends a confirmed time again once it has another slot', () => {
    const values = editTime(0, '11:00');

    const replaced = replaceWithheldSlots(
      values,
      listChanges(values, confirmed),
      [confirmed],
    );

    expect(listChanges(replaced, confirmed)).toEqual([
      { kind: 'added', scheduledAt: Date.parse('2027-01-08T11:00:00Z') },
    ]);
  });
});
