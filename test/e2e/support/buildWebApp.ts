import { build } from 'vite';
import { TEST_WEB_DIRECTORY } from '../../support/testServer';

/** Global setup: builds the production browser app that the test servers serve. */
export default async function buildWebApp() {
  await build({
    configFile: 'web/vite.config.ts',
    logLevel: 'error',
    build: { outDir: TEST_WEB_DIRECTORY, emptyOutDir: true },
  });
}
