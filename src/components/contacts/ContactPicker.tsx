import { useNavigation } from '@react-navigation/native';
import BookUser from 'lucide-react-native/icons/book-user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  ChoiceRow,
  IconTile,
  ListRow,
  SearchField,
  Sheet,
  showToast,
  Text,
} from '..';
import { createId } from '@/domain/ids';
import type { ChosenCandidate } from '@/forms/contactCandidates';
import { useDisclosure, type Disclosure } from '@/hooks/useDisclosure';
import { useSaveContactCandidates } from '@/hooks/useSaveContactCandidates';
import { useAppSelector } from '@/hooks/useStore';
import { selectSortedContacts } from '@/redux/contacts/contacts';
import { describeContact, searchContacts } from '@/text/contacts';
import { AddressBookSheet } from './AddressBookSheet';

const MAX_CONTACTS_WITHOUT_SEARCH = 8;
const MAX_LISTED_CONTACTS = 50;

interface ContactPickerProps {
  sheet: Disclosure;
  title: string;
  selectedIds: string[];
  excludedIds?: string[];
  onToggle(contactId: string): void;
  /** Allows choosing several of the phone's contacts at once. None of `contactIds` is selected yet. */
  onAddSeveral?(contactIds: string[]): void;
  /** Rows above the contacts. */
  children?: ReactNode;
}

/** A multiple choice of contacts. It stays mounted while `sheet` is closed, to select a contact that it creates. */
export function ContactPicker({
  sheet,
  title,
  selectedIds,
  excludedIds = [],
  onToggle,
  onAddSeveral,
  children,
}: ContactPickerProps) {
  const navigation = useNavigation();
  const contacts = useAppSelector(selectSortedContacts);
  const [query, setQuery] = useState('');
  const [newContactId, setNewContactId] = useState<string>();
  const addressBookSheet = useDisclosure();
  const saveCandidates = useSaveContactCandidates();

  function openAddressBook(): void {
    setQuery('');
    sheet.close();
    addressBookSheet.open();
  }

  function addCandidates(candidates: ChosenCandidate[]): void {
    const contactIds = saveCandidates(candidates).filter(
      id => !selectedIds.includes(id) && !excludedIds.includes(id),
    );
    const [contactId] = contactIds;
    if (!contactId) {
      showToast('They’re already included');
    } else if (onAddSeveral) {
      onAddSeveral(contactIds);
    } else if (candidates[0]?.savedContact) {
      onToggle(contactId);
    } else {
      setNewContactId(contactId);
    }
  }

  function openContactEditor(): void {
    const contactId = createId();
    setNewContactId(contactId);
    setQuery('');
    sheet.close();
    navigation.navigate('ContactEditor', { contactId });
  }

  const savedContactId = contacts.find(
    contact => contact.id === newContactId,
  )?.id;
  const addSavedContact = useEffectEvent(onToggle);
  useEffect(() => {
    if (savedContactId) {
      addSavedContact(savedContactId);
    }
  }, [savedContactId]);

  if (addressBookSheet.isOpen) {
    return (
      <AddressBookSheet
        allowsSeveral={Boolean(onAddSeveral)}
        onChoose={addCandidates}
        onClose={addressBookSheet.close}
      />
    );
  }
  if (!sheet.isOpen) {
    return null;
  }
  const matches = searchContacts(contacts, query).filter(
    contact => !excludedIds.includes(contact.id),
  );
  return (
    <Sheet
      hasDoneButton
      title={title}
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
        <ListRow
          title="From phone contacts"
          leading={<IconTile icon={BookUser} />}
          hasChevron
          onPress={openAddressBook}
        />
        {children}
        {matches.slice(0, MAX_LISTED_CONTACTS).map(contact => (
          <ChoiceRow
            key={contact.id}
            role="checkbox"
            title={contact.name}
            subtitle={describeContact(contact)}
            leading={<Avatar name={contact.name} />}
            isChecked={selectedIds.includes(contact.id)}
            onPress={() => onToggle(contact.id)}
          />
        ))}
      </View>
      {matches.length > MAX_LISTED_CONTACTS && (
        <Text variant="caption" color="muted">
          Search to find the other {matches.length - MAX_LISTED_CONTACTS}.
        </Text>
      )}
    </Sheet>
  );
}
