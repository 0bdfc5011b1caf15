import type {
  DeviceNotification,
  NotificationCenter,
  NotificationEvent,
  Trigger,
} from '@/platform/notifications';

type EventHandler = (event: NotificationEvent) => Promise<void>;

export class MemoryNotificationCenter implements NotificationCenter {
  readonly triggers = new Map<string, Trigger>();
  readonly displayedNotifications = new Map<string, DeviceNotification>();
  /** Every notification that alerted the user, including replaced and dismissed ones. */
  readonly alerts: DeviceNotification[] = [];
  private handleEvent?: EventHandler;

  async scheduleTrigger(trigger: Trigger): Promise<void> {
    this.triggers.set(trigger.notification.id, trigger);
  }

  async listTriggerIds(): Promise<string[]> {
    return [...this.triggers.keys()];
  }

  async cancelTrigger(id: string): Promise<void> {
    this.triggers.delete(id);
  }

  async displayNotification(notification: DeviceNotification): Promise<void> {
    this.displayedNotifications.set(notification.id, notification);
    this.alerts.push(notification);
  }

  async listDisplayedNotifications(): Promise<DeviceNotification[]> {
    return [...this.displayedNotifications.values()];
  }

  async dismissNotification(id: string): Promise<void> {
    this.displayedNotifications.delete(id);
  }

  setEventHandler(handleEvent: EventHandler): void {
    this.handleEvent = handleEvent;
  }

  async fireDueTriggers(now: number): Promise<void> {
    for (const { notification, fireAt } of this.triggers.values()) {
      if (fireAt <= now) {
        this.triggers.delete(notification.id);
        await this.displayNotification(notification);
        await this.handleEvent?.({ type: 'delivered', notification });
      }
    }
  }

  /** Taps the notification or one of its buttons, which also dismisses it. */
  async pressNotification(event: NotificationEvent): Promise<void> {
    await this.dismissNotification(event.notification.id);
    await this.handleEvent?.(event);
  }
}
