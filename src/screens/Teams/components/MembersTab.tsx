import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import {
  ActionSheet,
  FloatingButton,
  RecordList,
  showToast,
} from '@/components';
import { ContactCard } from '@/components/contacts/ContactCard';
import { ContactPicker } from '@/components/contacts/ContactPicker';
import { MAX_MEMBER_COUNT } from '@/domain/teams/teams';
import { useDisclosure } from '@/hooks/useDisclosure';
import { makeUndoable } from '@/redux/sync/writeQueue';
import { useAppDispatch } from '@/hooks/useStore';
import { setTeamMembership } from '@/redux/teams/teams';
import type { Contact } from '@/services/api/types';
import { describeContact } from '@/text/contacts';
import { FULL_TEAM_MESSAGE } from '@/text/teams';
import type { TeamTabProps } from './teamTab';

export function MembersTab({ team, members, header }: TeamTabProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const picker = useDisclosure();
  const [menuMember, setMenuMember] = useState<Contact | null>(null);
  const memberIds = members.map(member => member.id);

  function toggleMember(contactId: string): void {
    const isMember = memberIds.includes(contactId);
    if (isMember || members.length < MAX_MEMBER_COUNT) {
      dispatch(setTeamMembership(team.id, contactId, !isMember));
    } else {
      showToast(FULL_TEAM_MESSAGE);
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
        header={header}
        items={members}
        getKey={member => member.id}
        renderItem={member => (
          <ContactCard contact={member} onPress={setMenuMember} />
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
      />
      {menuMember && (
        <ActionSheet
          title={menuMember.name}
          message={describeContact(menuMember)}
          onClose={() => setMenuMember(null)}
          actions={[
            {
              title: 'Edit details',
              icon: Pencil,
              run: () =>
                navigation.navigate('ContactEditor', {
                  contactId: menuMember.id,
                }),
            },
            {
              title: 'Remove from team',
              subtitle: 'They stay in your contacts',
              icon: UserMinus,
              tone: 'danger',
              run: () => removeMember(menuMember),
            },
          ]}
        />
      )}
    </>
  );
}
