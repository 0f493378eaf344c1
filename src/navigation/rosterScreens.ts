import { createLazyScreen } from './createLazyScreen';
import type { ScreenDefinition } from './types';

declare module './types' {
  interface ScreenParams {
    Roster: { forumId: string };
    ImportRoster: { forumId: string };
    JoinQrCode: { forumId: string };
  }
}

export const rosterScreens: ScreenDefinition[] = [
  {
    name: 'Roster',
    path: 'forums/:forumId/roster',
    component: createLazyScreen(
      async () => (await import('../screens/roster/RosterScreen')).RosterScreen,
    ),
  },
  {
    name: 'ImportRoster',
    path: 'forums/:forumId/roster/import',
    options: { animation: 'slide_from_bottom' },
    component: createLazyScreen(
      async () => (await import('../screens/roster/ImportRosterScreen')).ImportRosterScreen,
    ),
  },
  {
    name: 'JoinQrCode',
    path: 'forums/:forumId/qr-code',
    component: createLazyScreen(
      async () => (await import('../screens/roster/JoinQrCodeScreen')).JoinQrCodeScreen,
    ),
  },
];
