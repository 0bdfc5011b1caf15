import type { RootState } from '@/app/store';
import { isTimeInHours } from '@/domain/calendar/hours';
import { getOccurrenceId, isOpen } from '@/domain/reminders/occurrences';
import { findItemPauseEnd } from '@/domain/reminders/pauses';
import {
  getItemExpiryTime,
  type ReminderItem,
} from '@/domain/reminders/reminderList';
import { listTodayChanges } from '@/domain/reminders/todayChanges';
import { combineDateAndTime, MINUTE_MS } from '@/domain/time';
import {
  changeTime,
  createScheduleValues,
  hasPassedTime,
  replaceWithheldSlots,
  toScheduleFields,
  type ScheduleValues,
} from '@/forms/reminderSchedule';
import { findSnoozeError } from '@/forms/snoozeError';
import { selectContactsById } from '@/redux/contacts/contacts';
import {
  selectReminderOccurrences,
  skipOccurrence,
  snoozeOccurrence,
} from '@/redux/reminders/occurrences';
import { confirmOccurrence } from '@/redux/reminders/reminderConfirmation';
import {
  deleteReminder,
  reminderSelectors,
  updateReminder,
} from '@/redux/reminders/reminders';
import { makeUndoable } from '@/redux/sync/writeQueue';
import type { Reminder } from '@/services/api/types';
import { getMessageTitle } from '@/text/reminders/leads';
import { describeReminderSchedule } from '@/text/repeatRules';
import { describeTodayChange } from '@/text/reminders/todayChanges';
import { selectReminderRecipients } from '../recipients';
import {
  addToast,
  ALREADY_MOVED,
  DELETED,
  formatDue,
  isRefusal,
  moveDue,
  refuseClosedOccurrence,
  TIME_PASSED,
  toDateAndTime,
  type ChangeCard,
  type ChangeEffect,
  type PlanContext,
  type PlanResult,
  type Refusal,
} from './changePlan';
import { planPauseChange } from './pauseChanges';
import { getOccurrenceKey, selectTargetItem } from './reminderItems';

function describeSchedule(reminder: Reminder, now: number): string {
  const isSingle =
    !reminder.repeat_rule &&
    !reminder.lead &&
    reminder.times_of_day.length <= 1;
  return isSingle
    ? formatDue(toDateAndTime(Date.parse(reminder.due_at)))
    : describeReminderSchedule(reminder, now);
}

/** Changes the reminder's own schedule, as its editor does. The card's times are on the reminder's clock. */
function planScheduleChange(
  state: RootState,
  reminder: Reminder,
  card: ChangeCard,
  now: number,
): ChangeEffect | Refusal {
  const context = { now, savedSchedule: reminder };
  const occurrences = selectReminderOccurrences(state, reminder.id);
  const listChanges = (values: ScheduleValues) =>
    listTodayChanges(
      reminder,
      { ...reminder, ...toScheduleFields(values, context) },
      occurrences,
      selectContactsById(state),
      now,
    );

  const saved = createScheduleValues(reminder);
  const [entry, ...otherEntries] = saved.timesOfDay.filter(({ time }) =>
    isTimeInHours(time, card.hours),
  );
  if (!entry || otherEntries.length > 0) {
    return {
      reason: 'I can’t tell which of its times to move. Open it to choose.',
    };
  }
  const { date, time } = moveDue({ date: saved.date, time: entry.time }, card);
  if (date === saved.date && time === entry.time) {
    return ALREADY_MOVED;
  }
  let values = changeTime(saved, { ...entry, time: time! }, context);
  if (!reminder.repeat_rule) {
    values = { ...values, date };
    const pastChanges = listChanges(values).filter(
      change => change.scheduledAt <= now,
    );
    values = replaceWithheldSlots(values, pastChanges, occurrences);
  }
  if (hasPassedTime(values, context)) {
    return TIME_PASSED;
  }
  const fields = toScheduleFields(values, context);
  const zone = reminder.time_zone;
  return {
    after: describeSchedule({ ...reminder, ...fields }, now),
    notes: reminder.repeat_rule
      ? listChanges(values).map(change =>
          describeTodayChange(change, zone, zone),
        )
      : [],
    buildAction: () =>
      addToast(
        'Reminder moved',
        makeUndoable(updateReminder(reminder.id, fields)),
      ),
    openEditor: navigation =>
      navigation.navigate('ReminderEditor', {
        reminderId: reminder.id,
        proposedValues: { schedule: values },
      }),
  };
}

