import { createLazyScreen } from './createLazyScreen';
import type { ScreenDefinition } from './types';

declare module './types' {
  interface ScreenParams {
    Search: { forumId?: string } | undefined;
  }
}

export const searchScreens: ScreenDefinition[] = [
  {
    name: 'Search',
    path: 'search',
    component: createLazyScreen(
      async () => (await import('../screens/search/SearchScreen')).SearchScreen,
    ),
  },
];
