import type { Occurrence } from '@/services/api/types';
import { buildOccurrence, buildReminder } from '@/testing/records';
import { TEST_NOW } from '@/testing/store';
import { HOUR_MS } from '../time';
import { listRecentFailures } from './recentFailures';

function countFailures(
  status: Occurrence['status'],
  ageHours: number,
  reminder = buildReminder(),
) {
  const occurrence = {
    ...buildOccurrence(reminder, TEST_NOW - ageHours * HOUR_MS),
    status,
  };
  return listRecentFailures(
    [reminder],
    new Map([[reminder.id, [occurrence]]]),
    TEST_NOW,
  ).length;
}

test.each(['exhausted', 'missed'] as const)(
  'an occurrence that is %s is listed for 24 hours',
  status => {
    expect([countFailures(status, 23), countFailures(status, 24)]).toEqual([
      1, 0,
    ]);
  },
);

test('a confirmed occurrence is not listed', () => {
  expect(countFailures('acknowledged', 1)).toBe(0);
});

test('an appointment’s reminder is not listed', () => {
  expect(
    countFailures(
      'exhausted',
      1,
      buildReminder({ source_kind: 'appointment' }),
    ),
  ).toBe(0);
});
