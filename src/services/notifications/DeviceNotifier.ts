import { hasSameJson } from '@/domain/collections';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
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

interface ScheduledTrigger extends PlannedTrigger {
  permission: NotificationPermission;
}

interface ServerMessage {
  recordId: string;
  /** Set if the message is a push step of a delivery. */
  stepAt?: number;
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

/** A notification that the system will show, or has shown. */
export interface TrackedNotification {
  id: string;
  fireAt: number;
  isShown: boolean;
}

type InstantsById = Record<string, number>;

interface History {
  /** The `fireAt` of each pending or fired trigger. */
  triggerTimes: InstantsById;
  /** The time at which each server message was first seen. */
  messageTimes: InstantsById;
  /** The time at which each push step was displayed without a trigger. */
  displayTimes: InstantsById;
  /** Nothing after the last report to the server expires. */
  reportedAt: number;
}

const STORAGE_KEY = 'notificationHistory';
const HISTORY_RETENTION_MS = DAY_MS;
/** iOS rounds a trigger down to a whole second. */
const TRIGGER_RESOLUTION_MS = 1000;
/** A trigger that is pending for longer after its time has probably lost its alarm. */
const MAX_TRIGGER_DELAY_MS = 2 * MINUTE_MS;
/** Limits the messages, other than reminders, that one sync displays. The Notifications screen lists all. */
const MAX_UPDATE_COUNT = 3;

/** Applies plans to the system's notifications. Calls that change them must not overlap. */
export class DeviceNotifier {
  private readonly center: NotificationCenter;
  private readonly storage: KeyValueStorage;
  /** Not stored, so that a new process restores the alarms that Android drops on a force stop. */
  private readonly scheduledTriggers = new Map<string, ScheduledTrigger>();
  private history: History | undefined;

  constructor(center: NotificationCenter, storage: KeyValueStorage) {
    this.center = center;
    this.storage = storage;
  }

  async applyPlan(plan: NotificationPlan): Promise<void> {
    // The messages of the first plan after a sign-in count as seen.
    const history = (await this.loadHistory(plan.now)) ?? {
      ...createHistory(plan.now),
      messageTimes: getMessageTimes(plan),
    };
    const pendingIds = await this.center.listTriggerIds();
    const firedTimes: InstantsById = {};
    for (const [id, fireAt] of Object.entries(history.triggerTimes)) {
      if (pendingIds.includes(id)) {
        continue;
      }
      this.scheduledTriggers.delete(id);
      if (isDue(fireAt, plan.now)) {
        firedTimes[id] = fireAt;
      } else {
        // The system has dropped the trigger.
        delete history.triggerTimes[id];
      }
    }

    const plannedIds = plan.triggers.map(({ notification }) => notification.id);
    const cancelledIds = pendingIds.filter(id => !plannedIds.includes(id));
    cancelledIds.forEach(id => delete history.triggerTimes[id]);
    await this.cancelTriggers(cancelledIds);
    await this.dismissNotifications(plan.isObsolete);

    const unfiredTriggers = plan.triggers.filter(
      ({ notification, fireAt, sequenceStartAt }) =>
        fireAt > plan.now &&
        (firedTimes[notification.id] ?? 0) < sequenceStartAt,
    );
    const newMessages = plan.messages.filter(
      ({ recordId, notification }) =>
        !(recordId in history.messageTimes || notification.id in firedTimes),
    );
    // Without permission the system can refuse a call; a refused trigger is retried with the next plan.
    await Promise.allSettled([
      ...unfiredTriggers.map(async trigger => {
        if (!this.isScheduled(trigger, plan.permission)) {
          await this.scheduleTrigger(trigger, plan.permission);
        }
        history.triggerTimes[trigger.notification.id] = trigger.fireAt;
      }),
      ...limitMessages(newMessages).map(async ({ notification, stepAt }) => {
        await this.center.displayNotification(notification);
        if (stepAt) {
          history.displayTimes[notification.id] = Math.max(plan.now, stepAt);
        }
      }),
    ]);
    await this.writeHistory(history, plan);
  }

  /** Makes the next plan schedule every trigger again. Android can drop an alarm and still list its trigger. */
  invalidateTriggers(): void {
    this.scheduledTriggers.clear();
  }

