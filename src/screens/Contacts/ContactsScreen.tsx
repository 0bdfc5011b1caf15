import BookUser from 'lucide-react-native/icons/book-user';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import {
  Avatar,
  FloatingButton,
  RecordList,
  RowCard,
  Screen,
  SearchField,
  SyncedRow,
  TintedHeader,
} from '../../components';
import { createId } from '../../domain/ids';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectSortedContacts } from '../../redux/contacts';
import { describeContact } from '../../text/contacts';
import { filterByQuery } from '../../text/search';

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>) {
  const contacts = useAppSelector(selectSortedContacts);
  const [query, setQuery] = useState('');
  const openEditor = (contactId: string) =>
    navigation.navigate('ContactEditor', { contactId });
  const addContact = () => openEditor(createId());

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
        items={filterByQuery(contacts, query, ({ name, phone, email }) =>
          [name, phone, email].join(' '),
        )}
        getKey={contact => contact.id}
        renderItem={contact => (
          <RowCard>
            <SyncedRow
              recordId={contact.id}
              title={contact.name}
              subtitle={describeContact(contact)}
              leading={<Avatar name={contact.name} />}
              hasChevron
              onPress={() => openEditor(contact.id)}
              onEdit={() => openEditor(contact.id)}
            />
          </RowCard>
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
