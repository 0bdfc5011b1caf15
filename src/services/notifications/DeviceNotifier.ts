import { DAY_MS } from '@/domain/time';
import type {
  DeviceNotification,
  NotificationCenter,
  NotificationPermission,
} from '@/platform/notifications';
import type { KeyValueStorage } from '@/platform/storage';

export interface PlannedTrigger {
  notification: DeviceNotification;
  fireAt: number;
  /** The trigger is not scheduled again if it has fired since this instant. */
  sequenceStartAt: number;
}

interface ServerMessage {
  recordId: string;
  notification: DeviceNotification;
}

/** The state that the system's notifications should have at `now`. */
export interface NotificationPlan {
  now: number;
  permission: NotificationPermission;
  /** An overdue trigger stays pending, because the system can fire it late. */
  triggers: PlannedTrigger[];
  /** The server's recent unread notifications, oldest first. */
  messages: ServerMessage[];
  isObsolete(notification: DeviceNotification): boolean;
}

type InstantsById = Record<string, number>;

interface History {
  /** The `fireAt` of each pending or fired trigger. */
  triggerTimes: InstantsById;
  /** The time at which each server message was first seen. */
  messageTimes: InstantsById;
}

const STORAGE_KEY = 'notificationHistory';
const HISTORY_RETENTION_MS = DAY_MS;
/** Limits the messages, other than reminders, that one sync displays. The Notifications screen lists all. */
const MAX_UPDATE_COUNT = 3;

/** Applies plans to the system's notifications. Calls must not overlap. */
export class DeviceNotifier {
  private readonly center: NotificationCenter;
  private readonly storage: KeyValueStorage;
  /** Not stored, so that a new process restores the alarms that Android drops on a force stop. */
  private readonly triggerSignatures = new Map<string, string>();

  constructor(center: NotificationCenter, storage: KeyValueStorage) {
    this.center = center;
    this.storage = storage;
  }

  async applyPlan(plan: NotificationPlan): Promise<void> {
    const history = await this.readHistory(plan);
    const pendingIds = await this.center.listTriggerIds();
    const firedTimes = { ...history.triggerTimes };
    pendingIds.forEach(id => delete firedTimes[id]);

    const plannedIds = plan.triggers.map(({ notification }) => notification.id);
    const cancelledIds = pendingIds.filter(id => !plannedIds.includes(id));
    await this.cancelTriggers(cancelledIds);
    cancelledIds.forEach(id => delete history.triggerTimes[id]);
    await this.dismissNotifications(plan.isObsolete);

    const unfiredTriggers = plan.triggers.filter(
      ({ notification, fireAt, sequenceStartAt }) =>
        fireAt > plan.now &&
        (firedTimes[notification.id] ?? 0) < sequenceStartAt,
    );
    const newNotifications = plan.messages
      .filter(({ recordId }) => !(recordId in history.messageTimes))
      .map(({ notification }) => notification)
      .filter(({ id }) => !(id in firedTimes));
    // Without permission the system can refuse a call; a refused trigger is retried with the next plan.
    await Promise.allSettled([
      ...unfiredTriggers.map(async trigger => {
        await this.scheduleTrigger(trigger, plan.permission);
        history.triggerTimes[trigger.notification.id] = trigger.fireAt;
      }),
      ...limitNotifications(newNotifications).map(notification =>
        this.center.displayNotification(notification),
      ),
    ]);
    await this.writeHistory(history, plan);
  }

  async clearNotifications(): Promise<void> {
    await this.cancelTriggers(await this.center.listTriggerIds());
    await this.dismissNotifications(() => true);
    await this.storage.deleteEntries(STORAGE_KEY);
  }

  private async scheduleTrigger(
    { notification, fireAt }: PlannedTrigger,
    permission: NotificationPermission,
  ): Promise<void> {
    const signature = JSON.stringify([notification, fireAt, permission]);
    if (this.triggerSignatures.get(notification.id) !== signature) {
      await this.center.scheduleTrigger({
        notification,
        fireAt,
        // Android drops an exact trigger without an error if the permission is missing.
        isExact: permission.allowsExactAlarms,
      });
      this.triggerSignatures.set(notification.id, signature);
    }
  }

  private async cancelTriggers(ids: string[]): Promise<void> {
    ids.forEach(id => this.triggerSignatures.delete(id));
    await Promise.all(ids.map(id => this.center.cancelTrigger(id)));
  }

  private async dismissNotifications(
    isObsolete: NotificationPlan['isObsolete'],
  ): Promise<void> {
    const notifications = await this.center.listDisplayedNotifications();
    await Promise.all(
      notifications
        .filter(isObsolete)
        .map(({ id }) => this.center.dismissNotification(id)),
    );
  }

  /** The messages of the first plan after a sign-in count as seen. */
  private async readHistory(plan: NotificationPlan): Promise<History> {
    const [entry] = await this.storage.readEntries(STORAGE_KEY);
    return entry
      ? JSON.parse(entry[1])
      : { triggerTimes: {}, messageTimes: getMessageTimes(plan) };
  }

  private writeHistory(
    history: History,
    plan: NotificationPlan,
  ): Promise<void> {
    const removeExpiredTimes = (times: InstantsById) =>
      Object.fromEntries(
        Object.entries(times).filter(
          ([, time]) => time > plan.now - HISTORY_RETENTION_MS,
        ),
      );
    const updatedHistory: History = {
      triggerTimes: removeExpiredTimes(history.triggerTimes),
      messageTimes: removeExpiredTimes({
        ...getMessageTimes(plan),
        ...history.messageTimes,
      }),
    };
    return this.storage.writeEntries([
      [STORAGE_KEY, JSON.stringify(updatedHistory)],
    ]);
  }
}

function getMessageTimes({ messages, now }: NotificationPlan): InstantsById {
  return Object.fromEntries(messages.map(({ recordId }) => [recordId, now]));
}

/** Keeps the last few updates, and one reminder per occurrence. */
function limitNotifications(
  notifications: DeviceNotification[],
): DeviceNotification[] {
  const updates = notifications.filter(({ occurrence }) => !occurrence);
  const remindersById = new Map(
    notifications
      .filter(({ occurrence }) => occurrence)
      .map(notification => [notification.id, notification]),
  );
  return [...updates.slice(-MAX_UPDATE_COUNT), ...remindersById.values()];
}
