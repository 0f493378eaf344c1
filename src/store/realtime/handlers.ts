import type { RealtimeHandlers } from './types';

export const allRealtimeHandlers: RealtimeHandlers[] = [];
