import type { ScreenDefinition } from './types';

export const forumScreens: ScreenDefinition[] = [];
