import { DrawerActions, useNavigation } from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, IconButton, Row, SearchButton, Text } from '@/components';
import { NotificationsButton } from '@/components/notifications/NotificationsButton';
import { getLocalDate, getLocalTime } from '@/domain/time';
import { useUser } from '@/hooks/useUser';
import { formatLongDate } from '@/text/planner/calendar';
import { formatDate } from '@/text/dates';
import { GAP, useTheme } from '@/theme';
import { styles } from './HomeHeader.styles';

/** Below this window width, at the default text size, the long date does not fit between the buttons. */
const MIN_REGULAR_WIDTH = 375;

function getGreeting(time: string): string {
  if (time < '04:00' || time >= '18:00') {
    return 'Evening';
  }
  return time < '12:00' ? 'Morning' : 'Afternoon';
}

export function HomeHeader({ now }: { now: number }) {
  const navigation = useNavigation();
  const firstName = useUser().name?.split(' ')[0];
  const { textScale } = useTheme();
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WIDTH * textScale;
  const today = getLocalDate(now);
  return (
    <Row
      gap={isCompact ? 6 : 8}
      style={[styles.header, { paddingTop: useSafeAreaInsets().top + GAP }]}
    >
      <IconButton
        icon={Menu}
        label="Menu"
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
      <Column flex={1} gap={0}>
        <Text variant="caption" color="muted">
          {isCompact ? formatDate(today) : formatLongDate(today)}
        </Text>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          style={isCompact ? styles.compactGreeting : styles.greeting}
        >
          {getGreeting(getLocalTime(now))}, {firstName}
        </Text>
      </Column>
      <SearchButton />
      <NotificationsButton />
    </Row>
  );
}
