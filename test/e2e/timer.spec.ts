import { advanceFrozenClock } from './helpers/device';
import { expect, test } from './helpers/fixtures';
import {
  expectVisibleText,
  pressButton,
  pressControl,
} from './helpers/interactions';
import { openTimerSetup } from './helpers/timer';

/** -46 dBFS. */
const MIN_AUDIBLE_PEAK = 0.005;
const FADE_IN_MS = 3000;

/** Runs in the page: routes each played element through an analyser. */
function installAudioMeters() {
  const { play } = HTMLMediaElement.prototype;
  let context;
  window.analysersByElement = new Map();
  HTMLMediaElement.prototype.play = function playThroughAnalyser() {
    context ??= new AudioContext();
    if (!window.analysersByElement.has(this)) {
      const analyser = new AnalyserNode(context, { fftSize: 32768 });
      context
        .createMediaElementSource(this)
        .connect(analyser)
        .connect(context.destination);
      window.analysersByElement.set(this, analyser);
    }
    return play.call(this);
  };
}

/** The file names, without Vite's hash, of the elements whose output is audible now. */
function listAudibleSounds(page) {
  return page.evaluate(
    minPeak =>
      [...window.analysersByElement].flatMap(([element, analyser]) => {
        const samples = new Float32Array(analyser.fftSize);
        analyser.getFloatTimeDomainData(samples);
        return samples.some(sample => sample > minPeak)
          ? [element.src.match(/assets\/([a-z_]+)-/)?.[1]]
          : [];
      }),
    MIN_AUDIBLE_PEAK,
  );
}

function expectAudibleSounds(page, soundNames) {
  return expect
    .poll(() => listAudibleSounds(page), { intervals: [100] })
    .toEqual(soundNames);
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(installAudioMeters);
  await openTimerSetup(page, { scenario: 'free' });
});

test('a soundscape is audible from its preview until the pause', async ({
  page,
}) => {
  await pressControl(page, 'radio', 'Rain');
  await advanceFrozenClock(page, FADE_IN_MS);
  await expectAudibleSounds(page, ['rain']);

  await pressButton(page, 'Start');
  await advanceFrozenClock(page, FADE_IN_MS);
  await expectAudibleSounds(page, ['rain', 'rain']);

  await pressButton(page, 'Pause');
  await expectAudibleSounds(page, []);
});

test('both bells of a silent timer are audible', async ({ page }) => {
  await pressControl(page, 'switch', /^Interval bell/);
  await pressButton(page, 'Start');

  await advanceFrozenClock(page, 300_000);
  await expectAudibleSounds(page, ['interval_bell']);

  await advanceFrozenClock(page, 300_000);
  await expectAudibleSounds(page, expect.arrayContaining(['closing_bell']));
});

test('a tap on the slider sets the duration', async ({ page }) => {
  const slider = page.getByRole('slider', { name: 'Duration' });
  const { width, height } = await slider.boundingBox();

  await slider.click({ position: { x: (width * 44) / 119, y: height / 2 } });

  await expectVisibleText(page, '45 min');
});
