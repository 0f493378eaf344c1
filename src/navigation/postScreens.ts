import type { ScreenDefinition } from './types';

export const postScreens: ScreenDefinition[] = [];
