import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../hooks/useStore';
import { UserContext } from '../hooks/useUser';
import { selectUser } from '../redux/account';
import { LaunchScreen } from '../screens/Auth/LaunchScreen';
import { ProfileSetupScreen } from '../screens/Auth/ProfileSetupScreen';
import { useTheme } from '../theme';
import { AppNavigator } from './AppNavigator';
import { AuthNavigator } from './AuthNavigator';
import { linking } from './linking';
import type { DrawerRoutes } from './routes';
import { useIncomingLinks } from './usePendingLink';

export function RootNavigator() {
  const { isRestored, userId } = useAppSelector(state => state.session);
  const user = useAppSelector(selectUser);
  useIncomingLinks();

  if (isRestored && !userId) {
    return (
      <NavigationRoot>
        <AuthNavigator />
      </NavigationRoot>
    );
  }
  if (!user) {
    return <LaunchScreen isWaitingForServer={isRestored} />;
  }
  return (
    <UserContext value={user}>
      {user.name === null ? (
        <BottomSheetModalProvider>
          <ProfileSetupScreen />
        </BottomSheetModalProvider>
      ) : (
        <NavigationRoot linking={linking}>
          <AppNavigator />
        </NavigationRoot>
      )}
    </UserContext>
  );
}

function NavigationRoot({
  children,
  ...props
}: {
  linking?: LinkingOptions<DrawerRoutes>;
  children: ReactNode;
}) {
  const { colors, colorScheme } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.surface,
    },
  };
  return (
    <NavigationContainer theme={theme} {...props}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  );
}
