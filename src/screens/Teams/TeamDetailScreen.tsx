import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import {
  ConfirmDialog,
  IconButton,
  MissingRecordScreen,
  Screen,
  SegmentedControl,
  showToast,
  TintedHeader,
} from '@/components';
import { useNoticeReach } from '@/components/attendance/useNoticeReach';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectIsServerReachable } from '@/redux/sync/connectionSlice';
import { selectAnnouncedEvents } from '@/redux/teams/eventAnnouncements';
import {
  deleteTeam,
  selectTeamMembers,
  teamSelectors,
} from '@/redux/teams/teams';
import { joinWords } from '@/text/phrases';
import { describeSendTiming, describeUnreached } from '@/text/teams/attendance';
import { describeTeam } from '@/text/teams/teams';
import { AlertsTab } from './components/AlertsTab';
import { EventsTab } from './components/EventsTab';
import { MembersTab } from './components/MembersTab';
import { TeamSummaryCard } from './components/TeamSummaryCard';

const TAB_LABELS = { alerts: 'Alerts', members: 'Members', events: 'Events' };
const TAB_COMPONENTS = {
  alerts: AlertsTab,
  members: MembersTab,
  events: EventsTab,
};

export function TeamDetailScreen({
  navigation,
  route,
}: ScreenProps<'TeamDetail'>) {
  const { teamId } = route.params;
  const dispatch = useAppDispatch();
  const team = useAppSelector(state => teamSelectors.selectById(state, teamId));
  const members = useAppSelector(state => selectTeamMembers(state, teamId));
  const now = useNow();
  const announcedEvents = useAppSelector(
    state => selectAnnouncedEvents(state, teamId, now),
    shallowEqual,
  );
  const deletionDialog = useDisclosure();
  const reach = useNoticeReach(deletionDialog.isOpen ? announcedEvents : []);
  const isServerReachable = useAppSelector(selectIsServerReachable);
  const sendTiming = describeSendTiming(isServerReachable);
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('alerts');

  if (!team) {
    return (
      <MissingRecordScreen
        headerTitle="Team"
        icon={UsersRound}
        title="This team is gone"
        message="It was deleted. Its members are still in your contacts."
      />
    );
  }

  const removeTeam = () => {
    navigation.goBack();
    const undo = dispatch(deleteTeam(team));
    showToast(
      isServerReachable
        ? 'Team and its alerts deleted'
        : 'Team deleted. Its alerts stop once you’re back online.',
      announcedEvents.length > 0 ? undefined : undo,
    );
  };
  const header = (
    <TintedHeader
      hasBackButton
      title={team.name}
      subtitle={describeTeam(team, members)}
      actions={
        <>
          <IconButton
            icon={Trash}
            label="Delete team"
            onPress={
              announcedEvents.length > 0 ? deletionDialog.open : removeTeam
            }
          />
          <IconButton
            icon={Pencil}
            label="Edit team"
            onPress={() => navigation.navigate('TeamEditor', { teamId })}
          />
        </>
      }
    >
      <TeamSummaryCard team={team} members={members} />
      <SegmentedControl<typeof tab>
        labels={TAB_LABELS}
        value={tab}
        onChange={setTab}
      />
    </TintedHeader>
  );
  const Tab = TAB_COMPONENTS[tab];

  return (
    <Screen>
      <Tab team={team} members={members} header={header} />
      {deletionDialog.isOpen && (
        <ConfirmDialog
          title={`Delete ${team.name}?`}
          message={joinWords(
            reach.reachesAnyone &&
              `Its members will be told ${sendTiming} that their events are cancelled.`,
            describeUnreached(reach),
            'Its alerts are deleted, and its events stay in your calendar.',
            'This can’t be undone.',
          )}
          confirmLabel={reach.reachesAnyone ? 'Delete and tell them' : 'Delete'}
          cancelLabel="Keep it"
          onConfirm={removeTeam}
          onCancel={deletionDialog.close}
        />
      )}
    </Screen>
  );
}
