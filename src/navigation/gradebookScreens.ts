import { createLazyScreen } from './createLazyScreen';
import type { ScreenDefinition } from './types';

declare module './types' {
  interface ScreenParams {
    Gradebook: { forumId: string };
    FillGradebook: { forumId: string };
    MyGrades: { forumId: string };
  }
}

export const gradebookScreens: ScreenDefinition[] = [
  {
    name: 'Gradebook',
    path: 'forums/:forumId/gradebook',
    component: createLazyScreen(
      async () => (await import('../screens/gradebook/GradebookScreen')).GradebookScreen,
    ),
  },
  {
    name: 'FillGradebook',
    path: 'forums/:forumId/gradebook/fill-in',
    component: createLazyScreen(
      async () => (await import('../screens/sheets/FillGradebookScreen')).FillGradebookScreen,
    ),
  },
  {
    name: 'MyGrades',
    path: 'forums/:forumId/grades',
    component: createLazyScreen(
      async () => (await import('../screens/gradebook/MyGradesScreen')).MyGradesScreen,
    ),
  },
];
