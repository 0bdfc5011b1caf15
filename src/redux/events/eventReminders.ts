// Keeps the owner's reminder in step with the occurrences of its event.
import {
  findReminderSchedule,
  getReminderOffsetMs,
} from '@/domain/calendar/eventReminders';
import type { CalendarEvent } from '@/domain/calendar/events';
import { getTimesOnDate, type EventTimes } from '@/domain/calendar/eventSeries';
import { createId } from '@/domain/ids';
import { findOccurrenceFrom, type Schedule } from '@/domain/recurrence';
import { createReminderItem } from '@/domain/reminders/reminderList';
import { getReminderSchedule } from '@/domain/reminders/schedule';
import { getLocalDate, toIsoInstant } from '@/domain/time';
import type { Reminder } from '@/services/api/types';
import {
  restoreOccurrence,
  selectOccurrencesByReminderId,
  selectStoredOccurrence,
  skipOccurrence,
} from '@/redux/reminders/occurrences';
import {
  createReminder,
  deleteReminder,
  updateReminder,
} from '@/redux/reminders/reminders';
import { selectSourceReminder } from '@/redux/reminders/sourceReminders';
import type { AppThunk, RootState } from '@/app/store';

function selectEventReminder(
  state: RootState,
  { id }: CalendarEvent,
): Reminder | undefined {
  return selectSourceReminder(state, { kind: 'event', id });
}

/** Returns the schedule that is offset from `target` as `reminder` is from `event`. */
function transferSchedule(
  reminder: Reminder,
  event: EventTimes,
  target: EventTimes,
): Schedule | undefined {
  const offsetMs = getReminderOffsetMs(event, getReminderSchedule(reminder));
  return findReminderSchedule(target, offsetMs, reminder.time_zone);
}

function toScheduleFields({ startAt, timeZone, repeatRule }: Schedule) {
  return {
    due_at: toIsoInstant(startAt),
    time_zone: timeZone,
    repeat_rule: repeatRule,
  };
}

/** Skips the reminder's unfinished occurrences that precede an excluded date of `event`. */
export function skipExcludedReminders(event: CalendarEvent): AppThunk {
  return (dispatch, getState, { platform }) => {
    const reminder = selectEventReminder(getState(), event);
    if (!reminder || !event.repeat_rule) {
      return;
    }
    const schedule = getReminderSchedule(reminder);
    const getKey = (scheduledAt: number) => ({
      local_date: getLocalDate(scheduledAt, reminder.time_zone),
      slot: 0,
    });
    const isUnfinished = (scheduledAt: number) => {
      const status = selectStoredOccurrence(
        getState(),
        reminder.id,
        getKey(scheduledAt),
      )?.status;
      return status
        ? status === 'scheduled' || status === 'sending'
        : scheduledAt >= platform.clock.now() &&
            findOccurrenceFrom(schedule, scheduledAt) === scheduledAt;
    };
    for (const date of event.excluded_dates) {
      const scheduledAt = transferSchedule(reminder, event, {
        ...event,
        ...getTimesOnDate(event, date),
        repeat_rule: null,
      })?.startAt;
      if (scheduledAt !== undefined && isUnfinished(scheduledAt)) {
        dispatch(
          skipOccurrence({ reminder, key: getKey(scheduledAt), scheduledAt }),
        );
      }
    }
  };
}

function restoreSkippedReminders(reminder: Reminder): AppThunk {
  return (dispatch, getState, { platform }) => {
    const occurrences =
      selectOccurrencesByReminderId(getState()).get(reminder.id) ?? [];
    occurrences
      .filter(({ status }) => status === 'cancelled')
      .map(occurrence => createReminderItem(reminder, occurrence))
      .filter(item => item.scheduledAt > platform.clock.now())
      .forEach(item => dispatch(restoreOccurrence(item)));
  };
}

/** Gives the reminder the times and the repeat of `updatedEvent`. It is deleted if its only time has passed. */
export function rescheduleEventReminder(
  event: CalendarEvent,
  updatedEvent: CalendarEvent,
): AppThunk {
  return (dispatch, getState, { platform }) => {
    const reminder = selectEventReminder(getState(), event);
    const schedule =
      reminder && transferSchedule(reminder, event, updatedEvent);
    if (!schedule) {
      return;
    }
    if (schedule.repeatRule || schedule.startAt >= platform.clock.now()) {
      dispatch(updateReminder(reminder.id, toScheduleFields(schedule)));
      dispatch(restoreSkippedReminders(reminder));
      dispatch(skipExcludedReminders(updatedEvent));
    } else {
      dispatch(deleteReminder(reminder));
    }
  };
}

/** Gives `replacement` a reminder like that of `series`, unless all of its times have passed. */
export function copyEventReminder(
  series: CalendarEvent,
  replacement: CalendarEvent,
): AppThunk {
  return (dispatch, getState, { platform }) => {
    const reminder = selectEventReminder(getState(), series);
    const schedule =
      reminder && transferSchedule(reminder, series, replacement);
    if (!schedule || !findOccurrenceFrom(schedule, platform.clock.now())) {
      return;
    }
    const { next_due_at, ...fields } = reminder;
    dispatch(
      createReminder({
        ...fields,
        ...toScheduleFields(schedule),
        id: createId(),
        title:
          reminder.title === series.title ? replacement.title : reminder.title,
        source_id: replacement.id,
      }),
    );
    dispatch(skipExcludedReminders(replacement));
  };
}
