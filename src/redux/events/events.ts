import { findReminderSchedule } from '@/domain/calendar/eventReminders';
import { getEventInterval, type CalendarEvent } from '@/domain/calendar/events';
import { toWallClock } from '@/domain/time';
import type { Reminder, Schemas } from '@/services/api/types';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import {
  rescheduleEventReminder,
  skipExcludedReminders,
} from './eventReminders';
import {
  listReminderDeletions,
  setSourceReminder,
  updateSourceReminder,
} from '@/redux/reminders/sourceReminders';
import type { AppThunk } from '@/app/store';
import type { UndoWrite } from '@/redux/sync/writeQueue';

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
    if (!event) {
      return;
    }
    const updatedEvent = { ...event, ...fields };
    const isSeries = Boolean(event.repeat_rule || updatedEvent.repeat_rule);
    const shiftMs = isSeries
      ? 0
      : toWallClock(getEventInterval(updatedEvent).startAt) -
        toWallClock(getEventInterval(event).startAt);
    dispatch(
      updateSourceReminder(
        { kind: 'event', id },
        { previousTitle: event.title, title: updatedEvent.title, shiftMs },
      ),
    );
    if (isSeries && ('start_at' in fields || 'repeat_rule' in fields)) {
      dispatch(rescheduleEventReminder(event, updatedEvent));
    }
  };
}

/** Attaches a reminder at `offsetMs` from each start if the event has none. Null deletes the one it has. */
export function setEventReminder(
  id: string,
  offsetMs: number | null,
): AppThunk {
  return (dispatch, getState, { platform }) => {
    const event = eventSelectors.selectById(getState(), id);
    if (!event) {
      return;
    }
    const schedule =
      offsetMs !== null &&
      findReminderSchedule(event, offsetMs, platform.device.getTimeZone());
    dispatch(
      setSourceReminder(
        { kind: 'event', id },
        schedule
          ? { ...schedule, title: event.title, dueAt: schedule.startAt }
          : null,
      ),
    );
    dispatch(skipExcludedReminders(event));
  };
}

/** A new time clears a reminder's skips. This restores those for the excluded dates of its event, if it has one. */
export function restoreExclusionSkips({ source_id }: Reminder): AppThunk {
  return (dispatch, getState) => {
    const event = eventSelectors.selectById(getState(), source_id);
    if (event) {
      dispatch(skipExcludedReminders(event));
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
