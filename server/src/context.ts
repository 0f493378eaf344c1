import type { UserRole } from '@quadside/rules/accounts/types';
import type { Language } from '@quadside/rules/common/languages';
import type { Logger } from 'pino';
import type { Server as SocketServer } from 'socket.io';
import type { Database } from './db/database';
import type { Limiter } from './limits/limiter';
import type { Cluster } from './realtime/cluster';
import type { Clock } from './services/clock';
import type { EventPublisher } from './services/eventPublisher';
import type { FileStore } from './services/fileStore';
import type { Typesetter } from './services/formulas/typesetter';
import type { Mailer } from './services/mailer';
import type { Settings } from './settings';
import type { SheetProcessor } from './sheets/sheetProcessor';

/** The dependencies that an entry point passes to createServer. */
export interface ServerServices {
  settings: Settings;
  db: Database;
  clock: Clock;
  logger: Logger;
  limiter: Limiter;
  mailer: Mailer;
  fileStore: FileStore;
  typesetter: Typesetter;
  sheetProcessor: SheetProcessor;
  socketServer: SocketServer;
  cluster: Cluster;
  events: EventPublisher;
}

/** The first argument of every action and query: one request, socket event or job. */
export interface Context extends ServerServices {
  /** Read once, so that every decision in a request uses the same time. */
  now: Date;
  language: Language;
}

/** The signed-in user on whose behalf a request runs. */
export interface Viewer {
  id: string;
  name: string;
  role: UserRole;
  avatarId: string | null;
  sessionId: string;
}

export interface UserContext extends Context {
  viewer: Viewer;
}

export function createContext(services: ServerServices, language: Language): Context {
  return { ...services, now: services.clock.getCurrentTime(), language };
}
