import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

/** Runs the browser tests' tours, and captures each checkpoint instead of auditing it. */
export default defineConfig<{ screenshotDirectory: string }>({
  ...testConfig,
  testDir: '../../test/e2e/tours',
  projects: [{ testMatch: '*.tour.ts' }],
  outputDir: '../../build/playwright',
  timeout: 600_000,
  use: { ...testConfig.use, screenshotDirectory: 'build/screenshots' },
});
