import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': path.join(import.meta.dirname, '../../mobile/') } },
  test: {
    include: ['tests/native/*.test.ts'],
    // Each file runs the Expo CLI, which uses every core.
    fileParallelism: false,
    hookTimeout: 20 * 60 * 1000,
    testTimeout: 60_000,
  },
});
