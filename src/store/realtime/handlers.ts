import { surveyHandlers } from './surveyHandlers';
import { messageHandlers } from './messageHandlers';
import { rsvpHandlers } from './rsvpHandlers';
import type { RealtimeHandlers } from './types';

export const allRealtimeHandlers: RealtimeHandlers[] = [
  messageHandlers,
  rsvpHandlers,
  surveyHandlers,
];
