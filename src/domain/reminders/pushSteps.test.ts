import fc from 'fast-check';
import type { Occurrence, Reminder } from '@/services/api/types';
import { buildOccurrence, buildReminder, TEST_USER } from '@/testing/records';
import { TEST_NOW } from '@/testing/store';
import { groupBy, sortByNumber } from '../collections';
import { listOccurrences } from '../recurrence';
import { DAY_MS, MINUTE_MS, toIsoInstant } from '../time';
import { listPushSteps } from './pushSteps';
import { getReminderSchedule } from './schedule';
import type { StepContext } from './stepPlan';

const CONTEXT: StepContext = {
  owner: { ...TEST_USER, phone: '+447400100000' },
  contactsById: new Map(),
  availableChannels: ['push', 'sms', 'email'],
};

function listFireTimes(reminders: Reminder[], occurrences: Occurrence[] = []) {
  const sources = {
    context: CONTEXT,
    openReminders: [],
    scheduledReminders: sortByNumber(reminders, reminder =>
      Date.parse(reminder.next_due_at!),
    ),
    occurrencesByReminderId: groupBy(
      occurrences,
      occurrence => occurrence.reminder_id,
    ),
  };
  return listPushSteps(sources, TEST_NOW).map(step =>
    toIsoInstant(step.fireAt),
  );
}

test('push as the third channel fires after two gaps', () => {
  const reminder = buildReminder({
    channels: ['sms', 'email', 'push'],
    escalation_minutes: 15,
  });

  expect(listFireTimes([reminder])).toEqual(['2027-01-08T10:30:00Z']);
});

test('push moves up when the step before it is skipped', () => {
  expect(
    listFireTimes([buildReminder({ channels: ['voice', 'push'] })]),
  ).toEqual(['2027-01-08T10:00:00Z']);
});

test('each retry has a push', () => {
  const reminder = buildReminder({ channels: ['push', 'sms'], retry_count: 1 });

  expect(listFireTimes([reminder])).toEqual([
    '2027-01-08T10:00:00Z',
    '2027-01-08T10:20:00Z',
  ]);
});

test('a push that the next occurrence supersedes has no step', () => {
  const reminder = buildReminder({
    repeat_rule: 'FREQ=HOURLY',
    channels: ['sms', 'push'],
    escalation_minutes: 60,
  });

  expect(listFireTimes([reminder])).toEqual([]);
});

test('a reminder for other people only has no step', () => {
  expect(listFireTimes([buildReminder({ includes_owner: false })])).toEqual([]);
});

test('a repeat that has not synced for a week continues from today', () => {
  const reminder = buildReminder({
    due_at: '2027-01-01T10:00:00Z',
    repeat_rule: 'FREQ=DAILY',
  });

  expect(listFireTimes([reminder])[0]).toBe('2027-01-08T10:00:00Z');
});

test('skipped times do not count towards the 50 steps', () => {
  const reminder = buildReminder({ repeat_rule: 'FREQ=DAILY' });
  const getTime = (dayIndex: number) =>
    Date.parse(reminder.due_at) + dayIndex * DAY_MS;
  const skippedOccurrences = Array.from({ length: 60 }, (_, index) => ({
    ...buildOccurrence(reminder, getTime(60 - index)),
    status: 'cancelled' as const,
  }));

  const fireTimes = listFireTimes([reminder], skippedOccurrences);

  expect(fireTimes).toHaveLength(50);
  expect(fireTimes[1]).toBe(toIsoInstant(getTime(61)));
});

test('a reminder that is due later is included if its push fires earlier', () => {
  const delayedReminders = Array.from({ length: 50 }, () =>
    buildReminder({ channels: ['sms', 'push'], escalation_minutes: 30 }),
  );
  const laterReminder = buildReminder({ due_at: '2027-01-08T10:15:00Z' });

  expect(listFireTimes([...delayedReminders, laterReminder])[0]).toBe(
    '2027-01-08T10:15:00Z',
  );
});

test('the steps equal the first 50 times of all expanded schedules', () => {
  const reminderArbitrary = fc
    .record({
      due_at: fc
        .integer({ min: 1, max: 20_000 })
        .map(minutes => toIsoInstant(TEST_NOW + minutes * MINUTE_MS)),
      repeat_rule: fc.constantFrom(
        null,
        'FREQ=HOURLY',
        'FREQ=DAILY;COUNT=3',
        'FREQ=WEEKLY',
      ),
    })
    .map(buildReminder);

  fc.assert(
    fc.property(
      fc.array(reminderArbitrary, { maxLength: 70, size: 'max' }),
      reminders => {
        const allTimes = reminders.flatMap(reminder =>
          listOccurrences(
            getReminderSchedule(reminder),
            TEST_NOW,
            Infinity,
            50,
          ),
        );

        expect(listFireTimes(reminders)).toEqual(
          allTimes.map(toIsoInstant).sort().slice(0, 50),
        );
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});
