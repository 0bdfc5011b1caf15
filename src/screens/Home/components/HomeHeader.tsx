import { DrawerActions, useNavigation } from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, IconButton, Row, SearchButton, Text } from '@/components';
import { NotificationsButton } from '@/components/notifications/NotificationsButton';
import { getLocalDate, getLocalTime } from '@/domain/time';
import { useUser } from '@/hooks/useUser';
import { formatLongDate } from '@/text/calendar';
import { GAP } from '@/theme';
import { styles } from './HomeHeader.styles';

function getGreeting(time: string): string {
  if (time < '04:00' || time >= '18:00') {
    return 'Evening';
  }
  return time < '12:00' ? 'Morning' : 'Afternoon';
}

export function HomeHeader({ now }: { now: number }) {
  const navigation = useNavigation();
  const firstName = useUser().name?.split(' ')[0];
  return (
    <Row style={[styles.header, { paddingTop: useSafeAreaInsets().top + GAP }]}>
      <IconButton
        icon={Menu}
        label="Menu"
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
      <Column flex={1} gap={0}>
        <Text variant="caption" color="muted">
          {formatLongDate(getLocalDate(now))}
        </Text>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          style={styles.greeting}
        >
          {getGreeting(getLocalTime(now))}, {firstName}
        </Text>
      </Column>
      <SearchButton />
      <NotificationsButton />
    </Row>
  );
}
