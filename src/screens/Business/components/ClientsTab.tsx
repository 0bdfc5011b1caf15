import BookUser from 'lucide-react-native/icons/book-user';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { FloatingButton, RecordList, SearchField } from '@/components';
import { GroupedRow } from '@/components/CardSegment';
import { ImportContactsButton } from '@/components/contacts/AddressBookButton';
import { useAppSelector } from '@/hooks/useStore';
import { selectClients } from '@/redux/teams/business';
import { searchContacts } from '@/text/contacts';
import { ClientRow } from './ClientRow';
import { useAddClient } from './useAddClient';

export function ClientsTab({
  header,
  now,
}: {
  header: ReactNode;
  now: number;
}) {
  const clients = useAppSelector(selectClients);
  const [query, setQuery] = useState('');
  const addClient = useAddClient();

  return (
    <>
      <RecordList
        isGrouped
        header={header}
        items={searchContacts(clients, query)}
        getKey={client => client.id}
        renderItem={client => (
          <GroupedRow>
            <ClientRow client={client} now={now} />
          </GroupedRow>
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
        {query === '' && <ImportContactsButton areClients />}
      </RecordList>
      <FloatingButton icon={UserPlus} label="New client" onPress={addClient} />
    </>
  );
}
