import { useEffect, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastHost } from '@/components';
import { ServicesContext, useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { PlatformServices } from '@/platform';
import { getServices } from './services';
import { getTheme, ThemeContext } from '@/theme';

export function App({ platform }: { platform: PlatformServices }) {
  const services = getServices(platform);
  return (
    <ServicesContext value={services}>
      <Provider store={services.store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <RootNavigator />
              <ToastHost />
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}

function ThemeProvider({ children }: { children: ReactNode }) {
  const { colorScheme, accentName, textScale } = useAppSelector(
    state => state.preferences,
  );
  const { appearance } = useServices().platform;
  useEffect(
    () => appearance.setColorScheme(colorScheme),
    [appearance, colorScheme],
  );
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = getTheme(
    colorScheme === 'system' ? systemScheme : colorScheme,
    accentName,
    textScale,
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={
          theme.colorScheme === 'dark' ? 'light-content' : 'dark-content'
        }
      />
      {children}
    </ThemeContext>
  );
}
