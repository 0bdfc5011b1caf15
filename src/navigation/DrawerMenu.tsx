import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip, IconTile, ListRow, Text, Touchable } from '@/components';
import { formatAddress } from '@/domain/addresses';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { selectUnreadReplies } from '@/redux/messages/messages';
import { selectUnreadCount } from '@/redux/notifications/notifications';
import { createStyles, GAP, GUTTER, RADII } from '@/theme';
import type { StackRoutes } from './routes';
import { DRAWER_ITEMS } from './screens';

export function DrawerMenu({ navigation }: DrawerContentComponentProps) {
  const styles = useStyles();
  const user = useUser();
  const insets = useSafeAreaInsets();
  const unreadCounts: Partial<Record<keyof StackRoutes, number>> = {
    Messages: useAppSelector(selectUnreadReplies).length,
    Notifications: useAppSelector(selectUnreadCount),
  };

  function openScreen(screen: keyof StackRoutes): void {
    navigation.closeDrawer();
    navigation.navigate('Stack', { screen });
  }

  return (
    <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
      <Touchable
        label={`Your account, ${user.name}`}
        onPress={() => openScreen('Settings')}
        style={[styles.header, { paddingTop: insets.top + GUTTER }]}
      >
        <View aria-hidden style={styles.avatar}>
          <Text variant="title" color="onStrong">
            {[...(user.name ?? '')][0]?.toUpperCase()}
          </Text>
        </View>
        <View>
          <Text variant="section">{user.name}</Text>
          <Text variant="caption" color="muted">
            {formatAddress(user.email ?? user.phone ?? '')}
          </Text>
        </View>
      </Touchable>
      <View style={styles.items}>
        {DRAWER_ITEMS.map(({ title, icon, screen }) => (
          <ListRow
            key={title}
            title={title}
            leading={<IconTile icon={icon} size={40} />}
            {...(Boolean(unreadCounts[screen]) && {
              label: `${title}, ${unreadCounts[screen]} unread`,
              trailing: (
                <Chip tone="danger" label={String(unreadCounts[screen])} />
              ),
            })}
            onPress={() => openScreen(screen)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ tones }) => ({
  header: {
    gap: GAP,
    padding: GUTTER,
    borderBottomRightRadius: RADII.header,
    backgroundColor: tones.accent.tint,
  },
  avatar: {
    width: 64,
    height: 64,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.accent.strong,
  },
  items: { paddingHorizontal: GUTTER, paddingVertical: GAP },
}));
