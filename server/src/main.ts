import { fileURLToPath } from 'node:url';
import { createServer } from './createServer';
import { createServices } from './createServices';
import { createWebAppHandler } from './http/webApp';
import { loadEnvironment, parseSettings } from './settings';
import { checkDatabase, checkFilesDirectory } from './startupChecks';
import { stopOnSignals } from './stopOnSignals';

// Relative to server/dist/main.js, which is the file that runs.
const WEB_DIRECTORY = fileURLToPath(new URL(/* @vite-ignore */ '../../dist/web', import.meta.url));

try {
  const settings = parseSettings(loadEnvironment());
  const services = createServices(settings);
  await checkDatabase(services);
  await checkFilesDirectory(services);
  const server = await createServer(services, createWebAppHandler(WEB_DIRECTORY));
  services.logger.info({ host: settings.HOST, port: server.port }, 'Server is listening');
  stopOnSignals(server, services);
} catch (error) {
  process.stderr.write(`Quadside could not start: ${(error as Error).message}\n`);
  process.exit(1);
}
