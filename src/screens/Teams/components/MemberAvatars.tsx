import { View } from 'react-native';
import { Avatar, Row } from '@/components';
import type { Contact } from '@/services/api/types';
import { useStyles } from './MemberAvatars.styles';

interface MemberAvatarsProps {
  members: Contact[];
  size: number;
  maxCount: number;
}

export function MemberAvatars({ members, size, maxCount }: MemberAvatarsProps) {
  const styles = useStyles();
  return (
    <Row gap={0} style={styles.stack}>
      {members.slice(0, maxCount).map(member => (
        <View key={member.id} style={styles.ring}>
          <Avatar name={member.name} size={size} />
        </View>
      ))}
    </Row>
  );
}
