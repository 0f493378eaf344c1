import { SECOND_MS } from '@quadside/rules/common/durations';
import pg from 'pg';
import type { Logger } from 'pino';
import { MonitoredClient } from './monitoredClient';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

/** Creates a pg pool for a library that cannot use Sequelize's. */
export function createAuxiliaryPool(databaseUrl: string, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    Client: MonitoredClient,
  });
  // Without both listeners, a lost connection is an uncaught exception.
  const logError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}
