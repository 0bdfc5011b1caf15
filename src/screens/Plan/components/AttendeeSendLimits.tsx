import { shallowEqual } from 'react-redux';
import { SendLimitBanners } from '@/components/reminders/SendLimitBanners';
import {
  getEventReminderTime,
  hasStartPassed,
  type EventFormValues,
} from '@/forms/eventForm';
import { useAppSelector } from '@/hooks/useStore';
import { selectAttendeeContacts } from '@/redux/teams/attendance';

export function AttendeeSendLimits({
  values,
  now,
}: {
  values: EventFormValues;
  now: number;
}) {
  const { attendees } = values;
  const contacts = useAppSelector(
    state => selectAttendeeContacts(state, attendees),
    shallowEqual,
  );
  if (contacts.length === 0 || hasStartPassed(values, now)) {
    return null;
  }
  return (
    <SendLimitBanners
      contacts={contacts}
      channels={attendees.reminder_channels}
      text={values.title + values.location}
      sendTimes={attendees.reminder_lead_minutes.map(minutes =>
        getEventReminderTime(values, minutes),
      )}
      sourceKind={attendees.contact_id ? 'appointment' : 'team_event'}
    />
  );
}
