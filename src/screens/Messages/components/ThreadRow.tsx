import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Chip,
  Column,
  GroupedRow,
  Row,
  Text,
  Touchable,
} from '@/components';
import {
  getMessageTime,
  isReply,
  type Thread,
} from '@/domain/messages/threads';
import { joinWithCommas } from '@/text/phrases';
import {
  formatMessageAge,
  getMessageText,
  getThreadName,
} from '@/text/reminders/messages';

export function ThreadRow({ thread, now }: { thread: Thread; now: number }) {
  const navigation = useNavigation();
  const name = getThreadName(thread);
  const previewText = getMessageText(thread.latestMessage);
  const age = formatMessageAge(getMessageTime(thread.latestMessage), now);
  const unreadCount = thread.messages.filter(
    message => isReply(message) && message.is_unread,
  ).length;
  return (
    <Touchable
      label={joinWithCommas(
        name,
        previewText,
        age,
        unreadCount > 0 && `${unreadCount} unread`,
      )}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
    >
      <GroupedRow>
        <Row style={styles.content}>
          <Avatar name={name} />
          <Column flex={1} gap={2}>
            <Row gap={8}>
              <Column flex={1}>
                <Text variant="row" numberOfLines={1}>
                  {name}
                </Text>
              </Column>
              <Text
                variant="caption"
                color={unreadCount > 0 ? 'accent' : 'muted'}
                isTabular
              >
                {age}
              </Text>
            </Row>
            <Row gap={8}>
              <Column flex={1}>
                <Text
                  variant="caption"
                  color={unreadCount > 0 ? 'text' : 'muted'}
                  numberOfLines={2}
                >
                  {previewText}
                </Text>
              </Column>
              {unreadCount > 0 && (
                <Chip isSelected label={String(unreadCount)} />
              )}
            </Row>
          </Column>
        </Row>
      </GroupedRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: 12 } });
