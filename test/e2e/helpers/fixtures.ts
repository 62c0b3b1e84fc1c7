import { test as baseTest, expect } from '@playwright/test';
import { captureVariants } from '../../../scripts/screenshots/captureVariants';
import { listSeriousViolations } from './accessibility';
import { recordAuditedRoute } from './auditedRoutes';

const OWN_PATH_PATTERN = /^\/($|assets\/|media\/)/;

function isOwnRequest(request, baseURL) {
  const url = new URL(request.url());
  if (url.protocol === 'blob:') {
    return true;
  }
  return (
    request.method() === 'GET' &&
    url.origin === baseURL &&
    OWN_PATH_PATTERN.test(url.pathname)
  );
}

async function waitForTransitions(page) {
  // A sheet's fade is driven by JavaScript, so getAnimations omits it.
  await expect(page.locator('[aria-modal] [style*="opacity: 0."]')).toHaveCount(
    0,
  );
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter(
          animation => animation.effect.getComputedTiming().endTime < 1000,
        )
        .map(animation => animation.finished),
    ),
  );
}

export const test = baseTest.extend({
  screenshotDirectory: [null, { option: true }],

  /** Matches the console errors that a test provokes on purpose. */
  expectedConsoleError: [null, { option: true }],

  /** Fails any test in which the app logs a warning or requests anything but its own files. */
  page: async ({ page, baseURL, expectedConsoleError }, provideFixture) => {
    const consoleProblems = [];
    const foreignUrls = [];
    page.on('console', message => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !expectedConsoleError?.test(message.text())
      ) {
        consoleProblems.push(message.text());
      }
    });
    page.on('pageerror', error => consoleProblems.push(error.stack));
    page.on('request', request => {
      if (!isOwnRequest(request, baseURL)) {
        foreignUrls.push(request.url());
      }
    });
    await provideFixture(page);
    expect(consoleProblems).toEqual([]);
    expect(foreignUrls).toEqual([]);
  },

  /** Marks a screen state: the tests audit its accessibility, `npm run screenshots` captures it. */
  checkScreen: async ({ page, screenshotDirectory }, provideFixture) => {
    await provideFixture(async stateName => {
      await waitForTransitions(page);
      if (screenshotDirectory === null) {
        expect.soft(await listSeriousViolations(page), stateName).toEqual([]);
        await recordAuditedRoute(page);
      } else {
        await captureVariants(page, screenshotDirectory, stateName);
      }
    });
  },
});

export { expect };
