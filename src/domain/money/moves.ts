/** Who is who when an expense moves between spaces. */
import type { Split } from './splits';
import type { SpaceMember } from './types';

/** Returns the members who paid or owe a part of `split`. */
export function listParticipants(
  { payments, shares }: Split,
  members: SpaceMember[],
): SpaceMember[] {
  const memberIds = new Set(
    [...payments, ...shares].map(part => part.member_id),
  );
  return members.filter(member => memberIds.has(member.id));
}

function filterByName(members: SpaceMember[], name: string): SpaceMember[] {
  return members.filter(
    member => member.name.toLowerCase() === name.toLowerCase(),
  );
}

/** Maps source member ids to active target member ids: by account, or by a unique name if either has no account. */
export function matchMembers(
  sourceMembers: SpaceMember[],
  targetMembers: SpaceMember[],
): Map<string, string> {
  const candidates = targetMembers.filter(member => member.is_active);
  const findByAccount = ({ user_id }: SpaceMember, members: SpaceMember[]) =>
    members.find(member => user_id && member.user_id === user_id);

  function findByName({ name, user_id }: SpaceMember): SpaceMember | undefined {
    const [candidate, otherCandidate] = filterByName(candidates, name);
    const isAmbiguous =
      otherCandidate || filterByName(sourceMembers, name).length > 1;
    if (!candidate || isAmbiguous || findByAccount(candidate, sourceMembers)) {
      return undefined;
    }
    return user_id && candidate.user_id ? undefined : candidate;
  }

  return new Map(
    sourceMembers.flatMap(member => {
      const match = findByAccount(member, candidates) ?? findByName(member);
      return match ? [[member.id, match.id]] : [];
    }),
  );
}
