import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { sortByNumber } from '@/domain/collections';
import { getOccurrenceId } from '@/domain/reminders/occurrences';
import {
  isAwaitingOwner,
  listPushSteps,
  type PushStep,
} from '@/domain/reminders/pushSteps';
import {
  createPlannedItem,
  createReminderItem,
  type ReminderItem,
} from '@/domain/reminders/reminderList';
import {
  findPlannedOccurrenceFrom,
  findStoredOccurrence,
} from '@/domain/reminders/schedule';
import { getOffsetMs, HOUR_MS } from '@/domain/time';
import type { DeviceNotification } from '@/platform/notifications';
import type { NotificationPlan } from '@/services/notifications/DeviceNotifier';
import { formatAnnouncedTime, getMessageTitle } from '@/text/reminders/leads';
import { localeSettings } from '@/text/locale';
import { joinDetails } from '@/text/phrases';
import {
  isBackupNotificationCurrent,
  listBackupTriggers,
} from './backupTriggers';
import {
  notificationSelectors,
  selectUnreadNotifications,
  type NotificationRecord,
} from './notifications';
import { selectIdleReminderIds } from '@/redux/money/debtReminders';
import {
  occurrenceSelectors,
  selectOccurrencesByReminderId,
} from '@/redux/reminders/occurrences';
import {
  selectRemindersWithOccurrence,
  selectScheduledReminders,
} from '@/redux/reminders/reminderLists';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { selectTriggerContext } from '@/redux/reminders/stepContext';
import type { RootState } from '@/app/store';

/** An older message appears on the Notifications screen only. */
const MAX_MESSAGE_AGE_MS = HOUR_MS;

/** Returns the values whose change requires a new plan. */
export function selectPlanInputs(state: RootState): unknown[] {
  return [
    state.session,
    state.cache.hasSynced,
    state.notificationPermission,
    selectTriggerContext(state),
    selectIdleReminderIds(state),
    reminderSelectors.selectCollection(state),
    occurrenceSelectors.selectCollection(state),
    notificationSelectors.selectCollection(state),
  ];
}

export function buildNotificationPlan(
  state: RootState,
  now: number,
): NotificationPlan {
  const idleIds = selectIdleReminderIds(state);
  const steps = listPushSteps(
    {
      openReminders: selectRemindersWithOccurrence(state, 'upcoming'),
      scheduledReminders: selectScheduledReminders(state).filter(
        ({ id }) => !idleIds.includes(id),
      ),
      occurrencesByReminderId: selectOccurrencesByReminderId(state),
      context: selectTriggerContext(state),
    },
    now,
  );
  const buildNotification = getNotificationBuilder(
    localeSettings.locale,
    localeSettings.uses24HourClock,
    getOffsetMs(now),
  );
  const getCreationTime = (record: NotificationRecord) =>
    Date.parse(record.created_at);
  const recentRecords = selectUnreadNotifications(state).filter(
    record => getCreationTime(record) > now - MAX_MESSAGE_AGE_MS,
  );
  return {
    now,
    permission: state.notificationPermission,
    triggers: steps
      .map(step => ({
        notification: buildNotification(step),
        fireAt: step.fireAt,
        sequenceStartAt: step.sequenceStartAt,
      }))
      .concat(listBackupTriggers(state)),
    messages: sortByNumber(recentRecords, getCreationTime).map(record => ({
      recordId: record.id,
      stepAt: record.device_key ? getCreationTime(record) : undefined,
      notification: buildRecordNotification(state, record),
    })),
    isObsolete: notification => isObsolete(state, notification, now),
  };
}

/** A reminder's trigger and the server's record of it share one id, which is that of the occurrence. */
export function getDeviceNotificationId(record: NotificationRecord): string {
  return record.device_key ?? record.id;
}

/** Memoized, because each id is a SHA-1 hash and survives an edit of its reminder. */
const getTriggerId = weakMapMemoize(
  (reminderId: string, date: string, slot: number) =>
    getOccurrenceId(reminderId, { local_date: date, slot }),
  { maxSize: 200 },
);

/** Returns a memoized `buildStepNotification`, and a new one when a setting that its text depends on changes. */
const getNotificationBuilder = lruMemoize<
  (...settings: unknown[]) => typeof buildStepNotification
>(() => weakMapMemoize(buildStepNotification));

function buildStepNotification({
  item: { reminder, occurrence, key, scheduledAt },
  retryIndex,
}: PushStep): DeviceNotification {
  const id =
    occurrence?.id ?? getTriggerId(reminder.id, key.local_date, key.slot);
  return {
    // A trigger replaces a pending one with the same id.
    id: retryIndex > 0 ? `${id}:${retryIndex}` : id,
    title: getMessageTitle(reminder),
    body: joinDetails(
      formatAnnouncedTime(reminder, { key, scheduledAt }),
      reminder.body,
    ),
    link: `reminders/${reminder.id}`,
    occurrence: { reminderId: reminder.id, scheduledAt },
    isUrgent: reminder.is_urgent,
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
    isUrgent: reminderSelectors.selectById(state, occurrence?.reminder_id)
      ?.is_urgent,
  };
}

/** Returns the occurrence that `notification` is for, unless it no longer exists. */
export function selectNotificationItem(
  state: RootState,
  { id, occurrence: target }: DeviceNotification,
): ReminderItem | undefined {
  const reminder = reminderSelectors.selectById(state, target?.reminderId);
  if (!reminder || !target) {
    return undefined;
  }
  const next = findPlannedOccurrenceFrom(reminder, target.scheduledAt);
  const planned = next?.scheduledAt === target.scheduledAt ? next : undefined;
  const occurrence =
    occurrenceSelectors.selectById(state, id.split(':')[0]) ??
    (planned &&
      findStoredOccurrence(
        selectOccurrencesByReminderId(state).get(reminder.id),
        planned.key,
      ));
  return occurrence
    ? createReminderItem(reminder, occurrence)
    : planned && createPlannedItem(reminder, planned);
}

function isObsolete(
  state: RootState,
  notification: DeviceNotification,
  now: number,
): boolean {
  if (!notification.occurrence) {
    const backupOccurrence = occurrenceSelectors.selectById(
      state,
      notification.id.split(':')[0],
    );
    return backupOccurrence
      ? !isBackupNotificationCurrent(backupOccurrence)
      : notificationSelectors.selectById(state, notification.id)?.read_at !==
          null;
  }
  const item = selectNotificationItem(state, notification);
  return item?.occurrence ? !isAwaitingOwner(item.occurrence, now) : !item;
}
