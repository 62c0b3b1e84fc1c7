import { join } from 'node:path';
import type { Page } from '@playwright/test';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const MAX_FULL_LENGTH_HEIGHT = 3600;
const LAYOUT_SETTLE_MS = 150;

const VARIANTS = [
  { name: '390-light', viewport: LARGE_PHONE, colorScheme: 'light' },
  { name: '390-dark', viewport: LARGE_PHONE, colorScheme: 'dark' },
  { name: '320-dark', viewport: SMALL_PHONE, colorScheme: 'dark' },
  { name: '320-light', viewport: SMALL_PHONE, colorScheme: 'light' },
  { name: 'full-length', viewport: LARGE_PHONE, colorScheme: 'light' },
  { name: 'large-text', viewport: LARGE_PHONE, colorScheme: 'light' },
] as const;

/** Browsers have no system text size, so this scales each text as a phone at 200% would. */
function enlargeText(): void {
  const texts = [
    ...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea'),
  ];
  const sizes = texts.map(text => ({
    text,
    fontSize: parseFloat(getComputedStyle(text).fontSize),
  }));
  for (const { text, fontSize } of sizes) {
    // Approximates the app's maxFontSizeMultiplier on tab labels and titles.
    const titleScale =
      fontSize >= 21 || getComputedStyle(text).whiteSpace === 'nowrap'
        ? 1.35
        : 2;
    const scale = text.closest('[role=tab], [aria-hidden=true]')
      ? 1.1
      : titleScale;
    text.animate(
      { fontSize: `${fontSize * scale}px`, lineHeight: 1.45 },
      { id: 'largeText', fill: 'forwards' },
    );
  }
}

function restoreText(): void {
  document
    .getAnimations()
    .filter(animation => animation.id === 'largeText')
    .forEach(animation => animation.cancel());
}

function measureScrollOverflow(): number {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    element =>
      getComputedStyle(element).overflowY === 'auto' &&
      !element.closest('[aria-hidden=true]'),
  );
  return Math.max(
    0,
    ...scrollViews.map(element => element.scrollHeight - element.clientHeight),
  );
}

/** The page learns of a new size or colour scheme in its next frame, and then renders again. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

/** SCREENSHOT_VARIANTS, a comma-separated list of names, limits the variants. */
export async function captureVariants(
  page: Page,
  outputDirectory: string,
  stateName: string,
): Promise<void> {
  const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
  for (const { name, viewport, colorScheme } of VARIANTS.filter(
    variant => selectedNames?.includes(variant.name) ?? true,
  )) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await waitForLayout(page);
    if (name === 'large-text') {
      await page.evaluate(enlargeText);
    }
    if (name === 'large-text' || name === 'full-length') {
      const height =
        viewport.height + (await page.evaluate(measureScrollOverflow));
      await page.setViewportSize({
        ...viewport,
        height: Math.min(height, MAX_FULL_LENGTH_HEIGHT),
      });
      await waitForLayout(page);
    }
    await page.screenshot({
      path: join(outputDirectory, name, `${stateName}.png`),
    });
    await page.evaluate(restoreText);
  }
  await page.setViewportSize(LARGE_PHONE);
  await page.emulateMedia({ colorScheme: 'light' });
}
