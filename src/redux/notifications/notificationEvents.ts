import {
  getItemExpiryTime,
  type ReminderItem,
} from '@/domain/reminders/reminderList';
import { MINUTE_MS } from '@/domain/time';
import {
  NOTIFICATION_SNOOZE_MINUTES,
  type NotificationEvent,
} from '@/platform/notifications';
import {
  getDeviceNotificationId,
  selectNotificationItem,
} from './notificationPlan';
import { markNotificationsRead, notificationSelectors } from './notifications';
import {
  snoozeOpenOccurrences,
  type OccurrenceTarget,
} from '@/redux/reminders/occurrences';
import { linkReceived } from '@/redux/account/pendingLink';
import { confirmOccurrence } from '@/redux/reminders/reminderConfirmation';
import type { AppThunk } from '@/app/store';

/** Opens a tapped notification's link, or queues the write of its pressed button. */
export function applyNotificationEvent({
  type,
  notification,
}: NotificationEvent): AppThunk {
  return (dispatch, getState) => {
    const item = selectNotificationItem(getState(), notification);
    const target = item && { ...item, isOwnDeliveryOnly: true };
    if (type === 'tap') {
      dispatch(linkReceived(notification.link));
    } else if (type === 'done' && target) {
      dispatch(confirmOccurrence(target));
    } else if (type === 'snooze' && target) {
      dispatch(snoozeFromNotification(target));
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

/** The server refuses a snooze that reaches the next occurrence, so it ends a minute before that at the latest. */
function snoozeFromNotification(
  target: ReminderItem & OccurrenceTarget,
): AppThunk {
  return (dispatch, _getState, { platform }) => {
    const now = platform.clock.now();
    const until = Math.min(
      now + NOTIFICATION_SNOOZE_MINUTES * MINUTE_MS,
      getItemExpiryTime(target) - MINUTE_MS,
    );
    if (until > now) {
      dispatch(snoozeOpenOccurrences([target], until));
    }
  };
}
