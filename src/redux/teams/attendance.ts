// Events with attendees: team events and client appointments.
import { createSelector } from '@reduxjs/toolkit';
import type { CalendarEvent } from '@/domain/calendar/events';
import { groupBy, sortByNumber } from '@/domain/collections';
import { chooseDefaultChannels } from '@/domain/teams/reachability';
import type { Contact } from '@/services/api/types';
import { contactSelectors } from '@/redux/contacts/contacts';
import { eventSelectors } from '@/redux/events/events';
import type { RootState } from '@/app/store';
import { selectTeamMembers, teamSelectors } from './teams';

export type Attendee = Pick<CalendarEvent, 'team_id' | 'contact_id'>;
export type AttendeeFields = Attendee &
  Pick<CalendarEvent, 'reminder_lead_minutes' | 'reminder_channels'>;

const TEAM_LEAD_MINUTES = [60];
const CLIENT_LEAD_MINUTES = [24 * 60, 120];

export function getAttendeeId({
  team_id,
  contact_id,
}: Attendee): string | null {
  return team_id ?? contact_id;
}

const selectAttendedEvents = createSelector(
  [eventSelectors.selectAll],
  events =>
    sortByNumber(events.filter(getAttendeeId), event =>
      Date.parse(event.start_at),
    ),
);

export const selectAppointments = createSelector(
  [selectAttendedEvents],
  events => events.filter(event => event.contact_id),
);

/** Groups events by their team or client, earliest first. */
export const selectEventsByAttendeeId = createSelector(
  [selectAttendedEvents],
  events => groupBy(events, getAttendeeId),
);

export const selectAttendeeNamesById = createSelector(
  [teamSelectors.selectAll, contactSelectors.selectAll],
  (teams, contacts) =>
    new Map<string | null, string>(
      [...teams, ...contacts].map(({ id, name }) => [id, name]),
    ),
);

export function selectIsMemberOrBooked(
  state: RootState,
  contactId: string,
): boolean {
  return (
    selectEventsByAttendeeId(state).has(contactId) ||
    teamSelectors
      .selectAll(state)
      .some(team => team.member_ids.includes(contactId))
  );
}

export function selectAttendeeContacts(
  state: RootState,
  { team_id, contact_id }: Attendee,
): Contact[] {
  const client = contactSelectors.selectById(state, contact_id);
  return client ? [client] : selectTeamMembers(state, team_id);
}

/** Returns the reminder settings with which an event for `attendee` starts. */
export function selectDefaultAttendeeFields(
  state: RootState,
  { team_id = null, contact_id = null }: Partial<Attendee>,
): AttendeeFields {
  const attendee = { team_id, contact_id };
  if (!getAttendeeId(attendee)) {
    return { ...attendee, reminder_lead_minutes: [], reminder_channels: [] };
  }
  return {
    ...attendee,
    reminder_lead_minutes: team_id ? TEAM_LEAD_MINUTES : CLIENT_LEAD_MINUTES,
    reminder_channels: chooseDefaultChannels(
      selectAttendeeContacts(state, attendee),
      state.cache.availableChannels,
    ),
  };
}
