import { FlashList, type FlashListRef } from '@shopify/flash-list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import {
  EmptyState,
  ScrollArea,
  Text,
  useSyncedScrollProps,
} from '@/components';
import { insertSectionTitles } from '@/domain/collections';
import { listReplies, type ThreadEntry } from '@/domain/messages/threads';
import { getLocalDate } from '@/domain/time';
import { formatRelativeDate } from '@/text/dates';
import { useStyles } from '../ThreadScreen.styles';
import { ConfirmationBubble } from './ConfirmationBubble';
import { DirectMessageBubble } from './DirectMessageBubble';
import { ReminderBubble } from './ReminderBubble';
import { ReplyBubble } from './ReplyBubble';

const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.5,
  animateAutoScrollToBottom: false,
};

interface ThreadListProps {
  name: string;
  entries: ThreadEntry[];
  now: number;
}

export function ThreadList({ name, entries, now }: ThreadListProps) {
  const styles = useStyles();
  const { refreshControl } = useSyncedScrollProps();
  const listRef = useRef<FlashListRef<ThreadEntry | string>>(null);
  const rows = useMemo(
    () => insertSectionTitles(entries, entry => getLocalDate(entry.instant)),
    [entries],
  );
  const latestForwardedReplies = useMemo(
    () =>
      new Map(
        listReplies(entries)
          .filter(reply => reply.outcome === 'forwarded')
          .map(reply => [reply.delivery_id, reply]),
      ),
    [entries],
  );

  function renderRow(row: ThreadEntry | string) {
    if (typeof row === 'string') {
      return (
        <Text variant="caption" color="muted" align="center">
          {formatRelativeDate(row, getLocalDate(now))}
        </Text>
      );
    }
    switch (row.kind) {
      case 'attempt':
        return <ReminderBubble parts={row.parts} />;
      case 'confirmation':
        return <ConfirmationBubble parts={row.parts} instant={row.instant} />;
      case 'direct':
        return <DirectMessageBubble message={row.record} />;
      case 'reply':
        return (
          <ReplyBubble
            reply={row.record}
            canAskQuestion={
              latestForwardedReplies.get(row.record.delivery_id) === row.record
            }
          />
        );
    }
  }

  if (rows.length === 0) {
    return (
      <ScrollArea isForm>
        <EmptyState
          icon={MessagesSquare}
          title="No messages yet"
          message={`Reminders to ${name}, and their replies, will show here.`}
        />
      </ScrollArea>
    );
  }
  return (
    <FlashList
      ref={listRef}
      // Keeps the latest message visible when the keyboard or the field shrinks the list.
      onLayout={() => listRef.current?.scrollToEnd({ animated: false })}
      data={rows}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => (typeof row === 'string' ? 'date' : row.kind)}
      renderItem={({ item }) => (
        <View style={styles.entry}>{renderRow(item)}</View>
      )}
      maintainVisibleContentPosition={SCROLL_BEHAVIOR}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}
