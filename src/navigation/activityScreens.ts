import { ActivityScreen } from '../screens/activity/ActivityScreen';
import type { ScreenDefinition } from './types';

declare module './types' {
  interface ScreenParams {
    Activity: undefined;
  }
}

export const activityScreens: ScreenDefinition[] = [
  { name: 'Activity', component: ActivityScreen, path: 'activity' },
];
