import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { IconButton } from '..';
import { useAppSelector } from '@/hooks/useStore';
import { selectUnreadCount } from '@/redux/notifications/notifications';

export function NotificationsButton() {
  const navigation = useNavigation();
  const unreadCount = useAppSelector(selectUnreadCount);
  return (
    <IconButton
      icon={Bell}
      label={
        unreadCount > 0
          ? `Notifications, ${unreadCount} unread`
          : 'Notifications'
      }
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
