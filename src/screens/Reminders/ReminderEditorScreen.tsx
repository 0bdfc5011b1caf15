import { View } from 'react-native';
import {
  Button,
  Card,
  Divider,
  EditorScreen,
  FieldError,
  FormTextField,
  RowCard,
  SwitchRow,
  Text,
} from '@/components';
import { TitleTimeChip } from '@/components/assistant/TitleTimeChip';
import {
  EscalationCard,
  UrgentRow,
} from '@/components/reminders/EscalationCard';
import { LeadFields } from '@/components/reminders/LeadFields';
import { RecipientsRow } from '@/components/reminders/RecipientsRow';
import { SenderNote } from '@/components/reminders/SenderNote';
import { SendLimitBanners } from '@/components/reminders/SendLimitBanners';
import { TodayChangesBanner } from '@/components/reminders/TodayChangesBanner';
import { hasSameJson } from '@/domain/collections';
import { getDefaultBackups } from '@/domain/reminders/backups';
import { hasAttempts } from '@/domain/reminders/occurrences';
import { createTaskSource } from '@/domain/reminders/reminderSource';
import { useChannelVerification } from '@/hooks/reminders/useChannelVerification';
import { useEditedRecord } from '@/hooks/editors/useEditedRecord';
import { useEditorForm } from '@/hooks/editors/useEditorForm';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectOccurrencesByReminderId } from '@/redux/reminders/occurrences';
import {
  createReminder,
  reminderSelectors,
  updateReminder,
} from '@/redux/reminders/reminders';
import { taskSelectors } from '@/redux/tasks/tasks';
import { formatDateAndTime } from '@/text/dates';
import { describeTodayChange } from '@/text/reminders/todayChanges';
import { BackupsCard } from './components/BackupsCard';
import { OccurrenceLog } from './components/OccurrenceCard';
import { ScheduleRows } from './components/ScheduleRows';
import { styles } from './ReminderEditorScreen.styles';
import { useScheduleField } from './useScheduleField';
import {
  adaptChannels,
  createFormValues,
  createReminderSchema,
  getRecipientsTimeZone,
  listPreviewPeriods,
  listRecipientContacts,
  toReminderFields,
  type ReminderFormValues,
  type Recipients,
} from '@/forms/reminderForm';
import { useReminderFormContext } from '@/hooks/reminders/useReminderFormContext';

