import { useState } from 'react';
import { View } from 'react-native';
import { Button, ChoiceRow, FieldError, Sheet, showToast } from '@/components';
import { buildMemberOptions } from '@/components/money/memberOptions';
import { findNamesake } from '@/domain/spaces/namesakes';
import type { SpaceMember } from '@/domain/money/types';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { mergeMember } from '@/redux/money/spaces';
import { useMembers } from '../useMembers';

interface MergeSheetProps {
  /** A member without an account. */
  member: SpaceMember;
  onClose(): void;
}

export function MergeSheet({ member, onClose }: MergeSheetProps) {
  const dispatch = useAppDispatch();
  const user = useUser();
  const { members, names } = useMembers(member.space_id);
  const [targetId, setTargetId] = useState(findNamesake(member, members)?.id);
  const options = buildMemberOptions(
    members,
    user.id,
    other => other.is_active && other.id !== member.id,
  );
  const request = useRequest(async (targetMemberId: string) => {
    await dispatch(mergeMember(member.id, targetMemberId));
    onClose();
    showToast('Merged into one person');
  });

  return (
    <Sheet
      title={`Who is ${names.getSubject(member.id)}?`}
      message="That person takes over these expenses and this balance, and this entry goes. It can’t be undone."
      onClose={onClose}
    >
      <View>
        {options.map(({ value, ...row }) => (
          <ChoiceRow
            key={value}
            {...row}
            isChecked={value === targetId}
            onPress={() => setTargetId(value)}
          />
        ))}
      </View>
      <FieldError message={request.errorMessage} />
      <Button
        label="Merge them"
        disabled={!targetId}
        isLoading={request.isRunning}
        onPress={() => targetId && request.run(targetId)}
      />
    </Sheet>
  );
}
