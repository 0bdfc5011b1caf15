/** A split that is kept for later expenses: a space's default, or a bill's. */
import {
  allocateAmount,
  buildEqualSplit,
  findLargestIndex,
  type Split,
} from './splits';
import type { Space, SpaceMember } from './types';

/** Without `shares`, the members who are active at the time share equally. */
export type SavedSplit = Pick<Split, 'split_mode' | 'shares'>;

export const EQUAL_SAVED_SPLIT: SavedSplit = {
  split_mode: 'equal',
  shares: [],
};

function listActiveIds(members: SpaceMember[]): string[] {
  return members.filter(member => member.is_active).map(member => member.id);
}

/** An equal split among everyone is saved without its members, so that it follows those who join or leave. */
export function buildSavedSplit(
  { split_mode, shares }: SavedSplit,
  members: SpaceMember[],
): SavedSplit {
  const activeIds = listActiveIds(members);
  const includesEveryone =
    shares.length === activeIds.length &&
    shares.every(share => activeIds.includes(share.member_id));
  return split_mode === 'equal' && includesEveryone
    ? EQUAL_SAVED_SPLIT
    : { split_mode, shares };
}

/** The default no longer applies once one of its members has left. Imports share test-vectors/default-splits.json. */
export function getDefaultSplit(
  space: Space,
  members: SpaceMember[],
): SavedSplit {
  const activeIds = listActiveIds(members);
  return space.default_shares.every(share =>
    activeIds.includes(share.member_id),
  )
    ? { split_mode: space.default_split_mode, shares: space.default_shares }
    : EQUAL_SAVED_SPLIT;
}

/** Custom amounts are scaled to `amount`. The server has the same rule; both run test-vectors/bill-shares.json. */
export function applySavedSplit(
  { split_mode, shares }: SavedSplit,
  amount: number,
  payerId: string,
  members: SpaceMember[],
): Split {
  if (shares.length === 0) {
    return buildEqualSplit(amount, payerId, listActiveIds(members));
  }
  const savedWeights = shares.map(share => share.weight);
  const weights =
    split_mode === 'custom'
      ? allocateAmount(amount, savedWeights, findLargestIndex(savedWeights))
      : savedWeights;
  return {
    split_mode,
    payments: [{ member_id: payerId, amount }],
    shares: shares
      .map((share, index) => ({ ...share, weight: weights[index]! }))
      .filter(share => share.weight > 0),
  };
}
