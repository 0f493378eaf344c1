import type { ScreenDefinition } from './types';

export const assignmentScreens: ScreenDefinition[] = [];
