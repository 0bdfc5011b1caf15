import Store from 'lucide-react-native/icons/store';
import { Banner } from '..';
import { useAppSelector } from '@/hooks/useStore';
import { selectBusinessProfile } from '@/redux/teams/business';
import type { Contact } from '@/services/api/types';

/** Says so if messages to `contacts` carry the business's name instead of the user's. */
export function SenderNote({ contacts }: { contacts: Contact[] }) {
  const profile = useAppSelector(selectBusinessProfile);
  const areAllClients =
    contacts.length > 0 && contacts.every(contact => contact.is_client);
  return profile && areAllClients ? (
    <Banner tone="accent" icon={Store} title={`Sent as ${profile.name}`} />
  ) : null;
}
