import type { Reminder } from '@/services/api/types';
import {
  buildContact,
  buildOccurrenceTarget,
  buildReminder,
  TEST_USER,
} from '@/testing/records';
import { TEST_NOW } from '@/testing/store';
import vectors from '../../../test-vectors/pauses.json';
import { toIsoInstant } from '../time';
import {
  findItemPauseEnd,
  findNextSentOccurrence,
  isRecipientPaused,
} from './pauses';
import { listPushSteps } from './pushSteps';
import { createPlannedItem } from './reminderList';

const PAUSE = {
  paused_at: toIsoInstant(TEST_NOW),
  paused_until: '2027-03-01T00:00:00Z',
};

function findFirstFireTime(reminder: Reminder): string | undefined {
  const [step] = listPushSteps(
    {
      context: {
        owner: TEST_USER,
        contactsById: new Map(),
        availableChannels: ['push'],
      },
      openReminders: [],
      scheduledReminders: [reminder],
      occurrencesByReminderId: new Map(),
    },
    TEST_NOW,
  );
  return step && toIsoInstant(step.fireAt);
}

test.each(vectors)('$name', vector => {
  const reminder = {
    ...vector.reminder,
    source_kind: vector.source_kind as Reminder['source_kind'],
  };

  expect(
    isRecipientPaused(reminder, vector.contact, Date.parse(vector.instant)),
  ).toBe(vector.expected);
});

test('the first trigger follows a long pause', () => {
  const reminder = buildReminder({
    repeat_rule: 'FREQ=DAILY',
    channels: ['push'],
    ...PAUSE,
  });

  expect(findFirstFireTime(reminder)).toBe('2027-03-01T10:00:00Z');
});

test('a pause without an end has no trigger', () => {
  const reminder = buildReminder({
    repeat_rule: 'FREQ=DAILY',
    channels: ['push'],
    ...PAUSE,
    paused_until: null,
  });

  expect(findFirstFireTime(reminder)).toBeUndefined();
});

test('resuming fires nothing that fell due during the pause', () => {
  const reminder = buildReminder({
    due_at: '2027-01-08T08:50:00Z',
    repeat_rule: 'FREQ=DAILY',
    channels: ['push'],
    retry_count: 3,
    paused_at: '2027-01-07T00:00:00Z',
    paused_until: toIsoInstant(TEST_NOW),
  });

  expect(findFirstFireTime(reminder)).toBe('2027-01-09T08:50:00Z');
});

test('the next sent occurrence follows the pause of the only recipient', () => {
  const dad = buildContact(PAUSE);
  const reminder = buildReminder({
    repeat_rule: 'FREQ=DAILY',
    recipient_ids: [dad.id],
    includes_owner: false,
  });

  const next = findNextSentOccurrence(
    reminder,
    [],
    new Map([[dad.id, dad]]),
    TEST_NOW,
  );

  expect(next?.key.local_date).toBe('2027-03-01');
});

test('an item is not paused while one recipient still gets it', () => {
  const dad = buildContact(PAUSE);
  const reminder = buildReminder({
    recipient_ids: [dad.id],
    includes_owner: true,
  });
  const item = createPlannedItem(reminder, buildOccurrenceTarget(reminder));

  expect(findItemPauseEnd(item, new Map([[dad.id, dad]]))).toBeNull();
});
