import Phone from 'lucide-react-native/icons/phone';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton, Column, IconButton, Row, Text } from '@/components';
import { useStartCall } from '@/components/messages/useReplyActions';
import type { Contact } from '@/services/api/types';
import { describeLocalTime } from '@/text/messages';
import { GAP } from '@/theme';
import { useStyles } from '../ThreadScreen.styles';

interface ThreadHeaderProps {
  name: string;
  contact: Contact | undefined;
  now: number;
}

export function ThreadHeader({ name, contact, now }: ThreadHeaderProps) {
  const styles = useStyles();
  const startCall = useStartCall();
  const phoneNumber = contact?.phone;
  return (
    <Row style={[styles.header, { paddingTop: useSafeAreaInsets().top + GAP }]}>
      <BackButton />
      <Column flex={1} gap={0}>
        <Text role="heading" variant="section" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {contact ? describeLocalTime(contact, now) : 'Not in your contacts'}
        </Text>
      </Column>
      {phoneNumber ? (
        <IconButton
          icon={Phone}
          label={`Call ${name}`}
          onPress={() => startCall(phoneNumber)}
        />
      ) : null}
    </Row>
  );
}
