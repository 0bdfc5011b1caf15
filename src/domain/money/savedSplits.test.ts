import vectors from '../../../test-vectors/bill-shares.json';
import defaultVectors from '../../../test-vectors/default-splits.json';
import { buildMember, buildSpace } from '@/testing/money';
import {
  applySavedSplit,
  buildSavedSplit,
  EQUAL_SAVED_SPLIT,
  getDefaultSplit,
} from './savedSplits';
import type { SplitMode } from './types';

const members = vectors.member_ids.map(id => buildMember({ id }));

function buildShares(weights: number[]) {
  return members
    .map(({ id }, index) => ({ member_id: id, weight: weights[index]! }))
    .filter(share => share.weight > 0);
}

test.each(vectors.cases)('$name', vector => {
  const split = {
    split_mode: vector.split_mode as SplitMode,
    shares: buildShares(vector.weights),
  };

  expect(
    applySavedSplit(split, vector.amount, 'payer', members).shares,
  ).toEqual(buildShares(vector.expected_weights));
});

test('an equal split among everyone is saved without its members', () => {
  expect(
    buildSavedSplit(
      { split_mode: 'equal', shares: buildShares([1, 1, 1]) },
      members,
    ),
  ).toEqual(EQUAL_SAVED_SPLIT);
});

test.each(defaultVectors.cases)('$name', vector => {
  const space = buildSpace({
    default_split_mode: vector.split_mode as SplitMode,
    default_shares: buildShares(vector.weights),
  });
  const currentMembers = members.map((member, index) => ({
    ...member,
    is_active: vector.is_active[index]!,
  }));

  const split = getDefaultSplit(space, currentMembers);

  expect(applySavedSplit(split, 100, 'payer', currentMembers)).toMatchObject({
    split_mode: vector.expected_split_mode,
    shares: buildShares(vector.expected_weights),
  });
});
