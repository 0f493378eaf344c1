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
  const pendingResponses = new Set<ServerResponse>();

  httpServer.on('connection', (connection) => {
    connections.add(connection.on('close', () => connections.delete(connection)));
  });
  httpServer.prependListener('request', (_request, response) => {
    if (!httpServer.listening) response.shouldKeepAlive = false;
    pendingResponses.add(response.on('close', () => pendingResponses.delete(response)));
  });

  return {
    async drainRequests() {
      httpServer.close();
      for (const response of pendingResponses) response.shouldKeepAlive = false;
      // A Set's iterator also visits the responses that are added while this loop waits.
      for (const response of pendingResponses) {
        await new Promise((resolve) => response.on('close', resolve));
      }
    },
    destroyConnections() {
      for (const connection of connections) connection.destroy();
    },
  };
}