  /** Needs no plan, so it can precede the first sync of a process. */
  async listNotifications(now: number): Promise<TrackedNotification[]> {
    const pendingIds = await this.center.listTriggerIds();
    const history = (await this.loadHistory(now)) ?? createHistory(now);
    const triggers = Object.entries(history.triggerTimes)
      .map(([id, fireAt]) => ({
        id,
        fireAt,
        isShown: !pendingIds.includes(id),
      }))
      .filter(({ fireAt, isShown }) =>
        isShown ? isDue(fireAt, now) : fireAt > now - MAX_TRIGGER_DELAY_MS,
      );
    const messages = Object.entries(history.displayTimes).map(
      ([id, fireAt]) => ({ id, fireAt, isShown: true }),
    );
    return [...triggers, ...messages];
  }

  async hasFiredSinceReport(now: number): Promise<boolean> {
    const history = (await this.loadHistory(now)) ?? createHistory(now);
    return Object.values(history.triggerTimes).some(
      fireAt => fireAt > history.reportedAt && isDue(fireAt, now),
    );
  }

  /** The time is stored with the next plan. */
  markReported(reportedAt: number): void {
    if (this.history) {
      this.history.reportedAt = reportedAt;
    }
  }

  async clearNotifications(): Promise<void> {
    await this.cancelTriggers(await this.center.listTriggerIds());
    await this.dismissNotifications(() => true);
    await this.storage.deleteEntries(STORAGE_KEY);
    this.history = undefined;
  }

  private isScheduled(
    { notification, fireAt }: PlannedTrigger,
    permission: NotificationPermission,
  ): boolean {
    const scheduled = this.scheduledTriggers.get(notification.id);
    return (
      scheduled?.fireAt === fireAt &&
      hasSameJson(scheduled.notification, notification) &&
      hasSameJson(scheduled.permission, permission)
    );
  }

  private async scheduleTrigger(
    trigger: PlannedTrigger,
    permission: NotificationPermission,
  ): Promise<void> {
    const { notification, fireAt } = trigger;
    // Android drops an exact trigger without an error if the permission is missing.
    const isExact = permission.allowsExactAlarms;
    await this.center.scheduleTrigger({ notification, fireAt, isExact });
    this.scheduledTriggers.set(notification.id, { ...trigger, permission });
  }

  private async cancelTriggers(ids: string[]): Promise<void> {
    ids.forEach(id => this.scheduledTriggers.delete(id));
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

  private async loadHistory(now: number): Promise<History | undefined> {
    if (!this.history) {
      const [entry] = await this.storage.readEntries(STORAGE_KEY);
      this.history ??= entry && {
        ...createHistory(now),
        ...JSON.parse(entry[1]),
      };
    }
    return this.history;
  }

  private writeHistory(
    history: History,
    plan: NotificationPlan,
  ): Promise<void> {
    // Without permission the system shows nothing, so no time is kept.
    const minTime =
      plan.permission.status === 'granted'
        ? Math.min(plan.now, history.reportedAt) - HISTORY_RETENTION_MS
        : Infinity;
    history.triggerTimes = filterTimes(history.triggerTimes, minTime);
    history.displayTimes = filterTimes(history.displayTimes, minTime);
    history.messageTimes = filterTimes(
      { ...getMessageTimes(plan), ...history.messageTimes },
      plan.now - HISTORY_RETENTION_MS,
    );
    this.history = history;
    return this.storage.writeEntries([[STORAGE_KEY, JSON.stringify(history)]]);
  }
}

function createHistory(now: number): History {
  return {
    triggerTimes: {},
    messageTimes: {},
    displayTimes: {},
    reportedAt: now,
  };
}

function isDue(fireAt: number, now: number): boolean {
  return fireAt < now + TRIGGER_RESOLUTION_MS;
}

function filterTimes(times: InstantsById, minTime: number): InstantsById {
  return Object.fromEntries(
    Object.entries(times).filter(([, time]) => time > minTime),
  );
}

function getMessageTimes({ messages, now }: NotificationPlan): InstantsById {
  return Object.fromEntries(messages.map(({ recordId }) => [recordId, now]));
}

/** Keeps the last few updates, and one reminder per occurrence. */
function limitMessages(messages: ServerMessage[]): ServerMessage[] {
  const updates = messages.filter(
    ({ notification }) => !notification.occurrence,
  );
  const remindersById = new Map(
    messages
      .filter(({ notification }) => notification.occurrence)
      .map(message => [message.notification.id, message]),
  );
  return [...updates.slice(-MAX_UPDATE_COUNT), ...remindersById.values()];
}
