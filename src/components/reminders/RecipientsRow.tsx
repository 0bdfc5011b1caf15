import UserRound from 'lucide-react-native/icons/user-round';
import { Avatar, ChoiceRow, Icon, ListRow } from '..';
import { toggleItem } from '@/domain/collections';
import type { Recipients } from '@/forms/reminderForm';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { selectSortedContacts } from '@/redux/contacts/contacts';
import { formatNames } from '@/text/phrases';
import { ContactPicker } from '../contacts/ContactPicker';

export function RecipientsRow({
  value,
  onChange,
}: {
  value: Recipients;
  onChange(recipients: Recipients): void;
}) {
  const user = useUser();
  const contacts = useAppSelector(selectSortedContacts);
  const sheet = useDisclosure();
  const names = contacts
    .filter(contact => value.contactIds.includes(contact.id))
    .map(contact => contact.name);

  /** The first contact replaces the owner, and the owner replaces the last contact. */
  function toggleContact(contactId: string): void {
    const contactIds = toggleItem(value.contactIds, contactId);
    onChange({
      contactIds,
      includesOwner:
        contactIds.length === 0 ||
        (value.includesOwner && value.contactIds.length > 0),
    });
  }

  return (
    <>
      <ListRow
        title="Remind"
        leading={<Icon icon={UserRound} />}
        value={
          formatNames(value.includesOwner ? ['Me', ...names] : names) ||
          'Choose'
        }
        onPress={sheet.open}
      />
      <ContactPicker
        sheet={sheet}
        title="Who is it for?"
        selectedIds={value.contactIds}
        onToggle={toggleContact}
      >
        <ChoiceRow
          role="checkbox"
          title="Me"
          leading={<Avatar name={user.name ?? ''} />}
          isChecked={value.includesOwner}
          onPress={() =>
            onChange({ ...value, includesOwner: !value.includesOwner })
          }
        />
      </ContactPicker>
    </>
  );
}
