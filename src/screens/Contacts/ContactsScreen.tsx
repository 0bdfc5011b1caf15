import BookUser from 'lucide-react-native/icons/book-user';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import {
  FloatingButton,
  RecordList,
  Screen,
  SearchField,
  TintedHeader,
} from '@/components';
import { ImportContactsButton } from '@/components/contacts/AddressBookButton';
import { ContactRow } from '@/components/contacts/ContactRow';
import { createId } from '@/domain/ids';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectSortedContacts } from '@/redux/contacts/contacts';
import { searchContacts } from '@/text/contacts';

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>) {
  const contacts = useAppSelector(selectSortedContacts);
  const [query, setQuery] = useState('');
  const now = useNow();
  const addContact = () =>
    navigation.navigate('ContactEditor', { contactId: createId() });

  return (
    <Screen>
      <TintedHeader
        hasBackButton
        title="Contacts"
        subtitle="People Belfry can reach without the app"
      >
        <SearchField
          label="Search contacts"
          value={query}
          onChangeText={setQuery}
        />
      </TintedHeader>
      <RecordList
        isGrouped
        items={searchContacts(contacts, query)}
        getKey={contact => contact.id}
        renderItem={contact => <ContactRow contact={contact} now={now} />}
        emptyState={
          query
            ? {
                icon: SearchX,
                title: 'Nobody found',
                message: 'Try another name or number.',
              }
            : {
                icon: BookUser,
                title: 'No contacts yet',
                message:
                  'Add someone to remind by text, WhatsApp, e-mail or call.',
                action: { label: 'Add a contact', onPress: addContact },
              }
        }
      >
        {query === '' && <ImportContactsButton />}
      </RecordList>
      <FloatingButton label="New contact" onPress={addContact} />
    </Screen>
  );
}
