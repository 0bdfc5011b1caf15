import { findFirstDueTime } from '@/domain/reminders/schedule';
import {
  listChangeableOccurrences,
  predictAlignment,
} from '@/domain/reminders/scheduleChanges';
import { toIsoInstant } from '@/domain/time';
import type { AppThunk, RootState } from '@/app/store';
import type { RecordChange } from '@/redux/sync/writes';
import type { Reminder, Schemas } from '@/services/api/types';
import {
  createEntityWrites,
  pickChangedFields,
} from '@/redux/sync/entityWrites';
import { selectOccurrencesByReminderId } from './occurrences';
import {
  reminderSelectors,
  selectRemindersBySourceId,
} from './reminderSelectors';

export const REMINDER_DEFAULTS = {
  body: null,
  repeat_rule: null,
  times_of_day: [],
  lead: null,
  escalation_minutes: 10,
  retry_count: 0,
  recipient_ids: [],
  includes_owner: true,
  backups: [],
  is_one_acknowledgement_enough: false,
  is_urgent: false,
  includes_task_summary: false,
  source_kind: null,
  source_id: null,
};

const SCHEDULE_FIELDS = [
  'due_at',
  'time_zone',
  'repeat_rule',
  'times_of_day',
  'lead',
];

export { reminderSelectors, selectRemindersBySourceId };

const writes = createEntityWrites({
  selectors: reminderSelectors,
  path: '/reminders',
  buildRecord({ saved_at, ...body }, now) {
    const reminder = { ...REMINDER_DEFAULTS, ...body };
    return { ...reminder, next_due_at: findFirstDueTime(reminder, now) };
  },
  deriveFields: (reminder, changedFields, now) =>
    changesSchedule(changedFields)
      ? { next_due_at: findFirstDueTime(reminder, now) }
      : {},
  listRelatedChanges(state, reminderId, changedFields, now) {
    const reminder = reminderSelectors.selectById(state, reminderId);
    if (!reminder || !changesSchedule(changedFields)) {
      return [];
    }
    return listAlignmentChanges(state, { ...reminder, ...changedFields }, now);
  },
  getLabel: reminder => reminder.title,
});

export const deleteReminder = writes.deleteRecord;

// A schedule carries the time of its save, so that the server sends or logs what fell due while it was queued.
export function createReminder(body: Schemas['ReminderCreate']): AppThunk {
  return (dispatch, _getState, { platform }) =>
    dispatch(
      writes.createRecord({
        ...body,
        saved_at: toIsoInstant(platform.clock.now()),
      }),
    );
}

export const updateReminder: typeof writes.updateRecord =
  (id, fields) =>
  (dispatch, getState, { platform }) => {
    const reminder = reminderSelectors.selectById(getState(), id);
    const isRescheduled = changesSchedule(
      pickChangedFields(reminder ?? {}, fields),
    );
    const saved_at = isRescheduled
      ? toIsoInstant(platform.clock.now())
      : undefined;
    const { lead } = { ...reminder, ...fields };
    const due_at = lead ? saved_at : fields.due_at;
    dispatch(writes.updateRecord(id, { ...fields, due_at, saved_at }));
  };

/** Predicts what the new schedule of `reminder` does to its occurrences. */
export function listAlignmentChanges(
  state: RootState,
  reminder: Reminder,
  now: number,
): RecordChange[] {
  const occurrences =
    selectOccurrencesByReminderId(state).get(reminder.id) ?? [];
  return listChangeableOccurrences(occurrences, now).map(occurrence => {
    const { id } = occurrence;
    const record = predictAlignment(occurrence, reminder, occurrences, now);
    return record
      ? { entity: 'occurrences', id, kind: 'create', record }
      : { entity: 'occurrences', id, kind: 'delete' };
  });
}

function changesSchedule(changedFields: object): boolean {
  return SCHEDULE_FIELDS.some(name => name in changedFields);
}
