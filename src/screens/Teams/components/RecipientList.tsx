import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback, useState, type ReactNode } from 'react';
import { RecordList, ScrollArea, SyncBanner } from '@/components';
import { toggleItem } from '@/domain/collections';
import type { RecipientProgress } from '@/domain/teams/recipientProgress';
import { RecipientRow } from './RecipientRow';

interface RecipientListProps {
  /** Undefined until something has been sent. */
  recipients: RecipientProgress[] | undefined;
  header: ReactNode;
  children: ReactNode;
}

/** `children`, followed by each recipient's outcome. A tap on a recipient shows their log. */
export function RecipientList({
  recipients,
  header,
  children,
}: RecipientListProps) {
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const toggleLog = useCallback(
    (id: string) => setExpandedIds(ids => toggleItem(ids, id)),
    [],
  );

  if (!recipients) {
    return (
      <ScrollArea header={header}>
        <SyncBanner />
        {children}
      </ScrollArea>
    );
  }
  return (
    <RecordList
      isGrouped
      header={header}
      items={recipients.length > 0 ? ['Answers', ...recipients] : []}
      getKey={recipient => recipient.id}
      renderItem={recipient =>
        recipients.length === 1 ? (
          <RecipientRow showsLog recipient={recipient} />
        ) : (
          <RecipientRow
            recipient={recipient}
            showsLog={expandedIds.includes(recipient.id)}
            onPress={toggleLog}
          />
        )
      }
      emptyState={{
        icon: UsersRound,
        title: 'Nobody left to answer',
        message: 'Everyone who got this was removed from the team.',
      }}
    >
      {children}
    </RecordList>
  );
}
