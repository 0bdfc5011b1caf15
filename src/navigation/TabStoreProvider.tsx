import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useMemo, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';
import type { TabRoutes } from './routes';

type Props = BottomTabScreenProps<TabRoutes> & { children: ReactNode };

/** Notifies a tab of changes only while it is selected. `freezeOnBlur` stops a hidden tab's renders, but not its selectors. */
export function TabStoreProvider({
  navigation,
  route: { key },
  children,
}: Props) {
  const store = useStore();
  const tabStore = useMemo(() => {
    function subscribe(listener: () => void) {
      function notifyIfSelected() {
        const { routes, index } = navigation.getState();
        if (routes[index]?.key === key) {
          listener();
        }
      }
      const unsubscribeFromStore = store.subscribe(notifyIfSelected);
      const unsubscribeFromTabs = navigation.addListener(
        'state',
        notifyIfSelected,
      );
      return () => {
        unsubscribeFromStore();
        unsubscribeFromTabs();
      };
    }
    return { ...store, subscribe };
  }, [store, navigation, key]);
  return <Provider store={tabStore}>{children}</Provider>;
}
