import { completeTeaching } from './helpers/breath';
import { expect, test } from './helpers/fixtures';
import {
  expectVisibleText,
  openApp,
  openTab,
  pressButton,
} from './helpers/interactions';

test.use({ viewport: { width: 320, height: 568 } });

/** Begins a free technique and moves the running clock `skippedMs` forward. */
async function beginTechnique(page, techniqueId, skippedMs) {
  await openApp(page, { scenario: 'free' });
  await openTab(page, 'Practice');
  await pressButton(page, new RegExp(techniqueId, 'i'));
  await completeTeaching(page, techniqueId);
  if (techniqueId === 'kapalabhati') {
    await page.getByRole('checkbox').click();
  }
  await pressButton(page, 'Begin');
  await expectVisibleText(page, 'Round 1');
  await page.evaluate(offsetMs => {
    const { clock } = window.previewServices;
    clock.setNowMs(clock.getNowMs() + offsetMs);
  }, skippedMs);
}

/** The number of distinct values that each animated property takes over 20 frames. */
function countAnimatedValues(page) {
  return page.evaluate(async () => {
    const petalStyle = getComputedStyle(
      document.querySelector('[data-testid=petal-layer]'),
    );
    const arcStyle = getComputedStyle(
      document.querySelector('circle[stroke-dashoffset]'),
    );
    const transforms = new Set();
    const opacities = new Set();
    const arcOffsets = new Set();
    for (let frameIndex = 0; frameIndex < 20; frameIndex++) {
      await new Promise(requestAnimationFrame);
      transforms.add(petalStyle.transform);
      opacities.add(petalStyle.opacity);
      arcOffsets.add(arcStyle.strokeDashoffset);
    }
    return {
      transformCount: transforms.size,
      opacityCount: opacities.size,
      arcOffsetCount: arcOffsets.size,
    };
  });
}

test('the petals and the ring move from frame to frame', async ({ page }) => {
  await beginTechnique(page, 'bhramari', 2000);
  await expectVisibleText(page, 'Inhale');

  const { transformCount, arcOffsetCount } = await countAnimatedValues(page);

  expect(transformCount).toBeGreaterThan(10);
  expect(arcOffsetCount).toBeGreaterThan(10);
});

test('a pause stops all motion', async ({ page }) => {
  await beginTechnique(page, 'bhramari', 2000);
  await expectVisibleText(page, 'Inhale');

  await pressButton(page, 'Pause');

  await expect
    .poll(() => countAnimatedValues(page))
    .toEqual({ transformCount: 1, opacityCount: 1, arcOffsetCount: 1 });
});

test('with Reduce Motion the petals fade without moving', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await beginTechnique(page, 'bhramari', 2000);
  await expectVisibleText(page, 'Inhale');

  const { transformCount, opacityCount } = await countAnimatedValues(page);

  expect(transformCount).toBe(1);
  expect(opacityCount).toBeGreaterThan(10);
});

test('Kapalabhati strokes cause at most 3 React commits a second', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commitCount++,
    };
  });
  await beginTechnique(page, 'kapalabhati', 6000);
  await expectVisibleText(page, 'Sharp exhales');

  const commitCount = await page.evaluate(async () => {
    window.commitCount = 0;
    await new Promise(resolve => setTimeout(resolve, 2000));
    return window.commitCount;
  });

  expect(commitCount).toBeGreaterThan(0);
  expect(commitCount).toBeLessThanOrEqual(6);
});

test('the pacer fits 320x568 without scrolling', async ({ page }) => {
  await beginTechnique(page, 'bhramari', 0);

  const overflowHeight = await page
    .getByText('Round 1 of 10')
    .evaluate(element => {
      let scrollView = element;
      while (getComputedStyle(scrollView).overflowY !== 'auto') {
        scrollView = scrollView.parentElement;
      }
      return scrollView.scrollHeight - scrollView.clientHeight;
    });

  expect(overflowHeight).toBe(0);
});
