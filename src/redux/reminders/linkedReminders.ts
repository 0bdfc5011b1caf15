// The writes of the reminder card in the editor of a task, habit, event or bill.
import type { AppThunk } from '@/app/store';
import { createId } from '@/domain/ids';
import type { ReminderSource } from '@/domain/reminders/reminderSource';
import {
  getTiming,
  isSameTiming,
  matchTimings,
  toTimingFields,
  type Timing,
} from '@/domain/reminders/timings';
import { selectUser } from '@/redux/account/account';
import { omitRejectedWrites } from '@/redux/sync/corrections';
import type { Write } from '@/redux/sync/writes';
import type { Channel, Reminder, Schemas } from '@/services/api/types';
import {
  createReminder,
  deleteReminder,
  reminderSelectors,
  updateReminder,
} from './reminders';
import { selectSourceReminders } from './sourceReminders';

/** Gives `source` one reminder per timing; null keeps its timings. A new one is sent like those it has. */
export function saveLinkedReminders(
  source: ReminderSource,
  timings: Timing[] | null,
  channels?: Channel[],
): AppThunk {
  return (dispatch, getState, { platform }) => {
    const reminders = selectSourceReminders(getState(), source);
    const edits = timings
      ? matchTimings(source.kind, reminders, timings)
      : reminders.map(reminder => ({ reminder, timing: getTiming(reminder) }));
    for (const { reminder, timing } of edits) {
      const fields = toTimingFields(timing, platform.clock.now());
      if (reminder) {
        const isRescheduled = !isSameTiming(getTiming(reminder), timing);
        dispatch(
          updateReminder(reminder.id, {
            channels,
            ...(isRescheduled && fields),
          }),
        );
      } else {
        dispatch(
          createReminder({
            title: source.title,
            channels: channels ?? selectUser(getState())!.default_channels,
            time_zone: platform.device.getTimeZone(),
            ...(reminders[0] && toCreateBody(reminders[0])),
            ...fields,
            id: createId(),
            source_kind: source.kind,
            source_id: source.id,
          }),
        );
      }
    }
    for (const reminder of reminders) {
      if (!edits.some(edit => edit.reminder === reminder)) {
        dispatch(deleteReminder(reminder));
      }
    }
    const savesRemovedReminder = ({ changes: [target] }: Write) =>
      target?.entity === 'reminders' &&
      target.kind !== 'delete' &&
      !reminderSelectors.selectById(getState(), target.id);
    dispatch(omitRejectedWrites(source.id, savesRemovedReminder));
  };
}

function toCreateBody({
  next_due_at,
  source,
  ...body
}: Reminder): Schemas['ReminderCreate'] {
  return body;
}
