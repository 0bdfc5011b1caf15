import { shallowEqual } from 'react-redux';
import { SendLimitBanners } from '@/components/reminders/SendLimitBanners';
import {
  getEventReminderTime,
  hasStartPassed,
  isAttendeeRemindedOnSave,
  type EventFormValues,
} from '@/forms/eventForm';
import { useAppSelector } from '@/hooks/useStore';
import { selectAttendeeContacts } from '@/redux/teams/attendance';

export function AttendeeSendLimits({
  values,
  savedValues,
  now,
}: {
  values: EventFormValues;
  savedValues: EventFormValues | undefined;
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
  const upcomingTimes = attendees.reminder_lead_minutes
    .map(minutes => getEventReminderTime(values, minutes))
    .filter(time => time > now);
  const sendsOnSave = isAttendeeRemindedOnSave(values, savedValues, now);
  return (
    <SendLimitBanners
      contacts={contacts}
      channels={attendees.reminder_channels}
      text={values.title + values.location}
      sendTimes={sendsOnSave ? [now, ...upcomingTimes] : upcomingTimes}
      sourceKind={attendees.contact_id ? 'appointment' : 'team_event'}
    />
  );
}
