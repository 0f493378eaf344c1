import { surveyHandlers } from './surveyHandlers';
import type { RealtimeHandlers } from './types';

export const allRealtimeHandlers: RealtimeHandlers[] = [surveyHandlers];
