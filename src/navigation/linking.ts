import { findFocusedRoute, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { publicScreens, signedOutScreens } from './accountScreens';
import { signedInScreens } from './signedInScreens';
import { tabs } from './tabs';
import type { AppStackParamList } from './types';

const ROOT_PATH_PATTERN = /^\/?(?:app\/?)?(?:[?#]|$)/;

function mapNamesToPaths(screens: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

/** Screens interpolate id params into API paths, where a slash or a dot would change the route. */
function hasUnsafeId(params: object = {}): boolean {
  return Object.entries(params).some(
    ([name, value]) => name.endsWith('Id') && !/^[\w-]+$/.test(value),
  );
}

/** A screen has the same path in a browser (`/app/home`) and on a phone (`quadside://app/home`). */
export const linking: LinkingOptions<AppStackParamList> = {
  prefixes: ['quadside://'],
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    if (state && !hasUnsafeId(findFocusedRoute(state)?.params)) return state;
    return ROOT_PATH_PATTERN.test(path) ? undefined : { routes: [{ name: 'UnknownLink' }] };
  },
  config: {
    path: 'app',
    screens: {
      Tabs: { screens: mapNamesToPaths(tabs) },
      ...mapNamesToPaths([...publicScreens, ...signedOutScreens, ...signedInScreens]),
    },
  },
};

/** True if `path` leads to a signed-in screen other than Home, where a sign-in ends anyway. */
export function isDeferrablePath(path: string): boolean {
  const state = linking.getStateFromPath?.(path, linking.config);
  const routeName = state && findFocusedRoute(state)?.name;
  return (
    routeName !== 'Home' && [...tabs, ...signedInScreens].some(({ name }) => name === routeName)
  );
}
