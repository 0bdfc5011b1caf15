import UserPlus from 'lucide-react-native/icons/user-plus';
import {
  Avatar,
  ChoiceRow,
  IconTile,
  RowCard,
  SectionHeader,
  Text,
} from '@/components';
import type { Schemas } from '@/services/api/types';

interface MemberClaimProps {
  members: Schemas['ClaimableMember'][];
  /** A member's id, null for a new member, or undefined until the invitee has chosen. */
  value: string | null | undefined;
  onChange(memberId: string | null): void;
}

export function MemberClaim({ members, value, onChange }: MemberClaimProps) {
  return (
    <>
      <SectionHeader title="Are you one of these?" />
      <Text variant="caption" color="muted">
        That person’s expenses and balance become yours. This can’t be undone.
      </Text>
      <RowCard>
        {members.map(({ id, name }) => (
          <ChoiceRow
            key={id}
            title={`I’m ${name}`}
            leading={<Avatar name={name} />}
            isChecked={value === id}
            onPress={() => onChange(id)}
          />
        ))}
        <ChoiceRow
          title="I’m new here"
          leading={<IconTile icon={UserPlus} tone="neutral" />}
          isChecked={value === null}
          onPress={() => onChange(null)}
        />
      </RowCard>
    </>
  );
}
