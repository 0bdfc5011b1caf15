import { useNavigation } from '@react-navigation/native';
import BookUser from 'lucide-react-native/icons/book-user';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useCallback, useState, type ReactNode } from 'react';
import { FloatingButton, RecordList, SearchField } from '@/components';
import { ContactCard } from '@/components/contacts/ContactCard';
import { useAppSelector } from '@/hooks/useStore';
import { selectClients } from '@/redux/teams/business';
import type { Contact } from '@/services/api/types';
import { searchContacts } from '@/text/contacts';
import { useAddClient } from './useAddClient';

export function ClientsTab({ header }: { header: ReactNode }) {
  const navigation = useNavigation();
  const clients = useAppSelector(selectClients);
  const [query, setQuery] = useState('');
  const addClient = useAddClient();
  const openClient = useCallback(
    ({ id }: Contact) => navigation.navigate('ClientDetail', { contactId: id }),
    [navigation],
  );

  return (
    <>
      <RecordList
        header={header}
        items={searchContacts(clients, query)}
        getKey={client => client.id}
        renderItem={client => (
          <ContactCard contact={client} onPress={openClient} />
        )}
        emptyState={
          clients.length > 0
            ? {
                icon: SearchX,
                title: 'No client found',
                message: 'Try another name or number.',
              }
            : {
                icon: BookUser,
                title: 'No clients yet',
                message: 'A phone number or an e-mail address is all you need.',
                action: { label: 'Add a client', onPress: addClient },
              }
        }
      >
        {clients.length > 0 && (
          <SearchField
            label="Search clients"
            value={query}
            onChangeText={setQuery}
          />
        )}
      </RecordList>
      <FloatingButton icon={UserPlus} label="New client" onPress={addClient} />
    </>
  );
}
