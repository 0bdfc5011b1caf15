import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Button, ConfirmDialog } from '@/components';
import type { SpaceMember } from '@/domain/money/types';
import { useAppDispatch } from '@/hooks/useStore';
import { updateMember } from '@/redux/money/spaces';
import { MemberNameSheet } from './MemberNameSheet';

/** A member with an account can only be removed. One without can also be renamed and added back. */
export function MemberMenu({
  member,
  onClose,
}: {
  member: SpaceMember;
  onClose(): void;
}) {
  const dispatch = useAppDispatch();

  function toggleMembership(): void {
    onClose();
    dispatch(updateMember(member, { is_active: !member.is_active }));
  }

  if (member.user_id) {
    return (
      <ConfirmDialog
        title={`Remove ${member.name}?`}
        message="They lose access to this space until someone invites them again. Their expenses and their balance stay."
        confirmLabel="Remove"
        onConfirm={toggleMembership}
        onCancel={onClose}
      />
    );
  }
  return (
    <MemberNameSheet
      spaceId={member.space_id}
      member={member}
      onClose={onClose}
    >
      <Button
        isCompact
        variant={member.is_active ? 'danger' : 'secondary'}
        icon={member.is_active ? UserMinus : UserPlus}
        label={member.is_active ? 'Remove from space' : 'Add back'}
        onPress={toggleMembership}
      />
    </MemberNameSheet>
  );
}
