import pg from 'pg';
import type { Logger } from 'pino';

/** Creates a pg pool for a library that cannot use Sequelize's. */
export function createAuxiliaryPool(databaseUrl: string, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: size });
  // Without both listeners, a lost connection is an uncaught exception.
  const logError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}
