import {
  applyCircularFilter,
  createHighPass,
  createLowPass,
  createSpectralTilt,
  type Biquad,
} from './filters';
import { createSignal, getSineSample, measureRms } from './signal';

function measureGainDb(filters: Biquad[], frequencyHz: number) {
  const input = createSignal(0.5, timeSec =>
    getSineSample(frequencyHz, timeSec),
  );
  const output = filters.reduce(applyCircularFilter, input);
  return 20 * Math.log10(measureRms([output]) / measureRms([input]));
}

it.each([
  [100, 0],
  [400, -3],
  [1600, -24],
])('a 400 Hz low-pass changes %d Hz by %d dB', (frequencyHz, expectedDb) => {
  expect(measureGainDb([createLowPass(400)], frequencyHz)).toBeCloseTo(
    expectedDb,
    0,
  );
});

it.each([
  [100, -24],
  [400, -3],
  [1600, 0],
])('a 400 Hz high-pass changes %d Hz by %d dB', (frequencyHz, expectedDb) => {
  expect(measureGainDb([createHighPass(400)], frequencyHz)).toBeCloseTo(
    expectedDb,
    0,
  );
});

it('a tilt of -3 dB per octave falls 6 dB over two octaves', () => {
  const tilt = createSpectralTilt(-3);

  expect(measureGainDb(tilt, 1000) - measureGainDb(tilt, 250)).toBeCloseTo(
    -6,
    0,
  );
});

it('a circular filter has no start-up transient', () => {
  const constantSignal = createSignal(0.1, () => 1);

  expect(
    applyCircularFilter(constantSignal, createLowPass(400))[0],
  ).toBeCloseTo(1);
});
