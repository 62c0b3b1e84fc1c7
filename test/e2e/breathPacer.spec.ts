import { completeTeaching } from './helpers/breath';
import { expect, test } from './helpers/fixtures';
import {
  expectVisibleText,
  openApp,
  openTab,
  pressButton,
} from './helpers/interactions';

test.use({ viewport: { width: 320, height: 568 } });

const STEP_COUNT = 20;
const STEP_MS = 100;

/** Begins a free technique. The page's timers and frames then run only when the test advances them. */
async function beginTechnique(page, techniqueId) {
  await page.clock.install({ time: '2026-12-21T07:40Z' });
  await openApp(page, { scenario: 'free' });
  await openTab(page, 'Practice');
  await pressButton(page, new RegExp(techniqueId, 'i'));
  await completeTeaching(page, techniqueId);
  if (techniqueId === 'kapalabhati') {
    await page.getByRole('checkbox').click();
  }
  await page.clock.pauseAt('2026-12-21T07:50Z');
  await pressButton(page, 'Begin');
  await expectVisibleText(page, 'Round 1');
}

function advanceToPhase(page, caption) {
  return expect(async () => {
    await page.clock.fastForward(500);
    expect(
      await page.getByText(caption).filter({ visible: true }).count(),
    ).toBeGreaterThan(0);
  }).toPass({ intervals: [0] });
}

function readAnimatedValues(page) {
  return page.evaluate(() => {
    const { transform, opacity } = getComputedStyle(
      document.querySelector('[data-testid=petal-layer]'),
    );
    const { strokeDashoffset } = getComputedStyle(
      document.querySelector('circle[stroke-dashoffset]'),
    );
    return { transform, opacity, strokeDashoffset };
  });
}

/** The number of distinct values that each animated property takes in 20 steps of the clock. */
async function countAnimatedValues(page) {
  const transforms = new Set();
  const opacities = new Set();
  const arcOffsets = new Set();
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    await page.clock.fastForward(STEP_MS);
    const values = await readAnimatedValues(page);
    transforms.add(values.transform);
    opacities.add(values.opacity);
    arcOffsets.add(values.strokeDashoffset);
  }
  return {
    transformCount: transforms.size,
    opacityCount: opacities.size,
    arcOffsetCount: arcOffsets.size,
  };
}

test('the petals and the ring move from frame to frame', async ({ page }) => {
  await beginTechnique(page, 'bhramari');
  await advanceToPhase(page, 'Inhale');

  const { transformCount, arcOffsetCount } = await countAnimatedValues(page);

  expect(transformCount).toBeGreaterThan(10);
  expect(arcOffsetCount).toBeGreaterThan(10);
});

test('a pause stops all motion', async ({ page }) => {
  await beginTechnique(page, 'bhramari');
  await advanceToPhase(page, 'Inhale');

  await pressButton(page, 'Pause');

  await expect
    .poll(() => countAnimatedValues(page))
    .toEqual({ transformCount: 1, opacityCount: 1, arcOffsetCount: 1 });
});

test('with Reduce Motion the petals fade without moving', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await beginTechnique(page, 'bhramari');
  await advanceToPhase(page, 'Inhale');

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
  await beginTechnique(page, 'kapalabhati');
  await advanceToPhase(page, 'Sharp exhales');

  await page.evaluate(() => {
    window.commitCount = 0;
  });
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    await page.clock.fastForward(STEP_MS);
  }
  const commitCount = await page.evaluate(() => window.commitCount);

  expect(commitCount).toBeGreaterThan(0);
  expect(commitCount).toBeLessThanOrEqual(6);
});

test('the pacer fits 320x568 without scrolling', async ({ page }) => {
  await beginTechnique(page, 'bhramari');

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
