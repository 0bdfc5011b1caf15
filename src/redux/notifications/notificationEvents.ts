import { isRecipientPaused } from '@/domain/reminders/pauses';
import {
  getItemExpiryTime,
  type ReminderItem,
} from '@/domain/reminders/reminderList';
import { MINUTE_MS } from '@/domain/time';
import {
  NOTIFICATION_SNOOZE_MINUTES,
  type DeviceNotification,
  type NotificationEvent,
} from '@/platform/notifications';
import {
  getDeviceNotificationId,
  selectNotificationItem,
} from './notificationPlan';
import { markNotificationsRead, notificationSelectors } from './notifications';
import { snoozeOpenOccurrences } from '@/redux/reminders/occurrences';
import { linkReceived } from '@/redux/account/pendingLink';
import { confirmOccurrence } from '@/redux/reminders/reminderConfirmation';
import type { AppThunk, RootState } from '@/app/store';

export type SnoozeRefusal = 'superseded' | 'paused';

/** Opens a tapped notification's link, or queues the write of its pressed button. */
export function applyNotificationEvent({
  type,
  notification,
}: NotificationEvent): AppThunk {
  return (dispatch, getState, { platform }) => {
    const item = selectNotificationItem(getState(), notification);
    const target = item && { ...item, isOwnDeliveryOnly: true };
    if (type === 'tap') {
      dispatch(linkReceived(notification.link));
    } else if (type === 'done' && target) {
      dispatch(confirmOccurrence(target));
    } else if (type === 'snooze' && target) {
      const until = getSnoozeEnd(target, platform.clock.now());
      dispatch(snoozeOpenOccurrences([target], until));
    }
  };
}

export function markDeviceNotificationRead(id: string): AppThunk {
  return (dispatch, getState) => {
    const records = notificationSelectors
      .selectAll(getState())
      .filter(record => getDeviceNotificationId(record) === id);
    dispatch(markNotificationsRead(records));
  };
}

/** Returns why `notification` would not ring again after a snooze, or null if it would. */
export function selectSnoozeRefusal(
  state: RootState,
  notification: DeviceNotification,
  now: number,
): SnoozeRefusal | null {
  const item = selectNotificationItem(state, notification);
  if (!item) {
    return null;
  }
  const until = getSnoozeEnd(item, now);
  if (until <= now) {
    return 'superseded';
  }
  return isRecipientPaused(item.reminder, undefined, until) ? 'paused' : null;
}

/** The server refuses a snooze that reaches the next occurrence, so it ends a minute before that at the latest. */
function getSnoozeEnd(item: ReminderItem, now: number): number {
  return Math.min(
    now + NOTIFICATION_SNOOZE_MINUTES * MINUTE_MS,
    getItemExpiryTime(item) - MINUTE_MS,
  );
}
