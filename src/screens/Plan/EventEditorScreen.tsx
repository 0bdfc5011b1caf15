import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import {
  Card,
  EditorScreen,
  FieldError,
  FormTextField,
  showToast,
  SwitchRow,
  type FinishEditing,
} from '@/components';
import { AttendeesCard } from '@/components/attendance/AttendeesCard';
import { useDeleteEvent } from '@/components/attendance/useDeleteEvent';
import { RemindMeCard } from '@/components/reminders/RemindMeCard';
import type { Interval } from '@/domain/calendar/dateRanges';
import { getSeriesFrom } from '@/domain/calendar/eventSeries';
import {
  listEditScopes,
  type OccurrenceReference,
} from '@/domain/calendar/seriesEdits';
import { createEventSource } from '@/domain/reminders/reminderSource';
import { toDistinctDayLeads } from '@/domain/reminders/timings';
import { getLocalDate } from '@/domain/time';
import { useChannelVerification } from '@/hooks/useChannelVerification';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useLinkedReminders } from '@/hooks/useLinkedReminders';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { saveLinkedReminders } from '@/redux/reminders/linkedReminders';
import { getAttendeeId } from '@/redux/teams/attendance';
import { selectIsEventAnnounced } from '@/redux/teams/eventAnnouncements';
import {
  deleteOccurrences,
  updateOccurrences,
} from '@/redux/events/eventOccurrences';
import {
  createEvent,
  EVENT_DEFAULTS,
  eventSelectors,
} from '@/redux/events/events';
import { EditScopeSheet } from './components/EditScopeSheet';
import { EventRepeatCard } from './components/EventRepeatCard';
import { IntervalFields } from './components/IntervalFields';
import { styles } from './EventEditorScreen.styles';
import {
  createEventFormValues,
  createEventSchema,
  getDefaultLead,
  getEventChanges,
  getRuleForStart,
  isAttendeeRemindedOnSave,
  resolveOccurrenceDate,
  toEventFields,
  toScheduleFields,
  type EventFormValues,
} from '@/forms/eventForm';
import { useScopeRequest } from './useScopeRequest';

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>) {
  const { eventId, date, draft = {} } = route.params;
  const dispatch = useAppDispatch();
  const verifyChannels = useChannelVerification();
  const deleteEvent = useDeleteEvent();
  const now = useNow();
  const timeZone = useServices().platform.device.getTimeZone();
  const event = useAppSelector(state =>
    eventSelectors.selectById(state, eventId),
  );
  const isAnnounced = useAppSelector(state =>
    selectIsEventAnnounced(state, eventId, now),
  );
  const { scopeRequest, requestScope, cancelScopeRequest } = useScopeRequest();
  const [occurrenceDate] = useState(() =>
    event ? resolveOccurrenceDate(event, date, now) : getLocalDate(now),
  );
  const occurrence = event && { event, date: occurrenceDate };
  const [initialValues] = useState(() =>
    createEventFormValues(
      event ? getSeriesFrom(event, occurrenceDate) : draft,
      { now, timeZone },
    ),
  );
  const { form, values, setField, bindField } = useEditorForm(
    initialValues,
    createEventSchema(timeZone),
  );
  const toSource = (version: EventFormValues, id = eventId) =>
    createEventSource({
      ...EVENT_DEFAULTS,
      ...event,
      ...toEventFields(version),
      ...toScheduleFields(version, timeZone),
      id,
    });
  const reminders = useLinkedReminders(toSource(values), values.timings, now);
  const { errors } = form.formState;
  const eventNoun = values.attendees.contact_id ? 'appointment' : 'event';
  const hasSameAttendees =
    getAttendeeId(values.attendees) === getAttendeeId(initialValues.attendees);
  const isMoved =
    toScheduleFields(values, timeZone).start_at !==
    toScheduleFields(initialValues, timeZone).start_at;
  const isRelocated = values.location.trim() !== initialValues.location;

  function changeAllDay(isAllDay: boolean): void {
    setField('isAllDay', isAllDay);
    if (isAllDay && reminders.timings.length > 1) {
      setField('timings', toDistinctDayLeads(reminders.timings));
    }
  }

  function changeInterval({ startAt, endAt }: Interval): void {
    setField('repeatRule', getRuleForStart(values, startAt, timeZone));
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
      dispatch(
        createEvent({
          ...draft,
          ...toEventFields(validValues),
          ...toScheduleFields(validValues, timeZone),
          id: eventId,
        }),
      );
      dispatch(saveLinkedReminders(toSource(validValues), validValues.timings));
      return true;
    }
    const changes = getEventChanges(validValues, initialValues, timeZone);
    const isUnchanged =
      Object.keys(changes).length === 0 && validValues.timings === null;
    return requestScope(
      {
        action: 'save',
        scopes: isUnchanged ? ['all'] : listEditScopes(occurrence, changes),
        applyScope(scope) {
          const savedEventId = dispatch(
            updateOccurrences(occurrence, scope, changes),
          );
          dispatch(
            saveLinkedReminders(
              toSource(validValues, savedEventId),
              validValues.timings,
            ),
          );
        },
      },
      finishEditing,
    );
  }

  function removeOccurrence(
    target: OccurrenceReference,
    finishEditing: FinishEditing,
  ): boolean {
    return requestScope(
      {
        action: 'delete',
        scopes: listEditScopes(target),
        applyScope: scope =>
          target.event.repeat_rule
            ? showToast(
                scope === 'one' ? 'Event deleted' : 'Events deleted',
                dispatch(deleteOccurrences(target, scope)),
              )
            : deleteEvent(target.event),
      },
      finishEditing,
    );
  }

  return (
    <EditorScreen
      title={`${event ? 'Edit' : 'New'} ${eventNoun}`}
      saveLabel={`Save ${eventNoun}`}
      form={form}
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
      {!getAttendeeId(values.attendees) && (
        <EventRepeatCard
          event={toScheduleFields(values, timeZone)}
          error={errors.repeatRule?.message}
          onChange={rule => setField('repeatRule', rule)}
        />
      )}
      {!values.repeatRule && (
        <AttendeesCard
          sendsOnSave={isAttendeeRemindedOnSave(
            values,
            event && initialValues,
            now,
          )}
          changesSentTime={isAnnounced && hasSameAttendees && isMoved}
          changesSentLocation={isAnnounced && hasSameAttendees && isRelocated}
          replacesInformedAttendees={isAnnounced && !hasSameAttendees}
          error={errors.attendees?.message}
          {...bindField('attendees')}
        />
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
    </EditorScreen>
  );
}
