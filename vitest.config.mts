import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each test server opens up to 13 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 90_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'contract', include: ['contract/test/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{server,dev}/test/**/*.test.ts', 'e2e/sync/*.test.ts'],
          globalSetup: 'server/test/support/globalSetup.ts',
        },
      },
    ],
  },
});
