import { createSelector } from '@reduxjs/toolkit';
import { fromWallClock, toIsoInstant, toWallClock } from '@/domain/time';
import type { Contact, Reminder, User } from '@/services/api/types';
import { updateAccount } from '@/redux/account/account';
import { eventSelectors, restoreExclusionSkips } from '@/redux/events/events';
import { reminderSelectors, updateReminder } from './reminders';
import type { AppThunk, RootState } from '@/app/store';

/** Takes `(state, contact)` and returns the upcoming repeats that run in the zone of their only contact. */
export const selectContactRepeats = createSelector(
  [
    reminderSelectors.selectAll,
    (_state: RootState, contact: Contact | undefined) => contact,
  ],
  (reminders, contact) =>
    reminders.filter(
      reminder =>
        isUpcomingRepeat(reminder) &&
        !reminder.source_kind &&
        reminder.time_zone === contact?.time_zone &&
        reminder.recipient_ids.length === 1 &&
        reminder.recipient_ids[0] === contact.id,
    ),
);

/** Sets the account's zone, and moves the user's own repeats to it. */
export function moveToTimeZone(user: User, timeZone: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateAccount(user, { time_zone: timeZone }));
    for (const reminder of reminderSelectors.selectAll(getState())) {
      const event = eventSelectors.selectById(getState(), reminder.source_id);
      // A timed event stays in its zone, so its reminder must too.
      const precedesTimedEvent = event !== undefined && !event.is_all_day;
      if (
        !precedesTimedEvent &&
        isUpcomingRepeat(reminder) &&
        reminder.recipient_ids.length === 0
      ) {
        dispatch(moveReminderToTimeZone(reminder, timeZone));
      }
    }
  };
}

/** Gives `reminder` the same wall-clock time in `timeZone`. */
export function moveReminderToTimeZone(
  reminder: Reminder,
  timeZone: string,
): AppThunk {
  return dispatch => {
    const wallClock = toWallClock(
      Date.parse(reminder.due_at),
      reminder.time_zone,
    );
    dispatch(
      updateReminder(reminder.id, {
        time_zone: timeZone,
        due_at: toIsoInstant(fromWallClock(wallClock, timeZone)),
      }),
    );
    dispatch(restoreExclusionSkips(reminder));
  };
}

function isUpcomingRepeat(reminder: Reminder): boolean {
  return Boolean(reminder.repeat_rule && reminder.next_due_at);
}
