import Merge from 'lucide-react-native/icons/merge';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Button, ConfirmDialog } from '@/components';
import type { SpaceMember } from '@/domain/money/types';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppDispatch } from '@/hooks/useStore';
import { updateMember } from '@/redux/money/spaces';
import { MemberNameSheet } from './MemberNameSheet';
import { MergeSheet } from './MergeSheet';

/** A member with an account can only be removed. One without can also be renamed, merged and added back. */
export function MemberMenu({
  member,
  onClose,
}: {
  member: SpaceMember;
  onClose(): void;
}) {
  const dispatch = useAppDispatch();
  const mergeSheet = useDisclosure();

  function toggleMembership(): void {
    onClose();
    dispatch(updateMember(member, { is_active: !member.is_active }));
  }

  if (member.user_id) {
    return (
      <ConfirmDialog
        title={`Remove ${member.name}?`}
        message="Their expenses and their balance stay, but they’ll need a new invitation. Invite links to this space stop working too."
        confirmLabel="Remove"
        onConfirm={toggleMembership}
        onCancel={onClose}
      />
    );
  }
  if (mergeSheet.isOpen) {
    return <MergeSheet member={member} onClose={onClose} />;
  }
  return (
    <MemberNameSheet
      spaceId={member.space_id}
      member={member}
      onClose={onClose}
    >
      <Button
        isCompact
        variant="secondary"
        icon={Merge}
        label="Merge with someone"
        onPress={mergeSheet.open}
      />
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
