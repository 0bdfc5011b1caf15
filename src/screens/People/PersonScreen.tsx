import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { contactSelectors } from '@/redux/contacts/contacts';
import { MissingPerson, PersonPage } from './components/PersonPage';

export function PersonScreen({ route }: ScreenProps<'Person'>) {
  const contact = useAppSelector(state =>
    contactSelectors.selectById(state, route.params.contactId),
  );
  return contact ? (
    <PersonPage key={contact.id} contact={contact} initialTab="overview" />
  ) : (
    <MissingPerson />
  );
}
