import type { Server as HttpServer } from 'node:http';
import type { Socket } from 'socket.io';
import type { ServerServices } from '../context';
import { RequestError } from '../errors';
import type { SocketEvent } from './defineSocketEvent';
import { joinRooms, loadSubscriptions } from './rooms';
import { assertCanConnect, createEventQueue } from './socketLimits';
import { authenticateSocket, reportSocketError } from './socketSession';

// Fits the longest message even when every character is an escaped surrogate pair.
const MAX_PACKET_BYTES = 128 * 1024;

async function handleClientEvent(
  services: ServerServices,
  socket: Socket,
  event: SocketEvent | undefined,
  input: unknown,
): Promise<object> {
  if (!event) throw new RequestError(404, 'notFound');
  return event.handle(await authenticateSocket(services, socket), input);
}

function serveSocket(services: ServerServices, socket: Socket, socketEvents: SocketEvent[]): void {
  joinRooms(services, socket, socket.data).catch((error: unknown) => {
    reportSocketError(services, socket, error);
    socket.disconnect(true);
  });

  const runInOrder = createEventQueue(services, socket.data.userId);
  socket.onAny(async (eventName: unknown, ...eventArguments: unknown[]) => {
    const event = socketEvents.find(({ name }) => name === eventName);
    const input = eventArguments.find((argument) => typeof argument !== 'function');
    const reply = await runInOrder(() => handleClientEvent(services, socket, event, input)).catch(
      (error: unknown) => ({ error: reportSocketError(services, socket, error) }),
    );
    const acknowledge = eventArguments.at(-1);
    if (typeof acknowledge === 'function') acknowledge(reply);
  });
}

/** Accepts Socket.IO connections on `httpServer` from clients whose handshake has a valid token. */
export function attachSocketServer(
  services: ServerServices,
  httpServer: HttpServer,
  socketEvents: SocketEvent[],
): void {
  services.socketServer
    // Long polling would need sticky routing between processes.
    .attach(httpServer, { transports: ['websocket'], maxHttpBufferSize: MAX_PACKET_BYTES })
    .use(async (socket, next) => {
      try {
        const { viewer } = await authenticateSocket(services, socket);
        await assertCanConnect(services, viewer.id);
        socket.data = await loadSubscriptions(services, viewer.sessionId);
        next();
      } catch (error) {
        const data = reportSocketError(services, socket, error);
        next(Object.assign(new Error(data.message), { data }));
      }
    })
    .on('connection', (socket) => serveSocket(services, socket, socketEvents));
}
