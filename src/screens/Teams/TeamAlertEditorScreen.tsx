import { shallowEqual } from 'react-redux';
import { EditorScreen, RowCard, showToast } from '@/components';
import { UnreachableBanner } from '@/components/contacts/UnreachableBanner';
import {
  EscalationCard,
  UrgentRow,
} from '@/components/reminders/EscalationCard';
import { SenderNote } from '@/components/reminders/SenderNote';
import { SendLimitBanners } from '@/components/reminders/SendLimitBanners';
import { useChannelVerification } from '@/hooks/reminders/useChannelVerification';
import { useEditedRecord } from '@/hooks/editors/useEditedRecord';
import { useEditorForm } from '@/hooks/editors/useEditorForm';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectAlertOccurrence } from '@/redux/teams/recipientProgress';
import {
  createTeamAlert,
  deleteTeamAlert,
  teamAlertSelectors,
  updateTeamAlert,
} from '@/redux/teams/teamAlerts';
import {
  selectDefaultAlertChannels,
  selectTeamMembers,
  teamSelectors,
} from '@/redux/teams/teams';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import { formatAlertTitle } from '@/text/teams/teams';
import {
  createAlertFormValues,
  createAlertSchema,
  getScheduledTime,
  toAlertFields,
  type AlertFormValues,
} from '@/forms/alertForm';
import { MessageCard } from './components/MessageCard';
import { OfflineAlertBanner } from './components/OfflineAlertBanner';
import { ScheduleFields } from './components/ScheduleFields';

export function TeamAlertEditorScreen({
  navigation,
  route,
}: ScreenProps<'TeamAlertEditor'>) {
  const { draft = {} } = route.params;
  const dispatch = useAppDispatch();
  const verifyChannels = useChannelVerification();
  const now = useNow();
  const {
    record: alert,
    recordId: teamAlertId,
    recordStatus,
  } = useEditedRecord(teamAlertSelectors, route.params.teamAlertId);
  const wasSent = useAppSelector(
    state => selectAlertOccurrence(state, teamAlertId) !== undefined,
  );
  const defaultChannels = useAppSelector(
    state => selectDefaultAlertChannels(state, draft.team_id ?? ''),
    shallowEqual,
  );
  const editor = useEditorForm(
    () => createAlertFormValues(alert ?? draft, defaultChannels, now),
    createAlertSchema(now),
  );
  const { form, values, bindField, pickChanges } = editor;
  const team = useAppSelector(state =>
    teamSelectors.selectById(state, values.teamId),
  );
  const members = useAppSelector(state =>
    selectTeamMembers(state, values.teamId),
  );

  function saveAlert(validValues: AlertFormValues, isDraft: boolean): boolean {
    if (wasSent || (!isDraft && members.length === 0)) {
      showToast(
        getErrorCodeMessage(wasSent ? 'alert_already_sent' : 'team_is_empty'),
      );
      return false;
    }
    if (!isDraft && !verifyChannels(validValues.channels)) {
      return false;
    }
    const fields = { ...toAlertFields(validValues), is_draft: isDraft };
    // A draft can hold a time that has passed, which the form shows as not scheduled.
    const sendTime = validValues.isScheduled ? {} : { send_at: null };
    dispatch(
      alert
        ? updateTeamAlert(alert, {
            ...pickChanges(toAlertFields),
            ...sendTime,
            is_draft: isDraft,
          })
        : createTeamAlert({ ...fields, id: teamAlertId }),
    );
    return true;
  }

  return (
    <EditorScreen
      title={alert ? 'Edit alert' : 'New alert'}
      saveLabel={values.isScheduled ? 'Schedule' : 'Send now'}
      form={form}
      recordStatus={recordStatus}
      usageLimit={{ name: 'alerts' }}
      onSave={validValues => saveAlert(validValues, false)}
      onSaveDraft={validValues => saveAlert(validValues, true)}
      closeAfterSave={() =>
        navigation.popTo('TeamAlertDetail', { teamAlertId })
      }
      onDelete={
        alert?.is_draft
          ? () => showToast('Draft deleted', dispatch(deleteTeamAlert(alert)))
          : undefined
      }
    >
      <OfflineAlertBanner alertId={teamAlertId} />
      <MessageCard editor={editor} />
      <SendLimitBanners
        contacts={members}
        channels={values.channels}
        text={formatAlertTitle(team) + values.message}
        sendTimes={[getScheduledTime(values) ?? now]}
        sourceKind="team_alert"
        isUrgent={values.isUrgent}
      />
      <SenderNote contacts={members} />
      <UnreachableBanner contacts={members} channels={values.channels} />
      <EscalationCard
        sourceKind="team_alert"
        contacts={members}
        includesOwner={false}
        periods={[{ startAt: getScheduledTime(values) ?? now }]}
        channels={bindField('channels')}
        channelsError={form.formState.errors.channels?.message}
        escalationMinutes={bindField('escalationMinutes')}
        isUrgent={bindField('isUrgent')}
      />
      <RowCard>
        <ScheduleFields editor={editor} />
        {values.channels.includes('voice') && (
          <UrgentRow {...bindField('isUrgent')} />
        )}
      </RowCard>
    </EditorScreen>
  );
}
