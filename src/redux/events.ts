import {
  getEventInterval,
  type CalendarEvent,
} from '../domain/calendar/events';
import { toWallClock } from '../domain/time';
import type { Schemas } from '../services/api/types';
import { createEntitySelectors } from './entitySelectors';
import { createEntityWrites } from './entityWrites';
import { listReminderDeletions, updateSourceReminder } from './sourceReminders';
import type { AppThunk } from './store';
import type { UndoWrite } from './writeQueue';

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

export const eventSelectors = createEntitySelectors('events');

const eventWrites = createEntityWrites({
  selectors: eventSelectors,
  path: '/events',
  buildRecord: body => ({ ...EVENT_DEFAULTS, ...body }),
  getLabel: event => event.title,
});

export const createEvent = eventWrites.createRecord;

/** Also moves and renames the owner's reminder for the event. */
export function updateEvent(id: string, fields: EventDraft): AppThunk {
  return (dispatch, getState) => {
    const event = eventSelectors.selectById(getState(), id);
    dispatch(eventWrites.updateRecord(id, fields));
    if (event) {
      const updatedEvent = { ...event, ...fields };
      const shiftMs =
        toWallClock(getEventInterval(updatedEvent).startAt) -
        toWallClock(getEventInterval(event).startAt);
      dispatch(
        updateSourceReminder(
          { kind: 'event', id },
          { previousTitle: event.title, title: updatedEvent.title, shiftMs },
        ),
      );
    }
  };
}

export function deleteEvent(event: CalendarEvent): AppThunk<UndoWrite> {
  return (dispatch, getState) =>
    dispatch(
      eventWrites.deleteRecord(
        event,
        listReminderDeletions(getState(), event.id),
      ),
    );
}
