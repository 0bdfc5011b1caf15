import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';
import { Icon, IconTile, ListRow } from '..';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectContactsById, updateContact } from '@/redux/contacts/contacts';
import type { Contact } from '@/services/api/types';
import { describeBackups } from '@/text/reminders/backups';
import { joinDetails } from '@/text/phrases';
import { BackupListEditor } from '../reminders/BackupListEditor';

/** The backups that new reminders to `contact` start with. The row expands to edit them. */
export function DefaultBackupsRow({ contact }: { contact: Contact }) {
  const dispatch = useAppDispatch();
  const contactsById = useAppSelector(selectContactsById);
  const editor = useDisclosure();
  return (
    <View>
      <ListRow
        title={`If ${contact.name} doesn’t answer`}
        subtitle={joinDetails(
          describeBackups(contact.default_backups, contactsById) ||
            'Choose who checks',
          'for new reminders',
        )}
        leading={<IconTile icon={UsersRound} tone="purple" />}
        trailing={
          <Icon icon={editor.isOpen ? ChevronUp : ChevronDown} color="muted" />
        }
        onPress={editor.isOpen ? editor.close : editor.open}
      />
      {editor.isOpen && (
        <BackupListEditor
          value={contact.default_backups}
          recipientIds={[contact.id]}
          onChange={backups =>
            dispatch(updateContact(contact.id, { default_backups: backups }))
          }
        />
      )}
    </View>
  );
}
