import { Server as SocketServer } from 'socket.io';
import type { ServerServices } from './context';
import { createDatabase } from './db/database';
import { createLimiter } from './limits/limiter';
import { getLimits } from './limits/limits';
import { createCluster } from './realtime/cluster';
import { systemClock } from './services/clock';
import { createFileStore } from './services/createFileStore';
import { createEventPublisher } from './services/eventPublisher';
import { createTypesetter } from './services/formulas/typesetter';
import { createLogger } from './services/logger';
import { createSmtpMailer } from './services/mailer';
import type { Settings } from './settings';
import { createSheetProcessor } from './sheets/sheetProcessor';

export function createServices(
  settings: Settings,
  logger = createLogger(settings.LOG_LEVEL),
): ServerServices {
  const db = createDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  const socketServer = new SocketServer({ serveClient: false });
  const cluster = createCluster(socketServer, settings.DATABASE_URL, logger);
  return {
    settings,
    db,
    clock: systemClock,
    logger,
    limiter: createLimiter(db, settings.APP_SECRET, getLimits(settings)),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    fileStore: createFileStore(settings),
    typesetter: createTypesetter(logger),
    sheetProcessor: createSheetProcessor(logger),
    socketServer,
    cluster,
    events: createEventPublisher(cluster, db.runAfterCommit, logger),
  };
}
