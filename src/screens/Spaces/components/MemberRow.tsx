import { Avatar, GroupedRow, SyncedRow } from '@/components';
import type { Space, SpaceMember } from '@/domain/money/types';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { selectBalances } from '@/redux/money/spending';
import { formatMoney } from '@/text/money/amounts';
import { getBalanceColor } from '../balanceColor';
import { useMembers } from '../useMembers';

interface MemberRowProps {
  member: SpaceMember;
  space: Space;
  onOpenMenu(memberId: string): void;
}

function describeMembership(member: SpaceMember): string {
  if (!member.is_active) {
    return 'No longer here';
  }
  return member.user_id ? 'On Belfry' : 'Hasn’t joined';
}

function describeMemberBalance(balance: number, currency: string): string {
  if (balance === 0) {
    return 'settled up';
  }
  return `${balance > 0 ? 'gets' : 'owes'} ${formatMoney(Math.abs(balance), currency)}`;
}

export function MemberRow({ member, space, onOpenMenu }: MemberRowProps) {
  const isUser = member.user_id === useUser().id;
  const { names } = useMembers(space.id);
  const balance = useAppSelector(
    state => selectBalances(state, space.id).get(member.id) ?? 0,
  );
  // A former member with an account can only come back by an invitation.
  const hasMenu = !isUser && (member.is_active || !member.user_id);
  return (
    <GroupedRow>
      <SyncedRow
        recordId={member.id}
        title={isUser ? member.name : names.getSubject(member.id)}
        subtitle={isUser ? 'You' : describeMembership(member)}
        value={describeMemberBalance(balance, space.currency)}
        valueColor={getBalanceColor(balance)}
        leading={<Avatar name={member.name} />}
        onPress={hasMenu ? () => onOpenMenu(member.id) : undefined}
      />
    </GroupedRow>
  );
}
