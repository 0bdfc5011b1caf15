import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Screen } from '@/components';
import { listReplies } from '@/domain/messages/threads';
import { useIsAppInactive } from '@/hooks/device/useIsAppInactive';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectIsContentHidden } from '@/redux/account/lock';
import {
  markRepliesRead,
  selectThreadEntries,
} from '@/redux/messages/messages';
import type { Contact } from '@/services/api/types';
import { getThreadName } from '@/text/reminders/messages';
import { AddContactButton, ThreadComposer } from './ThreadComposer';
import { ThreadList } from './ThreadList';

interface ThreadProps {
  threadId: string;
  contact: Contact | undefined;
  /** The screen's header. */
  children: ReactNode;
}

export function Thread({ threadId, contact, children }: ThreadProps) {
  const dispatch = useAppDispatch();
  const now = useNow();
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
      {children}
      <ThreadList
        key={threadId}
        name={getThreadName({ id: threadId, contact })}
        entries={entries}
        now={now}
      />
    </Screen>
  );
}
