import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './scripts/findChromiumPath';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const ROUTE_COVERAGE_SPEC = 'routeCoverage.spec.ts';
const VITE_CONFIG = '--config dev/vite.config.mts --logLevel warn';

// Chromium starts renderers for these in every context, at a second of CPU time per test.
const ADDRESS_BAR_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
];
// --disable-features replaces Playwright's own list, so this repeats the part that applies.
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'test/e2e',
  projects: [
    { name: 'tours', testMatch: '*.tour.ts' },
    { name: 'specs', testMatch: '*.spec.ts', testIgnore: ROUTE_COVERAGE_SPEC },
    { name: 'routes', testMatch: ROUTE_COVERAGE_SPEC, dependencies: ['tours'] },
  ],
  outputDir: 'build/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        `--disable-features=${[...ADDRESS_BAR_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES].join(',')}`,
      ],
    },
  },
  webServer: {
    command: `npx vite build ${VITE_CONFIG} && npx vite preview ${VITE_CONFIG} --strictPort --port ${port}`,
    cwd: __dirname,
    url: `http://127.0.0.1:${port}`,
    timeout: 180_000,
    // Lets Vite release its lock before the next command starts.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});
