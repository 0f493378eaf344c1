import { afterAll, afterEach, inject, vi } from 'vitest';
import { createS3Bucket } from '../support/s3Bucket';
import { startTestServer, type TestServer } from '../support/testServer';
import { resetTestServer } from './resetTestServer';

type TestServerOptions = Parameters<typeof startTestServer>[0];

// It ends with the worker process, and the global teardown deletes its database and files.
let workerServer: TestServer | undefined;

/** A new database and its connections cost more than most test files do. */
async function setUpWorkerServer() {
  // Not in afterAll, which does not run for a file whose tests are all skipped.
  vi.restoreAllMocks();
  if (workerServer) await resetTestServer(workerServer);
  const server = (workerServer ??= await startTestServer());
  afterEach(() => server.clock.reset());
  return server;
}

/** Starts a server that only the calling test file uses. */
export async function setUpDedicatedServer(options?: TestServerOptions) {
  // Two servers in each worker could exceed PostgreSQL's connection limit.
  await workerServer?.stop();
  workerServer = undefined;

  const s3Endpoint = inject('s3Endpoint');
  const s3Environment = s3Endpoint ? await createS3Bucket(s3Endpoint) : {};
  const environment = { ...s3Environment, ...options?.environment };
  const server = await startTestServer({ ...options, environment });
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());
  return server;
}

/** Provides an empty server for the calling test file: `const server = await setUpTestServer()`. */
export function setUpTestServer(options?: TestServerOptions) {
  // Only `npm run test:storage` provides an S3 server.
  return options || inject('s3Endpoint') ? setUpDedicatedServer(options) : setUpWorkerServer();
}
