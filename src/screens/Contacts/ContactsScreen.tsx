import BookUser from 'lucide-react-native/icons/book-user';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import {
  FloatingButton,
  RecordList,
  Screen,
  SearchField,
  TintedHeader,
} from '@/components';
import { ContactCard } from '@/components/contacts/ContactCard';
import { createId } from '@/domain/ids';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectSortedContacts } from '@/redux/contacts/contacts';
import { searchContacts } from '@/text/contacts';

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>) {
  const contacts = useAppSelector(selectSortedContacts);
  const [query, setQuery] = useState('');
  const openEditor = useCallback(
    ({ id }: { id: string }) =>
      navigation.navigate('ContactEditor', { contactId: id }),
    [navigation],
  );
  const addContact = () => openEditor({ id: createId() });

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
        items={searchContacts(contacts, query)}
        getKey={contact => contact.id}
        renderItem={contact => (
          <ContactCard contact={contact} onPress={openEditor} />
        )}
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
      />
      <FloatingButton label="New contact" onPress={addContact} />
    </Screen>
  );
}
