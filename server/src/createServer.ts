import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@quadside/rules/common/durations';
import type { RequestHandler } from 'express';
import type { ServerServices } from './context';
import { migrateDatabase } from './db/migrate';
import { createApp } from './http/createApp';
import { createMessageClasses } from './http/messageClasses';
import { trackConnections } from './http/trackConnections';
import { jobSchedules, type JobSchedules } from './jobs/handlers';
import { startJobWorker } from './jobs/worker';
import { startMonitoring } from './monitoring/startMonitoring';
import { attachSocketServer } from './realtime/attachSocketServer';
import { allSocketEvents } from './realtime/socketEvents';
import { allRoutes } from './routes';

const HEADERS_TIMEOUT_MS = MINUTE_MS;
const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

// Longer than proxies' usual 60 s, so that a proxy never reuses a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 75 * SECOND_MS;

export interface RunningServer {
  port: number;
  /** Finishes requests under way, for up to SHUTDOWN_TIMEOUT_SECONDS, then releases everything. */
  stop(): Promise<void>;
}

/** Migrates the database, starts the job worker, and serves the API, Socket.IO and `webApp`. */
export async function createServer(
  services: ServerServices,
  webApp: RequestHandler,
  schedules: JobSchedules = jobSchedules,
): Promise<RunningServer> {
  const { settings, db } = services;
  await migrateDatabase(db, settings.DATABASE_URL);
  const monitoring = await startMonitoring(services);
  await services.cluster.start();
  const jobWorker = await startJobWorker(services, schedules);

  const app = createApp(services, allRoutes, webApp, monitoring.recordRequest);
  // Node's default requestTimeout would abort a slow upload that is still making progress.
  const httpServer = createHttpServer(
    {
      ...createMessageClasses(app),
      requestTimeout: 0,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      headersTimeout: HEADERS_TIMEOUT_MS,
    },
    app,
  ).setTimeout(IDLE_TIMEOUT_MS);
  const { drainSockets } = attachSocketServer(
    services,
    httpServer,
    allSocketEvents,
    monitoring.recordRequest,
  );
  const { drainRequests, destroyConnections } = trackConnections(httpServer);
  try {
    await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
  } catch (error) {
    // Exiting while registered would make the clients of every other process reconnect.
    await services.cluster.stop();
    throw error;
  }

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await Promise.race([
        Promise.all([drainRequests(), drainSockets()]),
        sleep(settings.SHUTDOWN_TIMEOUT_SECONDS * SECOND_MS, undefined, { ref: false }),
      ]);
      destroyConnections();
      monitoring.stop();
      await services.typesetter.stop();
      await services.sheetProcessor.stop();
      await jobWorker.stop();
      await services.events.flush();
      await services.cluster.stop();
      await services.socketServer.close();
      await db.sequelize.close();
    },
  };
}