function planSnooze(
  state: RootState,
  item: ReminderItem,
  card: ChangeCard,
  now: number,
): ChangeEffect | Refusal {
  const zone = item.reminder.time_zone;
  const startAt = Math.max(now, item.dueAt);
  const until = card.shift_minutes
    ? startAt + card.shift_minutes * MINUTE_MS
    : combineDateAndTime(
        card.new_date ?? toDateAndTime(startAt, zone).date,
        card.new_time ?? toDateAndTime(item.scheduledAt, zone).time,
        zone,
      );
  const reason = findSnoozeError(until, now, getItemExpiryTime(item));
  if (reason) {
    return { reason };
  }
  const contactsById = selectContactsById(state);
  if (findItemPauseEnd({ ...item, dueAt: until }, contactsById) !== null) {
    return { reason: 'It’s paused then, so nothing would be sent.' };
  }
  const after = `Snoozed until ${formatDue(toDateAndTime(until))}`;
  return {
    after,
    notes: [item.reminder.repeat_rule !== null && 'The other dates stay.'],
    buildAction: () =>
      addToast(after, makeUndoable(snoozeOccurrence(item, until))),
  };
}

function planOccurrenceChange(
  state: RootState,
  item: ReminderItem,
  card: ChangeCard,
  now: number,
): ChangeEffect | Refusal {
  const due = toDateAndTime(item.scheduledAt);
  switch (item.occurrence?.status) {
    case 'acknowledged':
      return refuseClosedOccurrence('done', due);
    case 'cancelled':
      return refuseClosedOccurrence('skipped', due);
    case 'paused':
      return { reason: 'It was paused then.' };
  }
  switch (card.action) {
    case 'complete':
      return {
        after: 'Done',
        buildAction: () => addToast('Marked done', confirmOccurrence(item)),
      };
    case 'skip':
      if (item.occurrence && !isOpen(item.occurrence)) {
        return TIME_PASSED;
      }
      return {
        after: 'Skipped once',
        buildAction: () => addToast('Skipped once', skipOccurrence(item)),
      };
    default:
      return planSnooze(state, item, card, now);
  }
}

/** One date of a repeat, or of a reminder that follows another record, can move only as a snooze. */
function movesSchedule(reminder: Reminder, card: ChangeCard): boolean {
  const shiftsByDays = Math.abs(card.shift_minutes ?? 0) >= 24 * 60;
  const namesDay = card.date !== null || card.new_date !== null || shiftsByDays;
  return (
    card.action === 'move' &&
    !reminder.lead &&
    !(reminder.repeat_rule && namesDay)
  );
}

export function planReminderChange(
  state: RootState,
  card: ChangeCard,
  context: PlanContext,
): PlanResult {
  const { now } = context;
  const reminder = reminderSelectors.selectById(state, card.target_id);
  if (!reminder) {
    return DELETED;
  }
  if (card.action === 'pause' || card.action === 'resume') {
    return planPauseChange(state, card, context);
  }
  const subject = {
    recordId: reminder.id,
    title: getMessageTitle(reminder),
    before: describeSchedule(reminder, now),
    recipients: selectReminderRecipients(state, reminder),
  };
  if (card.action === 'delete') {
    return {
      ...subject,
      after: 'Deleted',
      buildAction: () => addToast('Reminder deleted', deleteReminder(reminder)),
    };
  }
  if (movesSchedule(reminder, card)) {
    const effect = planScheduleChange(state, reminder, card, now);
    return isRefusal(effect) ? effect : { ...subject, ...effect };
  }

  const item = selectTargetItem(state, reminder, card, context);
  if (!item) {
    return { reason: `It isn’t due then. Its schedule: ${subject.before}.` };
  }
  const effect = planOccurrenceChange(state, item, card, now);
  return isRefusal(effect)
    ? effect
    : {
        ...subject,
        ...effect,
        recordId: getOccurrenceId(reminder.id, item.key),
        occurrenceKey: getOccurrenceKey(item),
        before: formatDue(toDateAndTime(item.dueAt)),
      };
}
