import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { MINUTE_MS } from '@quadside/rules/common/durations';
import type { RequestHandler } from 'express';
import type { ServerServices } from './context';
import { migrateDatabase } from './db/migrate';
import { createApp } from './http/createApp';
import { startJobWorker } from './jobs/worker';
import { attachSocketServer } from './realtime/attachSocketServer';
import { allSocketEvents } from './realtime/socketEvents';
import { allRoutes } from './routes';

const HEADERS_TIMEOUT_MS = MINUTE_MS;
const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

export interface RunningServer {
  port: number;
  /** Stops the listener, the sockets and the job worker, then closes the database pool. */
  stop(): Promise<void>;
}

/** Migrates the database, starts the job worker, and serves the API, Socket.IO and `webApp`. */
export async function createServer(
  services: ServerServices,
  webApp: RequestHandler,
): Promise<RunningServer> {
  const { settings, db } = services;
  await migrateDatabase(db, settings.DATABASE_URL);
  await services.cluster.start();
  const jobWorker = await startJobWorker(services);

  // Node's default requestTimeout would abort a slow upload that is still making progress.
  const httpServer = createHttpServer(
    { requestTimeout: 0, headersTimeout: HEADERS_TIMEOUT_MS },
    createApp(services, allRoutes, webApp),
  ).setTimeout(IDLE_TIMEOUT_MS);
  attachSocketServer(services, httpServer, allSocketEvents);
  await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await services.socketServer.close();
      await jobWorker.stop();
      await services.events.flush();
      await services.cluster.stop();
      await db.sequelize.close();
    },
  };
}
