import {
  predictAcknowledgement,
  predictSnooze,
} from '@/domain/reminders/occurrences';
import { HOUR_MS } from '@/domain/time';
import type { Occurrence, Reminder } from '@/services/api/types';
import { buildReminder, buildSentOccurrence } from '@/testing/records';
import { createTestStore, TEST_NOW } from '@/testing/store';
import { configureLocale } from '@/text/locale';
import { describeReminderStatus } from './reminderStatus';

const PAUSED_AT = '2027-01-08T08:58:00Z';

const dailyReminder = buildReminder({
  due_at: '2027-01-08T08:55:00Z',
  next_due_at: '2027-01-09T08:55:00Z',
  repeat_rule: 'FREQ=DAILY',
});
const sent = buildSentOccurrence(dailyReminder);
const snoozed = predictSnooze(sent, dailyReminder, TEST_NOW + HOUR_MS);
const confirmed = predictAcknowledgement(sent, TEST_NOW);
const partlyConfirmed: Occurrence = {
  ...sent,
  status: 'exhausted',
  deliveries: [...confirmed.deliveries, ...sent.deliveries],
};

beforeEach(() => configureLocale({ locale: 'en-GB', uses24HourClock: true }));

test.each<[string, Partial<Reminder>, Occurrence, RegExp]>([
  ['an escalating', {}, sent, /^Waiting · Today.* 08:55$/],
  ['a snoozed', {}, snoozed, /^Snoozed · Today.* 10:00$/],
  ['an upcoming', {}, confirmed, /^Tomorrow.* 08:55$/],
  ['a finished', { next_due_at: null }, confirmed, /^Confirmed · Today/],
  ['a snoozed, then paused', { paused_at: PAUSED_AT }, snoozed, /^Paused$/],
  [
    'a partly confirmed',
    { next_due_at: null },
    partlyConfirmed,
    /^1 of 2 confirmed/,
  ],
  ['a paused', { paused_at: PAUSED_AT }, confirmed, /^Paused$/],
  ['a settled debt', { source_kind: 'debt' }, confirmed, /^Paused$/],
  [
    'a temporarily paused',
    { paused_at: PAUSED_AT, paused_until: '2027-01-20T00:00:00Z' },
    confirmed,
    /^Paused · Next: .*20 Jan/,
  ],
])('describes %s reminder', (_name, fields, occurrence, expected) => {
  const reminder = { ...dailyReminder, ...fields };
  const store = createTestStore({
    reminders: [reminder],
    occurrences: [occurrence],
  });

  expect(describeReminderStatus(store.getState(), reminder, TEST_NOW)).toMatch(
    expected,
  );
});
