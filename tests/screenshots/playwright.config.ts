import { defineConfig } from '@playwright/test';
import browserTestConfig from '../e2e/playwright.config';

export default defineConfig(browserTestConfig, {
  testMatch: '*.scenarios.ts',
  use: { contextOptions: { reducedMotion: 'reduce' } },
});
