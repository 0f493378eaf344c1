import { SECOND_MS } from '@quadside/rules/common/durations';
import type { Logger } from 'pino';
import type { Socket, Server as SocketServer } from 'socket.io';
import type { EventTransport } from '../services/eventPublisher';
import { startRepeatingTask, type RepeatingTask } from '../services/repeatingTask';
import { openClusterConnection, type ClusterConnection } from './clusterConnection';

const HEARTBEAT_INTERVAL_MS = SECOND_MS;
const PEER_JOINED_EVENT = 'cluster:peer-joined';
const EVENTS_LOST_EVENT = 'cluster:events-lost';

/**
 * Carries events to the sockets of every process that uses the same database. Processes discover
 * each other, and one without peers delivers in memory. Whenever an event may have been lost, every
 * process closes its sockets: a client that reconnects is authorised again and catches up.
 */
export interface Cluster extends EventTransport {
  start(): Promise<void>;
  /** Resolves once the pending events are published. */
  stop(): Promise<void>;
  isConnected(): boolean;
}

/** Returns a function that closes every socket, including those still in their handshake. */
function trackSockets(socketServer: SocketServer): () => void {
  const sockets = new Set<Socket>();
  socketServer.use((socket, next) => {
    sockets.add(socket);
    socket.conn.once('close', () => sockets.delete(socket));
    next();
  });
  // Socket.IO clients reconnect after a closed transport, but not after `socket.disconnect`.
  return () => sockets.forEach((socket) => socket.conn.close());
}

export function createCluster(
  socketServer: SocketServer,
  databaseUrl: string,
  logger: Logger,
): Cluster {
  let connection: ClusterConnection | undefined;
  let heartbeat: RepeatingTask | undefined;
  let hasPeers = false;
  let peerJoinCount = 0;

  const closeLocalSockets = trackSockets(socketServer);
  socketServer.on(EVENTS_LOST_EVENT, closeLocalSockets);
  socketServer.on(PEER_JOINED_EVENT, () => {
    hasPeers = true;
    peerJoinCount += 1;
  });

  function isConnected(): boolean {
    return connection?.isOpen() ?? false;
  }

  function closeAllSockets(): void {
    logger.warn('Events may have been lost, so clients must reconnect');
    socketServer.serverSideEmit(EVENTS_LOST_EVENT);
    closeLocalSockets();
  }

  async function refreshPeers(openConnection: ClusterConnection): Promise<void> {
    const previousJoinCount = peerJoinCount;
    const status = await openConnection.sendHeartbeat();
    // A peer that joined during the heartbeat is missing from its result.
    hasPeers = status.hasPeers || peerJoinCount > previousJoinCount;
    if (status.hasLostPeer) closeAllSockets();
  }

  async function joinCluster(): Promise<void> {
    const newConnection = await openClusterConnection(socketServer, databaseUrl, logger);
    socketServer.serverSideEmit(PEER_JOINED_EVENT);
    await refreshPeers(newConnection);
    connection = newConnection;
  }

  async function maintainConnection(): Promise<void> {
    if (connection?.isOpen()) return refreshPeers(connection);
    await joinCluster();
    closeAllSockets();
  }

  return {
    isConnected,
    async start() {
      await joinCluster();
      heartbeat = startRepeatingTask(HEARTBEAT_INTERVAL_MS, maintainConnection, (error) =>
        logger.warn({ err: error }, 'Cluster heartbeat failed'),
      );
    },
    async stop() {
      await heartbeat?.stop();
      await connection?.close();
    },
    selectSockets(rooms) {
      // The rooms may still hold someone whom another process has removed.
      if (!isConnected()) return undefined;
      if (hasPeers) return socketServer.in(rooms);
      const hasSockets = rooms.some((room) => socketServer.sockets.adapter.rooms.has(room));
      return hasSockets ? socketServer.local.in(rooms) : undefined;
    },
    // The adapter encodes large payloads with MessagePack, which turns undefined into null.
    preparePayload: (payload) => (hasPeers ? JSON.parse(JSON.stringify(payload)) : payload),
  };
}
