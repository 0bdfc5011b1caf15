import fc from 'fast-check';
import { groupBy, sortByNumber } from '@/domain/collections';
import { createIncrementalGroupBy } from './createIncrementalGroupBy';
import { RecordCollection } from './RecordCollection';

const CHUNK_COUNT = 3;

const getGroupKey = (item: { value: number }) => item.value % 4;
const getSortKey = (item: { value: number }) => item.value;

test('any sequence of chunk replacements gives the same groups as a full regrouping', () => {
  const replacements = fc.array(
    fc.tuple(fc.nat(CHUNK_COUNT - 1), fc.array(fc.nat(20))),
  );
  const property = fc.property(replacements, steps => {
    const groupChunks = createIncrementalGroupBy(getGroupKey, getSortKey);
    let chunks = Array.from({ length: CHUNK_COUNT }, () => [{ value: 0 }]);
    for (const [chunkIndex, values] of steps) {
      chunks = chunks.map((chunk, index) =>
        index === chunkIndex
          ? [...chunk.slice(2), ...values.map(value => ({ value }))]
          : chunk,
      );

      expect(groupChunks(new RecordCollection(chunks))).toEqual(
        groupBy(sortByNumber(chunks.flat(), getSortKey), getGroupKey),
      );
    }
  });

  fc.assert(property, { seed: 1 });
});

test('an unchanged group keeps its identity', () => {
  const groupChunks = createIncrementalGroupBy(getGroupKey, getSortKey);
  const item = { value: 1 };
  const group = groupChunks(new RecordCollection([[item]])).get(1);

  expect(groupChunks(new RecordCollection([[item, { value: 2 }]])).get(1)).toBe(
    group,
  );
});
