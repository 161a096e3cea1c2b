import { defineConfig } from '@playwright/test';
import browserTestConfig from '../e2e/playwright.config';

export default defineConfig(browserTestConfig, {
  testMatch: '*.scenarios.ts',
  use: {
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    contextOptions: { reducedMotion: 'reduce' },
  },
});
