import type { Space, SpaceMember } from '@/domain/money/types';
import { formatNames, joinWords } from '../phrases';

interface ExpenseMove {
  source: Space;
  target: Space;
  removedMembers: SpaceMember[];
  removedPayers: SpaceMember[];
  notifiedMembers: SpaceMember[];
}

function formatMembers(members: SpaceMember[]): string {
  return formatNames([...new Set(members.map(member => member.name))]);
}

export function describeExpenseMove({
  source,
  target,
  removedMembers,
  removedPayers,
  notifiedMembers,
}: ExpenseMove) {
  const sharedSpaceNames = [source, target]
    .filter(space => space.kind === 'shared')
    .map(space => space.name);
  const sentences = [
    `This changes the balances in ${formatNames(sharedSpaceNames)}.`,
    removedMembers.length > 0 &&
      `${formatMembers(removedMembers)} will no longer be part of it.`,
    removedPayers.length > 0 &&
      `What ${formatMembers(removedPayers)} paid won’t count any more.`,
    notifiedMembers.length > 0 &&
      `${formatMembers(notifiedMembers)} will be told.`,
  ];
  return {
    title: `Move it to ${target.name}?`,
    message: joinWords(...sentences),
  };
}
