import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** Each worker has connection pools, and PostgreSQL allows 100 connections by default. */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    // Test files share no module state, and loading the server once per worker is much faster.
    isolate: false,
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    projects: [
      {
        extends: true,
        resolve: { alias: { '@/': `${import.meta.dirname}/mobile/` } },
        test: { name: 'unit', include: ['{contracts,server,mobile,dev}/**/__tests__/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'api',
          include: ['tests/{api,faults}/**/*.test.ts'],
          globalSetup: 'tests/support/vitest-global-setup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
