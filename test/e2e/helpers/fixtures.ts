import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { captureVariants } from '../../../scripts/screenshots/captureVariants';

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

async function expectNoSeriousViolation(page, stateName) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // A phone scrolls by touch, so its scroll views take no keyboard focus.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
  expect.soft(seriousViolations, stateName).toEqual([]);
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
      if (screenshotDirectory === null) {
        await expectNoSeriousViolation(page, stateName);
      } else {
        await captureVariants(page, screenshotDirectory, stateName);
      }
    });
  },
});

export { expect };
