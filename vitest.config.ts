import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['{rules,server,dev,bench}/**/*.test.ts', 'test/server/**/*.test.ts'],
    globalSetup: 'test/support/templateDatabase.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
