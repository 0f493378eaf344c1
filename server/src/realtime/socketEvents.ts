import type { SocketEvent } from './defineSocketEvent';

export const allSocketEvents: SocketEvent[] = [];
