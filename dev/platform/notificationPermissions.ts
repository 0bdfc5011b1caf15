import type {
  NotificationPermission,
  NotificationPermissions,
} from '@/platform/notifications';
import { CREDENTIALS_KEY } from './credentialStore';

/** Set this key of `localStorage` to `granted`, `denied` or `undetermined`. */
const STATUS_KEY = 'notificationPermission';
/** Set this key of `localStorage` to any value to try a revoked exact-alarm permission. */
const ALARM_DENIAL_KEY = 'deniesExactAlarms';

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
    allowsExactAlarms: !localStorage.getItem(ALARM_DENIAL_KEY),
  }),
  async requestPermission() {
    if (getPermissionStatus() === 'undetermined') {
      localStorage.setItem(STATUS_KEY, 'granted');
    }
  },
  async openSettings(page) {
    if (page === 'alarms') {
      localStorage.removeItem(ALARM_DENIAL_KEY);
    } else {
      localStorage.setItem(STATUS_KEY, 'granted');
    }
    // The return from the system's settings.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
