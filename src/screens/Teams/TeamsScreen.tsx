import UsersRound from 'lucide-react-native/icons/users-round';
import { FloatingButton, RecordList, Screen, TintedHeader } from '@/components';
import { createId } from '@/domain/ids';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectSortedTeams } from '@/redux/teams/teams';
import { TeamCard } from './components/TeamCard';

export function TeamsScreen({ navigation }: ScreenProps<'Teams'>) {
  const teams = useAppSelector(selectSortedTeams);
  const now = useNow();
  const addTeam = () =>
    navigation.navigate('TeamEditor', { teamId: createId() });

  return (
    <Screen>
      <RecordList
        header={
          <TintedHeader
            hasBackButton
            title="Teams"
            subtitle="Reach everyone, without the app"
          />
        }
        items={teams}
        getKey={team => team.id}
        renderItem={team => <TeamCard team={team} now={now} />}
        emptyState={{
          icon: UsersRound,
          title: 'No teams yet',
          message:
            'Group your family, staff or club, send one message and see who confirms.',
          action: { label: 'Create a team', onPress: addTeam },
        }}
      />
      <FloatingButton label="New team" onPress={addTeam} />
    </Screen>
  );
}
