import { buildInterval } from '@/testing/planRecords';
import { intersectsHours, listFreeIntervals } from './hours';

test('free intervals lie around overlapping items and within the bounds', () => {
  const busyItems = [
    buildInterval('07:00', '08:30'),
    buildInterval('10:00', '12:00'),
    buildInterval('10:30', '11:00'),
    buildInterval('19:00', '20:00'),
  ];

  expect(listFreeIntervals(buildInterval('08:00', '18:00'), busyItems)).toEqual(
    [buildInterval('08:30', '10:00'), buildInterval('12:00', '18:00')],
  );
});

test('a single time matches an item that is in progress', () => {
  const hours = { start_time: '15:00', end_time: '15:00' };

  expect(intersectsHours(buildInterval('14:30', '15:30'), hours)).toBe(true);
});
