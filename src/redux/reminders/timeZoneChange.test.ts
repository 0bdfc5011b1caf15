import { buildReminder } from '@/testing/records';
import { TEST_NOW } from '@/testing/store';
import { listZoneMoveEffects } from './timeZoneChange';

test('a move to a zone where today’s time has passed is announced', () => {
  const reminder = buildReminder({
    due_at: '2027-01-08T10:00:00Z',
    repeat_rule: 'FREQ=DAILY',
  });

  expect(
    listZoneMoveEffects(reminder, [], new Map(), 'Asia/Tokyo', TEST_NOW),
  ).toEqual([{ kind: 'dropped', scheduledAt: Date.parse(reminder.due_at) }]);
});

test('a dropped occurrence that was due after midnight in the new zone is announced', () => {
  const reminder = buildReminder({
    due_at: '2027-01-08T17:00:00Z',
    repeat_rule: 'FREQ=DAILY',
  });

  expect(
    listZoneMoveEffects(reminder, [], new Map(), 'Asia/Tokyo', TEST_NOW),
  ).toEqual([{ kind: 'dropped', scheduledAt: Date.parse(reminder.due_at) }]);
});
