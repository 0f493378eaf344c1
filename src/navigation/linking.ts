import type { LinkingOptions } from '@react-navigation/native';
import { signedOutScreens } from './accountScreens';
import { signedInScreens } from './signedInScreens';
import { tabs } from './tabs';
import type { AppStackParamList } from './types';

function mapNamesToPaths(screens: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

/** A screen has the same path in a browser (`/app/home`) and on a phone (`quadside://app/home`). */
export const linking: LinkingOptions<AppStackParamList> = {
  prefixes: ['quadside://'],
  config: {
    path: 'app',
    screens: {
      Tabs: { screens: mapNamesToPaths(tabs) },
      ...mapNamesToPaths([...signedOutScreens, ...signedInScreens]),
    },
  },
};
