import { weakMapMemoize } from '@reduxjs/toolkit';
import { sortByNumber } from '@/domain/collections';
import { findOccurrenceFrom } from '@/domain/recurrence';
import { getOccurrenceId } from '@/domain/reminders/occurrences';
import { isAwaitingOwner, listPushSteps } from '@/domain/reminders/pushSteps';
import { getReminderSchedule } from '@/domain/reminders/schedule';
import { HOUR_MS } from '@/domain/time';
import type { DeviceNotification } from '@/platform/notifications';
import type { Reminder } from '@/services/api/types';
import type { NotificationPlan } from '@/services/notifications/DeviceNotifier';
import { formatTime } from '@/text/dates';
import { joinDetails } from '@/text/phrases';
import {
  notificationSelectors,
  selectUnreadNotifications,
  type NotificationRecord,
} from './notifications';
import {
  occurrenceSelectors,
  selectOccurrencesByReminderId,
} from '@/redux/reminders/occurrences';
import {
  selectRemindersWithOccurrence,
  selectScheduledReminders,
} from '@/redux/reminders/reminderLists';
import { reminderSelectors } from '@/redux/reminders/reminders';
import type { RootState } from '@/app/store';

/** An older message appears on the Notifications screen only. */
const MAX_MESSAGE_AGE_MS = HOUR_MS;

/** Returns the values whose change requires a new plan. */
export function selectPlanInputs(state: RootState): unknown[] {
  return [
    state.session.userId,
    state.cache.hasSynced,
    state.notificationPermission,
    reminderSelectors.selectCollection(state),
    occurrenceSelectors.selectCollection(state),
    notificationSelectors.selectCollection(state),
  ];
}

export function buildNotificationPlan(
  state: RootState,
  now: number,
): NotificationPlan {
  const steps = listPushSteps(
    {
      openReminders: selectRemindersWithOccurrence(state, 'upcoming'),
      scheduledReminders: selectScheduledReminders(state),
      occurrencesByReminderId: selectOccurrencesByReminderId(state),
    },
    now,
  );
  const getCreationTime = (record: NotificationRecord) =>
    Date.parse(record.created_at);
  const recentRecords = selectUnreadNotifications(state).filter(
    record => getCreationTime(record) > now - MAX_MESSAGE_AGE_MS,
  );
  return {
    now,
    permission: state.notificationPermission,
    triggers: steps.map(
      ({ reminder, scheduledAt, fireAt, sequenceStartAt }) => ({
        notification: buildReminderNotification(reminder, scheduledAt),
        fireAt,
        sequenceStartAt,
      }),
    ),
    messages: sortByNumber(recentRecords, getCreationTime).map(record => ({
      recordId: record.id,
      notification: buildRecordNotification(state, record),
    })),
    isObsolete: notification => isObsolete(state, notification, now),
  };
}

/** A reminder's trigger and the server's record of it share one id, which is that of the occurrence. */
export function getDeviceNotificationId(record: NotificationRecord): string {
  return record.device_key ?? record.id;
}

/** Memoized, because each id is a SHA-1 hash. */
const getTriggerId = weakMapMemoize(getOccurrenceId, { maxSize: 200 });

function buildReminderNotification(
  reminder: Reminder,
  scheduledAt: number,
): DeviceNotification {
  return {
    id: getTriggerId(reminder.id, scheduledAt),
    title: reminder.title,
    body: joinDetails(formatTime(scheduledAt), reminder.body),
    link: `reminders/${reminder.id}`,
    occurrence: { reminderId: reminder.id, scheduledAt },
  };
}

function buildRecordNotification(
  state: RootState,
  record: NotificationRecord,
): DeviceNotification {
  const occurrence = occurrenceSelectors.selectById(state, record.device_key);
  return {
    id: getDeviceNotificationId(record),
    title: record.title,
    body: record.body,
    link: record.link ?? 'notifications',
    occurrence: occurrence && {
      reminderId: occurrence.reminder_id,
      scheduledAt: Date.parse(occurrence.scheduled_at),
    },
  };
}

function isObsolete(
  state: RootState,
  { id, occurrence: target }: DeviceNotification,
  now: number,
): boolean {
  if (!target) {
    return notificationSelectors.selectById(state, id)?.read_at !== null;
  }
  const reminder = reminderSelectors.selectById(state, target.reminderId);
  if (!reminder) {
    return true;
  }
  const occurrence = occurrenceSelectors.selectById(state, id);
  return occurrence
    ? !isAwaitingOwner(occurrence, now)
    : findOccurrenceFrom(getReminderSchedule(reminder), target.scheduledAt) !==
        target.scheduledAt;
}
