import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useExchangeRatePrefetch } from '@/hooks/money/useExchangeRates';
import { useSyncOnAppStateChange } from '@/hooks/device/useSyncOnAppStateChange';
import { DrawerMenu } from './DrawerMenu';
import { EditorBoundary } from './EditorBoundary';
import type { DrawerRoutes, StackRoutes, TabRoutes } from './routes';
import { STACK_SCREENS, TAB_SCREENS } from './screens';
import { TabBar } from './TabBar';
import { TabStoreProvider } from './TabStoreProvider';
import { usePendingLink } from './usePendingLink';

const Drawer = createDrawerNavigator<DrawerRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

// From iOS 26 the back gesture would start anywhere, and compete with swipes on rows and month grids.
const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  fullScreenGestureEnabled: false,
};

// A native modal would cover the app's sheets and toasts on iOS, so an editor is only animated like one.
const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  gestureEnabled: false,
};

export function AppNavigator() {
  useSyncOnAppStateChange();
  useExchangeRatePrefetch();
  return (
    <Drawer.Navigator
      drawerContent={props => <DrawerMenu {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        drawerType: 'front',
        swipeEnabled:
          (getFocusedRouteNameFromRoute(route) ?? 'Tabs') === 'Tabs',
      })}
    >
      <Drawer.Screen name="Stack" component={StackNavigator} />
    </Drawer.Navigator>
  );
}

function renderEditorLayout({ children }: { children: ReactNode }) {
  return <EditorBoundary>{children}</EditorBoundary>;
}

function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(STACK_SCREENS).map(([name, { component, isEditor }]) => (
        <Stack.Screen
          key={name}
          name={name as keyof StackRoutes}
          component={component as ComponentType}
          layout={isEditor ? renderEditorLayout : undefined}
          options={isEditor ? EDITOR_OPTIONS : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}

function TabNavigator() {
  usePendingLink();
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={props => <TabStoreProvider {...props} />}
    >
      {Object.entries(TAB_SCREENS).map(([name, { component }]) => (
        <Tabs.Screen
          key={name}
          name={name as keyof TabRoutes}
          component={component}
        />
      ))}
    </Tabs.Navigator>
  );
}
