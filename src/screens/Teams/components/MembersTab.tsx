import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import {
  FloatingButton,
  IconButton,
  RecordList,
  showToast,
} from '@/components';
import { ContactPicker } from '@/components/contacts/ContactPicker';
import { ContactRow } from '@/components/contacts/ContactRow';
import { MAX_MEMBER_COUNT } from '@/domain/teams/teams';
import { useDisclosure } from '@/hooks/useDisclosure';
import { makeUndoable } from '@/redux/sync/writeQueue';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch } from '@/hooks/useStore';
import { setTeamMembership, updateTeam } from '@/redux/teams/teams';
import type { Contact } from '@/services/api/types';
import { FULL_TEAM_MESSAGE } from '@/text/teams/teams';
import type { TeamTabProps } from './teamTab';

export function MembersTab({ team, members, header }: TeamTabProps) {
  const now = useNow();
  const dispatch = useAppDispatch();
  const picker = useDisclosure();
  const memberIds = members.map(member => member.id);

  function addMembers(contactIds: string[]): void {
    if (members.length + contactIds.length <= MAX_MEMBER_COUNT) {
      dispatch(updateTeam(team.id, { member_ids: { add: contactIds } }));
    } else {
      showToast(FULL_TEAM_MESSAGE);
    }
  }

  function toggleMember(contactId: string): void {
    if (memberIds.includes(contactId)) {
      dispatch(setTeamMembership(team.id, contactId, false));
    } else {
      addMembers([contactId]);
    }
  }

  function removeMember({ id, name }: Contact): void {
    showToast(
      `${name} removed`,
      dispatch(makeUndoable(setTeamMembership(team.id, id, false))),
    );
  }

  return (
    <>
      <RecordList
        isGrouped
        header={header}
        items={members}
        getKey={member => member.id}
        renderItem={member => (
          <ContactRow
            contact={member}
            now={now}
            action={
              <IconButton
                variant="inset"
                icon={UserMinus}
                label={`Remove ${member.name} from the team`}
                onPress={() => removeMember(member)}
              />
            }
          />
        )}
        emptyState={{
          icon: UsersRound,
          title: 'No members yet',
          message: 'A phone number or an e-mail address is all they need.',
        }}
      />
      <FloatingButton
        icon={UserPlus}
        label="Add members"
        onPress={picker.open}
      />
      <ContactPicker
        sheet={picker}
        title="Who is in the team?"
        selectedIds={memberIds}
        onToggle={toggleMember}
        onAddSeveral={addMembers}
      />
    </>
  );
}
