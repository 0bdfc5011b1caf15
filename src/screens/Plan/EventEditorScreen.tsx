import MapPin from 'lucide-react-native/icons/map-pin';
import {
  Card,
  ConfirmDialog,
  EditorScreen,
  FieldError,
  FormTextField,
  SwitchRow,
  type FinishEditing,
} from '@/components';
import { AttendeesCard } from '@/components/attendance/AttendeesCard';
import { CancellationDialog } from '@/components/attendance/CancellationDialog';
import { RemindMeCard } from '@/components/reminders/RemindMeCard';
import type { Interval } from '@/domain/calendar/dateRanges';
import { listEditScopes } from '@/domain/calendar/editScopes';
import { isInSeries } from '@/domain/calendar/events';
import { createEventSource } from '@/domain/reminders/reminderSource';
import { toDistinctDayLeads } from '@/domain/reminders/timings';
import { hasBookingConfirmation } from '@/domain/teams/announcements';
import { getLocalDate } from '@/domain/time';
import { useChannelVerification } from '@/hooks/reminders/useChannelVerification';
import { useEditorForm } from '@/hooks/editors/useEditorForm';
import { useLinkedReminders } from '@/hooks/reminders/useLinkedReminders';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/routes';
import { saveLinkedReminders } from '@/redux/reminders/linkedReminders';
import { getAttendeeId } from '@/redux/teams/attendance';
import { selectNeedsDeletionQuestion } from '@/redux/teams/eventAnnouncements';
import { buildEventRecord, createEvent } from '@/redux/events/events';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import { EditScopeSheet } from '@/components/calendar/EditScopeSheet';
import { AttendeeChangeBanner } from './components/AttendeeChangeBanner';
import { AttendeeSendLimits } from './components/AttendeeSendLimits';
import { EventRepeatCard } from './components/EventRepeatCard';
import { IntervalFields } from './components/IntervalFields';
import { styles } from './EventEditorScreen.styles';
import {
  createEventFormValues,
  getDefaultLead,
  getEventChanges,
  getRuleForStart,
  hasStartPassed,
  isAttendeeRemindedOnSave,
  toEventFields,
  toScheduleFields,
  type EventFormValues,
} from '@/forms/eventForm';
import { createEventSchema } from '@/forms/eventSchema';
import { useEditedOccurrence } from './useEditedOccurrence';
import { useOccurrenceRemoval } from './useOccurrenceRemoval';
import { useOccurrenceSave } from './useOccurrenceSave';
import { useScopeRequest } from './useScopeRequest';

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>) {
  const { eventId, date, draft = {} } = route.params;
  const dispatch = useAppDispatch();
  const verifyChannels = useChannelVerification();
  const now = useNow();
  const currency = useUser().base_currency;
  const timeZone = useServices().platform.device.getTimeZone();
  const { series, occurrence, initialEvent, recordId, recordStatus } =
    useEditedOccurrence(eventId, date, now);
  const needsQuestion = useAppSelector(state =>
    selectNeedsDeletionQuestion(state, eventId, now),
  );
  const { scopeRequest, requestScope, cancelScopeRequest } = useScopeRequest();
  const { removeOccurrence, cancellation, dismissCancellation } =
    useOccurrenceRemoval({ series, needsQuestion, requestScope });
  const { saveOccurrence, lossQuestion } = useOccurrenceSave({
    series,
    requestScope,
  });
  const { form, values, initialValues, setField, bindField } = useEditorForm(
    () =>
      createEventFormValues(initialEvent ?? draft, { now, timeZone, currency }),
    createEventSchema(timeZone),
    route.params.proposedValues,
  );
  const toCreateBody = (version: EventFormValues) => ({
    ...draft,
    ...toEventFields(version),
    ...toScheduleFields(version, timeZone),
    id: occurrence?.event.id ?? recordId,
  });
  const toSource = (version: EventFormValues) =>
    createEventSource({
      ...buildEventRecord(toCreateBody(version)),
      excluded_dates: occurrence?.event.excluded_dates ?? [],
    });
  const reminders = useLinkedReminders(toSource(values), values.timings, now);
  const { errors } = form.formState;
  const eventNoun = values.attendees.contact_id ? 'appointment' : 'event';
  const isMoved =
    toScheduleFields(values, timeZone).start_at !==
    toScheduleFields(initialValues, timeZone).start_at;

  function changeAllDay(isAllDay: boolean): void {
    setField('isAllDay', isAllDay);
    if (isAllDay && reminders.timings.length > 1) {
      setField('timings', toDistinctDayLeads(reminders.timings));
    }
  }

  function changeInterval({ startAt, endAt }: Interval): void {
    const stored = occurrence && {
      values: initialValues,
      originalDate: occurrence.date,
    };
    setField('repeatRule', getRuleForStart(values, startAt, timeZone, stored));
    setField('startAt', startAt);
    setField('endAt', endAt);
  }

  function saveEvent(
    validValues: EventFormValues,
    finishEditing: FinishEditing,
  ): boolean {
    const { reminder_lead_minutes, reminder_channels } = validValues.attendees;
    if (
      reminder_lead_minutes.length > 0 &&
      !verifyChannels(reminder_channels)
    ) {
      return false;
    }
    if (!occurrence) {
      dispatch(createEvent(toCreateBody(validValues)));
      dispatch(saveLinkedReminders(toSource(validValues), validValues.timings));
      return true;
    }
    const changes = getEventChanges(validValues, initialValues, timeZone);
    const { timings } = validValues;
    if (
      isInSeries(occurrence.event) &&
      Object.keys(changes).length === 0 &&
      !timings
    ) {
      return true;
    }
    const scopes = listEditScopes(series, occurrence, changes);
    if (scopes.length === 0) {
      form.setError('endAt', {
        message: getErrorCodeMessage('series_overlap'),
      });
      return false;
    }
    return saveOccurrence(
      { occurrence, scopes, changes, timings },
      finishEditing,
    );
  }

  return (
    <EditorScreen
      title={`${initialEvent ? 'Edit' : 'New'} ${eventNoun}`}
      saveLabel={`Save ${eventNoun}`}
      form={form}
      recordStatus={recordStatus}
      usageLimit={{ name: 'events' }}
      onSave={saveEvent}
      onDelete={
        occurrence &&
        (finishEditing => removeOccurrence(occurrence, finishEditing))
      }
    >
      <Card>
        <FormTextField
          hidesLabel
          control={form.control}
          name="title"
          label="Title"
          placeholder="What’s happening?"
          autoFocus={!initialValues.title}
        />
        <FormTextField
          hidesLabel
          control={form.control}
          name="location"
          label="Location"
          variant="body"
          icon={MapPin}
        />
      </Card>
      <Card style={styles.scheduleCard}>
        <SwitchRow
          title="All day"
          value={values.isAllDay}
          onChange={changeAllDay}
        />
        <IntervalFields
          value={values}
          hasTimes={!values.isAllDay}
          onChange={changeInterval}
        />
        <FieldError message={errors.endAt?.message} />
      </Card>
      <EventRepeatCard
        offersCourses={!occurrence && getAttendeeId(values.attendees) !== null}
        event={toScheduleFields(values, timeZone)}
        error={errors.repeatRule?.message}
        onChange={rule => setField('repeatRule', rule)}
      />
      {occurrence && (
        <AttendeeChangeBanner
          occurrence={occurrence}
          values={values}
          savedValues={initialValues}
          isMoved={isMoved}
          now={now}
        />
      )}
      <AttendeesCard
        confirmsOnSave={
          !occurrence &&
          hasBookingConfirmation({
            ...values.attendees,
            repeat_rule: values.repeatRule,
          })
        }
        startsInPast={(isMoved || !occurrence) && hasStartPassed(values, now)}
        isRepeating={values.repeatRule !== null}
        sendsOnSave={isAttendeeRemindedOnSave(
          values,
          occurrence && initialValues,
          now,
        )}
        error={errors.attendees?.message}
        {...bindField('attendees')}
      />
      <AttendeeSendLimits
        values={values}
        savedValues={occurrence && initialValues}
        now={now}
      />
      {values.attendees.contact_id !== null && (
        <Card>
          <FormTextField
            control={form.control}
            name="feeText"
            label={`Fee in ${values.feeCurrency}`}
            placeholder="Optional"
            inputMode="decimal"
          />
        </Card>
      )}
      <RemindMeCard
        reminders={reminders}
        defaultTiming={getDefaultLead(values.isAllDay)}
        now={now}
        onChange={timings => setField('timings', timings)}
      />
      {scopeRequest && (
        <EditScopeSheet
          {...scopeRequest}
          date={getLocalDate(initialValues.startAt)}
          onClose={cancelScopeRequest}
        />
      )}
      {lossQuestion && (
        <ConfirmDialog
          title="Save this change?"
          confirmLabel="Save anyway"
          cancelLabel="Keep editing"
          {...lossQuestion}
        />
      )}
      {cancellation && occurrence && (
        <CancellationDialog
          {...cancellation}
          occurrence={occurrence}
          onCancel={dismissCancellation}
        />
      )}
    </EditorScreen>
  );
}
