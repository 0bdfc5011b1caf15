import { type CalendarEvent } from '@/domain/calendar/events';
import { createEventSource } from '@/domain/reminders/reminderSource';
import type { Schemas } from '@/services/api/types';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import {
  listReminderDeletions,
  listSourceChanges,
} from '@/redux/reminders/sourceReminders';
import type { AppThunk } from '@/app/store';
import type { UndoWrite } from '@/redux/sync/writeQueue';
import { eventSelectors } from './eventSelectors';

export type EventDraft = Partial<Omit<Schemas['EventCreate'], 'id'>>;

export const EVENT_DEFAULTS = {
  location: null,
  is_all_day: false,
  repeat_rule: null,
  excluded_dates: [],
  team_id: null,
  contact_id: null,
  reminder_lead_minutes: [],
  reminder_channels: [],
};

export { eventSelectors };

const eventWrites = createEntityWrites({
  selectors: eventSelectors,
  path: '/events',
  buildRecord: body => ({ ...EVENT_DEFAULTS, ...body }),
  listRelatedChanges: (state, id, fields, now) =>
    listSourceChanges(
      state,
      createEventSource({
        ...eventSelectors.selectById(state, id)!,
        ...fields,
      }),
      now,
    ),
  getLabel: event => event.title,
});

export const { createRecord: createEvent, updateRecord: updateEvent } =
  eventWrites;

export function deleteEvent(event: CalendarEvent): AppThunk<UndoWrite> {
  return (dispatch, getState) =>
    dispatch(
      eventWrites.deleteRecord(
        event,
        listReminderDeletions(getState(), event.id),
      ),
    );
}
