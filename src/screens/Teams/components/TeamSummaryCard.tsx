import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Button, Card, Column, Text } from '@/components';
import { createId } from '@/domain/ids';
import type { Team } from '@/domain/teams/teams';
import type { Contact } from '@/services/api/types';
import { formatNames } from '@/text/phrases';
import { MemberAvatars } from './MemberAvatars';

export function TeamSummaryCard({
  team,
  members,
}: {
  team: Team;
  members: Contact[];
}) {
  const navigation = useNavigation();
  if (members.length === 0) {
    return (
      <Card>
        <Text color="muted" align="center">
          Add someone, then you can send an alert.
        </Text>
        <Button
          isCompact
          icon={UserPlus}
          label="Choose members"
          onPress={() => navigation.navigate('TeamEditor', { teamId: team.id })}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Column align="center" gap={4}>
        <MemberAvatars members={members} size={44} maxCount={6} />
        <Text variant="caption" color="muted" align="center">
          {formatNames(members.map(member => member.name))}
        </Text>
      </Column>
      <Button
        isCompact
        icon={Megaphone}
        label="Send an alert"
        onPress={() =>
          navigation.navigate('TeamAlertEditor', {
            teamAlertId: createId(),
            draft: { team_id: team.id },
          })
        }
      />
    </Card>
  );
}
