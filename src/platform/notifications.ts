export interface NotificationPermission {
  /** `undetermined` until the first request. */
  status: 'granted' | 'denied' | 'undetermined';
  /** Without this Android permission, the system can delay a trigger. */
  allowsExactAlarms: boolean;
}

/** Settings that can delay or silence a permitted notification. Null means that the system does not report it. */
export interface SystemRestrictions {
  isBatteryOptimized: boolean | null;
  /** Whether urgent reminders sound during Do Not Disturb. */
  bypassesDoNotDisturb: boolean | null;
  allowsBackgroundSync: boolean;
}

export type SettingsPage =
  'notifications' | 'alarms' | 'battery' | 'doNotDisturb' | 'application';

export interface NotificationPermissions {
  checkPermission(): Promise<NotificationPermission>;
  checkRestrictions(): Promise<SystemRestrictions>;
  /** Shows the system's prompt, unless the system no longer allows one. */
  requestPermission(): Promise<void>;
  openSettings(page: SettingsPage): Promise<void>;
}

export interface DeviceNotification {
  /** A notification replaces a displayed one, and a trigger a pending one, that has the same id. */
  id: string;
  title: string;
  body: string;
  /** The deep link path that a tap opens. */
  link: string;
  /** Adds the buttons of `NOTIFICATION_BUTTONS`, which act on this occurrence. */
  occurrence?: { reminderId: string; scheduledAt: number };
  isUrgent?: boolean;
}

export interface Trigger {
  notification: DeviceNotification;
  fireAt: number;
  isExact: boolean;
}

export const NOTIFICATION_SNOOZE_MINUTES = 10;

export const NOTIFICATION_BUTTONS = [
  { id: 'done', title: 'Done' },
  { id: 'snooze', title: `Snooze ${NOTIFICATION_SNOOZE_MINUTES} min` },
] as const;

export interface NotificationEvent {
  type: 'delivered' | 'tap' | (typeof NOTIFICATION_BUTTONS)[number]['id'];
  notification: DeviceNotification;
}

/** The system's notifications. A trigger displays its notification even if the app is closed. */
export interface NotificationCenter {
  scheduleTrigger(trigger: Trigger): Promise<void>;
  /** Returns the ids of the triggers that have not fired. */
  listTriggerIds(): Promise<string[]>;
  cancelTrigger(id: string): Promise<void>;
  displayNotification(notification: DeviceNotification): Promise<void>;
  listDisplayedNotifications(): Promise<DeviceNotification[]>;
  dismissNotification(id: string): Promise<void>;
  /** In the background, the system can suspend the app once the promise of `handleEvent` settles. */
  setEventHandler(
    handleEvent: (event: NotificationEvent) => Promise<void>,
  ): void;
}
