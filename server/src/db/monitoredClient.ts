import type { Socket } from 'node:net';
import { SECOND_MS } from '@quadside/rules/common/durations';
import pg from 'pg';

// Their sum stays below the app's request timeout, so that the app receives the 503.
const INACTIVITY_TIMEOUT_MS = 5 * SECOND_MS;
const PROBE_TIMEOUT_MS = 5 * SECOND_MS;

const ACTIVE_BACKEND_SQL = `
  SELECT FROM pg_stat_activity
  WHERE pid = $1 AND wait_event_type IS DISTINCT FROM 'Client'`;

/** Asks, over a new connection, whether the backend `processId` is still executing a query. */
async function isBackendActive(config: pg.ClientConfig, processId: number): Promise<boolean> {
  const probe = new pg.Client({
    ...config,
    connectionTimeoutMillis: PROBE_TIMEOUT_MS,
    query_timeout: PROBE_TIMEOUT_MS,
  });
  // The pending call rejects with the same error.
  probe.on('error', () => {});
  try {
    await probe.connect();
    const { rowCount } = await probe.query(ACTIVE_BACKEND_SQL, [processId]);
    return rowCount === 1;
  } catch (error) {
    // A refusal such as "too many connections" comes from a server that is running.
    return error instanceof pg.DatabaseError;
  } finally {
    void probe.end();
  }
}

/**
 * A client that fails with ETIMEDOUT when its connection hangs, which TCP takes minutes to report.
 * Unlike pg's `query_timeout`, it discards the connection and never interrupts a slow query.
 */
export class MonitoredClient extends pg.Client {
  /** Set by pg, but missing from its type declarations. */
  declare readonly processID: number;
  private answeredByteCount = 0;

  constructor(config: pg.ClientConfig = {}) {
    super(config);
    this.once('connect', () => {
      const socket = this.connection.stream as Socket;
      this.on('drain', () => (this.answeredByteCount = socket.bytesWritten));
      socket.setTimeout(INACTIVITY_TIMEOUT_MS);
      socket.on('timeout', () => void this.destroyIfUnresponsive(socket, config));
    });
  }

  private async destroyIfUnresponsive(socket: Socket, config: pg.ClientConfig): Promise<void> {
    const { bytesRead, bytesWritten } = socket;
    if (bytesWritten === this.answeredByteCount) return;

    if ((await isBackendActive(config, this.processID)) || socket.bytesRead > bytesRead) {
      socket.setTimeout(INACTIVITY_TIMEOUT_MS);
    } else {
      socket.destroy(Object.assign(new Error('PostgreSQL did not respond'), { code: 'ETIMEDOUT' }));
    }
  }
}
