import type { ServerServices } from './context';
import { createDatabase } from './db/database';
import { systemClock } from './services/clock';
import { createDirectoryFileStore } from './services/directoryFileStore';
import { createLogger } from './services/logger';
import { createSmtpMailer } from './services/mailer';
import type { Settings } from './settings';

export function createServices(settings: Settings): ServerServices {
  return {
    settings,
    db: createDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE),
    clock: systemClock,
    logger: createLogger(settings.LOG_LEVEL),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    fileStore: createDirectoryFileStore(settings.FILES_DIR),
  };
}
