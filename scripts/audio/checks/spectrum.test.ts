import { createSignal, getSineSample } from '../signal';
import {
  measureCentroidHz,
  measurePitchChangeSemitones,
  measureSpectralDistanceDb,
  measureSpectrum,
} from './spectrum';

function createTone(frequencyHz: number, amplitude = 1) {
  return createSignal(
    1,
    timeSec => amplitude * getSineSample(frequencyHz, timeSec),
  );
}

describe('measureCentroidHz', () => {
  it.each([325, 1498, 4187])(
    'returns the frequency of a %d Hz tone',
    frequencyHz => {
      const spectrum = measureSpectrum([createTone(frequencyHz)]);

      expect(measureCentroidHz(spectrum)).toBeCloseTo(frequencyHz, 0);
    },
  );

  it('weights the channels by power', () => {
    const spectrum = measureSpectrum([
      createTone(1000, 1),
      createTone(2000, 0.5),
    ]);

    expect(measureCentroidHz(spectrum)).toBeCloseTo(1200, 0);
  });
});

describe('measureSpectralDistanceDb', () => {
  it('ignores a difference in level', () => {
    const loud = measureSpectrum([createTone(1000, 1)]);
    const quiet = measureSpectrum([createTone(1000, 0.1)]);

    expect(measureSpectralDistanceDb(loud, quiet)).toBeCloseTo(0);
  });

  it('returns 12.34 dB when two of the 21 bands differ by the 40 dB floor', () => {
    const low = measureSpectrum([createTone(4000)]);
    const high = measureSpectrum([createTone(8000)]);

    expect(measureSpectralDistanceDb(low, high)).toBeCloseTo(12.34, 1);
  });
});

describe('measurePitchChangeSemitones', () => {
  it.each([
    [440, 880, 12],
    [880, 440, -12],
  ])('measures %d Hz to %d Hz as %d', (firstHz, secondHz, expected) => {
    const signal = createSignal(1, timeSec =>
      getSineSample(timeSec < 0.5 ? firstHz : secondHz, timeSec),
    );

    expect(measurePitchChangeSemitones(signal, 0.5)).toBeCloseTo(expected, 1);
  });
});
