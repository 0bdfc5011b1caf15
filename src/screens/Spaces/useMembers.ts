import { useMemo } from 'react';
import type { SpaceMember } from '@/domain/money/types';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { selectSpaceMembers } from '@/redux/money/spaces';
import { formatNames } from '@/text/phrases';
import { createMemberNames, type MemberNames } from '@/text/money/spaces';

interface Members {
  /** Includes the inactive members. */
  members: SpaceMember[];
  names: MemberNames;
  /** The active members, such as "You, Jonas and Priya". */
  summary: string;
}

export function useMembers(spaceId: string): Members {
  const userId = useUser().id;
  const members = useAppSelector(state => selectSpaceMembers(state, spaceId));
  return useMemo(() => {
    const names = createMemberNames(members, userId);
    const activeNames = members
      .filter(member => member.is_active)
      .map(member => names.getSubject(member.id));
    const summary =
      activeNames.length > 1 ? formatNames(activeNames) : 'Just you';
    return { members, names, summary };
  }, [members, userId]);
}
