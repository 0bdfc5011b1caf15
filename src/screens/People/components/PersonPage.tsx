import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import {
  IconButton,
  MissingRecordScreen,
  RejectionNotice,
  Screen,
  ScrollArea,
  SegmentedControl,
  SyncBanner,
  TintedHeader,
} from '@/components';
import { useStartCall } from '@/components/messages/useReplyActions';
import { listReplies } from '@/domain/messages/threads';
import { useIsKeyboardOpen } from '@/hooks/layout/useIsKeyboardOpen';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectThreadEntries } from '@/redux/messages/messages';
import type { Contact } from '@/services/api/types';
import { describeLocalTime } from '@/text/reminders/messages';
import { PersonOverview } from './PersonOverview';
import { Thread } from './Thread';

type PersonTab = 'overview' | 'messages';

export function PersonPage({
  contact,
  initialTab,
}: {
  contact: Contact;
  initialTab: PersonTab;
}) {
  const { id: contactId, name, phone } = contact;
  const navigation = useNavigation();
  const now = useNow();
  const startCall = useStartCall();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [tab, setTab] = useState(initialTab);
  const unreadCount = useAppSelector(
    state =>
      listReplies(selectThreadEntries(state, contactId)).filter(
        reply => reply.is_unread,
      ).length,
  );
  const openEditor = () => navigation.navigate('ContactEditor', { contactId });
  const showsMessages = tab === 'messages';

  const header = (
    <TintedHeader
      hasBackButton
      title={name}
      subtitle={describeLocalTime(contact, now)}
      actions={
        showsMessages && phone ? (
          <IconButton
            icon={Phone}
            label={`Call ${name}`}
            onPress={() => startCall(phone)}
          />
        ) : (
          <IconButton icon={Pencil} label="Edit details" onPress={openEditor} />
        )
      }
    >
      {!(showsMessages && isKeyboardOpen) && (
        <SegmentedControl<PersonTab>
          labels={{
            overview: 'Overview',
            messages:
              unreadCount > 0 ? `Messages (${unreadCount})` : 'Messages',
          }}
          value={tab}
          onChange={setTab}
        />
      )}
    </TintedHeader>
  );

  return showsMessages ? (
    <Thread threadId={contactId} contact={contact}>
      {header}
    </Thread>
  ) : (
    <Screen>
      <ScrollArea header={header}>
        <SyncBanner />
        <RejectionNotice recordId={contactId} onEdit={openEditor} />
        <PersonOverview contact={contact} now={now} />
      </ScrollArea>
    </Screen>
  );
}

export function MissingPerson() {
  return (
    <MissingRecordScreen
      headerTitle="Contact"
      icon={UserRoundX}
      title="This contact is gone"
      message="Anything they wrote is still listed in Messages."
    />
  );
}
