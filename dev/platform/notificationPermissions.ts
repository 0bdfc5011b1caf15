import type {
  NotificationPermission,
  NotificationPermissions,
} from '@/platform/notifications';
import { CREDENTIALS_KEY } from './credentialStore';

/** Set this key of `localStorage` to `granted`, `denied` or `undetermined`. */
const STATUS_KEY = 'notificationPermission';
/** Set one of these keys of `localStorage` to any value to try the restriction that its settings page removes. */
const RESTRICTION_KEYS = {
  alarms: 'deniesExactAlarms',
  battery: 'optimizesBattery',
  doNotDisturb: 'silencesUrgentReminders',
  application: 'deniesBackgroundSync',
};

const hasRestriction = (page: keyof typeof RESTRICTION_KEYS) =>
  localStorage.getItem(RESTRICTION_KEYS[page]) !== null;

// A test that starts signed in skips the first run, in which the permission is granted.
localStorage[STATUS_KEY] ??= localStorage.getItem(CREDENTIALS_KEY)
  ? 'granted'
  : 'undetermined';

export function getPermissionStatus(): NotificationPermission['status'] {
  return localStorage[STATUS_KEY];
}

/** Behaves like a user who allows whatever the prompt or the settings page offers. */
export const notificationPermissions: NotificationPermissions = {
  checkPermission: async () => ({
    status: getPermissionStatus(),
    allowsExactAlarms: !hasRestriction('alarms'),
  }),
  checkRestrictions: async () => ({
    isBatteryOptimized: hasRestriction('battery'),
    bypassesDoNotDisturb: !hasRestriction('doNotDisturb'),
    allowsBackgroundSync: !hasRestriction('application'),
  }),
  async requestPermission() {
    if (getPermissionStatus() === 'undetermined') {
      localStorage.setItem(STATUS_KEY, 'granted');
    }
  },
  async openSettings(page) {
    if (page === 'notifications') {
      localStorage.setItem(STATUS_KEY, 'granted');
    } else {
      localStorage.removeItem(RESTRICTION_KEYS[page]);
    }
    // The return from the system's settings.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
