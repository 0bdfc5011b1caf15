import Megaphone from 'lucide-react-native/icons/megaphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import {
  Card,
  Chip,
  IconButton,
  MissingRecordScreen,
  RejectionNotice,
  Row,
  Screen,
  showToast,
  Text,
  TintedHeader,
} from '@/components';
import { UnreachableBanner } from '@/components/contacts/UnreachableBanner';
import { ChannelSequence } from '@/components/reminders/channelAppearance';
import { DeliveryDetailsLoader } from '@/components/reminders/DeliveryDetailsLoader';
import { createId } from '@/domain/ids';
import { isOpen } from '@/domain/reminders/occurrences';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import {
  selectAlertOccurrence,
  selectAlertRecipients,
} from '@/redux/teams/recipientProgress';
import {
  deleteTeamAlert,
  selectIsAlertUnstoppable,
  selectSentAlert,
  teamAlertSelectors,
} from '@/redux/teams/teamAlerts';
import { selectTeamMembers, teamSelectors } from '@/redux/teams/teams';
import { formatDateAndTime } from '@/text/dates';
import { joinDetails } from '@/text/phrases';
import { PENDING_CANCELLATION_TEXT } from '@/text/teams/teams';
import { AlertStatusCard } from './components/AlertStatusCard';
import { RecipientList } from './components/RecipientList';

export function TeamAlertDetailScreen({
  navigation,
  route,
}: ScreenProps<'TeamAlertDetail'>) {
  const { teamAlertId } = route.params;
  const dispatch = useAppDispatch();
  const now = useNow();
  const editedAlert = useAppSelector(state =>
    teamAlertSelectors.selectById(state, teamAlertId),
  );
  const sentAlert = useAppSelector(state =>
    selectSentAlert(state, teamAlertId),
  );
  const alert = sentAlert ?? editedAlert;
  const team = useAppSelector(state =>
    teamSelectors.selectById(state, alert?.team_id),
  );
  const members = useAppSelector(state =>
    selectTeamMembers(state, alert?.team_id),
  );
  const recipients = useAppSelector(state =>
    selectAlertRecipients(state, teamAlertId),
  );
  const occurrence = useAppSelector(state =>
    selectAlertOccurrence(state, teamAlertId),
  );
  const isUnstoppable = useAppSelector(state =>
    selectIsAlertUnstoppable(state, teamAlertId),
  );

  if (!editedAlert || !alert || !team) {
    return (
      <MissingRecordScreen
        headerTitle="Alert"
        icon={Megaphone}
        title="This alert is gone"
        message="It was deleted, so nothing more will be sent."
      />
    );
  }

  const openEditor = () =>
    navigation.navigate('TeamAlertEditor', { teamAlertId });
  const openCorrection = () =>
    navigation.navigate('TeamAlertEditor', {
      teamAlertId: createId(),
      draft: editedAlert,
    });
  const removeAlert = () => {
    navigation.goBack();
    const isUnfinished = !occurrence || isOpen(occurrence);
    showToast(
      isUnstoppable && isUnfinished
        ? PENDING_CANCELLATION_TEXT
        : 'Alert deleted',
      dispatch(deleteTeamAlert(alert)),
    );
  };
  const header = (
    <TintedHeader
      hasBackButton
      title={team.name}
      subtitle={joinDetails(
        'Alert',
        recipients &&
          alert.send_at &&
          formatDateAndTime(Date.parse(alert.send_at), now),
      )}
      actions={
        <IconButton icon={Trash} label="Delete alert" onPress={removeAlert} />
      }
    >
      <AlertStatusCard
        alert={alert}
        members={members}
        recipients={recipients}
        now={now}
        onEdit={openEditor}
      />
    </TintedHeader>
  );

  return (
    <Screen>
      <RecipientList
        header={header}
        recipients={occurrence?.delivery_summary ? undefined : recipients}
      >
        <RejectionNotice
          recordId={teamAlertId}
          onEdit={sentAlert ? openCorrection : openEditor}
        />
        <Card>
          <Row justify="space-between">
            <Text variant="label" color="muted">
              Message
            </Text>
            <ChannelSequence channels={alert.channels} />
          </Row>
          <Text selectable>{alert.message}</Text>
          {alert.is_ai_drafted && (
            <Row>
              <Chip icon={Sparkles} label="Drafted with AI" />
            </Row>
          )}
        </Card>
        {!recipients && (
          <UnreachableBanner contacts={members} channels={alert.channels} />
        )}
        {occurrence?.delivery_summary && (
          <DeliveryDetailsLoader occurrenceId={occurrence.id} />
        )}
      </RecipientList>
    </Screen>
  );
}
