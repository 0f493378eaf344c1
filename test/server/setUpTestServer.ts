import { afterAll, afterEach } from 'vitest';
import { startTestServer } from '../support/testServer';

/** Starts one server for the calling test file: `const server = await setUpTestServer()`. */
export async function setUpTestServer(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());
  return server;
}
