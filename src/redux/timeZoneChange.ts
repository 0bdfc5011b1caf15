import { fromWallClock, toIsoInstant, toWallClock } from '../domain/time';
import type { User } from '../services/api/types';
import { updateAccount } from './account';
import { eventSelectors, restoreExclusionSkips } from './events';
import { reminderSelectors, updateReminder } from './reminders';
import type { AppThunk } from './store';

/** Sets the account's zone, and gives the user's own repeats the same wall-clock time in it. */
export function moveToTimeZone(user: User, timeZone: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateAccount(user, { time_zone: timeZone }));
    for (const reminder of reminderSelectors.selectAll(getState())) {
      const event = eventSelectors.selectById(getState(), reminder.source_id);
      // A timed event stays in its zone, so its reminder must too.
      const precedesTimedEvent = event !== undefined && !event.is_all_day;
      if (
        !precedesTimedEvent &&
        reminder.repeat_rule &&
        reminder.next_due_at &&
        reminder.recipient_ids.length === 0
      ) {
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
      }
    }
  };
}
