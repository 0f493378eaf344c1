import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { createSourceServices } from '../../dev/createSourceServices';
import { startSmtpMailbox } from '../../dev/mailbox/smtpMailbox';
import { disableSynchronousCommit } from '../../dev/postgres';
import { createStatementRecorder } from '../../dev/statementRecorder';
import { createContext, type ServerServices } from '../../server/src/context';
import { createServer } from '../../server/src/createServer';
import type { JobName } from '../../server/src/db/jobQueue';
import { defineStatement } from '../../server/src/db/statements';
import { createWebAppHandler } from '../../server/src/http/webApp';
import { jobHandlers } from '../../server/src/jobs/handlers';
import { createLimiter } from '../../server/src/limits/limiter';
import { createLogger } from '../../server/src/services/logger';
import { parseSettings, type Environment } from '../../server/src/settings';
import { createAdjustableClock } from '../fakes/adjustableClock';
import { createApiClient } from './apiClient';
import { overrideLimits, type LimitOverrides } from './limits';
import { cloneTemplateDatabase, getRunDirectory } from './templateDatabase';
import { waitUntil } from './waitUntil';

export const TEST_WEB_DIRECTORY = path.resolve('.cache/test-web');

// A periodic job would change rows at fixed times of day. Tests start one with `runJob`.
const NO_JOB_SCHEDULES = {};

const SELECT_DUE_JOBS = defineStatement('SELECT FROM graphile_worker.jobs WHERE run_at <= now()');

interface TestServerOptions {
  environment?: Environment;
  limits?: LimitOverrides;
  services?: Partial<ServerServices>;
}

/** Starts the real server with its own database, files directory and SMTP mailbox. */
export async function startTestServer(options: TestServerOptions = {}) {
  const database = await cloneTemplateDatabase();
  await disableSynchronousCommit(database.name);
  const mailbox = await startSmtpMailbox();
  const filesDirectory = path.join(getRunDirectory(), database.name);
  await mkdir(filesDirectory, { recursive: true });
  const settings = parseSettings({
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '5',
    // Pooled, because the mailbox delays its greeting on every new connection.
    SMTP_URL: `${mailbox.smtpUrl}?pool=true`,
    MAIL_FROM: 'Quadside <quadside@uni.example>',
    PUBLIC_URL: 'http://127.0.0.1:0',
    PORT: '0',
    APP_SECRET: 'test-secret-that-is-long-enough-to-be-valid',
    FILES_DIR: filesDirectory,
    LOG_LEVEL: 'error',
    ...options.environment,
  });
  const clock = createAdjustableClock();
  // Vitest prints console output only for a test that fails.
  const logger = createLogger(settings.LOG_LEVEL, { write: (line) => console.error(line.trim()) });
  const services = { ...createSourceServices(settings, logger), clock, ...options.services };
  if (options.limits) {
    const limits = overrideLimits(settings, options.limits);
    services.limiter = createLimiter(services.db, settings.APP_SECRET, limits);
  }
  const recordStatements = createStatementRecorder(services.db);
  const server = await createServer(
    services,
    createWebAppHandler(TEST_WEB_DIRECTORY),
    NO_JOB_SCHEDULES,
  );
  const url = `http://127.0.0.1:${server.port}`;
  // A port that was chosen before listening could be taken by another worker in the meantime.
  settings.PUBLIC_URL = options.environment?.PUBLIC_URL ?? url;

  async function selectRows(sql: string, bind?: unknown[]) {
    const [rows] = await services.db.sequelize.query(sql, { bind });
    return rows;
  }

  function waitForJobs() {
    return waitUntil('no job is due', async () => {
      const dueJobs = await services.db.runStatement(SELECT_DUE_JOBS, []);
      return dueJobs.length === 0;
    });
  }

  /** Skips the delay of every queued job, and waits for those jobs to finish. */
  async function runDelayedJobs() {
    await selectRows(`
      SELECT FROM graphile_worker.reschedule_jobs(
        ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now()
      )`);
    // Unlike reschedule_jobs, add_jobs notifies the worker, which then does not wait for its poll.
    await selectRows(`SELECT FROM graphile_worker.add_jobs('{}')`);
    await waitForJobs();
  }

  return {
    url,
    services,
    db: services.db,
    clock,
    mailbox,
    filesDirectory,
    /** A client with no token. */
    signedOut: createApiClient(url),
    selectRows,
    recordStatements,
    createContext: () => createContext(services, 'en'),
    /** Runs a job handler immediately, at the adjustable clock's time. */
    runJob: (name: JobName, payload = {}) =>
      jobHandlers[name](createContext(services, 'en'), payload as never),
    waitForJobs,
    runDelayedJobs,
    async stop() {
      await server.stop();
      database.dropInBackground();
      await Promise.all([mailbox.stop(), rm(filesDirectory, { recursive: true })]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
