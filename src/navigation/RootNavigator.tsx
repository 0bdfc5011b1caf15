import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../hooks/useStore';
import { UserContext, useUser } from '../hooks/useUser';
import { selectUser } from '../redux/account';
import { DeviceSetupScreen } from '../screens/Auth/DeviceSetupScreen';
import { IntroScreen } from '../screens/Auth/IntroScreen';
import { LaunchScreen } from '../screens/Auth/LaunchScreen';
import { LockGate } from '../screens/Auth/LockGate';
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
    return <SignedOutApp />;
  }
  if (!user) {
    return <LaunchScreen isWaitingForServer={isRestored} />;
  }
  return (
    <UserContext value={user}>
      <LockGate>
        <SignedInApp />
      </LockGate>
    </UserContext>
  );
}

function SignedOutApp() {
  const hasSeenIntro = useAppSelector(state => state.preferences.hasSeenIntro);
  if (!hasSeenIntro) {
    return <IntroScreen />;
  }
  return (
    <NavigationRoot>
      <AuthNavigator />
    </NavigationRoot>
  );
}

function SignedInApp() {
  const { name } = useUser();
  const setupStep = useAppSelector(state => state.preferences.setupStep);
  if (name === null) {
    return (
      <BottomSheetModalProvider>
        <ProfileSetupScreen />
      </BottomSheetModalProvider>
    );
  }
  if (setupStep) {
    return <DeviceSetupScreen step={setupStep} />;
  }
  return (
    <NavigationRoot linking={linking}>
      <AppNavigator />
    </NavigationRoot>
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
