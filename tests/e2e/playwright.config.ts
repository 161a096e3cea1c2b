import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, findChromiumPath } from '../support/find-chromium';

export default defineConfig({
  testMatch: '*.test.ts',
  outputDir: `${import.meta.dirname}/../../output/playwright`,
  globalSetup: `${import.meta.dirname}/support/global-setup.ts`,
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromiumPath(), args: CHROMIUM_ARGUMENTS },
  },
});
