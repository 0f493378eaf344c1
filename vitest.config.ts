import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['{rules,server,web,dev,bench}/**/*.test.ts', 'test/server/**/*.test.ts'],
    globalSetup: 'test/support/templateDatabase.ts',
    // Each worker runs a server, so the count is bounded by PostgreSQL's connection limit.
    maxWorkers: Math.min(availableParallelism(), 4),
    // Every test file has its own server and database, so files can share imported modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
