import MessagesSquare from 'lucide-react-native/icons/messages-square';
import {
  Avatar,
  FloatingButton,
  OptionSheet,
  RecordList,
  Screen,
  TintedHeader,
} from '@/components';
import { createId } from '@/domain/ids';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectSortedContacts } from '@/redux/contacts/contacts';
import { selectThreads, selectUnreadReplies } from '@/redux/messages/messages';
import { describeContact } from '@/text/contacts';
import { ThreadRow } from './components/ThreadRow';

export function MessagesScreen({ navigation }: ScreenProps<'Messages'>) {
  const now = useNow();
  const threads = useAppSelector(selectThreads);
  const unreadCount = useAppSelector(selectUnreadReplies).length;
  const contacts = useAppSelector(selectSortedContacts);
  const contactSheet = useDisclosure();

  function startMessage(): void {
    if (contacts.length > 0) {
      contactSheet.open();
    } else {
      navigation.navigate('ContactEditor', { contactId: createId() });
    }
  }

  return (
    <Screen>
      <TintedHeader
        hasBackButton
        title="Messages"
        subtitle={`${unreadCount || 'Nothing'} unread`}
      />
      <RecordList
        isGrouped
        items={threads}
        getKey={thread => thread.id}
        renderItem={thread => <ThreadRow thread={thread} now={now} />}
        emptyState={{
          icon: MessagesSquare,
          title: 'No messages yet',
          message:
            'When someone replies to a reminder, you can read it and answer here.',
          action: {
            label: contacts.length > 0 ? 'Write to someone' : 'Add a contact',
            onPress: startMessage,
          },
        }}
      />
      <FloatingButton label="New message" onPress={startMessage} />
      {contactSheet.isOpen && (
        <OptionSheet
          title="Write to"
          options={contacts.map(contact => ({
            value: contact.id,
            title: contact.name,
            subtitle: describeContact(contact),
            leading: <Avatar name={contact.name} />,
          }))}
          value=""
          onChange={threadId => navigation.navigate('Thread', { threadId })}
          onClose={contactSheet.close}
        />
      )}
    </Screen>
  );
}
