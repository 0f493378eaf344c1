import { defineConfig } from 'vitest/config';
import serverConfig from './vitest.config.ts';

export default defineConfig({
  ...serverConfig,
  test: {
    ...serverConfig.test,
    // The server's file tests run again here, where setUpTestServer gives each an S3 bucket.
    include: [
      'test/storage/*.test.ts',
      'test/server/files/*.test.ts',
      'test/server/accounts/avatar.test.ts',
    ],
    globalSetup: ['test/support/templateDatabase.ts', 'test/storage/s3Server.ts'],
  },
});
