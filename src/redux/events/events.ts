import { type CalendarEvent } from '@/domain/calendar/events';
import {
  applyTimeChanges,
  deriveWallClockTimes,
} from '@/domain/calendar/eventTimes';
import { createEventSource } from '@/domain/reminders/reminderSource';
import { toIsoInstant } from '@/domain/time';
import type { Schemas } from '@/services/api/types';
import {
  createEntityWrites,
  pickChangedFields,
} from '@/redux/sync/entityWrites';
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

/** Returns the record that the server creates from `body`. */
export function buildEventRecord(body: Schemas['EventCreate']): CalendarEvent {
  const fields = { ...EVENT_DEFAULTS, ...body };
  return {
    ...fields,
    ...deriveWallClockTimes(fields),
    series_id: body.id,
    original_date: null,
    day_offset: 0,
  };
}

const eventWrites = createEntityWrites({
  selectors: eventSelectors,
  path: '/events',
  buildRecord: buildEventRecord,
  listRelatedChanges(state, id, fields, now) {
    const event = eventSelectors.selectById(state, id)!;
    const times = applyTimeChanges(event, fields);
    const source = createEventSource({ ...event, ...fields, ...times });
    const wallClock = pickChangedFields({ ...event, ...fields }, times);
    return [
      { entity: 'events', id, kind: 'update', fields: wallClock },
      ...listSourceChanges(state, source, now),
    ];
  },
  buildDeletionBody: (_event, _syncedEvent, now): Schemas['EventDeletion'] => ({
    requested_at: toIsoInstant(now),
  }),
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
