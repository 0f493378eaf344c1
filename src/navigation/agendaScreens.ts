import { createLazyScreen } from './createLazyScreen';
import type { ScreenDefinition } from './types';

declare module './types' {
  interface ScreenParams {
    CalendarFeed: undefined;
  }
}

export const agendaScreens: ScreenDefinition[] = [
  {
    name: 'CalendarFeed',
    path: 'agenda/calendar',
    tabName: 'Agenda',
    component: createLazyScreen(
      async () => (await import('../screens/agenda/CalendarFeedScreen')).CalendarFeedScreen,
    ),
  },
];
