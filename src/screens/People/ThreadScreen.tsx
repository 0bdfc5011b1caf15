import { TintedHeader } from '@/components';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { contactSelectors } from '@/redux/contacts/contacts';
import { selectThreadEntries } from '@/redux/messages/messages';
import { getThreadName } from '@/text/reminders/messages';
import { MissingPerson, PersonPage } from './components/PersonPage';
import { Thread } from './components/Thread';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { threadId } = route.params;
  const contact = useAppSelector(state =>
    contactSelectors
      .selectAll(state)
      .find(({ id, phone, email }) => [id, phone, email].includes(threadId)),
  );
  const hasEntries = useAppSelector(
    state => selectThreadEntries(state, contact?.id ?? threadId).length > 0,
  );

  if (contact) {
    return (
      <PersonPage key={contact.id} contact={contact} initialTab="messages" />
    );
  }
  if (!hasEntries) {
    return <MissingPerson />;
  }
  return (
    <Thread threadId={threadId} contact={undefined}>
      <TintedHeader
        hasBackButton
        title={getThreadName({ id: threadId, contact })}
        subtitle="Not in your contacts"
      />
    </Thread>
  );
}
