import { useIsFocused } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useEffect, useMemo } from 'react';
import { MissingRecordScreen, Screen } from '@/components';
import { listReplies } from '@/domain/messages/threads';
import { useIsAppInactive } from '@/hooks/useIsAppInactive';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectIsContentHidden } from '@/redux/account/lock';
import { contactSelectors } from '@/redux/contacts/contacts';
import {
  markRepliesRead,
  selectThreadEntries,
} from '@/redux/messages/messages';
import { getThreadName } from '@/text/messages';
import { AddContactButton, ThreadComposer } from './components/ThreadComposer';
import { ThreadHeader } from './components/ThreadHeader';
import { ThreadList } from './components/ThreadList';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const dispatch = useAppDispatch();
  const now = useNow();
  const contact = useAppSelector(state =>
    contactSelectors
      .selectAll(state)
      .find(({ id, phone, email }) =>
        [id, phone, email].includes(route.params.threadId),
      ),
  );
  const threadId = contact?.id ?? route.params.threadId;
  const entries = useAppSelector(state => selectThreadEntries(state, threadId));
  const replies = useMemo(() => listReplies(entries), [entries]);
  const isFocused = useIsFocused();
  const isAppInactive = useIsAppInactive();
  const isLocked = useAppSelector(selectIsContentHidden);
  const isVisible = isFocused && !isAppInactive && !isLocked;

  useEffect(() => {
    const unreadReplies = replies.filter(reply => reply.is_unread);
    if (isVisible && unreadReplies.length > 0) {
      dispatch(markRepliesRead(unreadReplies));
    }
  }, [dispatch, isVisible, replies]);

  if (!contact && entries.length === 0) {
    return (
      <MissingRecordScreen
        headerTitle="Messages"
        icon={MessagesSquare}
        title="This contact is gone"
        message="Anything they wrote is still listed in Messages."
      />
    );
  }
  const name = getThreadName({ id: threadId, contact });
  return (
    <Screen
      footer={
        contact ? (
          <ThreadComposer contact={contact} replies={replies} now={now} />
        ) : (
          <AddContactButton address={threadId} />
        )
      }
    >
      <ThreadHeader name={name} contact={contact} now={now} />
      <ThreadList key={threadId} name={name} entries={entries} now={now} />
    </Screen>
  );
}