export function ReminderEditorScreen({ route }: ScreenProps<'ReminderEditor'>) {
  const { draft = {} } = route.params;
  const dispatch = useAppDispatch();
  const verifyChannels = useChannelVerification();
  const context = useReminderFormContext();
  const {
    record: reminder,
    initialRecord,
    recordId: reminderId,
    recordStatus,
  } = useEditedRecord(reminderSelectors, route.params.reminderId);
  const occurrences =
    useAppSelector(selectOccurrencesByReminderId).get(reminderId) ?? [];
  const lastSentOccurrence = occurrences.find(hasAttempts);
  const scheduleContext = { now: context.now, savedSchedule: initialRecord };
  const editor = useEditorForm(
    () => createFormValues(reminder ?? draft, context),
    createReminderSchema(scheduleContext),
    route.params.proposedValues,
  );
  const { form, values, initialValues, setField, bindField } = editor;
  const { errors } = form.formState;
  const { schedule } = values;
  const storedSource = useAppSelector(
    state => reminderSelectors.selectById(state, reminderId)?.source,
  );
  const draftTask = useAppSelector(state =>
    taskSelectors.selectById(state, draft.source_id),
  );
  const source =
    storedSource ??
    (draftTask && { ...createTaskSource(draftTask), leads: [] });
  const editedFields = toReminderFields(values, scheduleContext);
  const periods = listPreviewPeriods({ ...editedFields, source }, context.now);
  const {
    todayChanges,
    canSendWithheldTimes,
    changeSchedule,
    sendWithheldTimes,
    applyParsedTitle,
  } = useScheduleField(editor, reminder, occurrences, scheduleContext);
  const contacts = listRecipientContacts(values.recipients, context);
  const recipientCount =
    values.recipients.contactIds.length +
    Number(values.recipients.includesOwner);

  function changeRecipients(recipients: Recipients): void {
    setField('recipients', recipients);
    // Another zone would move a saved reminder for the recipients that it already has.
    if (!reminder) {
      setField('schedule', {
        ...schedule,
        timeZone: getRecipientsTimeZone(recipients, context),
      });
    }
    setField('channels', adaptChannels(values.channels, recipients, context));
    if (!reminder && hasSameJson(values.backups, getDefaultBackups(contacts))) {
      setField(
        'backups',
        getDefaultBackups(listRecipientContacts(recipients, context)),
      );
    }
  }

  function saveReminder(validValues: ReminderFormValues): boolean {
    const fields = toReminderFields(validValues, scheduleContext);
    if (
      !verifyChannels(
        [fields, ...fields.backups].flatMap(({ channels }) => channels),
      )
    ) {
      return false;
    }
    if (!reminder) {
      const { source_kind = null, source_id = null } = initialRecord ?? draft;
      dispatch(
        createReminder({
          ...draft,
          ...fields,
          source_kind,
          source_id,
          id: reminderId,
        }),
      );
      return true;
    }
    const changes = editor.pickChanges(
      (version: ReminderFormValues) =>
        toReminderFields(version, scheduleContext),
      ['recipient_ids'],
    );
    dispatch(updateReminder(reminderId, changes));
    return true;
  }

  return (
    <EditorScreen
      title={initialRecord ? 'Edit reminder' : 'New reminder'}
      saveLabel="Save reminder"
      form={form}
      recordStatus={recordStatus}
      usageLimit={{ name: 'reminders' }}
      onSave={saveReminder}
    >
      <Card style={styles.mainCard}>
        <FormTextField
          hidesLabel
          control={form.control}
          name="title"
          label="Title"
          placeholder="What’s the reminder?"
          autoFocus={!initialValues.title}
        />
        {!values.lead && (
          <TitleTimeChip
            title={values.title}
            savedTitle={reminder?.title}
            timeZone={schedule.timeZone}
            onApply={applyParsedTitle}
          />
        )}
        <View>
          {values.lead && source ? (
            <View style={styles.leadFields}>
              <LeadFields
                source={source}
                value={[values.lead]}
                onChange={([lead]) => setField('lead', lead!)}
              />
            </View>
          ) : (
            <ScheduleRows
              value={schedule}
              context={scheduleContext}
              nextAt={periods[0]!.startAt}
              contacts={contacts}
              error={errors.schedule?.message}
              onChange={changeSchedule}
            />
          )}
          <Divider />
          <RecipientsRow
            value={values.recipients}
            sourceKind={(reminder ?? draft).source_kind}
            onChange={changeRecipients}
          />
          <FieldError message={errors.recipients?.message} />
        </View>
      </Card>
      <TodayChangesBanner
        sentences={todayChanges.map(change =>
          describeTodayChange(
            change,
            initialValues.schedule.timeZone,
            schedule.timeZone,
          ),
        )}
      />
      {canSendWithheldTimes && (
        <Button
          variant="secondary"
          label="Send it today anyway"
          onPress={sendWithheldTimes}
        />
      )}
      <SendLimitBanners
        contacts={contacts}
        includesOwner={values.recipients.includesOwner}
        channels={values.channels}
        text={values.title + values.body}
        sendTimes={periods
          .map(({ startAt }) => startAt)
          .filter(startAt => !lastSentOccurrence || startAt > context.now)}
        isUrgent={values.isUrgent}
      />
      <SenderNote contacts={contacts} />
      <EscalationCard
        contacts={contacts}
        includesOwner={values.recipients.includesOwner}
        periods={periods}
        timeZone={schedule.timeZone}
        channels={bindField('channels')}
        channelsError={errors.channels?.message}
        escalationMinutes={bindField('escalationMinutes')}
        retryCount={bindField('retryCount')}
        isUrgent={bindField('isUrgent')}
      />
      {contacts.length > 0 && (
        <BackupsCard
          reminder={editedFields}
          contacts={contacts}
          period={periods[0]!}
          onChange={backups => setField('backups', backups)}
        />
      )}
      <RowCard>
        {recipientCount > 1 && (
          <SwitchRow
            title="Any one person is enough"
            subtitle="The first confirmation stops it for everyone"
            {...bindField('isOneAcknowledgementEnough')}
          />
        )}
        {values.recipients.includesOwner &&
          values.channels.includes('email') && (
            <SwitchRow
              title="Include my open tasks"
              subtitle="Listed in your own e-mail only"
              {...bindField('includesTaskSummary')}
            />
          )}
        <UrgentRow {...bindField('isUrgent')} />
      </RowCard>
      <Card>
        <FormTextField
          multiline
          control={form.control}
          name="body"
          label="Note"
          variant="body"
          placeholder="Sent along with the reminder"
        />
      </Card>
      {lastSentOccurrence && (
        <Card>
          <Text variant="label" color="muted">
            Last sent ·{' '}
            {formatDateAndTime(
              Date.parse(lastSentOccurrence.scheduled_at),
              context.now,
            )}
          </Text>
          <OccurrenceLog occurrence={lastSentOccurrence} />
        </Card>
      )}
    </EditorScreen>
  );
}
