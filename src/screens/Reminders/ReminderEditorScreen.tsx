import { useState } from 'react';
import { View } from 'react-native';
import {
  Card,
  DateTimeField,
  Divider,
  EditorScreen,
  FieldError,
  FormTextField,
  Row,
  RowCard,
  SwitchRow,
  Text,
  TimeZoneRow,
} from '@/components';
import {
  TitleTimeChip,
  type ParsedTitle,
} from '@/components/assistant/TitleTimeChip';
import {
  EscalationCard,
  UrgentRow,
} from '@/components/reminders/EscalationCard';
import { RecipientsRow } from '@/components/reminders/RecipientsRow';
import { RepeatRow } from '@/components/reminders/RepeatRow';
import { SenderNote } from '@/components/reminders/SenderNote';
import {
  addDays,
  combineDateAndTime,
  getLocalDate,
  getOffsetMs,
} from '@/domain/time';
import { useChannelVerification } from '@/hooks/useChannelVerification';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { pickChangedFields } from '@/redux/sync/entityWrites';
import { restoreExclusionSkips } from '@/redux/events/events';
import { selectOccurrencesByReminderId } from '@/redux/reminders/occurrences';
import {
  createReminder,
  reminderSelectors,
  updateReminder,
} from '@/redux/reminders/reminders';
import { formatDateAndTime } from '@/text/dates';
import { OccurrenceLog } from './components/OccurrenceCard';
import { styles } from './ReminderEditorScreen.styles';
import {
  adaptChannels,
  createFormValues,
  createReminderSchema,
  getFormSchedule,
  getRecipientsTimeZone,
  listRecipientContacts,
  toReminderFields,
  type ReminderFormValues,
  type Recipients,
} from '@/forms/reminderForm';
import { useReminderFormContext } from '@/hooks/useReminderFormContext';

export function ReminderEditorScreen({ route }: ScreenProps<'ReminderEditor'>) {
  const { reminderId, draft = {} } = route.params;
  const dispatch = useAppDispatch();
  const verifyChannels = useChannelVerification();
  const context = useReminderFormContext();
  const reminder = useAppSelector(state =>
    reminderSelectors.selectById(state, reminderId),
  );
  const lastSentOccurrence = useAppSelector(state =>
    selectOccurrencesByReminderId(state)
      .get(reminderId)
      ?.find(({ deliveries }) =>
        deliveries.some(delivery => delivery.attempts.length > 0),
      ),
  );
  const [initialValues] = useState(() =>
    createFormValues(reminder ?? draft, context),
  );
  const editor = useEditorForm(
    initialValues,
    createReminderSchema(
      context.now,
      reminder && getFormSchedule(initialValues).startAt,
    ),
  );
  const { form, values, setField, bindField } = editor;
  const { errors } = form.formState;
  const { startAt } = getFormSchedule(values);
  const isInOtherZone =
    getOffsetMs(startAt, values.timeZone) !== getOffsetMs(startAt);
  const contacts = listRecipientContacts(values.recipients, context);
  const hasContactInOtherZone = contacts.some(
    contact => getOffsetMs(startAt, contact.time_zone) !== getOffsetMs(startAt),
  );
  const recipientCount =
    values.recipients.contactIds.length +
    Number(values.recipients.includesOwner);

  /** As in an alarm clock, a time that has passed today means tomorrow. */
  function changeTime(time: string): void {
    setField('time', time);
    const today = getLocalDate(context.now, values.timeZone);
    if (
      values.date === today &&
      combineDateAndTime(today, time, values.timeZone) < context.now
    ) {
      setField('date', addDays(today, 1));
    }
  }

  function applyParsedTitle(parsedTitle: ParsedTitle): void {
    setField('title', parsedTitle.title);
    setField('date', parsedTitle.date);
    setField('time', parsedTitle.time ?? values.time);
    setField('repeatRule', parsedTitle.repeatRule ?? values.repeatRule);
  }

  function changeRecipients(recipients: Recipients): void {
    setField('recipients', recipients);
    // Another zone would move a saved reminder for the recipients that it already has.
    if (!reminder) {
      setField('timeZone', getRecipientsTimeZone(recipients, context));
    }
    setField('channels', adaptChannels(values.channels, recipients, context));
  }

  function saveReminder(validValues: ReminderFormValues): boolean {
    if (!verifyChannels(validValues.channels)) {
      return false;
    }
    const fields = toReminderFields(validValues);
    if (!reminder) {
      dispatch(createReminder({ ...draft, ...fields, id: reminderId }));
      return true;
    }
    // The form starts a repeat at its next occurrence, so its start and rule are only valid together.
    const edits = pickChangedFields(toReminderFields(initialValues), fields);
    const isRescheduled = 'due_at' in edits || 'repeat_rule' in edits;
    dispatch(
      updateReminder(
        reminderId,
        isRescheduled
          ? { ...edits, due_at: fields.due_at, repeat_rule: fields.repeat_rule }
          : edits,
      ),
    );
    dispatch(restoreExclusionSkips(reminder));
    return true;
  }

  return (
    <EditorScreen
      title={reminder ? 'Edit reminder' : 'New reminder'}
      saveLabel="Save reminder"
      form={form}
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
        <TitleTimeChip
          title={values.title}
          savedTitle={reminder?.title}
          timeZone={values.timeZone}
          onApply={applyParsedTitle}
        />
        <Row wraps>
          <DateTimeField mode="date" label="Date" {...bindField('date')} />
          <DateTimeField
            mode="time"
            label="Time"
            value={values.time}
            onChange={changeTime}
          />
        </Row>
        <FieldError message={errors.time?.message} />
        {isInOtherZone && (
          <Text variant="caption" color="muted">
            Your time: {formatDateAndTime(startAt, context.now)}
          </Text>
        )}
        <View>
          {(isInOtherZone || hasContactInOtherZone) && (
            <>
              <TimeZoneRow {...bindField('timeZone')} />
              <Divider />
            </>
          )}
          <RepeatRow
            allowsHourly
            startDate={values.date}
            {...bindField('repeatRule')}
          />
          <FieldError message={errors.repeatRule?.message} />
          <Divider />
          <RecipientsRow
            value={values.recipients}
            onChange={changeRecipients}
          />
          <FieldError message={errors.recipients?.message} />
        </View>
      </Card>
      <SenderNote contacts={contacts} />
      <EscalationCard
        contacts={contacts}
        includesOwner={values.recipients.includesOwner}
        startAt={startAt}
        timeZone={values.timeZone}
        channels={bindField('channels')}
        channelsError={errors.channels?.message}
        escalationMinutes={bindField('escalationMinutes')}
        isUrgent={bindField('isUrgent')}
      />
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
