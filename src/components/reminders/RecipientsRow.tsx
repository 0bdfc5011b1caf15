import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  ChoiceRow,
  Icon,
  IconTile,
  ListRow,
  SearchField,
  Sheet,
} from '..';
import { toggleItem } from '../../domain/collections';
import { createId } from '../../domain/ids';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAppSelector } from '../../hooks/useStore';
import { useUser } from '../../hooks/useUser';
import { selectSortedContacts } from '../../redux/contacts';
import { describeContact } from '../../text/contacts';
import { formatNames } from '../../text/phrases';
import { filterByQuery } from '../../text/search';

const MAX_CONTACTS_WITHOUT_SEARCH = 8;
const MAX_LISTED_CONTACTS = 50;

export interface Recipients {
  includesOwner: boolean;
  contactIds: string[];
}

export function RecipientsRow({
  value,
  onChange,
}: {
  value: Recipients;
  onChange(recipients: Recipients): void;
}) {
  const navigation = useNavigation();
  const user = useUser();
  const contacts = useAppSelector(selectSortedContacts);
  const sheet = useDisclosure();
  const [query, setQuery] = useState('');
  const [newContactId, setNewContactId] = useState<string>();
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

  function openContactEditor(): void {
    const contactId = createId();
    setNewContactId(contactId);
    sheet.close();
    navigation.navigate('ContactEditor', { contactId });
  }

  const savedContactId = contacts.find(
    contact => contact.id === newContactId,
  )?.id;
  const addSavedContact = useEffectEvent(toggleContact);
  useEffect(() => {
    if (savedContactId) {
      addSavedContact(savedContactId);
    }
  }, [savedContactId]);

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
      {sheet.isOpen && (
        <Sheet
          title="Who is it for?"
          message="They don’t need the app."
          onClose={sheet.close}
        >
          {contacts.length > MAX_CONTACTS_WITHOUT_SEARCH && (
            <SearchField
              label="Search contacts"
              value={query}
              onChangeText={setQuery}
            />
          )}
          <View>
            <ListRow
              title="New contact"
              leading={<IconTile icon={UserPlus} />}
              hasChevron
              onPress={openContactEditor}
            />
            <ChoiceRow
              role="checkbox"
              title="Me"
              leading={<Avatar name={user.name ?? ''} />}
              isChecked={value.includesOwner}
              onPress={() =>
                onChange({ ...value, includesOwner: !value.includesOwner })
              }
            />
            {filterByQuery(contacts, query, contact => contact.name)
              .slice(0, MAX_LISTED_CONTACTS)
              .map(contact => (
                <ChoiceRow
                  key={contact.id}
                  role="checkbox"
                  title={contact.name}
                  subtitle={describeContact(contact)}
                  leading={<Avatar name={contact.name} />}
                  isChecked={value.contactIds.includes(contact.id)}
                  onPress={() => toggleContact(contact.id)}
                />
              ))}
          </View>
          <Button label="Done" onPress={sheet.close} />
        </Sheet>
      )}
    </>
  );
}
