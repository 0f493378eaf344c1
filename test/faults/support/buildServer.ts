import path from 'node:path';
import { build } from 'vite';

export const TEST_SERVER_DIRECTORY = path.resolve('server/.cache/test-server');

/** Global setup: builds the production server that the fault tests run. */
export default async function buildServer() {
  await build({
    configFile: 'server/vite.config.ts',
    logLevel: 'error',
    build: { outDir: TEST_SERVER_DIRECTORY },
  });
}
