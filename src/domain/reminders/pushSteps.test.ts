import fc from 'fast-check';
import type { Reminder } from '../../services/api/types';
import { buildReminder } from '../../testing/records';
import { TEST_NOW } from '../../testing/store';
import { listOccurrences } from '../recurrence';
import { MINUTE_MS, toIsoInstant } from '../time';
import { listPushSteps } from './pushSteps';
import { getReminderSchedule } from './schedule';

const listFireTimes = (reminders: Reminder[]) =>
  listPushSteps(reminders, new Map(), TEST_NOW).map(step =>
    toIsoInstant(step.fireAt),
  );

test('push as the third channel fires after two gaps', () => {
  const reminder = buildReminder({
    channels: ['sms', 'email', 'push'],
    escalation_minutes: 15,
  });

  expect(listFireTimes([reminder])).toEqual(['2027-01-08T10:30:00Z']);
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
    { numRuns: 30 },
  );
});
