import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

const DATABASE_SETUP = 'test/support/globalSetup.ts';

// Vitest runs *.test.ts. Jest runs *.test.tsx, which render React Native components.
export default defineConfig({
  test: {
    // Each worker runs servers, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{packages,apps/mobile,dev}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{apps/server,test/integration}/**/*.test.ts'],
          globalSetup: DATABASE_SETUP,
        },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: ['test/browser/**/*.test.ts'],
          globalSetup: [DATABASE_SETUP, 'test/browser/globalSetup.ts'],
          // Chromium renders WebGL in software, which uses every core.
          fileParallelism: false,
          testTimeout: 300_000,
          hookTimeout: 300_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'export',
          include: ['test/export/**/*.test.ts'],
          globalSetup: DATABASE_SETUP,
          testTimeout: 300_000,
          hookTimeout: 300_000,
        },
      },
      { extends: true, test: { name: 'corpus', include: ['test/corpus/**/*.test.ts'] } },
    ],
  },
});
