import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { RecordList } from '@/components';
import { useAppSelector } from '@/hooks/useStore';
import { selectSortedContacts } from '@/redux/contacts/contacts';
import { selectUnpaidFeesByClientId } from '@/redux/teams/attendanceRows';
import { UnpaidCard } from './UnpaidCard';

export function UnpaidTab({ header, now }: { header: ReactNode; now: number }) {
  const feesByClientId = useAppSelector(selectUnpaidFeesByClientId);
  const contacts = useAppSelector(selectSortedContacts);
  return (
    <RecordList
      header={header}
      items={contacts.filter(({ id }) => feesByClientId.has(id))}
      getKey={client => client.id}
      renderItem={client => (
        <UnpaidCard
          client={client}
          fees={feesByClientId.get(client.id) ?? []}
          now={now}
        />
      )}
      emptyState={{
        icon: HandCoins,
        title: 'Nobody owes you anything',
        message:
          'An appointment with a fee shows here once you mark it unpaid.',
      }}
    />
  );
}
