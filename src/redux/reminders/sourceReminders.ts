// The reminder that is attached to a task, a habit or an event.
import { createId } from '@/domain/ids';
import { fromWallClock, toIsoInstant, toWallClock } from '@/domain/time';
import type { Reminder, Schemas } from '@/services/api/types';
import type { RecordChange } from '@/redux/sync/writes';
import { selectUser } from '@/redux/account/account';
import {
  createReminder,
  deleteReminder,
  selectRemindersBySourceId,
  updateReminder,
} from './reminders';
import type { AppThunk, RootState } from '@/app/store';

export interface ReminderSource {
  kind: Schemas['SourceKind'];
  id: string;
}

interface NewReminder {
  title: string;
  dueAt: number;
  repeatRule?: string | null;
  /** Defaults to the phone's. */
  timeZone?: string;
}

interface SourceChange {
  previousTitle: string;
  title: string;
  /** How far the source moved on the wall clock. */
  shiftMs?: number;
  repeatRule?: string;
}

export function selectSourceReminder(
  state: RootState,
  { kind, id }: ReminderSource,
): Reminder | undefined {
  return selectRemindersBySourceId(state)
    .get(id)
    ?.find(reminder => reminder.source_kind === kind);
}

/** Returns the deletions that the server makes when the record `sourceId` is deleted. */
export function listReminderDeletions(
  state: RootState,
  sourceId: string,
): RecordChange[] {
  const reminders = selectRemindersBySourceId(state).get(sourceId) ?? [];
  return reminders.map(({ id }) => ({
    entity: 'reminders',
    id,
    kind: 'delete',
  }));
}

export function getShiftedDueTime(
  { due_at, time_zone }: Reminder,
  shiftMs: number,
): number {
  return fromWallClock(
    toWallClock(Date.parse(due_at), time_zone) + shiftMs,
    time_zone,
  );
}

/** Attaches `newReminder` on the default channels if `source` has no reminder. Null deletes the one it has. */
export function setSourceReminder(
  source: ReminderSource,
  newReminder: NewReminder | null,
): AppThunk {
  return (dispatch, getState, { platform }) => {
    const reminder = selectSourceReminder(getState(), source);
    const user = selectUser(getState());
    if (reminder && !newReminder) {
      dispatch(deleteReminder(reminder));
    } else if (!reminder && newReminder && user) {
      dispatch(
        createReminder({
          id: createId(),
          title: newReminder.title,
          due_at: toIsoInstant(newReminder.dueAt),
          time_zone: newReminder.timeZone ?? platform.device.getTimeZone(),
          repeat_rule: newReminder.repeatRule ?? null,
          channels: user.default_channels,
          source_kind: source.kind,
          source_id: source.id,
        }),
      );
    }
  };
}

/** Makes the reminder follow an edit of its source. A title that the user gave the reminder is kept. */
export function updateSourceReminder(
  source: ReminderSource,
  { previousTitle, title, shiftMs = 0, repeatRule }: SourceChange,
): AppThunk {
  return (dispatch, getState, { platform }) => {
    const reminder = selectSourceReminder(getState(), source);
    if (!reminder) {
      return;
    }
    const now = platform.clock.now();
    const dueAt = getShiftedDueTime(reminder, shiftMs);
    // An unsent reminder that would move into the past is sent at once; a sent one is not repeated.
    const isMoved =
      shiftMs !== 0 &&
      !reminder.repeat_rule &&
      (dueAt > now || reminder.next_due_at !== null);
    dispatch(
      updateReminder(reminder.id, {
        title: reminder.title === previousTitle ? title : undefined,
        due_at: isMoved ? toIsoInstant(Math.max(dueAt, now)) : undefined,
        repeat_rule: repeatRule,
      }),
    );
  };
}
