import { buildInterval } from '@/testing/planRecords';
import { TEST_NOW } from '@/testing/store';
import { findConflicts, suggestSlots } from './conflicts';
import { createDateRange } from './dateRanges';

const day = createDateRange('2027-01-08');
const standUp = buildInterval('10:00', '11:00');
const dentist = buildInterval('10:30', '11:30');

test('items whose ends touch do not conflict', () => {
  expect(findConflicts([standUp, buildInterval('11:00', '12:00')])).toEqual([]);
});

test('slots skip a gap that is too short', () => {
  const otherItems = [standUp, buildInterval('12:30', '14:00')];

  expect(suggestSlots(dentist, otherItems, day, TEST_NOW)).toEqual([
    buildInterval('11:00', '12:00'),
    buildInterval('14:00', '15:00'),
    buildInterval('15:00', '16:00'),
  ]);
});

test('late in the day fewer than three slots remain', () => {
  const now = Date.parse('2027-01-08T22:12:00Z');

  expect(suggestSlots(dentist, [standUp], day, now)).toEqual([
    buildInterval('22:15', '23:15'),
  ]);
});

test('earlier slots are suggested, nearest first, when no later one is free', () => {
  const concert = buildInterval('19:00', '22:30');
  const dinner = buildInterval('19:00', '21:00');

  expect(suggestSlots(concert, [dinner], day, TEST_NOW)).toEqual([
    buildInterval('15:30', '19:00'),
    buildInterval('12:00', '15:30'),
  ]);
});
