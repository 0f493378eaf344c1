import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Starts a loopback proxy to the server at `targetUrl`. Its `url` is the one to use instead. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  const forwardingSockets = new Set<Socket>();
  let mode: 'forward' | 'refuse' | 'hang' = 'forward';
  let hungConnectionCount = 0;
  let refusedConnectionCount = 0;

  function trackSocket(socket: Socket) {
    sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  }

  function forwardData(source: Socket, destination: Socket) {
    forwardingSockets.add(source);
    source.on('data', (data) => forwardingSockets.has(source) && destination.write(data));
    source.on('close', () => forwardingSockets.delete(source) && destination.end());
  }

  const server = createServer({ noDelay: true }, (client) => {
    trackSocket(client);
    if (mode === 'refuse') {
      refusedConnectionCount += 1;
      client.resetAndDestroy();
    } else if (mode === 'hang') {
      hungConnectionCount += 1;
    } else {
      const target = { host: hostname, port: Number(port || defaultPort), noDelay: true };
      const upstream = trackSocket(connect(target));
      forwardData(client, upstream);
      forwardData(upstream, client);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function refuseConnections() {
    mode = 'refuse';
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    refuseConnections,
    /** Discards all data and closes nothing. Affected connections never work again. */
    hangConnections() {
      mode = 'hang';
      forwardingSockets.clear();
    },
    forwardConnections() {
      mode = 'forward';
    },
    getHungConnectionCount: () => hungConnectionCount,
    getRefusedConnectionCount: () => refusedConnectionCount,
    async stop() {
      refuseConnections();
      await once(server.close(), 'close');
    },
  };
}
