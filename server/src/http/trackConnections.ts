import type { Server, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';

interface ConnectionTracker {
  /** Stops accepting connections, and resolves once no response is under way. */
  drainRequests(): Promise<void>;
  /** Unlike `closeAllConnections`, includes WebSockets whose peer no longer responds. */
  destroyConnections(): void;
}

export function trackConnections(httpServer: Server): ConnectionTracker {
  const connections = new Set<Socket>();
  // Keyed by connection, because a pipelined response emits no event when its connection closes.
  const pendingResponses = new Map<Socket, ServerResponse>();

  httpServer.on('connection', (connection) => {
    connections.add(connection);
    connection.on('close', () => {
      connections.delete(connection);
      pendingResponses.delete(connection);
    });
  });
  httpServer.prependListener('request', ({ socket: connection }, response) => {
    if (!httpServer.listening) response.shouldKeepAlive = false;
    pendingResponses.set(connection, response);
    response.on('close', () => {
      if (pendingResponses.get(connection) === response) pendingResponses.delete(connection);
    });
  });

  return {
    async drainRequests() {
      httpServer.close();
      for (const response of pendingResponses.values()) response.shouldKeepAlive = false;
      // A Map's iterator also visits the entries that are added while this loop waits.
      for (const [connection, response] of pendingResponses) {
        await new Promise((resolve) => {
          response.once('close', resolve);
          connection.once('close', resolve);
        });
      }
    },
    destroyConnections() {
      for (const connection of connections) connection.destroy();
    },
  };
}
