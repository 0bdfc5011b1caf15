import type { ScreenTable } from '@/navigation/routes';
import { NotificationsScreen } from './NotificationsScreen';

export type NotificationRoutes = { Notifications: undefined };

export const NOTIFICATION_SCREENS: ScreenTable<NotificationRoutes> = {
  Notifications: { component: NotificationsScreen, path: 'notifications' },
};
