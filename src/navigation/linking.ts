import type { LinkingOptions } from '@react-navigation/native';
import type { DrawerRoutes } from './routes';
import { STACK_SCREENS, TAB_SCREENS } from './screens';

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
  prefixes: ['belfry://'],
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
