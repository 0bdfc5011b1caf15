import fc from 'fast-check';
import { MINUTE_MS } from '../time';
import { findConflicts, suggestSlots } from './conflicts';
import { createDateRange, type Interval } from './dateRanges';
import { layOutTimeline } from './timelineLayout';

fc.configureGlobal({ seed: 20270108, numRuns: 1000 });

// An ordinary day, and the two days on which London's clocks change.
const scenarios = fc
  .constantFrom('2027-01-08', '2027-03-28', '2027-10-31')
  .chain(date => {
    const day = createDateRange(date);
    const instants = fc
      .integer({ min: -300, max: 1440 })
      .map(minutes => day.startAt + minutes * MINUTE_MS);
    const intervals = fc
      .tuple(instants, fc.integer({ min: 1, max: 360 }))
      .map(([startAt, minutes]) => ({
        startAt,
        endAt: startAt + minutes * MINUTE_MS,
      }));
    return fc.record({
      day: fc.constant(day),
      item: intervals,
      items: fc.array(intervals, { maxLength: 12 }),
      now: instants,
    });
  });

function isOverlapping(first: Interval, second: Interval) {
  return first.startAt < second.endAt && second.startAt < first.endAt;
}

function listOverlappingItems<Item extends Interval>(
  item: Item,
  items: Item[],
) {
  return items.filter(other => other !== item && isOverlapping(item, other));
}

test('a suggested slot overlaps no item and no other slot', () => {
  fc.assert(
    fc.property(scenarios, ({ day, item, items, now }) => {
      const slots = suggestSlots(item, items, day, now);

      expect(
        slots.flatMap(slot => listOverlappingItems(slot, [...items, ...slots])),
      ).toEqual([]);
    }),
  );
});

test('a suggested slot has the same length, is on the same day and is in the future', () => {
  fc.assert(
    fc.property(scenarios, ({ day, item, items, now }) => {
      for (const slot of suggestSlots(item, items, day, now)) {
        expect(slot.endAt - slot.startAt).toBe(item.endAt - item.startAt);
        expect(slot.startAt).toBeGreaterThanOrEqual(Math.max(day.startAt, now));
        expect(slot.endAt).toBeLessThanOrEqual(day.endAt);
      }
    }),
  );
});

test('exactly the overlapping items are part of a conflict', () => {
  fc.assert(
    fc.property(scenarios, ({ items }) => {
      const conflictingItems = findConflicts(items).flatMap(conflict => [
        conflict.earlierItem,
        conflict.laterItem,
      ]);

      expect(new Set(conflictingItems)).toEqual(
        new Set(
          items.filter(item => listOverlappingItems(item, items).length > 0),
        ),
      );
    }),
  );
});

test('overlapping timeline blocks are in different columns of one grid', () => {
  fc.assert(
    fc.property(scenarios, ({ day, items }) => {
      const { blocks } = layOutTimeline(items, day.firstDate, 3);

      for (const block of blocks) {
        for (const other of listOverlappingItems(block, blocks)) {
          expect(other.columnIndex).not.toBe(block.columnIndex);
          expect(other.columnCount).toBe(block.columnCount);
        }
      }
    }),
  );
});

test('the timeline layout drops no item', () => {
  fc.assert(
    fc.property(scenarios, ({ day, items }) => {
      const { blocks, hiddenBlocks } = layOutTimeline(items, day.firstDate, 3);

      expect(
        new Set([...blocks, ...hiddenBlocks].map(block => block.item)),
      ).toEqual(new Set(items));
    }),
  );
});
