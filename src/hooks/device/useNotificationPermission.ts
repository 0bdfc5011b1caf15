import type { NotificationPermission } from '@/platform/notifications';
import { checkNotificationPermission } from '@/redux/notifications/notificationPermission';
import { useServices } from '../useServices';
import { useAppDispatch, useAppSelector } from '../useStore';

interface PermissionControls extends NotificationPermission {
  /** Shows the system's prompt, and resolves once the user has answered. */
  requestPermission(): Promise<void>;
  /** Opens the prompt or the page of the system's settings that changes the missing permission. */
  changePermission(): Promise<void>;
}

/** Returns the permission, which is checked again whenever the app resumes. */
export function useNotificationPermission(): PermissionControls {
  const { notificationPermissions } = useServices().platform;
  const dispatch = useAppDispatch();
  const { status, allowsExactAlarms } = useAppSelector(
    state => state.notificationPermission,
  );

  async function requestPermission(): Promise<void> {
    await notificationPermissions.requestPermission();
    await dispatch(checkNotificationPermission());
  }

  function changePermission(): Promise<void> {
    if (status === 'undetermined') {
      return requestPermission();
    }
    return notificationPermissions.openSettings(
      status === 'granted' && !allowsExactAlarms ? 'alarms' : 'notifications',
    );
  }

  return { status, allowsExactAlarms, requestPermission, changePermission };
}
