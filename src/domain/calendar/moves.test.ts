import { buildInterval } from '@/testing/planRecords';
import { HOUR_MS, MINUTE_MS } from '../time';
import { applyMoveOffset } from './moves';

function parseInterval(start: string, end: string) {
  return { startAt: Date.parse(start), endAt: Date.parse(end) };
}

test.each([
  ['snaps to a quarter of an hour', 40, '10:45', '11:15'],
  ['keeps its time within half a step', 7, '10:07', '10:37'],
  ['stops at the start of the day', -900, '00:00', '00:30'],
])('a moved item %s', (_name, minutes, startTime, endTime) => {
  const offset = { dayCount: 0, timeMs: minutes * MINUTE_MS };

  expect(
    applyMoveOffset(buildInterval('10:07', '10:37'), '2027-01-08', offset),
  ).toEqual(buildInterval(startTime, endTime));
});

test('a moved item starts at 23:45 at the latest', () => {
  const offset = { dayCount: 0, timeMs: 20 * HOUR_MS };

  expect(applyMoveOffset(buildInterval('10:00'), '2027-01-08', offset)).toEqual(
    buildInterval('23:45'),
  );
});

test('an item after 23:45 does not move back when it is moved later', () => {
  const offset = { dayCount: 0, timeMs: HOUR_MS };

  expect(applyMoveOffset(buildInterval('23:59'), '2027-01-08', offset)).toEqual(
    buildInterval('23:59'),
  );
});

test('an overnight item can be moved by its second day’s block', () => {
  const train = parseInterval('2027-01-08T22:00Z', '2027-01-09T07:00Z');

  expect(
    applyMoveOffset(train, '2027-01-09', { dayCount: 0, timeMs: HOUR_MS }),
  ).toEqual(parseInterval('2027-01-08T23:00Z', '2027-01-09T08:00Z'));
});

describe('around London’s daylight-saving changes', () => {
  const nextDay = { dayCount: 1, timeMs: 0 };

  test('a move to the next day keeps the time on the clock', () => {
    const item = parseInterval('2027-03-27T10:00Z', '2027-03-27T11:00Z');

    expect(applyMoveOffset(item, '2027-03-27', nextDay)).toEqual(
      parseInterval('2027-03-28T10:00+01:00', '2027-03-28T11:00+01:00'),
    );
  });

  test('a move into the skipped hour lands after it', () => {
    const item = parseInterval('2027-03-27T01:00Z', '2027-03-27T02:00Z');

    expect(applyMoveOffset(item, '2027-03-27', nextDay)).toEqual(
      parseInterval('2027-03-28T02:00+01:00', '2027-03-28T03:00+01:00'),
    );
  });

  test('an item within the repeated hour keeps its duration', () => {
    const item = parseInterval('2027-10-31T01:30+01:00', '2027-10-31T01:15Z');

    expect(applyMoveOffset(item, '2027-10-31', nextDay)).toEqual(
      parseInterval('2027-11-01T01:30Z', '2027-11-01T02:15Z'),
    );
  });
});
