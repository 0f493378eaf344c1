import { createLazyScreen } from './createLazyScreen';
import type { ScreenDefinition } from './types';

declare module './types' {
  interface ScreenParams {
    Reports: { forumId: string };
    BlockedUsers: undefined;
  }
}

export const safetyScreens: ScreenDefinition[] = [
  {
    name: 'Reports',
    path: 'forums/:forumId/reports',
    component: createLazyScreen(
      async () => (await import('../screens/safety/ReportsScreen')).ReportsScreen,
    ),
  },
  {
    name: 'BlockedUsers',
    path: 'profile/blocked',
    tabName: 'Account',
    component: createLazyScreen(
      async () => (await import('../screens/safety/BlockedUsersScreen')).BlockedUsersScreen,
    ),
  },
];
