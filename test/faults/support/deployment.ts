import path from 'node:path';
import { onTestFinished } from 'vitest';
import { startSmtpMailbox } from '../../../dev/mailbox/smtpMailbox';
import { startServerProcess } from '../../../dev/serverProcess';
import { createContext } from '../../../server/src/context';
import { createServices } from '../../../server/src/createServices';
import { parseSettings } from '../../../server/src/settings';
import { cloneTemplateDatabase } from '../../support/templateDatabase';
import { TEST_SERVER_DIRECTORY } from './buildServer';
import { createFilesDirectory } from './filesDirectory';
import { startTcpProxy } from './tcpProxy';

const SERVER_SCRIPT = path.join(TEST_SERVER_DIRECTORY, 'main.js');
const DEFAULT_POSTGRES_PORT = 5432;

/**
 * Starts two production server processes that reach PostgreSQL and SMTP through proxies, and stops
 * them after the current test. The setup helpers of test/support accept the result as a server.
 */
export async function startDeployment() {
  const database = await cloneTemplateDatabase();
  onTestFinished(database.dropInBackground);
  const files = await createFilesDirectory();
  onTestFinished(files.remove);
  const mailbox = await startSmtpMailbox();
  onTestFinished(mailbox.stop);
  const smtpProxy = await startTcpProxy(mailbox.smtpUrl);
  onTestFinished(smtpProxy.stop);

  const sharedEnvironment = {
    DATABASE_POOL_SIZE: '4',
    SMTP_URL: smtpProxy.url,
    MAIL_FROM: 'quadside@uni.example',
    APP_SECRET: 'fault-test-secret-that-is-long-enough',
    FILES_DIR: files.path,
    WRITES_PER_MINUTE: '1000000',
  };

  async function startNode() {
    const databaseProxy = await startTcpProxy(database.url, DEFAULT_POSTGRES_PORT);
    onTestFinished(databaseProxy.stop);
    const environment = { ...sharedEnvironment, DATABASE_URL: databaseProxy.url };
    let serverProcess = await startServerProcess(SERVER_SCRIPT, environment);
    const { url } = serverProcess;
    const killProcess = () => serverProcess.stop('SIGKILL');
    onTestFinished(killProcess);
    return {
      url,
      databaseProxy,
      killProcess,
      async restartProcess() {
        const PORT = new URL(url).port;
        serverProcess = await startServerProcess(SERVER_SCRIPT, { ...environment, PORT });
      },
    };
  }

  const nodes = [await startNode(), await startNode()];
  const { url } = nodes[0];
  const services = createServices(
    parseSettings({ ...sharedEnvironment, DATABASE_URL: database.url, PUBLIC_URL: url }),
  );
  onTestFinished(() => services.db.sequelize.close());

  return {
    url,
    nodes,
    files,
    mailbox,
    smtpProxy,
    /** Bypasses the proxies. */
    db: services.db,
    createContext: () => createContext(services, 'en'),
    selectRows: (sql: string, bind?: unknown[]) =>
      services.db.sequelize.query(sql, { bind, type: 'SELECT' }),
  };
}

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;
