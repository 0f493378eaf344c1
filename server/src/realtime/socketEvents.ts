import type { SocketEvent } from './defineSocketEvent';
import { messageSocketEvents } from './messages';

export const allSocketEvents: SocketEvent[] = [...messageSocketEvents];
