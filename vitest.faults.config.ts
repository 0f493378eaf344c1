import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['test/faults/*.test.ts'],
    globalSetup: ['test/support/templateDatabase.ts', 'test/faults/support/buildServer.ts'],
    // Each worker runs two servers, and most tests spend their time waiting for a timeout.
    maxWorkers: 2,
    testTimeout: 300_000,
    hookTimeout: 60_000,
  },
});
