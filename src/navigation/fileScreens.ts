import type { ScreenDefinition } from './types';

export const fileScreens: ScreenDefinition[] = [];
