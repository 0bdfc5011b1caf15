import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import {
  Card,
  EditorScreen,
  FieldError,
  FormTextField,
  SwitchRow,
} from '../../components';
import { AttendeesCard } from '../../components/attendance/AttendeesCard';
import { useDeleteEvent } from '../../components/attendance/useDeleteEvent';
import type { Interval } from '../../domain/calendar/dateRanges';
import { useChannelVerification } from '../../hooks/useChannelVerification';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { getAttendeeId } from '../../redux/attendance';
import { pickChangedFields } from '../../redux/entityWrites';
import { selectIsEventAnnounced } from '../../redux/eventAnnouncements';
import { createEvent, eventSelectors, updateEvent } from '../../redux/events';
import {
  selectSourceReminder,
  setSourceReminder,
} from '../../redux/sourceReminders';
import { IntervalFields } from './components/IntervalFields';
import { LeadTimePicker } from './components/LeadTimePicker';
import { RemindMeCard } from './components/RemindMeCard';
import { styles } from './EventEditorScreen.styles';
import {
  createEventFormValues,
  createEventSchema,
  getDefaultLeadMinutes,
  getEventReminderTime,
  isAttendeeRemindedOnSave,
  toEventFields,
  toScheduleFields,
  type EventFormValues,
} from './eventForm';

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>) {
  const { eventId, draft = {} } = route.params;
  const source = { kind: 'event', id: eventId } as const;
  const dispatch = useAppDispatch();
  const verifyChannels = useChannelVerification();
  const deleteEvent = useDeleteEvent();
  const now = useNow();
  const timeZone = useServices().platform.device.getTimeZone();
  const event = useAppSelector(state =>
    eventSelectors.selectById(state, eventId),
  );
  const reminder = useAppSelector(state => selectSourceReminder(state, source));
  const isAnnounced = useAppSelector(state =>
    selectIsEventAnnounced(state, eventId, now),
  );
  const hasReminder = Boolean(reminder);
  const [initialValues] = useState(() =>
    createEventFormValues(event ?? draft, { hasReminder, now, timeZone }),
  );
  const { form, values, setField, bindField } = useEditorForm(
    initialValues,
    createEventSchema(now, hasReminder),
  );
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
    setField('reminderLeadMinutes', getDefaultLeadMinutes(isAllDay));
  }

  function changeInterval({ startAt, endAt }: Interval): void {
    setField('startAt', startAt);
    setField('endAt', endAt);
  }

  function saveEvent(validValues: EventFormValues): boolean {
    const { reminder_lead_minutes, reminder_channels } = validValues.attendees;
    if (
      reminder_lead_minutes.length > 0 &&
      !verifyChannels(reminder_channels)
    ) {
      return false;
    }
    const fields = toEventFields(validValues);
    const schedule = toScheduleFields(validValues, timeZone);
    if (event) {
      const edits = pickChangedFields(toEventFields(initialValues), fields);
      const isRescheduled = !shallowEqual(
        schedule,
        toScheduleFields(initialValues, timeZone),
      );
      dispatch(
        updateEvent(eventId, isRescheduled ? { ...edits, ...schedule } : edits),
      );
    } else {
      dispatch(createEvent({ ...draft, ...fields, ...schedule, id: eventId }));
    }
    if (validValues.hasReminder !== initialValues.hasReminder) {
      const dueAt = getEventReminderTime(validValues);
      dispatch(
        setSourceReminder(
          source,
          validValues.hasReminder ? { title: fields.title, dueAt } : null,
        ),
      );
    }
    return true;
  }

  return (
    <EditorScreen
      title={`${event ? 'Edit' : 'New'} ${eventNoun}`}
      saveLabel={`Save ${eventNoun}`}
      form={form}
      onSave={saveEvent}
      onDelete={event && (() => deleteEvent(event))}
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
      <RemindMeCard
        reminder={reminder}
        error={errors.hasReminder?.message}
        {...bindField('hasReminder')}
      >
        <LeadTimePicker
          isAllDay={values.isAllDay}
          {...bindField('reminderLeadMinutes')}
        />
      </RemindMeCard>
    </EditorScreen>
  );
}
