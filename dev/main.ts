import { DEFAULT_LANGUAGE } from '@quadside/rules/common/languages';
import type { RequestHandler } from 'express';
import { createServer as createViteServer } from 'vite';
import { createContext } from '../server/src/context';
import { createServer } from '../server/src/createServer';
import { loadEnvironment, parseSettings, type Settings } from '../server/src/settings';
import { createSourceServices } from './createSourceServices';
import { seedDemoCampus } from './demo/seedDemoCampus';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demoAccounts';
import { findFreePort } from './freePort';
import { startMailboxPage } from './mailbox/mailboxPage';
import { startSmtpMailbox } from './mailbox/smtpMailbox';
import { ensureDatabaseExists, getDevDatabaseUrl } from './postgres';

const LOOPBACK_HOST = '127.0.0.1';
const environment = loadEnvironment();
const serverPort = environment.PORT || '3000';
const mailboxPort = Number(environment.MAILBOX_PORT || Number(serverPort) + 1);

function getDevSettings(smtpUrl: string): Settings {
  // A copy of .env.example has empty values, which must not replace these defaults.
  const overrides = Object.entries(environment).filter(([, value]) => value);
  return parseSettings({
    MAIL_FROM: 'Quadside <quadside@uni.example>',
    PUBLIC_URL: `http://${LOOPBACK_HOST}:${serverPort}`,
    APP_SECRET: 'dev-secret-that-must-never-be-used-in-production',
    FILES_DIR: '.data/files',
    LOG_LEVEL: 'warn',
    ...Object.fromEntries(overrides),
    DATABASE_URL: getDevDatabaseUrl(),
    SMTP_URL: smtpUrl,
    HOST: LOOPBACK_HOST,
    PORT: serverPort,
  });
}

async function createViteHandler(): Promise<RequestHandler> {
  const vite = await createViteServer({
    configFile: 'web/vite.config.ts',
    root: 'dev/web',
    logLevel: 'warn',
    server: { middlewareMode: true, ws: { host: LOOPBACK_HOST, port: await findFreePort() } },
  });
  return (request, response, next) => {
    // Express strips the mount path, which Vite expects to find as its base.
    request.url = request.originalUrl;
    vite.middlewares(request, response, next);
  };
}

async function startDevEnvironment(): Promise<void> {
  const mailbox = await startSmtpMailbox();
  const settings = getDevSettings(mailbox.smtpUrl);
  await ensureDatabaseExists(settings.DATABASE_URL);
  const services = createSourceServices(settings);
  const server = await createServer(services, await createViteHandler());
  await startMailboxPage(mailbox.mails, mailboxPort);
  await seedDemoCampus(createContext(services, DEFAULT_LANGUAGE));

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.stop().finally(() => process.exit()));
  }
  console.log(`
Quadside is running. Ctrl-C stops it.

  App      ${settings.PUBLIC_URL}/app/
  Mailbox  http://${LOOPBACK_HOST}:${mailboxPort}/ (sign-up codes arrive here)

Demo logins, all with the password ${DEMO_PASSWORD}:
${DEMO_ACCOUNTS.map(({ email, role }) => `  ${email} (${role})`).join('\n')}
`);
}

try {
  await startDevEnvironment();
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(code === 'EADDRINUSE' ? `${message}. Set PORT or MAILBOX_PORT.` : message);
  process.exit(1);
}
