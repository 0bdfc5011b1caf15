import {
  DrawerActions,
  findFocusedRoute,
  getStateFromPath,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { showToast } from '@/components';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectIsContentHidden } from '@/redux/account/lock';
import { linkOpened, linkReceived } from '@/redux/account/pendingLink';
import { selectHasRecord } from '@/redux/cache/recordLookup';
import { linking, URL_PREFIX } from './linking';
import { createQuickActionRoute } from './quickActions';
import { STACK_SCREENS, TAB_SCREENS } from './screens';

const EDITOR_NAMES = new Set(
  Object.entries(STACK_SCREENS).flatMap(([name, { isEditor }]) =>
    isEditor ? name : [],
  ),
);

/** Stores each link from the system as the pending link. Call it in a component that is always mounted. */
export function useIncomingLinks(): void {
  const { platform, store } = useServices();
  useEffect(
    () =>
      platform.links.addUrlListener(url =>
        store.dispatch(linkReceived(url.slice(URL_PREFIX.length))),
      ),
    [platform, store],
  );
}

/** Opens the pending link once. Call it in the first screen of the signed-in stack. */
export function usePendingLink(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { accountSync, store } = useServices();
  const path = useAppSelector(state => state.pendingLink);
  const isHidden = useAppSelector(selectIsContentHidden);

  useEffect(() => {
    if (path === null || isHidden) {
      return;
    }
    dispatch(linkOpened());
    const quickActionRoute = createQuickActionRoute(path);
    const route = quickActionRoute ?? findRoute(path);
    if (!route) {
      showToast('Belfry can’t open that link');
      return;
    }
    const { name, params } = route;
    const topRoute = navigation.getState()?.routes.at(-1);
    navigation.dispatch(DrawerActions.closeDrawer());
    if (name in TAB_SCREENS) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: name, params }));
    } else if (
      name !== topRoute?.name ||
      !shallowEqual(params, topRoute.params)
    ) {
      // `navigate` would give an open editor another record's id.
      const openScreen = () =>
        navigation.dispatch(StackActions.push(name, params));
      const hasRecords = () =>
        Object.values(params ?? {}).every(id =>
          selectHasRecord(store.getState(), id),
        );
      if (quickActionRoute || !EDITOR_NAMES.has(name) || hasRecords()) {
        openScreen();
      } else {
        // An editor would treat an id that has not synced as a new record.
        accountSync
          .syncNow()
          .then(() =>
            hasRecords()
              ? openScreen()
              : showToast('That was deleted, or hasn’t reached this phone yet'),
          );
      }
    }
  }, [path, isHidden, dispatch, navigation, accountSync, store]);
}

function findRoute(path: string): ReturnType<typeof findFocusedRoute> {
  try {
    const state = getStateFromPath(path, linking.config);
    return state && findFocusedRoute(state);
  } catch {
    // The parser throws on malformed percent-encoding.
    return undefined;
  }
}
