import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SheetProvider } from '@/components';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { UserContext, useUser } from '@/hooks/useUser';
import { selectUser } from '@/redux/account/account';
import { restoreSession } from '@/redux/account/session';
import { DeviceSetupScreen } from '@/screens/Auth/DeviceSetupScreen';
import { IntroScreen } from '@/screens/Auth/IntroScreen';
import { LaunchScreen } from '@/screens/Auth/LaunchScreen';
import { LockGate } from '@/screens/Auth/LockGate';
import { ProfileSetupScreen } from '@/screens/Auth/ProfileSetupScreen';
import { RecoveryScreen } from '@/screens/Auth/RecoveryScreen';
import { useTheme } from '@/theme';
import { AppNavigator } from './AppNavigator';
import { AuthNavigator } from './AuthNavigator';
import { linking } from './linking';
import type { DrawerRoutes } from './routes';
import { useIncomingLinks } from './usePendingLink';

export function RootNavigator() {
  const session = useAppSelector(state => state.session);
  // Outside the boundary, so that a retry does not open the launch link again.
  useIncomingLinks();
  return (
    <ErrorBoundary
      resetKeys={[session]}
      fallbackRender={({ resetErrorBoundary }) => (
        <RecoveryScreen onRetry={resetErrorBoundary} />
      )}
    >
      <SessionGate />
    </ErrorBoundary>
  );
}

function SessionGate() {
  const dispatch = useAppDispatch();
  const { status, userId } = useAppSelector(state => state.session);
  const user = useAppSelector(selectUser);
  const isRestored = status === 'restored';

  if (status === 'failed') {
    return <RecoveryScreen onRetry={() => dispatch(restoreSession())} />;
  }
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
      <SheetProvider>
        <ProfileSetupScreen />
      </SheetProvider>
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
      <SheetProvider>{children}</SheetProvider>
    </NavigationContainer>
  );
}
