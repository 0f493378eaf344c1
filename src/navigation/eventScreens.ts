import { AttendeesScreen } from '../screens/events/AttendeesScreen';
import type { ScreenDefinition } from './types';

declare module './types' {
  interface ScreenParams {
    Attendees: { postId: string };
  }
}

export const eventScreens: ScreenDefinition[] = [
  { name: 'Attendees', component: AttendeesScreen, path: 'posts/:postId/attendees' },
];
