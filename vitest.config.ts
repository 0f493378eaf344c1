import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['{rules,server,web,dev,bench}/**/*.test.ts', 'test/server/**/*.test.ts'],
    globalSetup: 'test/support/templateDatabase.ts',
    // A spare worker uses the time that the others spend waiting for PostgreSQL's disk. Each runs a
    // server, so the count is bounded by PostgreSQL's connection limit.
    maxWorkers: Math.min(availableParallelism() + 1, 4),
    // The files of one worker share their imported modules and their server.
    isolate: false,
    // Tests cause server errors on purpose.
    silent: 'passed-only',
    // A race test sends over a thousand requests.
    testTimeout: 180_000,
    hookTimeout: 60_000,
  },
});
