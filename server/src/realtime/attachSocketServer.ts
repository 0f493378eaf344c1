import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import type { Socket } from 'socket.io';
import type { ServerServices } from '../context';
import { RequestError } from '../errors';
import { UNMATCHED_ROUTE, type RecordRequest } from '../monitoring/startMonitoring';
import type { SocketEvent } from './defineSocketEvent';
import { joinRooms, loadSubscriptions } from './rooms';
import { assertCanConnect, createEventQueue } from './socketLimits';
import { authenticateSocket, reportSocketError } from './socketSession';

// Fits the longest message even when every character is an escaped surrogate pair.
const MAX_PACKET_BYTES = 128 * 1024;

type EventListener = (eventName: unknown, eventArguments: unknown[]) => Promise<void>;

interface AttachedSocketServer {
  /** Acknowledges the events under way, then closes each socket so that its client reconnects. */
  drainSockets(): Promise<void>;
}

async function handleClientEvent(
  services: ServerServices,
  socket: Socket,
  event: SocketEvent | undefined,
  input: unknown,
): Promise<object> {
  if (!event) throw new RequestError(404, 'notFound');
  return event.handle(await authenticateSocket(services, socket), input);
}

function createEventListener(
  services: ServerServices,
  socket: Socket,
  socketEvents: SocketEvent[],
  recordRequest: RecordRequest,
): EventListener {
  const runInOrder = createEventQueue(services, socket.data.userId);
  return async (eventName, eventArguments) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    const event = socketEvents.find(({ name }) => name === eventName);
    const input = eventArguments.find((argument) => typeof argument !== 'function');
    let status = 200;
    let reply: object;
    try {
      reply = await runInOrder(() => handleClientEvent(services, socket, event, input));
    } catch (error) {
      const errorBody = reportSocketError(services, socket, error, requestId);
      status = errorBody.status;
      reply = { error: errorBody };
    }
    const acknowledge = eventArguments.at(-1);
    if (typeof acknowledge === 'function') acknowledge(reply);

    const route = event?.name ?? UNMATCHED_ROUTE;
    const durationMs = Math.round(performance.now() - startTime);
    recordRequest({ requestId, method: 'SOCKET', route, status, durationMs });
  };
}

async function closeTransport({ conn: transport }: Socket): Promise<void> {
  const pendingClose = once(transport, 'close');
  transport.close();
  await pendingClose;
}

/** Accepts Socket.IO connections on `httpServer` from clients whose handshake has a valid token. */
export function attachSocketServer(
  services: ServerServices,
  httpServer: HttpServer,
  socketEvents: SocketEvent[],
  recordRequest: RecordRequest,
): AttachedSocketServer {
  const pendingEvents = new Set<Promise<void>>();

  function serveSocket(socket: Socket): void {
    joinRooms(services, socket, socket.data).catch((error: unknown) => {
      reportSocketError(services, socket, error);
      socket.disconnect(true);
    });
    const handleEvent = createEventListener(services, socket, socketEvents, recordRequest);
    socket.onAny(async (eventName: unknown, ...eventArguments: unknown[]) => {
      const pendingEvent = handleEvent(eventName, eventArguments);
      pendingEvents.add(pendingEvent);
      await pendingEvent;
      pendingEvents.delete(pendingEvent);
    });
  }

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
    .on('connection', serveSocket);

  return {
    async drainSockets() {
      await Promise.all(pendingEvents);
      await Promise.all(Array.from(services.socketServer.sockets.sockets.values(), closeTransport));
      // Events that arrived meanwhile finish unacknowledged, and their clients repeat them.
      await Promise.all(pendingEvents);
    },
  };
}
