import { createIncrementalJoin, RecordCollection } from './RecordCollection';

test('a computation runs again only for the chunk that changed', () => {
  const countItems = jest.fn((items: string[]) => items.length);
  const unchangedChunk = ['a', 'b'];
  new RecordCollection([unchangedChunk, ['c']]).computeSubtotals(countItems);
  countItems.mockClear();

  const counts = new RecordCollection([unchangedChunk, ['d']]).computeSubtotals(
    countItems,
  );

  expect(counts).toEqual([2, 1]);
  expect(countItems.mock.calls).toEqual([[['d']]]);
});

test('a new child replaces only the joined chunk of its parent', () => {
  const joinChildren = createIncrementalJoin((parent, children) => [
    parent,
    children,
  ]);
  const parents = new RecordCollection([[{ id: 'a' }], [{ id: 'b' }]]);
  const previous = joinChildren(parents, new Map());

  const current = joinChildren(parents, new Map([['b', ['child']]]));

  expect(current.chunks[0]).toBe(previous.chunks[0]);
  expect(current.chunks[1]).toEqual([[{ id: 'b' }, ['child']]]);
});
