import { randomUUID } from 'node:crypto';
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '@quadside/rules/common/durations';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Server as SocketServer } from 'socket.io';
import { createAuxiliaryPool } from '../db/auxiliaryPool';

// One connection listens. The others open on demand to publish.
const POOL_SIZE = 5;
const DRAIN_POLL_INTERVAL_MS = 5;
// The adapter's default lets a payload reach NOTIFY's limit of 8,000 bytes.
const PAYLOAD_THRESHOLD_BYTES = 7000;

const REGISTER_SQL = `
  INSERT INTO server_processes (id, backend_pid, heartbeat_at)
  VALUES ($1, pg_backend_pid(), now()) RETURNING id`;

const HEARTBEAT_SQL = `
  WITH lost_peers AS (
    DELETE FROM server_processes
    WHERE id <> $1 AND (heartbeat_at < now() - interval '30 seconds'
                        OR backend_pid NOT IN (SELECT pid FROM pg_stat_activity))
    RETURNING id
  )
  UPDATE server_processes SET heartbeat_at = now() WHERE id = $1
  RETURNING EXISTS (SELECT FROM server_processes WHERE id <> $1) AS "hasPeers",
            EXISTS (SELECT FROM lost_peers) AS "hasLostPeer"`;

interface PeerStatus {
  hasPeers: boolean;
  /** A process ended without unregistering. Only one of the remaining processes is told. */
  hasLostPeer: boolean;
}

/** This process's registration and adapter. It is replaced after its first error. */
export interface ClusterConnection {
  isOpen(): boolean;
  /** Rejects, and aborts the connection, if this process may have missed an event. */
  sendHeartbeat(): Promise<PeerStatus>;
  /** Publishes the pending events and unregisters. */
  close(): Promise<void>;
}

/** Installs a new PostgreSQL adapter on `socketServer`, and resolves once it is listening. */
export async function openClusterConnection(
  socketServer: SocketServer,
  databaseUrl: string,
  logger: Logger,
): Promise<ClusterConnection> {
  const registrationId = randomUUID();
  const pool = createAuxiliaryPool(databaseUrl, POOL_SIZE, logger);
  const listener = await pool.connect();
  // The adapter listens on the client that heartbeats test. Its errorHandler option would miss the
  // failure of a large payload, so failures are observed here.
  const adapterPool = {
    connect: () => Promise.resolve(listener),
    query: (sql: string, values?: unknown[]) => pool.query(sql, values).catch(abortAndRethrow),
  } as Pool;
  socketServer.adapter(
    createAdapter(adapterPool, {
      payloadThreshold: PAYLOAD_THRESHOLD_BYTES,
      // The server_processes table replaces the adapter's own list of peers.
      heartbeatInterval: DAY_MS,
    }),
  );
  const { adapter } = socketServer.sockets;

  // The adapter's own reconnection reports no gap and never frees its failed client.
  function abortConnection(error: Error): void {
    if (pool.ending) return;
    logger.warn({ reason: error.message }, 'Cluster connection lost');
    void adapter.close();
    void pool.end();
  }

  function abortAndRethrow(error: Error): never {
    abortConnection(error);
    throw error;
  }

  async function queryRegistration<Row extends object>(sql: string): Promise<Row> {
    try {
      const { rows } = await listener.query<Row>(sql, [registrationId]);
      if (!rows[0]) throw new Error(`Registration ${registrationId} has expired`);
      return rows[0];
    } catch (error) {
      return abortAndRethrow(error as Error);
    }
  }

  listener.on('error', abortConnection);
  // Lets the adapter send LISTEN, so that the registration is queued behind it.
  await setImmediate();
  await queryRegistration(REGISTER_SQL);

  return {
    isOpen: () => !pool.ending,
    sendHeartbeat: () => queryRegistration<PeerStatus>(HEARTBEAT_SQL),
    async close() {
      await adapter.close();
      while (!pool.ending && (pool.waitingCount > 0 || pool.idleCount < pool.totalCount)) {
        await sleep(DRAIN_POLL_INTERVAL_MS);
      }
      try {
        await pool.query('DELETE FROM server_processes WHERE id = $1', [registrationId]);
        await pool.end();
      } catch (error) {
        abortConnection(error as Error);
      }
    },
  };
}
