import { connectSocket } from '../../support/sockets';
import type { TestServer } from '../../support/testServer';
import { SIGNED_IN_ROLES, type Role } from './roles';
import type { Scene } from './scene';

type SocketClient = Awaited<ReturnType<typeof connectSocket>>;

/** Keeps a socket open for each signed-in role, and records the events that each receives. */
export function createListeners(server: TestServer, scene: Scene) {
  const clientsByRole = new Map<Role, SocketClient>();
  const events: { role: Role; name: string; payload: unknown }[] = [];
  const staleRoles = new Set<Role>(SIGNED_IN_ROLES);

  async function connectRole(role: Role) {
    clientsByRole.get(role)?.close();
    // `takeEvents` waits for the background work once, and not for each socket.
    const client = await connectSocket({ url: server.url }, scene[role]);
    client.socket.on('disconnect', () => staleRoles.add(role));
    client.socket.on('membership:changed', () => staleRoles.add(role));
    client.socket.onAny((name, payload) => events.push({ role, name, payload }));
    clientsByRole.set(role, client);
    staleRoles.delete(role);
  }

  async function waitForDelivery({ socket, collectEvents }: SocketClient) {
    if (socket.disconnected) return;
    await collectEvents().catch((error) => {
      // Signing out closes the socket, which rejects the pending acknowledgement.
      if (socket.connected) throw error;
    });
  }

  return {
    /** Connects the sockets that are closed, or whose rooms no longer match the restored scene. */
    connectSockets: () => Promise.all([...staleRoles].map(connectRole)),
    /** Returns the events emitted since the previous call. */
    async takeEvents() {
      await server.waitForJobs();
      await server.services.events.flush();
      await Promise.all([...clientsByRole.values()].map(waitForDelivery));
      return events.splice(0);
    },
  };
}
