import type { SpaceMember } from '@/domain/money/types';
import { getMemberName } from '@/text/money/expenses';
import { Avatar, type Option } from '..';

/** Returns an option for each of a space's `members` that passes `isOffered`. */
export function buildMemberOptions(
  members: SpaceMember[],
  userId: string,
  isOffered: (member: SpaceMember) => boolean,
): Option<string>[] {
  return members.filter(isOffered).map(member => ({
    value: member.id,
    title: getMemberName(member, userId, members),
    leading: <Avatar name={member.name} size={36} />,
  }));
}
