// Notifications about this phone, of which the server has no record.
import type { AppThunk, RootState } from '@/app/store';
import { MAX_FUTURE_STEP_COUNT } from '@/domain/reminders/pushSteps';
import { MINUTE_MS } from '@/domain/time';
import type {
  DeviceNotification,
  NotificationEvent,
} from '@/platform/notifications';
import { updatePreferences } from '@/redux/account/preferences';
import { isUnsent, listChanges, type RecordChange } from '@/redux/sync/writes';
import type {
  NotificationPlan,
  PlannedTrigger,
  TrackedNotification,
} from '@/services/notifications/DeviceNotifier';
import { formatTime } from '@/text/dates';
import type { SnoozeRefusal } from './notificationEvents';

const ID_PREFIX = 'notice:';
const UNSENT_NOTICE_ID = `${ID_PREFIX}unsent`;
const REFILL_NOTICE_DELAY_MS = MINUTE_MS;
export const TEST_DELAY_SECONDS = 10;

const REFILL_NOTICE: DeviceNotification = {
  id: `${ID_PREFIX}refill`,
  title: 'Open Belfry to keep reminders ringing',
  body: 'That was the last one that this phone had set.',
  link: 'reminders',
};

const TEST_NOTICE: DeviceNotification = {
  id: `${ID_PREFIX}test`,
  title: 'Test reminder',
  body: 'It works. Belfry can ring on this phone.',
  link: 'settings/ringing',
  isUrgent: true,
};

const SNOOZE_REFUSAL_TEXTS: Record<SnoozeRefusal, string> = {
  superseded: 'the next one is due',
  paused: 'this reminder is paused',
};

export function isLocalNoticeId(id: string): boolean {
  return id.startsWith(ID_PREFIX);
}

export function addLocalNotices(
  plan: NotificationPlan,
  state: RootState,
): NotificationPlan {
  const { testReminderAt } = state.preferences;
  const futureSteps = plan.triggers.filter(
    ({ notification, fireAt }) => notification.occurrence && fireAt > plan.now,
  );
  const lastStep = futureSteps[MAX_FUTURE_STEP_COUNT - 1];
  const triggers = [...plan.triggers];
  if (lastStep) {
    triggers.push(
      createTrigger(REFILL_NOTICE, lastStep.fireAt + REFILL_NOTICE_DELAY_MS),
    );
  }
  if (testReminderAt) {
    triggers.push(createTrigger(TEST_NOTICE, testReminderAt));
  }

  function isObsolete(notification: DeviceNotification): boolean {
    switch (notification.id) {
      case REFILL_NOTICE.id:
        return true;
      case TEST_NOTICE.id:
        return (testReminderAt ?? Infinity) > plan.now;
      case UNSENT_NOTICE_ID:
        return !selectHasUnsentAnswer(state);
      default:
        return plan.isObsolete(notification);
    }
  }
  return { ...plan, triggers, isObsolete };
}

function createTrigger(
  notification: DeviceNotification,
  fireAt: number,
): PlannedTrigger {
  return { notification, fireAt, sequenceStartAt: fireAt };
}

/** Returns the time of the last scheduled step, if later ones did not fit. */
export function findSchedulingHorizon(
  notifications: TrackedNotification[],
): number | undefined {
  const notice = notifications.find(
    ({ id, isShown }) => id === REFILL_NOTICE.id && !isShown,
  );
  return notice && notice.fireAt - REFILL_NOTICE_DELAY_MS;
}

export function scheduleTestReminder(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { platform }) => {
    const nowSeconds = Math.floor(platform.clock.now() / 1000);
    const testReminderAt = (nowSeconds + TEST_DELAY_SECONDS) * 1000;
    return dispatch(updatePreferences({ testReminderAt }));
  };
}

export function buildUnsentNotice({
  type,
  notification,
}: NotificationEvent): DeviceNotification {
  const answer = type === 'done' ? 'marked done' : 'snoozed';
  return {
    id: UNSENT_NOTICE_ID,
    title: 'Not sent yet',
    body: `“${notification.title}” is ${answer} on this phone. Until it connects, you may still get a message or a call.`,
    link: notification.link,
  };
}

/** Keeps the id and the buttons of `notification`, so that the user can answer again. */
export function buildUnsavedNotice(
  notification: DeviceNotification,
): DeviceNotification {
  return {
    ...notification,
    body: 'Your answer wasn’t saved. Open Belfry to answer again.',
  };
}

/** Keeps the id and the buttons of `notification`, so that Done still applies to its occurrence. */
export function buildSnoozeRefusalNotice(
  notification: DeviceNotification,
  refusal: SnoozeRefusal,
): DeviceNotification {
  const time = formatTime(notification.occurrence!.scheduledAt);
  return {
    ...notification,
    body: `The ${time} one wasn’t snoozed, because ${SNOOZE_REFUSAL_TEXTS[refusal]}.`,
  };
}

export function selectHasUnsentAnswer(state: RootState): boolean {
  return hasUnsentChange(state, 'occurrences');
}

export function selectHasUnsentReminder(state: RootState): boolean {
  return hasUnsentChange(state, 'reminders');
}

function hasUnsentChange(
  state: RootState,
  entity: RecordChange['entity'],
): boolean {
  return state.cache.mutations.some(
    mutation =>
      isUnsent(mutation) &&
      listChanges(mutation).some(change => change.entity === entity),
  );
}
