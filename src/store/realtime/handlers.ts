import { surveyHandlers } from './surveyHandlers';
import { messageHandlers } from './messageHandlers';
import type { RealtimeHandlers } from './types';

export const allRealtimeHandlers: RealtimeHandlers[] = [messageHandlers, surveyHandlers];
