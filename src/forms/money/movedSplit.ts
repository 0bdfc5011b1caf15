import { matchMembers } from '@/domain/money/moves';
import type { SpaceMember } from '@/domain/money/types';
import { buildSplitValues, type SplitValues } from './splitForm';

/** Keeps the payer and each part for the people who are in both spaces. The first of `targetMembers` replaces a payer who is not. */
export function moveSplitValues(
  split: SplitValues,
  currency: string,
  sourceMembers: SpaceMember[],
  targetMembers: SpaceMember[],
): SplitValues {
  const targetIds = matchMembers(sourceMembers, targetMembers);
  const emptySplit = buildSplitValues(targetMembers, currency, { shares: [] });
  const movedEntries = split.entries.flatMap(entry => {
    const memberId = targetIds.get(entry.memberId);
    return memberId ? [{ ...entry, memberId }] : [];
  });
  const otherEntries = emptySplit.entries.filter(({ memberId }) =>
    movedEntries.every(entry => entry.memberId !== memberId),
  );
  return {
    mode: split.mode,
    payerId:
      split.payerId && (targetIds.get(split.payerId) ?? emptySplit.payerId),
    entries: [...movedEntries, ...otherEntries],
  };
}
