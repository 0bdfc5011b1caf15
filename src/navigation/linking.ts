import type { LinkingOptions } from '@react-navigation/native';
import type { DrawerRoutes } from './routes';
import { STACK_SCREENS, TAB_SCREENS } from './screens';

export const URL_PREFIX = 'belfry://';

function getPaths(
  screens: Record<string, { path?: string }>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(screens).flatMap(([name, { path }]) =>
      path === undefined ? [] : [[name, path]],
    ),
  );
}

export const linking: LinkingOptions<DrawerRoutes> = {
  prefixes: [URL_PREFIX],
  // The system's links go through usePendingLink.ts, which also keeps those that arrive while no navigator is mounted.
  getInitialURL: () => null,
  subscribe: () => undefined,
  config: {
    screens: {
      Stack: {
        initialRouteName: 'Tabs',
        screens: {
          Tabs: { screens: getPaths(TAB_SCREENS) },
          ...getPaths(STACK_SCREENS),
        },
      },
    },
  },
};
