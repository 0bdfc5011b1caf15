import { HOUR_MS } from '../time';
import { getTouchInterval } from './timelineLayout';

function buildBlock(startHour: number, endHour: number) {
  return { startAt: startHour * HOUR_MS, endAt: endHour * HOUR_MS };
}

test('the touch interval of a short block extends into free time', () => {
  const block = buildBlock(10, 10.5);

  expect(getTouchInterval(block, [block], HOUR_MS)).toEqual(
    buildBlock(9.75, 10.75),
  );
});

test('the touch interval does not cover an adjacent block', () => {
  const block = buildBlock(10, 10.5);

  expect(getTouchInterval(block, [buildBlock(9, 10), block], HOUR_MS)).toEqual(
    buildBlock(10, 10.75),
  );
});
