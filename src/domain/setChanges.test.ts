import fc from 'fast-check';
import { applySetChange, diffSets, resolveSetChanges } from './setChanges';

const setArbitrary = fc.subarray(['a', 'b', 'c', 'd']);

test('a change keeps what another device added and removed', () => {
  expect(
    applySetChange(['a', 'd'], diffSets(['a', 'b'], ['a', 'b', 'c'])),
  ).toEqual(['a', 'd', 'c']);
});

test('two changes merged into one have the effect of both in turn', () => {
  const property = fc.property(
    setArbitrary,
    setArbitrary,
    setArbitrary,
    setArbitrary,
    (stored, first, second, third) => {
      const changes = [diffSets(first, second), diffSets(second, third)];
      const merged = resolveSetChanges(
        { member_ids: changes[0] },
        { member_ids: changes[1] },
      );

      const [memberIds] = Object.values(
        resolveSetChanges({ member_ids: stored }, merged),
      );

      expect(new Set(memberIds)).toEqual(
        new Set(changes.reduce(applySetChange, stored)),
      );
    },
  );

  fc.assert(property, { seed: 1 });
});
