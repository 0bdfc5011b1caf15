import { useNavigation } from '@react-navigation/native';
import { Text } from '@/components';
import { UnreachableBanner } from '@/components/contacts/UnreachableBanner';
import { SkippedStepBanners } from '@/components/reminders/SkippedStepBanners';
import { SenderNote } from '@/components/reminders/SenderNote';
import { SendLimitBanners } from '@/components/reminders/SendLimitBanners';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  cardChanged,
  selectIsCardFromEarlierDay,
} from '@/redux/assistant/assistant';
import { createTeamAlert, teamAlertSelectors } from '@/redux/teams/teamAlerts';
import { selectTeamMembers, teamSelectors } from '@/redux/teams/teams';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import { formatDateAndTime } from '@/text/dates';
import { formatNames } from '@/text/phrases';
import { formatAlertTitle } from '@/text/teams/teams';
import {
  createAlertFormValues,
  createAlertSchema,
  toAlertFields,
} from '@/forms/alertForm';
import { buildDateChip, URGENT_CHIP } from './detailChips';
import { PAST_TIME_MESSAGE } from '@/forms/fieldSchemas';
import { findValidationError } from '@/forms/findValidationError';
import { ProposalCard, type ProposalProps } from './ProposalCard';

export function TeamAlertProposal({ card, now }: ProposalProps<'team_alert'>) {
  const { kind, id: teamAlertId, prompt, tone, ...draft } = card;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const alert = useAppSelector(state =>
    teamAlertSelectors.selectById(state, teamAlertId),
  );
  const values = createAlertFormValues(alert ?? draft, draft.channels, now);
  const team = useAppSelector(state =>
    teamSelectors.selectById(state, values.teamId),
  );
  const members = useAppSelector(state =>
    selectTeamMembers(state, values.teamId),
  );
  const isFromEarlierDay = useAppSelector(state =>
    selectIsCardFromEarlierDay(state, card.id, now),
  );
  const { send_at: sendTime } = alert ?? draft;
  const sendAt = sendTime ? Date.parse(sendTime) : null;
  const timeText =
    sendAt === null ? 'Sends when you confirm' : formatDateAndTime(sendAt, now);

  function findError(): string | undefined {
    if (members.length === 0) {
      return getErrorCodeMessage('team_is_empty');
    }
    if (sendAt !== null && sendAt <= now) {
      return PAST_TIME_MESSAGE;
    }
    return isFromEarlierDay
      ? 'This was written on an earlier day. Tap Edit to check that it’s still right.'
      : findValidationError(createAlertSchema(now), values);
  }

  return (
    <ProposalCard
      card={card}
      hasRecord={Boolean(alert)}
      title={`To ${team?.name ?? 'a deleted team'}`}
      recipients={formatNames(members.map(({ name }) => name)) || 'Nobody'}
      details={[
        buildDateChip(alert?.is_draft ? 'Draft' : timeText),
        values.isUrgent && URGENT_CHIP,
      ]}
      channels={values.channels}
      error={findError()}
      buildCreateAction={() =>
        createTeamAlert({ ...toAlertFields(values), id: teamAlertId })
      }
      onEdit={() =>
        navigation.navigate('TeamAlertEditor', { teamAlertId, draft })
      }
      onOpen={() => navigation.navigate('TeamAlertDetail', { teamAlertId })}
    >
      <Text>{values.message}</Text>
      <SenderNote contacts={members} />
      <UnreachableBanner contacts={members} channels={values.channels} />
      <SendLimitBanners
        contacts={members}
        channels={values.channels}
        text={formatAlertTitle(team) + values.message}
        sendTimes={alert ? [] : [sendAt ?? now]}
        sourceKind="team_alert"
        isUrgent={values.isUrgent}
      />
      <SkippedStepBanners
        contacts={members}
        includesOwner={false}
        periods={[{ startAt: sendAt ?? now }]}
        escalation={{
          source_kind: 'team_alert',
          channels: values.channels,
          escalation_minutes: values.escalationMinutes,
          retry_count: 0,
          is_urgent: values.isUrgent,
        }}
        onMakeUrgent={() => dispatch(cardChanged({ ...card, is_urgent: true }))}
      />
    </ProposalCard>
  );
}
