import { groupBy } from '@/domain/collections';
import { keepsTime } from '@/domain/recurrence';
import {
  findFirstDueTime,
  getReminderSchedule,
} from '@/domain/reminders/schedule';
import type { Occurrence } from '@/services/api/types';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import { selectOccurrencesByReminderId } from './occurrences';

export const REMINDER_DEFAULTS = {
  body: null,
  repeat_rule: null,
  escalation_minutes: 10,
  recipient_ids: [],
  includes_owner: true,
  is_one_acknowledgement_enough: false,
  is_urgent: false,
  includes_task_summary: false,
  source_kind: null,
  source_id: null,
};

const SCHEDULE_FIELDS = ['due_at', 'time_zone', 'repeat_rule'];

export const reminderSelectors = createEntitySelectors('reminders');

/** Groups reminders by the record, such as a task or a bill, that they are attached to. */
export const selectRemindersBySourceId = createSingleEntrySelector(
  [reminderSelectors.selectAll],
  reminders =>
    groupBy(
      reminders.filter(reminder => reminder.source_id),
      reminder => reminder.source_id,
    ),
);

export const {
  createRecord: createReminder,
  updateRecord: updateReminder,
  deleteRecord: deleteReminder,
} = createEntityWrites({
  selectors: reminderSelectors,
  path: '/reminders',
  buildRecord(body, now) {
    const reminder = { ...REMINDER_DEFAULTS, ...body };
    return { ...reminder, next_due_at: findFirstDueTime(reminder, now) };
  },
  deriveFields: (reminder, changedFields, now) =>
    changesSchedule(changedFields)
      ? { next_due_at: findFirstDueTime(reminder, now) }
      : {},
  // A new time ends escalations and snoozes.
  listRelatedChanges(state, reminderId, changedFields, now) {
    const reminder = reminderSelectors.selectById(state, reminderId);
    if (
      !reminder ||
      keepsTime(
        getReminderSchedule(reminder),
        getReminderSchedule({ ...reminder, ...changedFields }),
      )
    ) {
      return [];
    }
    return (selectOccurrencesByReminderId(state).get(reminderId) ?? [])
      .filter(occurrence => isUnfinished(occurrence, now))
      .map(({ id }) => ({ entity: 'occurrences', id, kind: 'delete' }));
  },
  getLabel: reminder => reminder.title,
});

function changesSchedule(changedFields: object): boolean {
  return SCHEDULE_FIELDS.some(name => name in changedFields);
}

function isUnfinished(
  { status, scheduled_at }: Occurrence,
  now: number,
): boolean {
  return (
    status === 'scheduled' ||
    status === 'sending' ||
    Date.parse(scheduled_at) > now
  );
}
