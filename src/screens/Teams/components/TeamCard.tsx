import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { IconTile, RowCard, SyncedRow } from '@/components';
import type { Team } from '@/domain/teams/teams';
import { useAppSelector } from '@/hooks/useStore';
import { selectAlertsByTeamId } from '@/redux/teams/teamAlerts';
import { selectTeamMembers } from '@/redux/teams/teams';
import { describeTeam } from '@/text/teams/teams';
import { AlertRow } from './AlertRow';
import { MemberAvatars } from './MemberAvatars';
import { TEAM_APPEARANCE } from './teamAppearance';

/** A team and its latest alert. */
export const TeamCard = memo(function TeamCard({
  team,
  now,
}: {
  team: Team;
  now: number;
}) {
  const navigation = useNavigation();
  const members = useAppSelector(state => selectTeamMembers(state, team.id));
  const latestAlert = useAppSelector(state =>
    selectAlertsByTeamId(state)
      .get(team.id)
      ?.find(alert => !alert.is_draft),
  );
  return (
    <RowCard>
      <SyncedRow
        hasChevron
        recordId={team.id}
        title={team.name}
        subtitle={describeTeam(team, members)}
        leading={<IconTile {...TEAM_APPEARANCE[team.kind]} />}
        detail={<MemberAvatars members={members} size={28} maxCount={3} />}
        onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })}
        onEdit={() => navigation.navigate('TeamEditor', { teamId: team.id })}
      />
      {latestAlert && <AlertRow alert={latestAlert} now={now} />}
    </RowCard>
  );
});
