import type { SpaceMember } from '../money/types';

/** Returns an active member with an account whose name, or first name, is that of `placeholder`. */
export function findNamesake(
  placeholder: SpaceMember,
  members: SpaceMember[],
): SpaceMember | undefined {
  const prefix = `${placeholder.name.toLowerCase()} `;
  return members.find(
    member =>
      member.user_id &&
      member.is_active &&
      `${member.name.toLowerCase()} `.startsWith(prefix),
  );
}
