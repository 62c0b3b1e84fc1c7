import { chromium } from '@playwright/test';
import { findChromiumPath } from '../findChromiumPath';
import { createIconSvg } from './iconArtwork';
import { getIconTargets } from './iconTargets';

async function generateIcons(): Promise<void> {
  const targets = getIconTargets();
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const { outputPath, sizePx, artwork } of targets) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(createIconSvg(artwork));
      // Chromium omits the alpha channel of an opaque image, as the App Store requires.
      await page.screenshot({ path: outputPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${targets.length} images.`);
}

generateIcons().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
