import { SAMPLE_RATE_HZ, toSampleCount, type Signal } from '../signal';
import { FRAME_LENGTH, computePowerSpectrum } from './fft';

/** The fraction of total power in each frequency bin. */
export type Spectrum = Float64Array;

const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / FRAME_LENGTH;
const HANN_WINDOW = Float64Array.from(
  { length: FRAME_LENGTH },
  (_, index) => Math.sin((Math.PI * index) / FRAME_LENGTH) ** 2,
);

const THIRD_OCTAVE_RATIO = 10 ** 0.1;
/** 100 Hz to 10 kHz. */
const BAND_CENTRES_HZ = Array.from(
  { length: 21 },
  (_, index) => 100 * THIRD_OCTAVE_RATIO ** index,
);
const BAND_FLOOR_DB = -40;

/** Welch's method, with frames that overlap by half. */
export function measureSpectrum(channels: readonly Signal[]): Spectrum {
  let powers = new Float64Array(FRAME_LENGTH / 2);
  const hopLength = FRAME_LENGTH / 2;
  for (const channel of channels) {
    for (let start = -hopLength; start < channel.length; start += hopLength) {
      const frame = HANN_WINDOW.map(
        (weight, index) => weight * (channel[start + index] ?? 0),
      );
      const framePowers = computePowerSpectrum(frame);
      powers = powers.map((power, bin) => power + (framePowers[bin] ?? 0));
    }
  }
  const totalPower = sumPowers(powers);
  return powers.map(power => power / totalPower);
}

export function measureCentroidHz(spectrum: Spectrum): number {
  return spectrum.reduce(
    (sum, power, bin) => sum + power * bin * BIN_WIDTH_HZ,
    0,
  );
}

/** The RMS difference between the third-octave band levels of two spectra. */
export function measureSpectralDistanceDb(
  first: Spectrum,
  second: Spectrum,
): number {
  const differencesDb = BAND_CENTRES_HZ.map(
    centreHz =>
      getBandLevelDb(first, centreHz) - getBandLevelDb(second, centreHz),
  );
  return Math.hypot(...differencesDb) / Math.sqrt(differencesDb.length);
}

/** The centroid after splitSec relative to the centroid before it. Positive is rising. */
export function measurePitchChangeSemitones(
  signal: Signal,
  splitSec: number,
): number {
  const splitIndex = toSampleCount(splitSec);
  const beforeHz = measureCentroidHz(
    measureSpectrum([signal.subarray(0, splitIndex)]),
  );
  const afterHz = measureCentroidHz(
    measureSpectrum([signal.subarray(splitIndex)]),
  );
  return 12 * Math.log2(afterHz / beforeHz);
}

function getBandLevelDb(spectrum: Spectrum, centreHz: number): number {
  const edgeRatio = Math.sqrt(THIRD_OCTAVE_RATIO);
  const startBin = Math.ceil(centreHz / edgeRatio / BIN_WIDTH_HZ);
  const endBin = Math.ceil((centreHz * edgeRatio) / BIN_WIDTH_HZ);
  const bandPower = sumPowers(spectrum.subarray(startBin, endBin));
  return Math.max(BAND_FLOOR_DB, 10 * Math.log10(bandPower));
}

function sumPowers(powers: Float64Array): number {
  return powers.reduce((sum, power) => sum + power, 0);
}
