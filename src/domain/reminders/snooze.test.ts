import {
  buildOccurrenceTarget,
  buildReminder,
  TEST_USER,
} from '@/testing/records';
import { toIsoInstant } from '../time';
import { createPlannedItem } from './reminderList';
import { findSnoozeSkipReason, getNextMorning } from './snooze';

test.each([
  ['2027-01-09T00:20:00Z', '2027-01-09T09:00:00Z'],
  ['2027-01-09T08:00:00Z', '2027-01-10T09:00:00Z'],
  ['2027-01-09T23:40:00Z', '2027-01-10T09:00:00Z'],
])('the morning after %s is %s', (now, expected) => {
  expect(toIsoInstant(getNextMorning(Date.parse(now)))).toBe(expected);
});

test.each([
  ['2027-01-08T21:30:00Z', null],
  ['2027-01-08T22:30:00Z', 'outside_calling_hours'],
])('a call snoozed until %s has the skip reason %s', (until, expected) => {
  const reminder = buildReminder({ channels: ['voice'] });
  const item = createPlannedItem(reminder, buildOccurrenceTarget(reminder));

  const skipReason = findSnoozeSkipReason([item], Date.parse(until), {
    owner: { ...TEST_USER, phone: '+447400100000' },
    contactsById: new Map(),
    availableChannels: ['voice'],
  });

  expect(skipReason).toBe(expected);
});
