import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button, Sheet, TextField } from '@/components';
import { createId } from '@/domain/ids';
import type { SpaceMember } from '@/domain/money/types';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppDispatch } from '@/hooks/useStore';
import { createMember, updateMember } from '@/redux/money/spaces';
import { getMemberNameError } from '@/forms/money/memberNameError';
import { useMembers } from '../useMembers';

interface MemberNameProps {
  spaceId: string;
  /** Undefined adds a member. */
  member?: SpaceMember;
  onClose(): void;
}

export function AddMemberButton({ spaceId }: { spaceId: string }) {
  const sheet = useDisclosure();
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={Plus}
        label="Add someone by name"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <MemberNameSheet spaceId={spaceId} onClose={sheet.close} />
      )}
    </>
  );
}

export function MemberNameSheet({
  children,
  ...props
}: MemberNameProps & { children?: ReactNode }) {
  return (
    <Sheet
      title={props.member?.name ?? 'Add someone'}
      message="They don’t need Belfry. If you invite them, they can take over this name and its balance."
      onClose={props.onClose}
    >
      <MemberNameForm {...props} />
      {children}
    </Sheet>
  );
}

function MemberNameForm({ spaceId, member, onClose }: MemberNameProps) {
  const dispatch = useAppDispatch();
  const [newMemberId] = useState(createId);
  const [text, setText] = useState(member?.name ?? '');
  const [error, setError] = useState<string>();
  const name = text.trim();
  const otherNames = useMembers(spaceId)
    .members.filter(other => other.id !== member?.id)
    .map(other => other.name);

  function saveName(): void {
    const nameError = getMemberNameError(name, otherNames);
    setError(nameError);
    if (!nameError) {
      onClose();
      dispatch(
        member
          ? updateMember(member, { name })
          : createMember({ id: newMemberId, space_id: spaceId, name }),
      );
    }
  }

  return (
    <>
      <TextField
        label="Name"
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveName}
        error={error}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Button
        isCompact
        label={member ? 'Save name' : 'Add to space'}
        onPress={saveName}
      />
    </>
  );
}
