import { afterAll, afterEach, inject } from 'vitest';
import { createS3Bucket } from '../support/s3Bucket';
import { startTestServer } from '../support/testServer';

/** Starts one server for the calling test file: `const server = await setUpTestServer()`. */
export async function setUpTestServer(options?: Parameters<typeof startTestServer>[0]) {
  // Only `npm run test:storage` provides an S3 server.
  const s3Endpoint = inject('s3Endpoint');
  const s3Environment = s3Endpoint ? await createS3Bucket(s3Endpoint) : {};
  const environment = { ...s3Environment, ...options?.environment };
  const server = await startTestServer({ ...options, environment });
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());
  return server;
}
